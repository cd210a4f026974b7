import type { ListOptions } from '@/dacp/connection/requester';
import type { Collection, ListQuery, Page, SearchQuery } from '@/player/library';
import { createWordMatcher, foldText } from '@/text/fold-text';

import { listPlaylists } from './container-lists';
import { fetchPageByDate } from './date-order';
import type { LibraryStore, TablePage } from './library-store';
import type { LibraryScope, ListPlan } from './list-plans';
import type { RowRange } from './list-request';
import { resolveList } from './resolve-list';
import { loadSearchPage, planSearch } from './search';

export async function openLibrary(store: LibraryStore, libraryId: number): Promise<LibraryScope> {
  return { store, database: await store.catalog.getDatabase(libraryId) };
}

export function getLibraryId(query: ListQuery | SearchQuery): number {
  return 'collection' in query ? query.collection.libraryId : query.libraryId;
}

function sliceRows(rows: Collection[], { offset, limit }: RowRange): Page {
  return { offset, rows: rows.slice(offset, offset + limit), totalCount: rows.length };
}

async function readPage(plan: ListPlan, page: TablePage, { offset }: RowRange): Promise<Page> {
  return { offset, rows: await page.table.mapRows(plan.readRow), totalCount: page.totalCount };
}

async function fetchSearchPage(
  scope: LibraryScope,
  { group, text }: SearchQuery,
  range: RowRange,
  options: ListOptions,
): Promise<Page> {
  if (foldText(text) === '') return sliceRows([], range);
  if (group === 'playlists') {
    const hasEveryWord = createWordMatcher(text);
    const playlists = await listPlaylists(scope);
    const matches = playlists.filter(({ name }) => hasEveryWord(foldText(name)));
    return sliceRows(matches, range);
  }
  const plan = await planSearch(scope, group, text);
  return readPage(plan, await loadSearchPage(scope, plan, range, options), range);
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
      return fetchPageByDate(scope.store, list.plan, range, options);
    case 'planned':
      return readPage(list.plan, await scope.store.loadPage(list.plan, range, options), range);
  }
}
