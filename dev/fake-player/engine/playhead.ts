import type { ChangeKind, Profile } from '@dev/fake-player/profiles/profile';

export type PlayState = 'stopped' | 'paused' | 'playing';

interface PlayheadOptions {
  profile: Profile;
  emitChange(kind: ChangeKind): void;
  onTrackEnd(): void;
}

/** The play state and the position within one track. It owns every playback timer. */
export function createPlayhead({ profile, emitChange, onTrackEnd }: PlayheadOptions) {
  const timers = new Map<'buffering' | 'trackEnd' | 'tick', ReturnType<typeof setTimeout>>();
  let state: PlayState = 'stopped';
  let anchorPositionMs = 0;
  /** When the position starts to advance from `anchorPositionMs`. */
  let anchorTimeMs = 0;

  function setState(nextState: PlayState, positionMs: number) {
    for (const timer of timers.values()) clearTimeout(timer);
    timers.clear();
    state = nextState;
    anchorPositionMs = positionMs;
  }

  function scheduleTick(intervalMs: number) {
    const emitTick = () => {
      scheduleTick(intervalMs);
      emitChange('playback');
    };
    timers.set('tick', setTimeout(emitTick, intervalMs));
  }

  function finishBuffering() {
    timers.delete('buffering');
    emitChange('playback');
  }

  return {
    getState: () => state,
    isBuffering: () => timers.has('buffering'),
    getPositionMs: () =>
      anchorPositionMs + (state === 'playing' ? Math.max(0, Date.now() - anchorTimeMs) : 0),

    stop: () => setState('stopped', 0),
    pauseAt: (positionMs: number) => setState('paused', positionMs),

    /** A `durationMs` of 0 is a stream, which never ends. */
    playFrom(positionMs: number, durationMs: number, bufferingMs: number) {
      setState('playing', positionMs);
      anchorTimeMs = Date.now() + bufferingMs;
      if (bufferingMs > 0) timers.set('buffering', setTimeout(finishBuffering, bufferingMs));
      if (durationMs > 0) {
        timers.set('trackEnd', setTimeout(onTrackEnd, bufferingMs + durationMs - positionMs));
      }
      if (profile.poll.tickIntervalMs !== null) scheduleTick(profile.poll.tickIntervalMs);
    },
  };
}
