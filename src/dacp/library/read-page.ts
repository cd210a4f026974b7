import type { ListOptions } from '@/dacp/connection/requester';
import type { LibraryRow, Page } from '@/player/library';

import type { LibraryStore } from './library-store';
import type { ListPlan } from './list-plans';
import type { RowRange } from './list-request';

export function sliceRows(rows: LibraryRow[], { offset, limit }: RowRange): Page {
  return { offset, rows: rows.slice(offset, offset + limit), totalCount: rows.length };
}

export async function readPage(
  store: LibraryStore,
  plan: ListPlan,
  range: RowRange,
  options: ListOptions,
): Promise<Page> {
  const { table, totalCount } = await store.loadPage(plan, range, options);
  return { offset: range.offset, rows: await table.mapRows(plan.readRow), totalCount };
}
