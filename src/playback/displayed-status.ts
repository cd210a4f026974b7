import isEqual from 'lodash/isEqual';

import { getElapsedMs, getTrackKey, type NowPlaying, type RepeatMode } from '@/player/now-playing';

import { hasLoadedTrack, isOnTrack, type TrackPosition } from './playback-rules';

export interface TimedStatus {
  nowPlaying: NowPlaying | null;
  /** When `nowPlaying.elapsedMs` was true, for `getElapsedMs`. */
  receivedAtMs: number;
}

/** What was requested and not yet confirmed. */
export interface PendingChanges {
  playState?: 'playing' | 'paused';
  position?: TrackPosition;
  shuffle?: boolean;
  repeat?: RepeatMode;
  visualizer?: boolean;
}

export function getTrackPosition(status: TimedStatus, nowMs: number): TrackPosition | undefined {
  const { nowPlaying, receivedAtMs } = status;
  if (!nowPlaying) return undefined;
  const elapsedMs = getElapsedMs(nowPlaying, receivedAtMs, nowMs);
  return { trackKey: getTrackKey(nowPlaying), elapsedMs, timeMs: nowMs };
}

export function applyPendingChanges(status: TimedStatus, changes: PendingChanges): TimedStatus {
  const { nowPlaying, receivedAtMs } = status;
  if (!nowPlaying) return { nowPlaying, receivedAtMs };
  // A stopped player has no track to show as playing.
  const playState = hasLoadedTrack(nowPlaying) ? changes.playState : undefined;
  const position =
    changes.position && isOnTrack(nowPlaying, changes.position) ? changes.position : undefined;

  return {
    receivedAtMs: position?.timeMs ?? receivedAtMs,
    nowPlaying: {
      ...nowPlaying,
      playState: playState ?? nowPlaying.playState,
      elapsedMs: position?.elapsedMs ?? nowPlaying.elapsedMs,
      shuffle: changes.shuffle ?? nowPlaying.shuffle,
      repeat: changes.repeat ?? nowPlaying.repeat,
      visualizer: changes.visualizer ?? nowPlaying.visualizer,
    },
  };
}

/** Keeps the identity of what is unchanged, which spares subscribers a render. */
export function reuseUnchangedParts(
  previous: NowPlaying | null,
  next: NowPlaying | null,
): NowPlaying | null {
  if (isEqual(previous, next)) return previous;
  if (!previous || !next || !isEqual(previous.artwork, next.artwork)) return next;
  return { ...next, artwork: previous.artwork };
}
