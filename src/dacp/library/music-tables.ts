import type { ListOptions } from '@/dacp/connection/requester';
import type { RowTable } from '@/dmap/row-table';

import type { LibraryScope } from './list-plans';
import { buildItemsRequest, getTotalCount } from './list-request';

/** Below this, a second request saves less time than its connection costs. */
const MIN_SPLIT_ROW_COUNT = 5000;

/**
 * Fetches the Music container unsorted, with its streams. OwnTone builds each reply on one thread,
 * so a large container is fetched as two halves at once.
 */
export async function fetchMusicTables(
  { store, database }: LibraryScope,
  meta: string[],
  options: ListOptions,
): Promise<RowTable[]> {
  const music = await store.catalog.findContainer(database, 'song');
  const request = { ...buildItemsRequest(database.id, music?.id), meta };
  const rowCount = music?.itemCount ?? 0;

  if (rowCount >= MIN_SPLIT_ROW_COUNT) {
    const middle = Math.floor(rowCount / 2);
    const ranges = [
      { offset: 0, limit: middle },
      { offset: middle, limit: rowCount - middle },
    ];
    const halves = await Promise.all(
      ranges.map((range) => store.fetchTable({ ...request, range }, options)),
    );
    // Another count means that the library has changed, so the halves could miss a row.
    if (halves.every((half) => getTotalCount(half) === rowCount)) return halves;
  }
  return [await store.fetchTable(request, options)];
}
