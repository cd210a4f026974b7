import clamp from 'lodash/clamp';

import type { MediaKind } from '@/player/library';
import { getTrackKey, type NowPlaying, type RepeatMode } from '@/player/now-playing';
import type { ItemRef } from '@/player/play-request';

/** Players land on a nearby frame, and some report whole seconds. */
const POSITION_TOLERANCE_MS = 2000;
/** A seek to the very end can fail, since no frame starts there. */
const END_MARGIN_MS = 1000;

const NEXT_REPEAT_MODES = { off: 'all', all: 'one', one: 'off' } as const;

/** Where one track was, or was asked to be, at `timeMs`. */
export interface TrackPosition {
  trackKey: string;
  elapsedMs: number;
  timeMs: number;
}

export function hasLoadedTrack(nowPlaying: NowPlaying | null): nowPlaying is NowPlaying {
  return nowPlaying !== null && nowPlaying.playState !== 'stopped';
}

export function isSpokenKind(kind: MediaKind): boolean {
  return kind === 'podcast' || kind === 'audiobook' || kind === 'course';
}

export function isVideoKind(kind: MediaKind): boolean {
  return kind === 'movie' || kind === 'rental' || kind === 'tvshow';
}

export function getItemRef(track: Pick<NowPlaying, 'itemId' | 'libraryId'> | null): ItemRef | null {
  if (!track || track.itemId === null || track.libraryId === null) return null;
  return { libraryId: track.libraryId, id: track.itemId };
}

export function getNextRepeatMode(mode: RepeatMode): RepeatMode {
  return NEXT_REPEAT_MODES[mode];
}

export function clampSeekPosition(elapsedMs: number, totalMs: number): number {
  return clamp(Math.round(elapsedMs), 0, Math.max(0, totalMs - END_MARGIN_MS));
}

export function isOnTrack(nowPlaying: NowPlaying | null, { trackKey }: TrackPosition): boolean {
  return nowPlaying !== null && getTrackKey(nowPlaying) === trackKey;
}

/** Whether `nowPlaying`, read at `nowMs`, is at `position` or has played on from there. */
export function continuesFrom(
  nowPlaying: NowPlaying,
  position: TrackPosition,
  nowMs: number,
): boolean {
  const advanceMs = nowPlaying.elapsedMs - position.elapsedMs;
  const maxAdvanceMs = nowMs - position.timeMs + POSITION_TOLERANCE_MS;
  return (
    isOnTrack(nowPlaying, position) &&
    advanceMs >= -POSITION_TOLERANCE_MS &&
    advanceMs <= maxAdvanceMs
  );
}
