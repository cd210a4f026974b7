import type { ListOptions, Requester } from '@/dacp/connection/requester';
import { type Clause, FIELDS, formatPath, formatQuery } from '@/dacp/query-language';
import type { DmapNode } from '@/dmap/dmap-node';
import { RowTable } from '@/dmap/row-table';

/** Deep in a list, OwnTone takes seconds over a few rows and milliseconds over this many. */
export const MIN_DEEP_PAGE_ROWS = 100;

export interface RowRange {
  offset: number;
  limit: number;
}

/** `album` is by album, disc and track. */
export type ServerSort = 'name' | 'album';

export interface ListRequest {
  path: string;
  rootTags: string[];
  meta?: string[];
  /** Always `music`, even for video. */
  mediaType?: 'music';
  groupType?: 'albums' | 'artists';
  sort?: ServerSort;
  hasSortHeaders?: boolean;
  clauses?: Clause[];
  range?: RowRange;
}

/** Lists only the ids, until `meta` is replaced. */
export function buildItemsRequest(databaseId: number, containerId?: number): ListRequest {
  const containerPath = containerId === undefined ? '' : `/containers/${containerId}`;
  return {
    path: `/databases/${databaseId}${containerPath}/items`,
    rootTags: ['apso', 'adbs'],
    meta: [FIELDS.id],
    mediaType: 'music',
  };
}

export function formatListPath({ path, range, ...request }: ListRequest): string {
  const queryName = path.includes('/browse/') ? 'filter' : 'query';
  return formatPath(path, {
    meta: request.meta?.join(','),
    type: request.mediaType,
    'group-type': request.groupType,
    sort: request.sort,
    'include-sort-headers': request.hasSortHeaders ? 1 : undefined,
    [queryName]: formatQuery(request.clauses ?? []),
    index: range && `${range.offset}-${range.offset + range.limit - 1}`,
  });
}

export async function fetchTable(
  requester: Requester,
  request: ListRequest,
  options: ListOptions,
): Promise<RowTable> {
  const reply = await requester.fetchList(formatListPath(request), request.rootTags, options);
  return RowTable.fromReply(reply);
}

/** The number of rows that match the request, of which `table` may hold only one page. */
export function getTotalCount(table: RowTable): number {
  return table.reply.getNumber('mtco', table.rowCount);
}

export function readItemId(row: DmapNode): number {
  return row.getNumber('miid');
}
