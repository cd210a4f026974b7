import sumBy from 'lodash/sumBy';

import {
  buildKindClause,
  buildNotEqualsTerm,
  type Clause,
  type Field,
  FIELDS,
} from '@/dacp/query-language';
import type { DmapNode } from '@/dmap/dmap-node';
import type { Collection, LibraryRow, MediaItem, MediaKind } from '@/player/library';

import {
  type Container,
  type ContainerRole,
  type Database,
  OTHER_KIND_EXCLUSIONS,
} from './catalog';
import type { LibraryStore, RowSource } from './library-store';
import { buildItemsRequest, type ServerSort } from './list-request';
import {
  createNamedCollection,
  GROUP_META,
  MEDIA_META,
  readGroup,
  readItem,
  type RowOrigin,
  SONG_META,
} from './read-rows';
import { createFilter, SORT_BY_ALBUM, SORT_BY_NAME, SORT_BY_TEXT } from './refinements';

/** The kind of the items in each collection that players list as an album. */
export const ALBUM_ITEM_KINDS = {
  album: 'song',
  podcast: 'podcast',
  course: 'course',
  audiobook: 'audiobook',
} as const;
export type AlbumType = keyof typeof ALBUM_ITEM_KINDS;

const KIND_CONTAINER_ROLES: ContainerRole[] = ['song', 'movie', 'podcast', 'audiobook', 'tvshow'];

/** One library of one player. */
export interface LibraryScope {
  store: LibraryStore;
  database: Database;
}

/** How to fetch a list and read its rows. */
export interface ListPlan<Row extends LibraryRow = LibraryRow> extends RowSource {
  readRow(row: DmapNode): Row;
  /** Set where the rows are those of the Music container, less these items. */
  excludedIds?: number[];
}

export function getRowOrigin({ store, database }: LibraryScope): RowOrigin {
  return { session: store.requester.session, libraryId: database.id };
}

/** `plan` with `clauses` ahead of its own, and `filters` ahead of its sorting. */
export function narrowPlan<Plan extends RowSource>(
  plan: Plan,
  { clauses, filters }: { clauses: Clause[]; filters: RowSource['refinements'] },
): Plan {
  return {
    ...plan,
    request: { ...plan.request, clauses: [...clauses, ...(plan.request.clauses ?? [])] },
    refinements: [...filters, ...plan.refinements],
  };
}

/** The items of `container` in its own order. Without a container, those of the whole library. */
export function planContainerItems(
  scope: LibraryScope,
  container: Container | undefined,
  kind?: MediaKind,
): ListPlan<MediaItem> {
  const origin = getRowOrigin(scope);
  const meta = kind === 'song' ? SONG_META : MEDIA_META;
  return {
    request: { ...buildItemsRequest(scope.database.id, container?.id), meta },
    refinements: [],
    readRow: (row) => readItem(row, origin, kind),
  };
}

export async function planItems(
  scope: LibraryScope,
  kind: MediaKind,
  sort: ServerSort,
): Promise<ListPlan<MediaItem>> {
  const { catalog, profile } = scope.store;
  // The lookup of streams has shown whether the player lists the items of its database.
  const asksDatabase =
    profile.countsContainerItems && (await catalog.getMusicStreams(scope.database));
  const container = asksDatabase ? undefined : await catalog.findContainer(scope.database, 'base');
  const plan = planContainerItems(scope, container, kind);
  const isUnfiltered = kind === 'song' && !profile.canQueryByKindAlone;
  const clauses = isUnfiltered ? [] : [buildKindClause(kind, profile)];
  if (profile.canSort) {
    // An unpaged list is fetched once, so its letter index must come with it.
    const hasSortHeaders = sort === 'name' && !profile.canPage;
    return { ...plan, request: { ...plan.request, clauses, sort, hasSortHeaders } };
  }
  const refinements = [sort === 'name' ? SORT_BY_NAME : SORT_BY_ALBUM];
  return { ...plan, request: { ...plan.request, clauses }, refinements };
}

/** A file's tags can give it a media kind that no container lists, and that no exclusion removes. */
async function hasUnlistedKinds({ store, database }: LibraryScope): Promise<boolean> {
  const containers = await store.catalog.getContainers(database);
  const countItems = (roles: ContainerRole[]) =>
    sumBy(containers, ({ role, itemCount }) => (roles.includes(role) ? (itemCount ?? 0) : 0));
  return countItems(['base']) !== countItems(KIND_CONTAINER_ROLES);
}

/** Clauses that select every song from OwnTone's indexes. Undefined where they would be inexact. */
async function findSongExclusions(scope: LibraryScope) {
  const streams = await scope.store.catalog.getMusicStreams(scope.database);
  if (!streams || streams.itemIds.length < streams.totalCount) return undefined;
  if (await hasUnlistedKinds(scope)) return undefined;
  const streamExclusions = streams.itemIds.map((id) => [buildNotEqualsTerm(FIELDS.id, id)]);
  return { clauses: [...OTHER_KIND_EXCLUSIONS, ...streamExclusions], excludedIds: streams.itemIds };
}

export async function planSongs(scope: LibraryScope): Promise<ListPlan<MediaItem>> {
  const plan = await planItems(scope, 'song', 'name');
  const exclusions = await findSongExclusions(scope);
  if (!exclusions) return plan;
  const { clauses, excludedIds } = exclusions;
  return { ...plan, request: { ...plan.request, clauses }, excludedIds };
}

/** Rhythmbox misparses an empty value, so the phone drops unnamed rows wherever it sorts. */
function selectNamedRows({ store: { profile } }: LibraryScope, field: Field, kind: MediaKind) {
  const kindClause = buildKindClause(kind, profile);
  return profile.canSort ? [[buildNotEqualsTerm(field, '')], kindClause] : [kindClause];
}

export function planGroups(scope: LibraryScope, type: AlbumType | 'artist'): ListPlan<Collection> {
  const origin = getRowOrigin(scope);
  const isArtist = type === 'artist';
  const hasName = createFilter('named', (row) => row.getText('minm') !== '');
  return {
    request: {
      path: `/databases/${scope.database.id}/groups`,
      rootTags: ['agal', 'agar'],
      meta: GROUP_META,
      mediaType: 'music',
      groupType: isArtist ? 'artists' : 'albums',
      sort: 'album',
      hasSortHeaders: true,
      clauses: isArtist
        ? selectNamedRows(scope, FIELDS.artist, 'song')
        : selectNamedRows(scope, FIELDS.album, ALBUM_ITEM_KINDS[type]),
    },
    refinements: scope.store.profile.canSort ? [] : [hasName, SORT_BY_NAME],
    readRow: (row) => readGroup(row, origin, type),
  };
}

export async function planAllAlbums(scope: LibraryScope): Promise<ListPlan<Collection>> {
  const plan = planGroups(scope, 'album');
  const clauses = (await findSongExclusions(scope))?.clauses;
  // OwnTone gives every album a name, so no clause has to ask for one.
  return clauses ? { ...plan, request: { ...plan.request, clauses } } : plan;
}

export function planNames(
  scope: LibraryScope,
  type: 'artist' | 'genre' | 'composer',
): ListPlan<Collection> {
  const hasName = createFilter('named', (row) => row.toText() !== '');
  return {
    request: {
      path: `/databases/${scope.database.id}/browse/${type}s`,
      rootTags: ['abro'],
      hasSortHeaders: true,
      clauses: selectNamedRows(scope, FIELDS[type], 'song'),
    },
    refinements: scope.store.profile.canSort ? [] : [hasName, SORT_BY_TEXT],
    readRow: (row) => createNamedCollection(type, scope.database.id, row.toText()),
  };
}

export function planArtists(scope: LibraryScope): ListPlan<Collection> {
  const isBrowsed = scope.store.profile.artistListing === 'browse';
  return isBrowsed ? planNames(scope, 'artist') : planGroups(scope, 'artist');
}
