import type { NowPlaying } from '@/player/now-playing';

import type { QueueAccess } from './queue-access';
import { listItemIds, type QueueContents, type QueueRow, toItemList } from './queue-contents';

/** With less time left, the track could end before the rows that follow it are queued. */
const MIN_REMAINING_MS_FOR_EARLY_SEEK = 30_000;

/** What Undo needs to rebuild a queue that was replaced. */
export interface QueueSnapshot {
  track: Pick<QueueRow, 'libraryId' | 'itemId'>;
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

/** `nowPlaying` may be newer than `contents`. Returns null when no track is known by its id. */
export function createSnapshot(
  contents: QueueContents | null,
  nowPlaying: NowPlaying,
): QueueSnapshot | null {
  const { itemId, libraryId, playState, totalMs, shuffle: isShuffled } = nowPlaying;
  const { rows, isComplete } = advanceContents(contents, nowPlaying);
  const isPlaying = playState === 'playing';
  if (itemId !== null && libraryId !== null) {
    const elapsedMs = nowPlaying.canSeek ? nowPlaying.elapsedMs : 0;
    const track = { libraryId, itemId };
    return { track, elapsedMs, totalMs, isPlaying, isShuffled, rows, isComplete };
  }

  // The player is stopped, or plays a stream, which has no id.
  const [firstRow, ...otherRows] = rows;
  if (!firstRow) return null;
  return {
    track: firstRow,
    elapsedMs: 0,
    totalMs: firstRow.durationMs,
    isPlaying,
    isShuffled,
    rows: otherRows,
    isComplete: isComplete && playState === 'stopped',
  };
}

export async function restoreSnapshot(
  access: QueueAccess,
  snapshot: QueueSnapshot,
  canPlayNext: boolean,
): Promise<void> {
  const { track, elapsedMs, totalMs, isPlaying, isShuffled, rows } = snapshot;
  const seeksEarly = isPlaying && totalMs - elapsedMs >= MIN_REMAINING_MS_FOR_EARLY_SEEK;

  await access.client.playMedia({ target: toItemList([track]), mode: 'play' });
  if (!isPlaying) await access.client.pause();
  if (elapsedMs > 0 && seeksEarly) await access.client.seekTo(elapsedMs);
  // Turning shuffle on reorders the queued rows, and so does `append` while it is on.
  if (isShuffled) await access.client.setShuffle(true);
  if (rows.length > 0) {
    const mode = isShuffled && canPlayNext ? 'next' : 'append';
    await access.client.playMedia({ target: toItemList(rows), mode });
  }
  if (elapsedMs > 0 && !seeksEarly) await access.client.seekTo(elapsedMs);
}
