import type { ListOptions } from '@/dacp/connection/requester';
import type { DmapNode } from '@/dmap/dmap-node';
import type { RowTable } from '@/dmap/row-table';
import { getSortKey } from '@/text/sort-key';

/** What a 32-bit date leaves of a number's 53 exact bits. */
const ID_KEY_RANGE = 2 ** 21;

/** Filtering or sorting that the player cannot do. Equal keys give equal results. */
export interface Refinement {
  key: string;
  refineTable(table: RowTable, options: ListOptions): Promise<RowTable>;
}

export function createFilter(key: string, isMatch: (row: DmapNode) => boolean): Refinement {
  return { key: `filter:${key}`, refineTable: (table) => table.filterRows(isMatch) };
}

function createSort(key: string, getKey: (row: DmapNode) => string | number): Refinement {
  return { key: `sort:${key}`, refineTable: (table) => table.sortRows(getKey) };
}

function formatNumberKey(row: DmapNode, tags: string[]): string {
  // An untagged disc is the first disc.
  return tags.map((tag) => String(row.getNumber(tag) || 1).padStart(10, '0')).join('');
}

export const SORT_BY_NAME = createSort('name', (row) => getSortKey(row.getText('minm')));
/** For a browse list, whose rows are bare strings. */
export const SORT_BY_TEXT = createSort('text', (row) => getSortKey(row.toText()));
export const SORT_BY_ALBUM = createSort(
  'album',
  (row) => `${getSortKey(row.getText('asal'))}\0${formatNumberKey(row, ['asdn', 'astn'])}`,
);
export const SORT_BY_EPISODE = createSort('episode', (row) =>
  formatNumberKey(row, ['aeSU', 'aeES', 'astn']),
);
/** Items of one second follow their ids, which is the order in which they were imported. */
export const SORT_BY_NEWEST_ADDED = createSort(
  'added',
  (row) => (row.getNumber('miid') % ID_KEY_RANGE) - row.getNumber('asda') * ID_KEY_RANGE,
);
export const SORT_BY_NEWEST_RELEASE = createSort(
  'released',
  (row) => -(row.getSignedNumber('asdr') || row.getNumber('asda')),
);
