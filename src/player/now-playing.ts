import type { ArtworkRef } from './artwork-ref';
import type { MediaKind } from './library';

export type PlayState = 'stopped' | 'paused' | 'playing';
export type RepeatMode = 'off' | 'one' | 'all';

/** One status snapshot. Text is empty and numbers are 0 where the player sent nothing. */
export interface NowPlaying {
  playState: PlayState;
  /** The player is playing, but its position is not known to advance. */
  isBuffering?: boolean;
  /** Null when stopped, for a stream, and on players that send no id. */
  itemId: string | null;
  libraryId: number | null;
  albumId: string | null;
  kind: MediaKind;
  title: string;
  artist: string;
  album: string;
  /** At the time of the snapshot. Players send no update as time passes. */
  elapsedMs: number;
  /** 0 for a stream. */
  totalMs: number;
  shuffle: boolean;
  repeat: RepeatMode;
  visualizer: boolean;
  artwork: ArtworkRef | null;
  canGeniusMix: boolean;
  canSeek: boolean;
  canShuffle: boolean;
  canRepeat: boolean;
  canRate: boolean;
  canSetVisualizer: boolean;
  canSetVolume: boolean;
}

export interface PlayerStatus {
  revision: number;
  nowPlaying: NowPlaying;
}

/** Identifies the loaded track. `itemId` alone is not enough, since some players omit or invent it. */
export function getTrackKey({ itemId, title, artist, album }: NowPlaying): string {
  return JSON.stringify([itemId, title, artist, album]);
}

export function getElapsedMs(nowPlaying: NowPlaying, receivedAtMs: number, nowMs: number): number {
  const isAdvancing = nowPlaying.playState === 'playing' && !nowPlaying.isBuffering;
  const advanceMs = isAdvancing ? Math.max(0, nowMs - receivedAtMs) : 0;
  const elapsedMs = nowPlaying.elapsedMs + advanceMs;
  return nowPlaying.totalMs > 0 ? Math.min(elapsedMs, nowPlaying.totalMs) : elapsedMs;
}
