import maxBy from 'lodash/maxBy';

import type { ListOptions } from '@/dacp/connection/requester';
import { buildContainsTerm, buildEqualsTerm, FIELDS } from '@/dacp/query-language';
import type { DmapNode } from '@/dmap/dmap-node';
import type { CollectionRef, MediaItem } from '@/player/library';

import { STREAM_DATA_KIND } from './catalog';
import { parseNameId, parseSeasonId } from './collection-ids';
import { resolveContainer } from './container-lists';
import {
  ALBUM_ITEM_KINDS,
  type LibraryScope,
  type ListPlan,
  narrowPlan,
  planContainerItems,
  planItems,
} from './list-plans';
import { createFilter, SORT_BY_EPISODE, SORT_BY_NEWEST_RELEASE } from './refinements';

/** Keeps a query of two such names within what OwnTone parses, whatever their script. */
const MAX_NAME_LENGTH = 120;

export const ITEM_TAGS = {
  name: 'minm',
  artist: 'asar',
  albumArtist: 'asaa',
  album: 'asal',
  genre: 'asgn',
  composer: 'ascp',
} as const;
export type TextField = keyof typeof ITEM_TAGS;

/** Where a query cannot carry `name`, it asks for a part of it and the phone compares the whole. */
function matchName({ store: { profile } }: LibraryScope, fields: TextField[], name: string) {
  if (name !== '' && name.length <= MAX_NAME_LENGTH && !profile.unsafeQueryText.test(name)) {
    return { clauses: [fields.map((field) => buildEqualsTerm(FIELDS[field], name))], filters: [] };
  }
  const fragments = name.slice(0, MAX_NAME_LENGTH).split(profile.unsafeQueryText);
  const fragment = profile.canSearch && maxBy(fragments, 'length');
  const hasName = (row: DmapNode) => fields.some((field) => row.getText(ITEM_TAGS[field]) === name);
  return {
    clauses: fragment ? [fields.map((field) => buildContainsTerm(FIELDS[field], fragment))] : [],
    filters: [createFilter(`${fields.join()}:${name}`, hasName)],
  };
}

export function matchArtist(scope: LibraryScope, { id }: CollectionRef) {
  const name = parseNameId(id);
  if (name === undefined) return { clauses: [[buildEqualsTerm(FIELDS.artistId, id)]], filters: [] };
  const isTrackArtist = scope.store.profile.artistListing === 'browse';
  return matchName(scope, isTrackArtist ? ['artist'] : ['artist', 'albumArtist'], name);
}

function matchAlbum(scope: LibraryScope, { id }: CollectionRef) {
  const name = parseNameId(id);
  if (name === undefined) return { clauses: [[buildEqualsTerm(FIELDS.albumId, id)]], filters: [] };
  return matchName(scope, ['album'], name);
}

export function readSeriesName(row: DmapNode): string {
  return row.getText('aeSN') || row.getText('asar') || row.getText('asal');
}

/** No player groups episodes by show, so every list of them filters the one list of all. */
export async function planEpisodes(
  scope: LibraryScope,
  { type, id }: CollectionRef,
): Promise<ListPlan<MediaItem>> {
  const season = type === 'tvSeason' ? parseSeasonId(id) : undefined;
  const seriesName = season?.seriesName ?? parseNameId(id);
  const isEpisode = (row: DmapNode) =>
    readSeriesName(row) === seriesName &&
    (!season || row.getNumber('aeSU') === season.seasonNumber);
  const refinements = [createFilter(`${type}:${id}`, isEpisode), SORT_BY_EPISODE];
  return { ...(await planItems(scope, 'tvshow', 'album')), refinements };
}

async function planPlaylistItems(
  scope: LibraryScope,
  collection: CollectionRef,
  options: ListOptions,
) {
  const container = await resolveContainer(scope, collection);
  const isRadio = collection.type === 'radioGenre';
  const plan = planContainerItems(scope, container, isRadio ? 'station' : undefined);
  const { store } = scope;
  if (isRadio && store.profile.listsStreamsAsMusic) {
    // OwnTone offers every playlist that holds a stream as radio, with its other tracks.
    plan.refinements = [
      createFilter('stream', (row) => row.getNumber('asdk') === STREAM_DATA_KIND),
    ];
  }
  if (container.isSmart && store.profile.pagesPastPlaylistLimit) {
    // A limited playlist answers a one-row page with all of its rows, which marks it as unpaged.
    await store.loadPage(plan, { offset: 0, limit: 1 }, options);
  }
  return plan;
}

/** The items of `collection` in playing order. */
export async function planCollectionItems(
  scope: LibraryScope,
  collection: CollectionRef,
  options: ListOptions,
): Promise<ListPlan<MediaItem>> {
  const { type } = collection;
  switch (type) {
    case 'album':
    case 'podcast':
    case 'course':
    case 'audiobook': {
      const plan = await planItems(scope, ALBUM_ITEM_KINDS[type], 'album');
      if (type === 'podcast') plan.refinements = [SORT_BY_NEWEST_RELEASE];
      return narrowPlan(plan, matchAlbum(scope, collection));
    }
    case 'artist':
      return narrowPlan(await planItems(scope, 'song', 'album'), matchArtist(scope, collection));
    case 'genre':
    case 'composer': {
      const plan = await planItems(scope, 'song', type === 'genre' ? 'name' : 'album');
      return narrowPlan(
        plan,
        matchName(scope, [type], parseNameId(collection.id) ?? collection.name),
      );
    }
    case 'tvShow':
    case 'tvSeason':
      return planEpisodes(scope, collection);
    default:
      return planPlaylistItems(scope, collection, options);
  }
}
