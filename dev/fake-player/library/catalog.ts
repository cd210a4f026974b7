import { createCache } from '@dev/fake-player/cache';
import type { ChangeKind, Profile } from '@dev/fake-player/profiles/profile';

import { SPECIAL_CODES } from './containers';
import { createTracks, type FakeLibrary, type PartialTrack } from './create-library';
import { buildDatabases } from './databases';
import { createQueryMatcher } from './query-matcher';
import { createCollator } from './sorting';
import type { Track } from './track';
import { createTrackList } from './track-list';

const GENIUS_TRACK_COUNT = 25;
const MAX_CACHED_BODIES = 64;

interface CatalogOptions {
  profile: Profile;
  name: string;
  library: FakeLibrary;
  emitChange(kind: ChangeKind): void;
}

export type Catalog = ReturnType<typeof createCatalog>;

/** One player's mutable view of a library. */
export function createCatalog({ profile, name, library, emitChange }: CatalogOptions) {
  const matcher = createQueryMatcher(profile);
  const collator = createCollator();
  const listBodies = createCache<Buffer>(MAX_CACHED_BODIES);
  const ratingsByTrackId = new Map<number, number>();
  const createList = (tracks: readonly Track[]) => createTrackList(tracks, matcher, collator);
  const source = { profile, name, library, restartCount: 0, createList };
  let databases: ReturnType<typeof buildDatabases> | null = null;
  let nextTrackId = library.tracks.reduce((maxId, track) => Math.max(maxId, track.id), 0) + 1;

  function invalidateDatabases() {
    databases = null;
    listBodies.clear();
  }

  function setTracks(tracks: readonly Track[]) {
    source.library = { ...source.library, tracks };
    invalidateDatabases();
    emitChange('library');
  }

  const getDatabases = () => (databases ??= buildDatabases(source));
  const getMainDatabase = () => getDatabases()[0];
  const getSongs = () => getMainDatabase().list.tracks.filter((track) => track.kind === 'song');

  return {
    matcher,
    collator,
    /** Encoded list responses. Cleared whenever their content may have changed. */
    listBodies,
    getDatabases,
    getMainDatabase,
    getSongs,

    getRating: (track: Track) => ratingsByTrackId.get(track.id) ?? track.rating,

    setRating(track: Track, rating: number) {
      ratingsByTrackId.set(track.id, rating);
      listBodies.clear();
      emitChange('rating');
    },

    addTracks(partials: PartialTrack[]) {
      setTracks(source.library.tracks.concat(createTracks(partials, nextTrackId)));
      nextTrackId += partials.length;
    },

    removeTracks(titles: string[]) {
      setTracks(source.library.tracks.filter((track) => !titles.includes(track.title)));
    },

    unloadDatabases() {
      source.restartCount += 1;
      invalidateDatabases();
    },

    /** Fills the Genius container with `seedTrack`, followed by other songs of its genre. */
    fillGeniusContainer(seedTrack: Track) {
      const { containers } = getMainDatabase();
      const container = containers.find(({ specialCode }) => specialCode === SPECIAL_CODES.genius);
      if (!container) throw new Error('The profile has no Genius container');
      const similar = getSongs().filter(
        ({ id, genre }) => id !== seedTrack.id && genre === seedTrack.genre,
      );
      container.tracks = [seedTrack, ...similar.slice(0, GENIUS_TRACK_COUNT - 1)];
      container.list = createList(container.tracks);
      listBodies.clear();
      emitChange('library');
    },
  };
}
