import sampleSize from 'lodash/sampleSize';

import { type Container, STREAM_DATA_KIND } from '@/dacp/library/catalog';
import { planCollectionItems } from '@/dacp/library/collection-plans';
import { resolveContainer } from '@/dacp/library/container-lists';
import { URGENT } from '@/dacp/library/item-lookup';
import { type LibraryScope, type ListPlan, planItems } from '@/dacp/library/list-plans';
import { readItemId } from '@/dacp/library/list-request';
import {
  buildEqualsTerm,
  buildNotEqualsTerm,
  FIELDS,
  formatHexId,
  formatSpec,
} from '@/dacp/query-language';
import type { CollectionRef, CollectionType, MediaItem } from '@/player/library';
import type { ItemRef, PlayMode } from '@/player/play-request';
import { PlayerError } from '@/player/player-error';

import {
  buildPlayspecScript,
  buildQueueEditScript,
  buildSelectionScript,
  isReplacement,
  type PlayScript,
} from './play-commands';

/** How much of a whole library or a search is queued where tracks have to be named one by one. */
export const MAX_FOLLOWING_TRACKS = 200;

export const CONTAINER_TYPES: CollectionType[] = [
  'playlist',
  'smartPlaylist',
  'playlistFolder',
  'mix',
  'radioGenre',
];
const MEDIA_COLLECTION_TYPES: CollectionType[] = [
  'radioGenre',
  'tvShow',
  'tvSeason',
  'podcast',
  'course',
  'audiobook',
];

/** Either commands that let the player select the tracks, or the tracks to queue by id. */
export type PlayPlan = { script: PlayScript } | { items: ItemRef[] };

export function createNoTracksError(): PlayerError {
  return new PlayerError('notFound', 'The play request matches no track');
}

export function buildContainerItemScript(
  { database }: LibraryScope,
  container: Container,
  { id, containerItemId }: MediaItem,
): PlayScript {
  const spec = buildEqualsTerm(FIELDS.containerItemId, formatHexId(containerItemId ?? id));
  return buildPlayspecScript(database, container, { 'container-item-spec': spec });
}

/** Returns undefined where the player cannot take a container in `mode` without its tracks. */
function buildContainerScript(
  { store, database }: LibraryScope,
  container: Container,
  mode: PlayMode,
): PlayScript | undefined {
  const { startCommand, addCommand, playspecScope } = store.requester.profile.queue;
  if ((isReplacement(mode) ? startCommand : addCommand) === 'queueEdit') {
    const query = buildEqualsTerm(FIELDS.id, container.id);
    return buildQueueEditScript(database, { query, 'query-modifier': 'containers' }, mode);
  }
  if (mode !== 'shuffle' || playspecScope === 'none') return undefined;
  return buildPlayspecScript(database, container, { 'dacp.shufflestate': 1 });
}

/** Starts an item that no query can queue. Resolves to undefined for any other item. */
export async function buildMediaScript(
  scope: LibraryScope,
  { id, kind }: MediaItem,
  collection?: CollectionRef,
): Promise<PlayScript | undefined> {
  const { store, database } = scope;
  const { playspecScope } = store.requester.profile.queue;
  const needsPlayspec =
    playspecScope === 'media'
      ? kind !== 'song'
      : playspecScope === 'stations' && kind === 'station';
  if (!needsPlayspec) return undefined;

  const containers = await store.catalog.getContainers(database);
  const container =
    collection && CONTAINER_TYPES.includes(collection.type)
      ? await resolveContainer(scope, collection)
      : (containers.find(({ role }) => role === kind) ?? containers[0]);
  if (!container) throw createNoTracksError();
  return buildPlayspecScript(database, container, { 'item-spec': formatSpec({ id }) });
}

/**
 * Reads the list again, past the cache, because a player empties its queue before it finds that a
 * query matches nothing. The table is whole unless the list is paged.
 */
async function fetchCurrentTracks(
  { store }: LibraryScope,
  plan: ListPlan<MediaItem>,
  isWhole: boolean,
) {
  const range = !isWhole && store.isPaged(plan) ? { offset: 0, limit: 1 } : undefined;
  let table = await store.fetchTable({ ...plan.request, range }, URGENT);
  for (const { refineTable } of plan.refinements) table = await refineTable(table, URGENT);
  if (table.rowCount === 0) throw createNoTracksError();
  return table;
}

async function planById(
  scope: LibraryScope,
  plan: ListPlan<MediaItem>,
  mode: PlayMode,
  maxTrackCount = Infinity,
): Promise<PlayPlan> {
  const allIds = await (await fetchCurrentTracks(scope, plan, true)).mapRows(readItemId);
  const ids =
    mode === 'shuffle' ? sampleSize(allIds, maxTrackCount) : allIds.slice(0, maxTrackCount);
  return { items: ids.map((id) => ({ libraryId: scope.database.id, id: String(id) })) };
}

/** Whether a command with the query and sort of `plan` selects the same rows in the same order. */
export function isPlayableByQuery({ request: { clauses = [] }, refinements }: ListPlan): boolean {
  return clauses.length > 0 && refinements.length === 0;
}

async function planByQuery(scope: LibraryScope, plan: ListPlan<MediaItem>, mode: PlayMode) {
  const idsPlan = { ...plan, request: { ...plan.request, meta: [FIELDS.id] } };
  const table = await fetchCurrentTracks(scope, idsPlan, false);
  const clauses = [...(plan.request.clauses ?? [])];
  if (scope.store.profile.listsStreamsAsMusic && plan.readRow(table.getRow(0)).kind === 'song') {
    // A stream never ends, so the songs after it would never play.
    clauses.push([buildNotEqualsTerm(FIELDS.dataKind, STREAM_DATA_KIND)]);
  }
  const selection = { clauses, sort: plan.request.sort };
  return { script: buildSelectionScript(scope, selection, mode) };
}

async function fetchFirstItem(scope: LibraryScope, plan: ListPlan<MediaItem>) {
  return plan.readRow((await fetchCurrentTracks(scope, plan, false)).getRow(0));
}

export async function planContainerPlay(
  scope: LibraryScope,
  container: Container,
  plan: ListPlan<MediaItem>,
  mode: PlayMode,
): Promise<PlayPlan> {
  const script = buildContainerScript(scope, container, mode);
  // A mix has no tracks until it starts.
  if (script && container.role === 'mix') return { script };
  const canStartAtItem =
    mode === 'play' && scope.store.requester.profile.queue.playspecScope !== 'none';
  if (!script && !canStartAtItem) return planById(scope, plan, mode);
  const firstItem = await fetchFirstItem(scope, plan);
  return { script: script ?? buildContainerItemScript(scope, container, firstItem) };
}

export async function planCollectionPlay(
  scope: LibraryScope,
  collection: CollectionRef,
  mode: PlayMode,
): Promise<PlayPlan> {
  const plan = await planCollectionItems(scope, collection, URGENT);
  if (isReplacement(mode) && MEDIA_COLLECTION_TYPES.includes(collection.type)) {
    const script = await buildMediaScript(scope, await fetchFirstItem(scope, plan), collection);
    if (script) return { script };
  }
  if (CONTAINER_TYPES.includes(collection.type)) {
    return planContainerPlay(scope, await resolveContainer(scope, collection), plan, mode);
  }
  return isPlayableByQuery(plan) ? planByQuery(scope, plan, mode) : planById(scope, plan, mode);
}

export async function planAllSongsPlay(scope: LibraryScope, mode: PlayMode): Promise<PlayPlan> {
  const plan = await planItems(scope, 'song', 'name');
  if (isPlayableByQuery(plan)) return planByQuery(scope, plan, mode);
  const namesPlan = { ...plan, request: { ...plan.request, meta: [FIELDS.id, FIELDS.name] } };
  return planById(scope, namesPlan, mode, MAX_FOLLOWING_TRACKS);
}
