import type { ListOptions } from '@/dacp/connection/requester';
import {
  type Collection,
  DATED_SECTIONS,
  type CollectionRef,
  type LibrarySection,
  type ListQuery,
} from '@/player/library';

import { parseNameId } from './collection-ids';
import { matchArtist, planCollectionItems } from './collection-plans';
import { listMixes, listPlaylists, listRadioGenres, resolveContainer } from './container-lists';
import { planAlbumsByDate } from './date-order';
import { listAlbumsOfArtist, listSeasons, listShows } from './derived-lists';
import {
  type AlbumType,
  type LibraryScope,
  type ListPlan,
  narrowPlan,
  planAllAlbums,
  planArtists,
  planContainerItems,
  planGroups,
  planItems,
  planNames,
  planSongs,
} from './list-plans';
import { SORT_BY_NAME, SORT_BY_NEWEST_ADDED } from './refinements';

const TOP_LEVEL_FOLDER_ID = 0;

export const ALBUM_TYPE_BY_SECTION = {
  albums: 'album',
  podcasts: 'podcast',
  courses: 'course',
  audiobooks: 'audiobook',
} as const satisfies Partial<Record<LibrarySection, AlbumType>>;

export type ResolvedList =
  | { type: 'planned'; plan: ListPlan }
  /** The items of a paged plan, newest first. */
  | { type: 'byDate'; plan: ListPlan }
  /** A short list that the phone has put together. */
  | { type: 'assembled'; rows: Collection[] };

const fromPlan = (plan: ListPlan): ResolvedList => ({ type: 'planned', plan });
const fromRows = (rows: Collection[]): ResolvedList => ({ type: 'assembled', rows });

function orderItems({ store }: LibraryScope, plan: ListPlan, isByDate: boolean): ResolvedList {
  if (!isByDate) return fromPlan(plan);
  if (store.isPaged(plan)) return { type: 'byDate', plan };
  return fromPlan({ ...plan, refinements: [SORT_BY_NEWEST_ADDED] });
}

async function resolveSection(
  scope: LibraryScope,
  section: LibrarySection,
  isByDate: boolean,
  options: ListOptions,
): Promise<ResolvedList> {
  switch (section) {
    case 'songs':
      return orderItems(scope, await planSongs(scope), isByDate);
    case 'movies':
      return orderItems(scope, await planItems(scope, 'movie', 'name'), isByDate);
    case 'rentals': {
      const container = await scope.store.catalog.findContainer(scope.database, 'rental');
      if (!container) return fromRows([]);
      const plan = planContainerItems(scope, container, 'rental');
      return orderItems(scope, { ...plan, refinements: [SORT_BY_NAME] }, isByDate);
    }
    case 'artists':
      return fromPlan(planArtists(scope));
    case 'genres':
      return fromPlan(planNames(scope, 'genre'));
    case 'composers':
      return fromPlan(planNames(scope, 'composer'));
    case 'playlists':
      return fromRows(await listPlaylists(scope, TOP_LEVEL_FOLDER_ID));
    case 'mixes':
      return fromRows(await listMixes(scope));
    case 'radio':
      return fromRows(await listRadioGenres(scope));
    case 'tvShows':
      return fromRows(await listShows(scope, options));
    default: {
      const type = ALBUM_TYPE_BY_SECTION[section];
      if (isByDate) return fromPlan(planAlbumsByDate(scope, type));
      return fromPlan(type === 'album' ? await planAllAlbums(scope) : planGroups(scope, type));
    }
  }
}

async function resolveChildren(
  scope: LibraryScope,
  collection: CollectionRef,
  options: ListOptions,
): Promise<ResolvedList> {
  switch (collection.type) {
    case 'artist':
      return parseNameId(collection.id) === undefined
        ? fromPlan(narrowPlan(planGroups(scope, 'album'), matchArtist(scope, collection)))
        : fromRows(await listAlbumsOfArtist(scope, collection, options));
    case 'tvShow':
      return fromRows(await listSeasons(scope, collection, options));
    case 'playlistFolder':
      return fromRows(await listPlaylists(scope, (await resolveContainer(scope, collection)).id));
    default:
      return fromRows([]);
  }
}

export async function resolveList(
  scope: LibraryScope,
  query: ListQuery,
  options: ListOptions,
): Promise<ResolvedList> {
  if (query.type === 'children') return resolveChildren(scope, query.collection, options);
  if (query.type === 'items') {
    return fromPlan(await planCollectionItems(scope, query.collection, options));
  }
  const { canSortByDateAdded } = scope.store.requester.profile.capabilities;
  const isByDate =
    query.order === 'dateAdded' && canSortByDateAdded && DATED_SECTIONS.includes(query.section);
  return resolveSection(scope, query.section, isByDate, options);
}
