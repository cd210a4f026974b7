import clamp from 'lodash/clamp';
import sumBy from 'lodash/sumBy';

import type { ListOptions } from '@/dacp/connection/requester';
import { FIELDS } from '@/dacp/query-language';
import type { RowTable } from '@/dmap/row-table';
import type { LibraryRow } from '@/player/library';
import { getIndexLetter, getSortKey, INDEX_LETTERS } from '@/text/sort-key';

import { findFirstIndex, searchLetterIndex } from './letter-search';
import type { LibraryStore } from './library-store';
import type { ListPlan } from './list-plans';
import { formatListPath, getTotalCount, type RowRange } from './list-request';
import type { ResolvedList } from './resolve-list';

const FIRST_ROW: RowRange = { offset: 0, limit: 1 };

const getRowName = (row: LibraryRow) => (row.type === 'item' ? row.title : row.name);
const clampIndex = (index: number, rowCount: number) => clamp(index, 0, Math.max(0, rowCount - 1));

/** For a list that the phone holds. Players put the names under `#` either first or last. */
function findInRows(letter: string, rowCount: number, getName: (index: number) => string): number {
  const getRank = (index: number) => INDEX_LETTERS.indexOf(getIndexLetter(getName(index)));
  const targetRank = INDEX_LETTERS.indexOf(letter);
  const otherRank = INDEX_LETTERS.indexOf('#');
  const half = Math.ceil(rowCount / 2);
  const startsWithOthers = rowCount > 0 && getRank(0) === otherRank;
  if (startsWithOthers && letter === '#') return 0;
  const start = startsWithOthers ? findFirstIndex(half, (index) => getRank(index) < otherRank) : 0;
  const distance = findFirstIndex(
    rowCount - start,
    (index) => getRank(start + index) >= targetRank,
  );
  return clampIndex(start + distance, rowCount);
}

/** The index for each of `INDEX_LETTERS`. Empty unless the sort headers cover the whole list. */
function readLetterOffsets(table: RowTable): Map<string, number> {
  const headers = table.reply.findChild('mshl')?.getChildren('mlit') ?? [];
  const totalCount = getTotalCount(table);
  if (sumBy(headers, (header) => header.getNumber('mshn')) !== totalCount) return new Map();

  const offsets = new Map<string, number>();
  for (const header of headers.filter((candidate) => candidate.getFlag('mshn'))) {
    const character = String.fromCharCode(header.getNumber('mshc'));
    const letter = INDEX_LETTERS.includes(character) ? character : '#';
    if (!offsets.has(letter)) offsets.set(letter, header.getNumber('mshi'));
  }
  let nextOffset = clampIndex(totalCount, totalCount);
  for (const letter of [...INDEX_LETTERS].reverse()) {
    nextOffset = offsets.get(letter) ?? nextOffset;
    offsets.set(letter, nextOffset);
  }
  return offsets;
}

function loadLetterOffsets(store: LibraryStore, { request }: ListPlan, options: ListOptions) {
  return store.letterOffsets.loadValue(formatListPath(request), options, async () => {
    const range = store.profile.hasPerPageSortHeaders ? undefined : FIRST_ROW;
    const meta = request.meta && [FIELDS.id];
    const headersRequest = { ...request, meta, range, hasSortHeaders: true };
    return readLetterOffsets(await store.fetchTable(headersRequest, options));
  });
}

async function probeForLetter(
  store: LibraryStore,
  plan: ListPlan,
  letter: string,
  options: ListOptions,
) {
  const key = formatListPath(plan.request);
  const totalCount =
    store.totalCounts.getCachedValue(key) ??
    (await store.loadPage(plan, FIRST_ROW, options)).totalCount;
  // The count is in the key because OwnTone announces no library change.
  const samples = await store.letterSamples.loadValue(
    `${totalCount}:${key}`,
    options,
    async () => [],
  );
  const meta = plan.request.meta && [FIELDS.name, 'daap.sortname'];

  const index = await searchLetterIndex(letter, { totalCount, samples }, async (range) => {
    const table = await store.fetchTable({ ...plan.request, meta, range }, options);
    const getName = (rowIndex: number) => {
      const row = table.getRow(rowIndex);
      return row.getText('assn') || getSortKey(getRowName(plan.readRow(row)));
    };
    return { rowCount: table.rowCount, getName };
  });
  return clampIndex(index, totalCount);
}

export async function findLetterIndex(
  store: LibraryStore,
  list: ResolvedList,
  letter: string,
  options: ListOptions,
): Promise<number> {
  if (list.type === 'byDate') return 0;
  if (list.type === 'assembled') {
    return findInRows(letter, list.rows.length, (index) => list.rows[index]?.name ?? '');
  }
  const { plan } = list;
  if (!store.isPaged(plan)) {
    const table = await store.loadTable(plan, options);
    const offset = plan.refinements.length === 0 ? readLetterOffsets(table).get(letter) : undefined;
    const getName = (index: number) => getRowName(plan.readRow(table.getRow(index)));
    return offset ?? findInRows(letter, table.rowCount, getName);
  }
  // Listing every group costs OwnTone little more than one page of them. Tracks cost far more.
  const areHeadersCostly = store.profile.hasPerPageSortHeaders && !plan.request.hasSortHeaders;
  const offsets = areHeadersCostly ? undefined : await loadLetterOffsets(store, plan, options);
  return offsets?.get(letter) ?? probeForLetter(store, plan, letter, options);
}
