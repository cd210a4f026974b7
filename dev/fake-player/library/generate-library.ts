import { createRandom, type Random } from '@dev/fake-player/seeded-random';

import { createLibrary, type FakeLibrary, type PartialTrack } from './create-library';

const TRACKS_PER_ALBUM = 10;
const ALBUMS_PER_ARTIST = 4;

const splitWords = (text: string) => text.split(/\s+/);

const ADJECTIVES = splitWords(`Amber Ashen Bitter Borrowed Cobalt Crooked Distant Drowsy Early
  Electric Faded Feral Gentle Gilded Hidden Hollow Idle Ivory Jade Jagged Keen Kindred Last Lunar
  Marble Molten Narrow Northern Open Orange Pale Paper Quick Quiet Restless Rusted Salt Silver Tidal
  Tin Umber Unsung Velvet Violet Wild Winter Xeric Yellow Young Zealous Zinc`);
const NOUNS = splitWords(`Almanac Anchor Balcony Bridge Canyon Compass Daybreak Delta Echo Engine
  Ferry Fever Garden Glacier Harbour Highway Island Ivy Jetty Journey Kingdom Kite Lantern Letter
  Meadow Mirror Needle Nocturne Ocean Orchard Parade Postcard Quarry Radio River Signal Station
  Thunder Tower Umbrella Valley Voyage Waltz Window Yard Zephyr`);
const TITLE_ENDINGS = ['', '', '', ' Blues', ' at Dawn', ' in June', ' (Live)', ' Again', ' Song'];
const GIVEN_NAMES = splitWords(`Alder Anouk Basil Bruna Cleo Corin Dara Dmitri Edda Émile Farah Finn
  Greta Gus Hana Hugo Ines Ivo Jonas Juno Kaito Kit Lio Lotte Mabel Milo Nadia Noor Odile Otto Pell
  Pia Quinn Rafi Runa Sana Søren Tamsin Teo Ulla Uri Vera Vik Wanda Wren Xavi Yara Yusuf Zeno Zoë`);
const SURNAME_STARTS =
  splitWords(`Ash Bel Cor Dun El Fen Gar Hal Ister Jor Kel Lin Mar Nor O'Dal Pen
  Quil Ros Sel Tar Ul Van Wick Yar Zan`);
const SURNAME_ENDS =
  splitWords(`berg brook by court dale den field ford gate ham holm hurst ley lund
  mere mont more ridge shaw stead ström ton vale wood worth`);
const GENRES = splitWords(`Ambient Blues Classical Country Disco Dub Electronic Folk Funk Gospel
  Hip-Hop House Indie Jazz Latin Metal Pop Punk R&B Reggae Rock Soul Soundtrack Techno`);

export interface GenerateLibraryOptions {
  seed: number;
  /** At most 1,000,000. */
  trackCount: number;
}

function combineWords(firstWords: string[], separator: string, secondWords: string[]): string[] {
  return firstWords.flatMap((first) => secondWords.map((second) => first + separator + second));
}

function* generateTracks(random: Random, trackCount: number): Generator<PartialTrack> {
  const phrases = combineWords(ADJECTIVES, ' ', NOUNS);
  const titles = combineWords(phrases, '', TITLE_ENDINGS);
  const albums = random.shuffle(phrases);
  const surnames = combineWords(SURNAME_STARTS, '', SURNAME_ENDS);
  const artists = random.shuffle(combineWords(GIVEN_NAMES, ' ', surnames));
  const composers = artists.slice(-Math.ceil(trackCount / 200));

  for (let albumIndex = 0; albumIndex * TRACKS_PER_ALBUM < trackCount; albumIndex++) {
    const artist = artists[Math.floor(albumIndex / ALBUMS_PER_ARTIST)];
    const album = albums[albumIndex % albums.length];
    const genre = random.pickOne(GENRES);
    const composer = random.pickOne(composers);
    const year = random.getInteger(1960, 2025);
    const dateAdded = random.getInteger(Date.UTC(2008, 0) / 1000, Date.UTC(2026, 0) / 1000) * 1000;
    const cover = { seed: random.getInteger(0, 2 ** 30) };
    const albumLength = Math.min(TRACKS_PER_ALBUM, trackCount - albumIndex * TRACKS_PER_ALBUM);
    const albumTags = { artist, album, genre, composer, year, dateAdded, cover };
    for (let trackNumber = 1; trackNumber <= albumLength; trackNumber++) {
      const durationMs = random.getInteger(120_000, 360_000);
      yield { title: random.pickOne(titles), trackNumber, durationMs, ...albumTags };
    }
  }
}

/** A music library with 10 tracks an album and 4 albums an artist. Titles repeat, as real ones do. */
export function generateLibrary({ seed, trackCount }: GenerateLibraryOptions): FakeLibrary {
  return createLibrary(generateTracks(createRandom(seed), trackCount), {
    playlists: [
      { name: 'All Jazz', type: 'smart', tracks: (track) => track.genre === 'Jazz' },
      { name: 'Sampler', tracks: (track) => track.id % 200 === 0 },
    ],
  });
}
