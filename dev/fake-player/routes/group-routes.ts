import sumBy from 'lodash/sumBy';

import { createCache, type Cache } from '@dev/fake-player/cache';
import type { PlayerState } from '@dev/fake-player/engine/player-state';
import type { Database } from '@dev/fake-player/library/databases';
import type { Track } from '@dev/fake-player/library/track';
import { groupTracks, type TrackGroup } from '@dev/fake-player/library/track-list';
import type { DmapElement } from '@dev/fake-player/wire/dmap-encoder';
import type { HttpRequest } from '@dev/fake-player/wire/http-messages';

import { createPagedResponse, readMetaNames } from './list-response';
import { getDatabase, readQuery } from './parameters';
import { ProtocolViolation, SERVER_ERROR, type RouteHandler, type Routes } from './responses';

/** A group's `miid` is this offset plus the id of its first track, which supplies its artwork. */
export const GROUP_ID_OFFSET = 10_000_000;

type NameProperty = 'title' | 'album' | 'albumArtist' | 'artist' | 'genre' | 'composer';

interface Grouping {
  keyProperty: 'albumId' | 'artistId' | NameProperty;
  sortProperty: NameProperty;
}

const GROUP_TYPES = {
  albums: { rootTag: 'agal', field: 'daap.songalbumid', id: 'albumId', name: 'album' },
  artists: { rootTag: 'agar', field: 'daap.songartistid', id: 'artistId', name: 'albumArtist' },
} as const;

const groupsBySelection = new WeakMap<readonly Track[], Cache<TrackGroup[]>>();

function selectGroups(
  state: PlayerState,
  request: HttpRequest,
  database: Database,
  { keyProperty, sortProperty }: Grouping,
): TrackGroup[] {
  const tracks = database.list.select(readQuery(state, request), null);
  const cache = groupsBySelection.get(tracks) ?? createCache<TrackGroup[]>();
  groupsBySelection.set(tracks, cache);
  const isSorted =
    state.profile.family !== 'rhythmbox' || request.params.has('include-sort-headers');
  return cache.getOrCompute([keyProperty, sortProperty, isSorted].join(), () => {
    const groupsByKey = groupTracks(tracks, (track) => track[keyProperty]);
    groupsByKey.delete('');
    const groups = [...groupsByKey.values()];
    if (!isSorted) return groups;
    const { sortByName } = state.catalog.collator;
    const groupsByAlbum = sortByName(groups, ([track]) => track.album);
    return sortByName(groupsByAlbum, ([track]) => track[sortProperty]);
  });
}

const listGroups: RouteHandler = (state, request, [databaseId]) => {
  const { family } = state.profile;
  const typeName = request.params.get('group-type');
  if (typeName !== 'albums' && typeName !== 'artists') {
    throw new ProtocolViolation(`Unknown group-type ${typeName}`);
  }
  if (typeName === 'artists' && family === 'rhythmbox') return SERVER_ERROR;
  const type = GROUP_TYPES[typeName];
  const database = getDatabase(state, databaseId);
  const metaNames = new Set(readMetaNames(request));

  function encodeGroup(group: TrackGroup): DmapElement[] {
    const [track] = group;
    const [firstTrack = track] = database.list.findByField(type.field, track[type.id]);
    const common = {
      miid: GROUP_ID_OFFSET + firstTrack.id,
      mper: metaNames.has('dmap.persistentid') ? track[type.id] : undefined,
      minm: track[type.name],
      asaa: track.albumArtist,
      mimc: group.length,
    };
    if (family === 'rhythmbox') return Object.entries(common);
    const albumCount = new Set(group.map(({ albumId }) => albumId)).size;
    return Object.entries({
      ...common,
      asri: metaNames.has('daap.songartistid') ? track.artistId : undefined,
      agac: metaNames.has('daap.groupalbumcount') ? albumCount : undefined,
      astm: metaNames.has('daap.songtime') ? sumBy(group, 'durationMs') : undefined,
    });
  }

  // OwnTone applies `sort=name` to the title of one of the group's tracks.
  const sortProperties: Record<string, NameProperty> = {
    artist: 'albumArtist',
    name: family === 'owntone' && typeName === 'albums' ? 'title' : type.name,
  };
  const sortProperty = sortProperties[request.params.get('sort') ?? ''] ?? type.name;
  return createPagedResponse(state, request, {
    rootTag: type.rootTag,
    rows: selectGroups(state, request, database, { keyProperty: type.id, sortProperty }),
    getName: ([track]) => track[type.name],
    encodeRow: encodeGroup,
  });
};

function createBrowseHandler(listTag: string, property: NameProperty): RouteHandler {
  return (state, request, [databaseId]) => {
    const { family } = state.profile;
    if (family === 'rhythmbox' && property === 'composer') return SERVER_ERROR;
    const keyProperty = family === 'owntone' && property === 'artist' ? 'albumArtist' : property;
    const grouping = { keyProperty, sortProperty: keyProperty };
    const getName = ([track]: TrackGroup) => track[keyProperty];
    return createPagedResponse(state, request, {
      rootTag: 'abro',
      listTag,
      rows: selectGroups(state, request, getDatabase(state, databaseId), grouping),
      getName,
      encodeRow: getName,
    });
  };
}

export const GROUP_ROUTES: Routes = {
  '/databases/:id/groups': listGroups,
  '/databases/:id/browse/artists': createBrowseHandler('abar', 'artist'),
  '/databases/:id/browse/albums': createBrowseHandler('abal', 'album'),
  '/databases/:id/browse/genres': createBrowseHandler('abgn', 'genre'),
  '/databases/:id/browse/composers': createBrowseHandler('abcp', 'composer'),
};
