import fc from 'fast-check';

import { createLibrary } from '@dev/fake-player/library/create-library';
import { PROFILE_NAMES } from '@dev/fake-player/profiles/profiles';
import { getFuzzOptions } from '@dev/testing/fuzz-options';
import { runCleanups } from '@dev/testing/test-cleanup';

import { connectClient, getNames, toItemsQuery } from './connect-client';

const LONG_TITLE = 'Symphony Number Nine in Minor From the New World Allegro con Fuoco Remastered';
const library = createLibrary(
  [
    { title: 'Suite, BWV 1007', album: 'Cello Works', artist: 'J. S. Bach' },
    { title: 'Suite, BWV 1008', album: 'Cello Works', artist: 'J. S. Bach' },
    { title: "Don't Stay", composer: 'Ida Quill' },
    { title: 'Don’t Go' },
    { title: 'Caf\u00e9 Composed' },
    { title: 'Cafe\u0301 Decomposed' },
    { title: LONG_TITLE, artist: 'Antonín Dvořák', album: 'Symphonies' },
    {
      title: 'Guest Spot',
      artist: 'Gilly Marsh',
      albumArtist: 'Various Artists',
      album: 'Sampler',
    },
  ],
  { playlists: [{ name: 'Zoë’s Picks' }] },
);

describe.each(PROFILE_NAMES)('on %s', (profile) => {
  it.each([
    [' bach  CELLO 1007', 'songs', ['Suite, BWV 1007']],
    ["don't", 'songs', ["Don't Stay", 'Don’t Go']],
    ['DON’T', 'songs', ["Don't Stay", 'Don’t Go']],
    ['cafe\u0301', 'songs', ['Cafe\u0301 Decomposed', 'Caf\u00e9 Composed']],
    [LONG_TITLE, 'songs', [LONG_TITLE]],
    ['gilly marsh', 'songs', ['Guest Spot']],
    ['dvořák', 'artists', ['Antonín Dvořák']],
    ['symph dvořák', 'albums', ['Symphonies']],
    ["zoe's", 'playlists', ['Zoë’s Picks']],
    ['**', 'songs', []],
    ['  ', 'songs', []],
  ])('searches for %j in %s', async (text, group, expected) => {
    const { searchNames } = await connectClient(profile, { library });
    expect((await searchNames(text, group)).sort()).toEqual(expected);
  });

  it('narrows a complete result without a request', async () => {
    const { searchNames, player } = await connectClient(profile, { library });
    await searchNames('suit');
    const requestCount = player.requests.length;
    expect(await searchNames('suite 1008')).toEqual(['Suite, BWV 1008']);
    expect(player.requests).toHaveLength(requestCount);
  });

  it('lists, finds and plays exactly the rows of any name', async () => {
    const unit = fc.constantFrom(...`'\\"+,&%#*():!=_ xy雨がקق🚀`, 'artwork');
    const name = fc
      .string({ unit, minLength: 1, maxLength: 6 })
      .filter((text) => text === text.trim());
    const names = fc.uniqueArray(name, { minLength: 3, maxLength: 3 });
    const property = fc
      .asyncProperty(names, (values) => checkNames(profile, values))
      .afterEach(runCleanups);
    await fc.assert(property, getFuzzOptions(15));
  });
});

it.each(PROFILE_NAMES.filter((name) => name !== 'rhythmbox'))(
  'finds a song by its composer on %s',
  async (profile) => {
    const { searchNames } = await connectClient(profile, { library });
    expect(await searchNames('quill stay')).toEqual(["Don't Stay"]);
  },
);

/** Gives each name a track that bears it in every field, and looks up the first. */
async function checkNames(profile, names) {
  const [name] = names;
  const tracks = names.map((text) => ({
    title: text,
    artist: text,
    album: text,
    genre: text,
    composer: text,
  }));
  const context = await connectClient(profile, { library: createLibrary(tracks) });
  const sections = await context.client.getSections(await context.getLibraryId());

  for (const section of ['artists', 'albums', 'genres', 'composers'].filter((candidate) =>
    sections.includes(candidate),
  )) {
    const collection = await context.findRow(section, name);
    expect(getNames(await context.listRows(toItemsQuery(collection)))).toEqual([name]);
    await context.playCollection(collection);
    expect(context.getPlayOrder()).toEqual([name]);
    await context.playRow(toItemsQuery(collection), 0);
    expect(context.getPlayOrder()).toEqual([name]);
  }

  const expected = names.filter((other) => name.split(' ').every((word) => other.includes(word)));
  const results = await context.searchNames(name);
  expect([...results].sort()).toEqual(expected.sort());
  await context.playRow(await context.toSearchQuery(name), 0);
  expect(context.getPlayOrder()).toEqual(results);
}

it.each(['itunes12', 'owntone', 'rhythmbox', 'monkeytunes'])(
  'finds Dvořák without accents on %s',
  async (profile) => {
    const { searchNames } = await connectClient(profile, { library });
    expect(await searchNames('dvorak', 'artists')).toEqual(['Antonín Dvořák']);
  },
);
