import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { createEmitter } from '@/async/emitter';
import type { Unsubscribe } from '@/device/unsubscribe';
import { getTrackKey, type RepeatMode } from '@/player/now-playing';

import {
  applyPendingChanges,
  getTrackPosition,
  reuseUnchangedParts,
  type TimedStatus,
} from './displayed-status';
import { clampSeekPosition, type TrackPosition } from './playback-rules';
import { createRating, type Rating } from './rating';
import type { CommandContext } from './run-command';
import { createStatusProperties } from './status-properties';
import { createTrackSkipper, type SkipDirection } from './track-skipper';

type PlaybackCommand = 'play' | 'pause' | 'seek' | SkipDirection;

/** The player's status with the pending commands applied to it. */
export interface PlaybackState extends TimedStatus {
  isPlayStatePending: boolean;
  isSkipPending: boolean;
}

/**
 * Commands show their effect in `store` at once and never reject. Each resolves to true when the
 * player has confirmed it, and to false when it was rolled back or replaced by a later one.
 */
export interface Playback {
  store: StoreApi<PlaybackState>;
  rating: Rating;
  /** Sent whatever state is shown. Starts a stopped player's queue, or else its library. */
  play(): Promise<boolean>;
  /** Sent whatever state is shown. */
  pause(): Promise<boolean>;
  /** Requests the opposite of the shown state. */
  togglePlayback(): Promise<boolean>;
  skipToNext(): Promise<boolean>;
  skipToPrevious(): Promise<boolean>;
  /** Dropped unless the track of `trackKey`, by default the shown one, is still loaded. */
  seekTo(elapsedMs: number, trackKey?: string): Promise<boolean>;
  /** Seeks relative to the shown position, so quick taps add up. */
  skipBy(offsetMs: number): Promise<boolean>;
  setShuffle(isEnabled: boolean): Promise<boolean>;
  setRepeat(mode: RepeatMode): Promise<boolean>;
  setVisualizer(isEnabled: boolean): Promise<boolean>;
  /** Calls `listener` synchronously for each transport command given on this phone. */
  subscribeToCommands(listener: (command: PlaybackCommand) => void): Unsubscribe;
  dispose(): void;
}

export function createPlayback(context: CommandContext): Playback {
  const { session } = context;
  const commands = createEmitter<PlaybackCommand>();
  const rating = createRating(context);
  const skipper = createTrackSkipper(context, publishState);
  const properties = createStatusProperties(context, publishState);
  const store = createStore<PlaybackState>(() => ({
    nowPlaying: null,
    receivedAtMs: 0,
    isPlayStatePending: false,
    isSkipPending: false,
  }));
  /** Shown in place of the reported position while a transport command is pending. */
  let expectedPosition: TrackPosition | undefined;

  function publishState() {
    const playState = properties.playState.getPendingValue();
    const isSkipPending = skipper.isSkipping();
    const isTransportPending = isSkipPending || playState || properties.position.getPendingValue();
    const status = applyPendingChanges(session.store.getState(), {
      playState,
      position: isTransportPending ? expectedPosition : undefined,
      shuffle: properties.shuffle.getPendingValue(),
      repeat: properties.repeat.getPendingValue(),
      visualizer: properties.visualizer.getPendingValue(),
    });
    const state = {
      nowPlaying: reuseUnchangedParts(store.getState().nowPlaying, status.nowPlaying),
      receivedAtMs: status.receivedAtMs,
      isPlayStatePending: playState !== undefined,
      isSkipPending,
    };
    if (!shallow(state, store.getState())) store.setState(state);
  }

  function getShownPosition(): TrackPosition | undefined {
    return getTrackPosition(store.getState(), Date.now());
  }

  function requestPlayState(playState: 'playing' | 'paused') {
    commands.emit(playState === 'playing' ? 'play' : 'pause');
    expectedPosition = getShownPosition();
    return properties.playState.requestValue(playState);
  }

  function skipTrack(direction: SkipDirection) {
    commands.emit(direction);
    // A waiting seek would land in the track that follows.
    properties.position.cancelRequest();
    const origin = getTrackPosition(session.store.getState(), Date.now());
    expectedPosition = origin && { ...origin, elapsedMs: 0 };
    return skipper.skipTrack(direction, origin);
  }

  async function seekTo(elapsedMs: number, trackKey = getShownPosition()?.trackKey) {
    const { nowPlaying } = store.getState();
    const isTrackLoaded = nowPlaying?.canSeek && getTrackKey(nowPlaying) === trackKey;
    if (!isTrackLoaded || skipper.isSkipping()) return false;
    commands.emit('seek');
    const targetMs = clampSeekPosition(elapsedMs, nowPlaying.totalMs);
    expectedPosition = { trackKey, elapsedMs: targetMs, timeMs: Date.now() };
    return properties.position.requestValue(expectedPosition);
  }

  function cancelCommands() {
    skipper.cancelSkips();
    for (const property of Object.values(properties)) property.cancelRequest();
  }

  const unsubscribeFromSession = session.store.subscribe((state, previous) => {
    if (state.serverId !== previous.serverId) cancelCommands();
    publishState();
  });
  publishState();

  return {
    store,
    rating,
    play: () => requestPlayState('playing'),
    pause: () => requestPlayState('paused'),
    togglePlayback: () =>
      requestPlayState(store.getState().nowPlaying?.playState === 'playing' ? 'paused' : 'playing'),
    skipToNext: () => skipTrack('next'),
    skipToPrevious: () => skipTrack('previous'),
    seekTo,
    skipBy: (offsetMs) => seekTo((getShownPosition()?.elapsedMs ?? 0) + offsetMs),
    setShuffle: properties.shuffle.requestValue,
    setRepeat: properties.repeat.requestValue,
    setVisualizer: properties.visualizer.requestValue,
    subscribeToCommands: commands.subscribe,
    dispose() {
      unsubscribeFromSession();
      cancelCommands();
      rating.dispose();
    },
  };
}
