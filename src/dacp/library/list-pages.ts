import type { ListOptions } from '@/dacp/connection/requester';
import type { ListQuery, Page, SearchQuery } from '@/player/library';

import { fetchPageByDate } from './date-order';
import type { LibraryStore } from './library-store';
import type { LibraryScope } from './list-plans';
import type { RowRange } from './list-request';
import { readPage, sliceRows } from './read-page';
import { resolveList } from './resolve-list';
import { fetchSearchPage } from './search-results';

export async function openLibrary(store: LibraryStore, libraryId: number): Promise<LibraryScope> {
  return { store, database: await store.catalog.getDatabase(libraryId) };
}

export function getLibraryId(query: ListQuery | SearchQuery): number {
  return 'collection' in query ? query.collection.libraryId : query.libraryId;
}

export async function fetchListPage(
  scope: LibraryScope,
  query: ListQuery | SearchQuery,
  range: RowRange,
  options: ListOptions,
): Promise<Page> {
  if (query.type === 'search') return fetchSearchPage(scope, query, range, options);
  const list = await resolveList(scope, query, options);
  switch (list.type) {
    case 'assembled':
      return sliceRows(list.rows, range);
    case 'byDate':
      return fetchPageByDate(scope, list.plan, range, options);
    case 'planned':
      return readPage(scope.store, list.plan, range, options);
  }
}
