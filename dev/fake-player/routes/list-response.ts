import type { PlayerState } from '@dev/fake-player/engine/player-state';
import { NON_LETTER, type LetterRange } from '@dev/fake-player/library/sorting';
import type { DmapElement, DmapValue } from '@dev/fake-player/wire/dmap-encoder';
import type { HttpRequest, HttpResponse } from '@dev/fake-player/wire/http-messages';

import { createDmapResponse, ProtocolViolation } from './responses';

interface PagedList<Row> {
  rootTag: string;
  /** The container of the rows. `mlcl` by default. */
  listTag?: string;
  rows: readonly Row[];
  /** The name that the letter index goes by. */
  getName(row: Row): string;
  encodeRow(row: Row): DmapValue;
}

const letterRangesByList = new WeakMap<readonly unknown[], LetterRange[]>();

export function readMetaNames({ params }: HttpRequest): string[] {
  return params.get('meta')?.split(',') ?? [];
}

/** A short list that is never paged. */
export function createListResponse(state: PlayerState, rootTag: string, rows: DmapValue[]) {
  const mlcl = rows.map((row): DmapElement => ['mlit', row]);
  const tags = { muty: 0, mtco: rows.length, mrco: rows.length, mlcl };
  return createDmapResponse(state, rootTag, Object.entries(tags));
}

function selectPage<Row>({ profile }: PlayerState, { params }: HttpRequest, rows: readonly Row[]) {
  const { paging } = profile.library;
  const range = params.get('index');
  if (range === null || paging === 'ignored') return rows;
  const [, first, last = first] = /^(\d+)(?:-(\d+))?$/.exec(range) ?? [];
  if (first === undefined || Number(last) < Number(first)) {
    throw new ProtocolViolation(`Parameter index must be an ascending range, got "${range}"`);
  }
  return rows.slice(Number(first), Number(last) + (paging === 'exact' ? 1 : 0));
}

function encodeSortHeaders<Row>(
  { profile, catalog }: PlayerState,
  rows: readonly Row[],
  getName: (row: Row) => string,
): DmapElement[] {
  const ranges =
    letterRangesByList.get(rows) ?? catalog.collator.getLetterRanges(rows.map(getName));
  letterRangesByList.set(rows, ranges);
  // OwnTone always ends with the non-letter range, even when that is empty.
  const hasEmptyRange = profile.family === 'owntone' && ranges.at(-1)?.letter !== NON_LETTER;
  const emptyRange = { letter: NON_LETTER, firstIndex: rows.length, rowCount: 0 };
  return (hasEmptyRange ? [...ranges, emptyRange] : ranges).map(
    ({ letter, firstIndex, rowCount }) => [
      'mlit',
      Object.entries({ mshc: letter.charCodeAt(0), mshi: firstIndex, mshn: rowCount }),
    ],
  );
}

/** Lazy, so that the elements of a million rows never exist at once. */
function* encodeRows<Row>(rows: readonly Row[], list: PagedList<Row>): Generator<DmapElement> {
  for (const row of rows) yield ['mlit', list.encodeRow(row)];
}

/** Applies `index` and `include-sort-headers` as the profile does. */
export function createPagedResponse<Row>(
  state: PlayerState,
  request: HttpRequest,
  list: PagedList<Row>,
): HttpResponse {
  const { rootTag, listTag = 'mlcl', rows, getName } = list;
  const { family, library } = state.profile;

  function encodeBody() {
    const page = selectPage(state, request, rows);
    const hasHeaders =
      request.params.get('include-sort-headers') === '1' && library.sortHeaders !== 'none';
    const indexedRows = library.sortHeaders === 'page' ? page : rows;
    return createDmapResponse(state, rootTag, [
      ['muty', family === 'owntone' && rootTag === 'abro' ? undefined : 0],
      ['mtco', library.paging === 'unreliable' ? page.length : rows.length],
      ['mrco', page.length],
      [listTag, encodeRows(page, list)],
      ['mshl', hasHeaders ? encodeSortHeaders(state, indexedRows, getName) : undefined],
    ]).body;
  }

  const cacheKey = request.target.replace(/session-id=\d+/, '');
  return { status: 200, body: state.catalog.listBodies.getOrCompute(cacheKey, encodeBody) };
}
