import chunk from 'lodash/chunk';

import type { ListOptions } from '@/dacp/connection/requester';
import { FIELDS } from '@/dacp/query-language';
import type { Collection, LibraryRow, Page } from '@/player/library';
import { PlayerError } from '@/player/player-error';

import { readAlbumId } from './derived-lists';
import { buildIdsRequest } from './item-lookup';
import {
  ALBUM_ITEM_KINDS,
  type AlbumType,
  type LibraryScope,
  type ListPlan,
  planGroups,
  planItems,
} from './list-plans';
import { buildItemsRequest, formatListPath, readItemId, type RowRange } from './list-request';
import { type Refinement, SORT_BY_NEWEST_ADDED } from './refinements';

/** An album is as new as its newest track. */
export function planAlbumsByDate(scope: LibraryScope, type: AlbumType): ListPlan<Collection> {
  const { store } = scope;
  const plan = planGroups(scope, type);
  const sortByNewestTrack: Refinement = {
    key: 'sort:newestTrack',
    async refineTable(albums, options) {
      const { request } = await planItems(scope, ALBUM_ITEM_KINDS[type], 'album');
      const meta = [store.profile.hasAlbumIds ? FIELDS.albumId : FIELDS.album, FIELDS.dateAdded];
      // Albums hold nearly every track, and listing all is faster than selecting and sorting them.
      const clauses = type === 'album' ? [] : request.clauses;
      const tracks = await store.fetchTable(
        { ...request, meta, clauses, sort: undefined },
        options,
      );
      const newestDates = new Map<string, number>();
      await tracks.forEachRow((row) => {
        const albumId = readAlbumId(scope, row);
        newestDates.set(albumId, Math.max(row.getNumber('asda'), newestDates.get(albumId) ?? 0));
      });
      return albums.sortRows((row) => -(newestDates.get(plan.readRow(row).id) ?? 0));
    },
  };
  return { ...plan, refinements: [...plan.refinements, sortByNewestTrack] };
}

async function fetchIdsByDate(
  { store, database }: LibraryScope,
  plan: ListPlan,
  options: ListOptions,
) {
  const { excludedIds } = plan;
  // OwnTone sorts every list that has a query, which takes several times as long as sending it.
  const music = excludedIds && (await store.catalog.findContainer(database, 'song'));
  const request = music ? buildItemsRequest(database.id, music.id) : plan.request;
  const meta = [FIELDS.id, FIELDS.dateAdded];
  const table = await store.fetchTable({ ...request, meta, sort: undefined }, options);
  const listed = await table.filterRows((row) => !excludedIds?.includes(readItemId(row)));
  return (await SORT_BY_NEWEST_ADDED.refineTable(listed, options)).mapRows(readItemId);
}

/** Resolves to undefined if an item of the range has been deleted. */
async function fetchPageOfIds(
  { store, database }: LibraryScope,
  plan: ListPlan,
  { itemIds, offset, limit }: RowRange & { itemIds: number[] },
  options: ListOptions,
): Promise<Page | undefined> {
  const pageIds = itemIds.slice(offset, offset + limit);
  const rowsById = new Map<number, LibraryRow>();
  await Promise.all(
    chunk(pageIds, store.profile.maxIdsPerQuery).map(async (ids) => {
      const request = await buildIdsRequest(store, database.id, ids);
      const table = await store.fetchTable({ ...request, meta: plan.request.meta }, options);
      await table.forEachRow((row) => rowsById.set(readItemId(row), plan.readRow(row)));
    }),
  );
  const rows = pageIds.flatMap((id) => rowsById.get(id) ?? []);
  return rows.length === pageIds.length ? { offset, rows, totalCount: itemIds.length } : undefined;
}

/** No player sorts by date added. The phone orders the ids once, and fetches each page by id. */
export async function fetchPageByDate(
  scope: LibraryScope,
  plan: ListPlan,
  range: RowRange,
  options: ListOptions,
): Promise<Page> {
  const { store } = scope;
  const key = formatListPath(plan.request);
  const loadIds = () => fetchIdsByDate(scope, plan, options);
  const fetchPage = async () => {
    const itemIds = await store.dateOrders.loadValue(key, options, loadIds);
    const page = await fetchPageOfIds(scope, plan, { ...range, itemIds }, options);
    if (!page) store.dateOrders.clearEntries();
    return page;
  };
  const page = (await fetchPage()) ?? (await fetchPage());
  if (!page) throw new PlayerError('notFound', 'The player omits items that it has just listed');
  return page;
}
