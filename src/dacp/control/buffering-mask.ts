import type { Lifetime } from '@/dacp/connection/lifetime';
import { getElapsedMs, getTrackKey, type NowPlaying } from '@/player/now-playing';

/** OwnTone buffers for about 2.3 s. A player that still says paused after this is paused. */
const MAX_BUFFERING_MS = 4000;
const MIN_SEEK_DISTANCE_MS = 3000;

/**
 * Tells OwnTone's buffering from a pause, which its status reports alike. Buffering follows a
 * command of ours, or comes with a jump to another track or position.
 */
export class BufferingMask {
  private cancelWindow: (() => void) | undefined;
  private isMasking = false;
  private previous: { nowPlaying: NowPlaying; receivedAtMs: number } | undefined;

  /** `onUnmasked` fires when a status that was passed on as playing may have been a real pause. */
  constructor(
    private readonly lifetime: Lifetime,
    private readonly onUnmasked: () => void,
  ) {}

  openWindow(): void {
    this.cancelWindow?.();
    this.cancelWindow = this.lifetime.startTimer(MAX_BUFFERING_MS, () => this.closeWindow());
  }

  closeWindow(): void {
    this.cancelWindow?.();
    this.cancelWindow = undefined;
    if (!this.isMasking) return;
    this.isMasking = false;
    this.onUnmasked();
  }

  /** The next paused status is real, wherever the player has moved to. */
  expectPause(): void {
    this.previous = undefined;
    this.closeWindow();
  }

  /** `isWatched` is true if a poll has been open since the previous status. */
  correctPlayState(reported: NowPlaying, isWatched: boolean): NowPlaying {
    // After an unwatched interval, an ordinary pause would look like a jump.
    const intervalMs = Date.now() - (this.previous?.receivedAtMs ?? 0);
    if (!isWatched && intervalMs > MIN_SEEK_DISTANCE_MS) this.previous = undefined;

    const isPaused = reported.playState === 'paused';
    if (isPaused && !this.cancelWindow && this.hasJumped(reported)) this.openWindow();
    const hasFinishedBuffering = this.isMasking && !isPaused;
    this.isMasking = isPaused && this.cancelWindow !== undefined;
    if (hasFinishedBuffering) this.closeWindow();

    const nowPlaying: NowPlaying = this.isMasking
      ? { ...reported, playState: 'playing', isBuffering: true }
      : reported;
    this.previous = { nowPlaying, receivedAtMs: Date.now() };
    return nowPlaying;
  }

  private hasJumped(reported: NowPlaying): boolean {
    if (!this.previous) return false;
    const { nowPlaying, receivedAtMs } = this.previous;
    if (getTrackKey(nowPlaying) !== getTrackKey(reported)) return reported.elapsedMs === 0;
    if (nowPlaying.playState !== 'playing' || !reported.canSeek) return false;
    const expectedMs = getElapsedMs(nowPlaying, receivedAtMs, Date.now());
    return Math.abs(reported.elapsedMs - expectedMs) > MIN_SEEK_DISTANCE_MS;
  }
}
