import partition from 'lodash/partition';

import { createCache } from '@dev/fake-player/cache';
import type { Profile } from '@dev/fake-player/profiles/profile';

import {
  defineGeniusContainers,
  defineMediaContainers,
  definePlaylistContainers,
  defineRadioContainers,
  type ContainerDefinition,
} from './containers';
import type { FakeLibrary } from './create-library';
import { hashToId, type Track } from './track';
import type { TrackList } from './track-list';

export interface Container extends ContainerDefinition {
  list: TrackList;
}

export interface Database {
  id: number;
  name: string;
  kind: 'main' | 'shared' | 'radio';
  /** Every track of the database. */
  list: TrackList;
  containers: Container[];
}

export interface DatabaseSource {
  profile: Profile;
  name: string;
  library: FakeLibrary;
  /** Rhythmbox's album ids are memory addresses, which differ after each start. */
  restartCount: number;
  createList(tracks: readonly Track[]): TrackList;
}

/** Returns the tracks as the player's scanner would have stored them. */
function importTracks({ profile, restartCount }: DatabaseSource, library: FakeLibrary): Track[] {
  const { kinds, missingTagText } = profile.library;
  const tracks = library.tracks.filter((track) => kinds.includes(track.kind));
  if (!missingTagText) return tracks;

  const albumIdsByName = createCache<bigint>();
  const hashAlbumName = (album: string) => hashToId(`${restartCount} ${album}`) >> 16n;
  return tracks.map((track) => {
    const imported = {
      ...track,
      containerItemId: track.id,
      // SQLite stores signed integers, so OwnTone's ids have 63 bits.
      albumId: track.albumId >> 1n,
      artistId: track.artistId >> 1n,
      artist: track.artist || missingTagText.artist,
      albumArtist: track.albumArtist || track.artist || missingTagText.artist,
      album: track.album || missingTagText.album,
      genre: track.genre || missingTagText.genre,
    };
    // OwnTone keeps a podcast together by giving its episodes no album artist.
    if (track.kind === 'podcast') return { ...imported, albumArtist: '' };
    if (profile.family !== 'rhythmbox') return imported;
    const albumId = albumIdsByName.getOrCompute(imported.album, hashAlbumName);
    return { ...imported, albumId, albumArtist: imported.artist, composer: '' };
  });
}

/** The main database, then the shared ones, then radio. */
export function buildDatabases(source: DatabaseSource): [Database, ...Database[]] {
  const { profile, name, library, createList } = source;
  const { mainDatabaseId, hasSharedLibraries, kinds } = profile.library;
  const isOwntone = profile.family === 'owntone';

  const buildContainer = (definition: ContainerDefinition): Container => ({
    ...definition,
    list: createList(definition.tracks),
  });

  function buildLibrary(
    identity: Pick<Database, 'id' | 'name' | 'kind'>,
    { playlists }: FakeLibrary,
    tracks: Track[],
  ): Database {
    const [baseDefinition, ...media] = defineMediaContainers(profile, identity.name, tracks);
    const base = buildContainer(baseDefinition);
    const genius = identity.kind === 'main' ? defineGeniusContainers(profile) : [];
    const others = [...media, ...genius, ...definePlaylistContainers(profile, playlists, tracks)];
    return { ...identity, list: base.list, containers: [base, ...others.map(buildContainer)] };
  }

  const tracks = importTracks(source, library);
  const [stations, files] = partition(tracks, (track) => track.kind === 'station');
  const mainTracks = isOwntone ? tracks : files;
  const main = buildLibrary({ id: mainDatabaseId, name, kind: 'main' }, library, mainTracks);

  const shared = Object.entries(hasSharedLibraries ? library.sharedLibraries : {}).map(
    ([sharedName, sharedLibrary], index) =>
      buildLibrary(
        { id: mainDatabaseId + 2 + index, name: sharedName, kind: 'shared' },
        sharedLibrary,
        importTracks(source, sharedLibrary),
      ),
  );
  if (!kinds.includes('station')) return [main, ...shared];

  // OwnTone's radio database lists every container that holds a stream, Library and Music included.
  const inherited = isOwntone && stations.length > 0 ? main.containers.slice(0, 2) : [];
  const radio: Database = {
    id: mainDatabaseId + 1,
    name: 'Radio',
    kind: 'radio',
    list: isOwntone ? main.list : createList(stations),
    containers: [...inherited, ...defineRadioContainers(profile, stations).map(buildContainer)],
  };
  return [main, ...shared, radio];
}
