import clamp from 'lodash/clamp';

import type { ListOptions, Requester } from '@/dacp/connection/requester';
import type { LibraryProfile } from '@/dacp/player-profile';
import type { RowTable } from '@/dmap/row-table';
import type { LibraryRow } from '@/player/library';

import { Catalog } from './catalog';
import type { LetterSample } from './letter-search';
import {
  fetchTable,
  formatListPath,
  getTotalCount,
  type ListRequest,
  MIN_DEEP_PAGE_ROWS,
  type RowRange,
} from './list-request';
import { LoadCache } from './load-cache';
import type { Refinement } from './refinements';

const MAX_TABLE_BYTES = 32 * 1024 * 1024;
/** Counted for each table, which bounds the number of small ones. */
const TABLE_OVERHEAD_BYTES = 128 * 1024;
const MAX_REFINEMENTS_PER_TABLE = 4;
const MAX_DATE_ORDERS = 4;
const MAX_LETTER_INDEXES = 16;

/** The rows that a request returns, after the phone has filtered and sorted them. */
export interface RowSource {
  request: ListRequest;
  refinements: Refinement[];
}

export interface CompleteSearch {
  words: string[];
  matches: { row: LibraryRow; foldedText: string }[];
}

interface TablePage {
  table: RowTable;
  totalCount: number;
}

/** Fetches lists, and holds all that is cached about the library until it or the session changes. */
export class LibraryStore {
  readonly catalog: Catalog;
  /** Item ids, newest first. */
  readonly dateOrders = new LoadCache<number[]>(MAX_DATE_ORDERS);
  readonly letterSamples = new LoadCache<LetterSample[]>(MAX_LETTER_INDEXES);
  readonly letterOffsets = new LoadCache<Map<string, number>>(MAX_LETTER_INDEXES);
  readonly totalCounts = new LoadCache<number>(MAX_LETTER_INDEXES);
  /** By library and group, the latest search whose result fitted in one page. */
  readonly completeSearches = new Map<string, CompleteSearch>();

  private readonly tables = new LoadCache<RowTable>(
    MAX_TABLE_BYTES,
    (table) => table.reply.view.byteLength + TABLE_OVERHEAD_BYTES,
  );
  private readonly refinedTables = new WeakMap<RowTable, LoadCache<RowTable>>();
  private readonly unpageablePaths = new Set<string>();

  constructor(readonly requester: Requester) {
    this.catalog = new Catalog(requester);
    requester.sessionChanges.subscribe(() => this.clearEntries());
  }

  get profile(): LibraryProfile {
    return this.requester.profile.library;
  }

  clearEntries(): void {
    const { catalog, tables, dateOrders, letterSamples, letterOffsets, totalCounts } = this;
    for (const cache of [catalog, tables, dateOrders, letterSamples, letterOffsets, totalCounts]) {
      cache.clearEntries();
    }
    this.completeSearches.clear();
  }

  /** Whether the player serves `source` page by page. Otherwise it is fetched whole, once. */
  isPaged({ request, refinements }: RowSource): boolean {
    const isPageable = this.profile.canPage && !this.unpageablePaths.has(formatListPath(request));
    return isPageable && refinements.length === 0;
  }

  /** Bypasses the cache. */
  fetchTable(request: ListRequest, options: ListOptions): Promise<RowTable> {
    return fetchTable(this.requester, request, options);
  }

  async loadTable({ request, refinements }: RowSource, options: ListOptions): Promise<RowTable> {
    const load = () => this.fetchTable(request, options);
    let table = await this.tables.loadValue(formatListPath(request), options, load);
    for (const refinement of refinements)
      table = await this.refineTable(table, refinement, options);
    return table;
  }

  async loadPage(source: RowSource, range: RowRange, options: ListOptions): Promise<TablePage> {
    const page = this.isPaged(source) && (await this.fetchPage(source.request, range, options));
    if (page) return page;
    const table = await this.loadTable(source, options);
    const { offset, limit } = range;
    return { table: table.sliceRows(offset, offset + limit), totalCount: table.rowCount };
  }

  /**
   * Resolves to undefined if the player ignored the range, or dropped rows after applying it. Row
   * indexes are then stable only in the whole list.
   */
  private async fetchPage(request: ListRequest, range: RowRange, options: ListOptions) {
    const path = formatListPath(request);
    const { offset } = range;
    const limit = offset > 0 ? Math.max(range.limit, MIN_DEEP_PAGE_ROWS) : range.limit;
    const table = await this.fetchTable({ ...request, range: { offset, limit } }, options);
    const totalCount = getTotalCount(table);
    if (table.rowCount === clamp(totalCount - offset, 0, limit)) {
      this.totalCounts.setValue(path, totalCount);
      return { table: table.sliceRows(0, range.limit), totalCount };
    }
    this.unpageablePaths.add(path);
    if (table.rowCount === totalCount && totalCount > limit) this.tables.setValue(path, table);
    return undefined;
  }

  private refineTable(table: RowTable, refinement: Refinement, options: ListOptions) {
    const cache = this.refinedTables.get(table) ?? new LoadCache(MAX_REFINEMENTS_PER_TABLE);
    this.refinedTables.set(table, cache);
    return cache.loadValue(refinement.key, options, () => refinement.refineTable(table, options));
  }
}
