import type { CoverSpec } from '@dev/fake-player/covers/render-cover';
import type { PartialTrack } from '@dev/fake-player/library/create-library';

const MINUTE_MS = 60_000;
const WEEK_MS = 7 * 24 * 60 * MINUTE_MS;
const FIRST_EPISODE_DATE = Date.UTC(2025, 8, 1);

interface Series extends PartialTrack {
  /** Oldest first. */
  titles: string[];
  minutes: number;
  playedCount: number;
}

function listEpisodes({ titles, minutes, playedCount, ...tags }: Series): PartialTrack[] {
  return titles.map((title, index) => ({
    ...tags,
    title,
    trackNumber: index + 1,
    durationMs: minutes * MINUTE_MS + title.length * 17_000,
    dateAdded: FIRST_EPISODE_DATE + index * WEEK_MS,
    hasBeenPlayed: index < playedCount,
  }));
}

function describeSeason(seriesName: string, seasonNumber: number): PartialTrack {
  const album = `${seriesName}, Season ${seasonNumber}`;
  return { kind: 'tvshow', seriesName, seasonNumber, album, artist: seriesName, genre: 'Drama' };
}

const SERIES: Series[] = [
  {
    ...describeSeason('The Night Ferry', 1),
    titles: ['Boarding', 'Cabin Nine', 'Dead Reckoning', 'Landfall'],
    minutes: 44,
    playedCount: 4,
  },
  {
    ...describeSeason('The Night Ferry', 2),
    titles: ['Return Ticket', 'The Purser', 'Fog Signals'],
    minutes: 46,
    playedCount: 1,
  },
  {
    ...describeSeason('Allotment Wars', 1),
    titles: ['Breaking Ground', 'The Marrow Incident', 'First Frost'],
    minutes: 22,
    playedCount: 0,
  },
  {
    kind: 'podcast',
    album: 'Liner Notes Weekly',
    artist: 'Second Groove Audio',
    genre: 'Podcast',
    titles: ['The Hidden Track', 'Who Owns a Bassline?', 'Tape Hiss', 'Side B', 'The Fade-Out'],
    minutes: 38,
    playedCount: 3,
  },
  {
    kind: 'podcast',
    album: 'Small Wonders of the Kitchen',
    artist: 'Pantry Radio',
    genre: 'Podcast',
    titles: ['Why Bread Rises', 'A Short History of the Fork', 'Salt, Again'],
    minutes: 24,
    playedCount: 1,
  },
  {
    kind: 'course',
    album: 'Harmony from Scratch',
    artist: 'Eastmere Conservatory',
    genre: 'Education',
    titles: ['Intervals', 'Triads and Inversions', 'Cadences', 'Modulation'],
    minutes: 48,
    playedCount: 2,
  },
  {
    kind: 'course',
    album: 'Reading the Night Sky',
    artist: 'Open College of Fenwick',
    genre: 'Education',
    titles: ['Finding North', 'The Wandering Planets', 'How Far Is a Star?'],
    minutes: 52,
    playedCount: 0,
  },
  {
    kind: 'audiobook',
    album: "The Clockmaker's Winter",
    artist: 'Edda Lindholm-Price',
    genre: 'Fiction',
    titles: ['Part 1: The Escapement', 'Part 2: The Mainspring', 'Part 3: The Chime'],
    minutes: 128,
    playedCount: 1,
  },
  {
    kind: 'audiobook',
    album: 'Walking the Salt Roads',
    artist: 'Basil Norcourt',
    genre: 'Travel',
    titles: ['Chapter 1: Setting Out', 'Chapter 2: The High Pass'],
    minutes: 74,
    playedCount: 0,
  },
];

const FILMS: [kind: 'movie' | 'rental', title: string, artist: string, CoverSpec['style']][] = [
  ['movie', 'The Orchard Heist', 'Greta Halstead', 'bloom'],
  ['movie', 'A Map of Quiet Places', 'Ivo Marlund', 'peaks'],
  ['movie', 'Perihelion', 'Noor Selgate', 'eclipse'],
  ['movie', 'Summer at the Lido', 'Teo Belmont-Ruiz', 'waves'],
  ['rental', 'The Last Projectionist', 'Runa Wickham', 'archway'],
  ['rental', 'Eleven Miles of Moonlight', 'Rafi Dunmore', 'sea'],
];

const STATIONS: PartialTrack[] = [
  { genre: 'Jazz', title: 'Blue Hour FM', description: 'Late-night trios and quiet horns' },
  { genre: 'Jazz', title: 'Radio Boathouse', description: 'Live sets from the waterfront' },
  { genre: 'Classical', title: 'Concert Hall One', description: 'Whole works, no talk' },
  { genre: 'Ambient', title: 'Drift Signal', description: 'Slow music for long afternoons' },
  { genre: 'Ambient', title: 'Off Air', description: 'No longer broadcasts', isUnavailable: true },
  { genre: 'Eclectic', title: 'Attic Frequencies', description: 'Records found in other homes' },
  { genre: 'News & Talk', title: 'Harbour Public Radio', description: 'News, tides and weather' },
];

/** Everything in the demo library that is not a song. */
export const DEMO_MEDIA: PartialTrack[] = [
  ...SERIES.flatMap(listEpisodes),
  ...FILMS.map(([kind, title, artist, style], index) => ({
    kind,
    title,
    artist,
    album: '',
    genre: 'Drama',
    year: 2018 + index,
    trackNumber: 0,
    durationMs: (80 + title.length) * MINUTE_MS,
    hasBeenPlayed: index === 0,
    cover: { seed: index, style },
  })),
  ...STATIONS.map((station): PartialTrack => ({ ...station, kind: 'station', cover: null })),
];
