import { parseNameId } from '@/dacp/library/collection-ids';
import { resolveContainer } from '@/dacp/library/container-lists';
import { fetchItem, URGENT } from '@/dacp/library/item-lookup';
import { fetchListPage } from '@/dacp/library/list-pages';
import type { LibraryScope, ListPlan } from '@/dacp/library/list-plans';
import { readItemId } from '@/dacp/library/list-request';
import { resolveList } from '@/dacp/library/resolve-list';
import { buildEqualsTerm, encodeValue, FIELDS } from '@/dacp/query-language';
import type { CollectionRef, ListQuery, MediaItem } from '@/player/library';
import type { ListContext, PlayMode } from '@/player/play-request';

import {
  buildCueScript,
  buildQueueEditScript,
  isReplacement,
  type PlayScript,
} from './play-commands';
import {
  buildContainerItemScript,
  buildMediaScript,
  CONTAINER_TYPES,
  createNoTracksError,
  isPlayableByQuery,
  MAX_FOLLOWING_TRACKS,
  type PlayPlan,
} from './play-plans';

/** How much of a collection is queued after the tapped track where tracks are named one by one. */
const MAX_COLLECTION_TRACKS = 2000;

/** A row that was tapped in a list which the player selects and orders by itself. */
interface TappedRow {
  scope: LibraryScope;
  plan: ListPlan;
  item: MediaItem;
  index: number;
}

/** After a restart or an edit of the library, the row's id may be gone or another track's. */
async function assertItemExists({ store, database }: LibraryScope, item: MediaItem) {
  // Stations are listed only by their container.
  if (item.kind === 'station') return;
  const current = await fetchItem(store, { libraryId: database.id, id: item.id });
  if (current?.title !== item.title) throw createNoTracksError();
}

/** The ids of the rows from `offset` to the tapped one, as the player lists them now. */
async function fetchIdsUpToRow({ scope: { store }, plan, index }: TappedRow, offset: number) {
  const range = store.isPaged(plan) ? { offset, limit: index - offset + 1 } : undefined;
  const table = await store.fetchTable({ ...plan.request, meta: [FIELDS.id], range }, URGENT);
  const rows = range ? table : table.sliceRows(offset, index + 1);
  return rows.mapRows(readItemId);
}

async function buildPlaylistScript(tapped: TappedRow, playlist: CollectionRef) {
  const { scope, item, index } = tapped;
  const { startCommand, playspecScope } = scope.store.requester.profile.queue;
  if (playspecScope === 'none') return undefined;
  const entryId = item.containerItemId ?? item.id;
  // Where entries have no ids of their own, naming a repeated track starts its first occurrence.
  if (entryId === item.id && playlist.type === 'playlist') {
    const itemIds = await fetchIdsUpToRow(tapped, 0);
    if (itemIds.indexOf(Number(item.id)) !== index) return undefined;
  }
  const container = await resolveContainer(scope, playlist);
  if (startCommand === 'cue') return buildContainerItemScript(scope, container, item);
  const parameters = {
    query: buildEqualsTerm(FIELDS.containerItemId, entryId),
    queuefilter: `playlist:${container.id}`,
    sort: 'physical',
  };
  return buildQueueEditScript(scope.database, parameters, 'play');
}

/** Resolves to undefined if no `queuefilter` selects exactly the rows of `query`. */
async function findQueueFilter({ store, database }: LibraryScope, query: ListQuery) {
  if (query.type === 'section') {
    const music =
      query.section === 'songs' && (await store.catalog.findContainer(database, 'song'));
    const streams = await store.catalog.getMusicStreams(database);
    return music && !streams?.totalCount ? `playlist:${music.id}` : undefined;
  }
  const { type, id } = query.collection;
  const name = parseNameId(id);
  const isKeyedByName = type === 'genre' || type === 'composer';
  const isSupported = store.requester.profile.queue.queueFilters.includes(type);
  if (!isSupported || isKeyedByName !== (name !== undefined)) return undefined;
  return `${type}:${encodeValue(name ?? id)}`;
}

/** Resolves to undefined where the player cannot be trusted to start the tapped row. */
async function buildListScript(
  tapped: TappedRow,
  query: ListQuery,
): Promise<PlayScript | undefined> {
  const { scope, plan, item, index } = tapped;
  const { clauses = [], sort } = plan.request;
  if (query.type !== 'section' && CONTAINER_TYPES.includes(query.collection.type)) {
    return buildPlaylistScript(tapped, query.collection);
  }
  if (scope.store.requester.profile.queue.startCommand === 'queueEdit') {
    const queuefilter = await findQueueFilter(scope, query);
    if (!queuefilter) return undefined;
    const parameters = { query: buildEqualsTerm(FIELDS.id, item.id), queuefilter, sort };
    return buildQueueEditScript(scope.database, parameters, 'play');
  }
  if (!isPlayableByQuery(plan)) return undefined;
  const itemIds = await fetchIdsUpToRow(tapped, index);
  if (itemIds[0] !== Number(item.id)) return undefined;
  return buildCueScript(scope, { clauses, sort }, index);
}

async function listFollowingItems(scope: LibraryScope, item: MediaItem, context: ListContext) {
  const limit = context.query.type === 'items' ? MAX_COLLECTION_TRACKS : MAX_FOLLOWING_TRACKS;
  const { rows } = await fetchListPage(
    scope,
    context.query,
    { offset: context.index, limit },
    URGENT,
  );
  const items = rows.filter((row) => row.type === 'item');
  return items.slice(items.findIndex(({ id }) => id === item.id) + 1);
}

async function planReplacement(
  scope: LibraryScope,
  item: MediaItem,
  context: ListContext | undefined,
): Promise<PlayPlan> {
  const collection = context?.query.type === 'items' ? context.query.collection : undefined;
  const mediaScript = await buildMediaScript(scope, item, collection);
  if (mediaScript) return { script: mediaScript };
  if (!context) return { items: [item] };

  const { query, index } = context;
  if (query.type !== 'search') {
    const list = await resolveList(scope, query, URGENT);
    if (list.type === 'planned' && list.plan.refinements.length === 0) {
      const script = await buildListScript({ scope, plan: list.plan, item, index }, query);
      if (script) return { script };
    }
  }
  return { items: [item, ...(await listFollowingItems(scope, item, context))] };
}

export async function planItemPlay(
  scope: LibraryScope,
  item: MediaItem,
  context: ListContext | undefined,
  mode: PlayMode,
): Promise<PlayPlan> {
  const [plan] = await Promise.all([
    isReplacement(mode)
      ? planReplacement(scope, item, mode === 'play' ? context : undefined)
      : { items: [item] },
    assertItemExists(scope, item),
  ]);
  return plan;
}
