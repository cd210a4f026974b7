import { ignoreRefusal } from '@/dacp/connection/exchange';
import type { ListOptions } from '@/dacp/connection/requester';
import { buildEqualsTerm, FIELDS } from '@/dacp/query-language';
import type { RowTable } from '@/dmap/row-table';
import type { Page, SearchQuery } from '@/player/library';
import { createWordMatcher, foldText } from '@/text/fold-text';

import { listPlaylists } from './container-lists';
import type { CompleteSearch } from './library-store';
import { type LibraryScope, narrowPlan, planItems } from './list-plans';
import { readItemId, type RowRange } from './list-request';
import { readPage, sliceRows } from './read-page';
import { type Refinement, SORT_BY_NAME } from './refinements';
import { getSearchWords } from './search-clauses';
import { planSearch, type SearchPlan } from './search-plan';

/** The more rows are fetched, the likelier a result is complete, and further typing needs no request. */
const MIN_FETCHED_ROWS = 50;

/** OwnTone cannot match a track's own artist, so the phone searches the tracks of compilations. */
export async function loadCompilations(
  scope: LibraryScope,
  filters: Refinement[],
  options: ListOptions,
) {
  if (!scope.store.profile.matchesAlbumArtistOnly) return undefined;
  // It finds them three times faster in album order than by name.
  const plan = narrowPlan(await planItems(scope, 'song', 'album'), {
    clauses: [[buildEqualsTerm(FIELDS.compilation, 1)]],
    filters,
  });
  return ignoreRefusal(scope.store.loadTable(plan, options));
}

async function readMatches(plan: SearchPlan, table: RowTable, extraTable: RowTable | undefined) {
  const readAll = (rows: RowTable) =>
    rows.mapRows((row) => ({ row: plan.readRow(row), foldedText: foldText(plan.readText(row)) }));
  if (!extraTable) return readAll(table);
  const itemIds = new Set(await table.mapRows(readItemId));
  const extraRows = await extraTable.filterRows((row) => !itemIds.has(readItemId(row)));
  return [...(await readAll(table)), ...(await readAll(extraRows))];
}

function isNarrowedBy(earlier: CompleteSearch, words: string[]): boolean {
  return earlier.words.every((part) => words.some((word) => word.includes(part)));
}

export async function fetchSearchPage(
  scope: LibraryScope,
  { group, text }: SearchQuery,
  range: RowRange,
  options: ListOptions,
): Promise<Page> {
  const { store, database } = scope;
  if (foldText(text) === '') return sliceRows([], range);
  const hasEveryWord = createWordMatcher(text);
  if (group === 'playlists') {
    const playlists = await listPlaylists(scope);
    const matches = playlists.filter(({ name }) => hasEveryWord(foldText(name)));
    return sliceRows(matches, range);
  }

  const sliceMatches = ({ matches }: CompleteSearch) => {
    const rows = matches.filter(({ foldedText }) => hasEveryWord(foldedText)).map(({ row }) => row);
    return sliceRows(rows, range);
  };
  const searchKey = `${database.id}:${group}`;
  const words = getSearchWords(text.toLowerCase());
  const earlier = store.completeSearches.get(searchKey);
  if (earlier && isNarrowedBy(earlier, words)) return sliceMatches(earlier);

  const plan = await planSearch(scope, group, text);
  if (range.offset >= MIN_FETCHED_ROWS) return readPage(store, plan, range, options);
  const end = range.offset + range.limit;
  const firstRows = { offset: 0, limit: Math.max(end, MIN_FETCHED_ROWS) };
  const { table, totalCount } = await store.loadPage(plan, firstRows, options);
  if (table.rowCount < totalCount) {
    const rows = await table.sliceRows(range.offset, end).mapRows(plan.readRow);
    return { offset: range.offset, rows, totalCount };
  }
  const compilationRows =
    group === 'songs'
      ? await loadCompilations(scope, [plan.wordFilter, SORT_BY_NAME], options)
      : undefined;
  const search = { words, matches: await readMatches(plan, table, compilationRows) };
  store.completeSearches.set(searchKey, search);
  return sliceMatches(search);
}
