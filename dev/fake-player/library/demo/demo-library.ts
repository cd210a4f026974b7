import once from 'lodash/once';

import {
  createLibrary,
  type FakeLibrary,
  type PartialTrack,
  type PlaylistDefinition,
} from '@dev/fake-player/library/create-library';
import type { Track } from '@dev/fake-player/library/track';
import { createRandom } from '@dev/fake-player/seeded-random';

import { DEMO_ARTISTS, type DemoArtist } from './demo-albums';
import { DEMO_MEDIA } from './demo-media';
import { SONG_TITLES, TRACK_LISTS } from './demo-track-lists';

const SEED = 7;

const SHARED_ARTISTS: DemoArtist[] = [
  {
    artist: 'Basement Astronauts',
    genre: 'Punk',
    albums: [
      ['Countdown to Tuesday', 2020, 'halftone', 'neon'],
      ['Zero Gravity Laundry', 2023, 'eclipse', 'cobalt'],
    ],
  },
  {
    artist: 'Pia Vanterpool',
    genre: 'Pop',
    albums: [['Postcards Home', 2022, 'sunset', 'cobalt']],
  },
];

/** Selects every `step`th song of `genres`. */
function selectGenres(genres: string[], step = 1) {
  return (track: Track) =>
    track.kind === 'song' && genres.includes(track.genre) && track.id % step === 0;
}

const PLAYLISTS: PlaylistDefinition[] = [
  { name: 'Evenings', type: 'folder' },
  { name: 'Dinner Party', parent: 'Evenings', tracks: selectGenres(['Jazz', 'Soul', 'Latin'], 5) },
  { name: 'Wind Down', parent: 'Evenings', tracks: selectGenres(['Ambient'], 3) },
  { name: 'Deep Focus', tracks: selectGenres(['Classical', 'Soundtrack'], 3) },
  { name: 'Kitchen Dancing', tracks: selectGenres(['Pop', 'Electronic'], 4) },
  { name: 'New Ideas' },
  { name: 'Road Trip', tracks: selectGenres(['Rock', 'Indie', 'Country'], 4) },
  {
    name: "Sunday's Café",
    tracks: [
      'Café à Minuit',
      '雨の図書館',
      "Don't Wake the Ferry",
      'Linen',
      'Café à Minuit',
      'Siesta',
    ],
  },
  { name: 'Recent Releases', type: 'smart', tracks: ({ year }) => year >= 2025 },
  { name: 'Top Rated', type: 'smart', tracks: ({ rating }) => rating === 100 },
  { name: 'Folk Mix', type: 'mix', tracks: selectGenres(['Folk', 'Country']) },
  { name: 'Jazz Mix', type: 'mix', tracks: selectGenres(['Jazz', 'Blues']) },
  { name: 'Electronic Mix', type: 'mix', tracks: selectGenres(['Electronic']) },
  { name: 'Indie Pop Mix', type: 'mix', tracks: selectGenres(['Indie', 'Pop']) },
];

const UNTAGGED_TRACK: PartialTrack = {
  title: 'voice memo 014',
  artist: '',
  album: '',
  genre: '',
  discNumber: 0,
  trackNumber: 0,
  year: 0,
  durationMs: 94_000,
  cover: null,
};

/** About 60 albums, and content for every section of the app. */
export const createDemoLibrary = once((): FakeLibrary => {
  const random = createRandom(SEED);
  const unusedTitles = random.shuffle(SONG_TITLES);
  const drawTrackList = (): PartialTrack[] =>
    unusedTitles.splice(0, random.getInteger(9, 12)).map((title) => ({ title }));

  function listSongs({ albums, ...artistTags }: DemoArtist): PartialTrack[] {
    return albums.flatMap(([album, year, style, palette]) => {
      const dateAdded = Date.UTC(Math.max(year, 2015), 0, random.getInteger(1, 365));
      const cover = style ? { seed: random.getInteger(0, 2 ** 30), style, palette } : null;
      const albumTags = { album, albumArtist: artistTags.artist, year, dateAdded, cover };
      const trackList = TRACK_LISTS[album] ?? drawTrackList();
      return trackList.map((tags, index) => {
        const discStartIndex = trackList.findIndex((other) => other.discNumber === tags.discNumber);
        return {
          ...artistTags,
          ...albumTags,
          trackNumber: index - discStartIndex + 1,
          durationMs: random.getInteger(150, 330) * 1000,
          rating: random.pickOne([0, 0, 0, 0, 0, 0, 60, 80, 80, 100]),
          ...tags,
        };
      });
    });
  }

  return createLibrary([...DEMO_ARTISTS.flatMap(listSongs), UNTAGGED_TRACK, ...DEMO_MEDIA], {
    playlists: PLAYLISTS,
    sharedLibraries: {
      "Robin's Laptop": createLibrary(SHARED_ARTISTS.flatMap(listSongs), {
        playlists: [{ name: 'Homework', tracks: selectGenres(['Punk', 'Pop'], 3) }],
      }),
    },
  });
});
