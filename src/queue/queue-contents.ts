import isEqual from 'lodash/isEqual';
import uniqueId from 'lodash/uniqueId';

import type { NowPlaying } from '@/player/now-playing';
import type { PlayTarget } from '@/player/play-request';
import type { QueueEntry, QueueListing, QueueSection } from '@/player/queue';

import { matchInAnyOrder } from './match-sequences';

const DETAIL_FIELDS = ['libraryId', 'section', 'title', 'artist', 'album', 'durationMs'] as const;

export interface QueueRow extends Omit<QueueEntry, 'position'> {
  /** Identifies one occurrence of a track across reads. Players have no such id. */
  key: string;
}

export interface RowListing {
  /** `rows[index]` has the position `index + 1`. */
  rows: QueueRow[];
  sections: QueueSection[];
  isComplete: boolean;
}

export interface QueueContents extends RowListing {
  /** The status that was read together with the rows. */
  nowPlaying: NowPlaying;
}

export function createRows(entries: QueueEntry[]): QueueRow[] {
  return entries.map(({ position: _position, ...entry }) => ({ ...entry, key: uniqueId('row-') }));
}

export function createContents(listing: QueueListing, nowPlaying: NowPlaying): QueueContents {
  const { entries, sections, isComplete } = listing;
  return { nowPlaying, rows: createRows(entries), sections, isComplete };
}

/** The item ids by position. Index 0 is the loaded track. */
export function listItemIds({ nowPlaying, rows }: QueueContents): string[] {
  return [nowPlaying.itemId ?? '', ...rows.map(({ itemId }) => itemId)];
}

export function listKeys(rows: QueueRow[]): string[] {
  return rows.map(({ key }) => key);
}

/** Returns undefined when no row has `key`. */
export function findPosition(rows: QueueRow[], key: string): number | undefined {
  const index = rows.findIndex((row) => row.key === key);
  return index === -1 ? undefined : index + 1;
}

/** It runs for every row of every read, where a deep comparison takes most of a frame. */
function hasSameDetails(row: QueueRow, other: QueueRow): boolean {
  return (
    DETAIL_FIELDS.every((field) => row[field] === other[field]) &&
    row.artwork?.cacheKey === other.artwork?.cacheKey
  );
}

/** Gives each row of `actual` the key of the same occurrence in `expected`, where there is one. */
export function inheritKeys(actual: QueueContents, expected: QueueContents): QueueContents {
  const expectedPositions = matchInAnyOrder(listItemIds(expected), listItemIds(actual));
  const rows = actual.rows.map((row, index) => {
    const expectedPosition = expectedPositions.get(index + 1);
    const expectedRow = expectedPosition ? expected.rows[expectedPosition - 1] : undefined;
    if (!expectedRow) return row;
    // An unchanged row keeps its object identity, which spares its cell a render.
    return hasSameDetails(row, expectedRow) ? expectedRow : { ...row, key: expectedRow.key };
  });
  const sections = isEqual(actual.sections, expected.sections)
    ? expected.sections
    : actual.sections;
  return { ...actual, rows, sections };
}

export function toItemList(tracks: Pick<QueueRow, 'libraryId' | 'itemId'>[]): PlayTarget {
  const items = tracks.map(({ libraryId, itemId }) => ({ libraryId, id: itemId }));
  return { type: 'itemList', items };
}
