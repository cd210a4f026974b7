import differenceBy from 'lodash/differenceBy';

import type { MediaItem } from '@/player/library';
import type { NowPlaying } from '@/player/now-playing';
import type { PlayTarget } from '@/player/play-request';

import type { QueueAccess } from './queue-access';
import { listItemIds, type QueueContents, type QueueRow, toItemList } from './queue-contents';

/** With less time left, the track could end before the rows that follow it are queued. */
const MIN_REMAINING_MS_FOR_EARLY_SEEK = 30_000;

/** What Undo needs to rebuild a queue that was replaced. */
export interface QueueSnapshot {
  /** The loaded track or station. */
  target: PlayTarget;
  /** 0 where the track cannot seek. */
  elapsedMs: number;
  totalMs: number;
  isPlaying: boolean;
  isShuffled: boolean;
  rows: QueueRow[];
  /** False when the queue held a track that the snapshot lacks. */
  isComplete: boolean;
}

/** Drops the rows that have been played since `contents` was read. */
function advanceContents(contents: QueueContents | null, nowPlaying: NowPlaying) {
  const loadedPosition = contents ? listItemIds(contents).indexOf(nowPlaying.itemId ?? '') : -1;
  if (!contents || loadedPosition === -1) return { rows: [], isComplete: false };
  return { rows: contents.rows.slice(loadedPosition), isComplete: contents.isComplete };
}

function getLoadedTarget(nowPlaying: NowPlaying, lastStation: MediaItem | null): PlayTarget | null {
  const { itemId, libraryId, title } = nowPlaying;
  if (itemId !== null && libraryId !== null) return toItemList([{ libraryId, itemId }]);
  return lastStation && lastStation.title === title ? { type: 'item', item: lastStation } : null;
}

/** `nowPlaying` may be newer than `contents`. Returns null when no track is known by its id. */
export function createSnapshot(
  contents: QueueContents | null,
  nowPlaying: NowPlaying,
  lastStation: MediaItem | null,
): QueueSnapshot | null {
  const { playState, totalMs, shuffle: isShuffled } = nowPlaying;
  const { rows, isComplete } = advanceContents(contents, nowPlaying);
  const isPlaying = playState === 'playing';
  const target = getLoadedTarget(nowPlaying, lastStation);
  if (target) {
    const elapsedMs = nowPlaying.canSeek ? nowPlaying.elapsedMs : 0;
    return { target, elapsedMs, totalMs, isPlaying, isShuffled, rows, isComplete };
  }

  // The player is stopped, or plays a stream that was started elsewhere.
  const [firstRow, ...otherRows] = rows;
  if (!firstRow) return null;
  return {
    target: toItemList([firstRow]),
    elapsedMs: 0,
    totalMs: firstRow.durationMs,
    isPlaying,
    isShuffled,
    rows: otherRows,
    isComplete: isComplete && playState === 'stopped',
  };
}

/** Together with a station, a player may queue the other stations of its list. */
async function listMissingRows(access: QueueAccess, { target, rows }: QueueSnapshot) {
  if (target.type === 'itemList') return rows;
  return differenceBy(rows, (await access.fetchContents()).rows, 'itemId');
}

export async function restoreSnapshot(
  access: QueueAccess,
  snapshot: QueueSnapshot,
  canPlayNext: boolean,
): Promise<void> {
  const { target, elapsedMs, totalMs, isPlaying, isShuffled } = snapshot;
  const seeksEarly = isPlaying && totalMs - elapsedMs >= MIN_REMAINING_MS_FOR_EARLY_SEEK;

  await access.client.playMedia({ target, mode: 'play' });
  if (!isPlaying) await access.client.pause();
  if (elapsedMs > 0 && seeksEarly) await access.client.seekTo(elapsedMs);
  // Turning shuffle on reorders the queued rows, and so does `append` while it is on.
  if (isShuffled) await access.client.setShuffle(true);
  const rows = await listMissingRows(access, snapshot);
  if (rows.length > 0) {
    const mode = isShuffled && canPlayNext ? 'next' : 'append';
    await access.client.playMedia({ target: toItemList(rows), mode });
  }
  if (elapsedMs > 0 && !seeksEarly) await access.client.seekTo(elapsedMs);
}
