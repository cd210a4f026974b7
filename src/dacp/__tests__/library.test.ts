import sortBy from 'lodash/sortBy';

import { LIBRARY_SECTIONS } from '@/player/library';
import { createLibrary } from '@dev/fake-player/library/create-library';
import { PROFILE_NAMES } from '@dev/fake-player/profiles/profiles';

import { connectClient, getName, getNames, toItemsQuery } from './connect-client';

const library = createLibrary([
  { title: 'Ember', artist: 'Cleo', album: 'Double', discNumber: 2, trackNumber: 1 },
  { title: 'Winter', artist: 'Cleo', album: 'Double', discNumber: 1, trackNumber: 2 },
  { title: 'The Marsh', artist: 'Cleo', album: 'Double', discNumber: 1, trackNumber: 1 },
  { title: '99 Kites', artist: 'Cleo', album: 'Hits' },
  { title: 'Delta', artist: 'Wren', album: 'Hits' },
  { title: 'Anchor', artist: 'Guest One', albumArtist: 'Various Artists', album: 'Sampler' },
  { title: 'Yard', artist: 'Guest Two', albumArtist: 'Various Artists', album: 'Sampler' },
]);
const DISC_ORDER = ['The Marsh', 'Winter', 'Ember'];

describe.each(PROFILE_NAMES)('on %s', (profile) => {
  it('keeps discs in order in an album and in its artist', async () => {
    const { findRow, listRows } = await connectClient(profile, { library });
    const artist = await findRow('artists', 'Cleo');
    const [albumOfArtist] = await listRows({ type: 'children', collection: artist });
    for (const collection of [await findRow('albums', 'Double'), artist, albumOfArtist]) {
      expect(getNames(await listRows(toItemsQuery(collection))).slice(0, 3)).toEqual(DISC_ORDER);
    }
  });

  it('lists a compilation as one album', async () => {
    const { findRow, listRows } = await connectClient(profile, { library });
    const tracks = await listRows(toItemsQuery(await findRow('albums', 'Sampler')));
    expect(getNames(tracks)).toEqual(['Anchor', 'Yard']);
  });

  it('lists no artist that opens empty', async () => {
    const { listSection, listRows } = await connectClient(profile);
    for (const collection of await listSection('artists')) {
      expect(await listRows({ type: 'items', collection })).not.toEqual([]);
      expect(await listRows({ type: 'children', collection })).not.toEqual([]);
    }
  });

  it('lists every song once, and nothing else', async () => {
    const { listSection, player } = await connectClient(profile);
    const songs = player.getTracks().filter(({ kind }) => kind === 'song');
    expect(getNames(await listSection('songs')).sort()).toEqual(getNames(songs).sort());
  });

  it.each(['name', 'dateAdded'])('keeps row indexes by %s at any offset', async (order) => {
    const { client, listRows, toSectionQuery } = await connectClient(profile);
    const query = await toSectionQuery('songs', order);
    const rows = await listRows(query);
    for (const offset of [197, rows.length - 2, rows.length + 50]) {
      const expected = { offset, rows: rows.slice(offset, offset + 7), totalCount: rows.length };
      expect(await client.getPage(query, { offset, limit: 7 })).toEqual(expected);
    }
  });

  it.each([
    ['songs', 'A', 'Anchor'],
    ['songs', 'F', 'The Marsh'],
    ['songs', 'W', 'Winter'],
    ['songs', '#', '99 Kites'],
    ['albums', 'I', 'Sampler'],
    ['artists', 'W', 'Wren'],
    ['artists', 'Z', 'Wren'],
  ])('jumps in %s at %s to %s', async (section, letter, expected) => {
    const { client, listRows, toSectionQuery } = await connectClient(profile, { library });
    const query = await toSectionQuery(section);
    const index = await client.findLetterIndex(query, letter);
    expect(getName((await listRows(query))[index])).toBe(expected);
  });

  it('leads from the loaded track to its artist and album', async () => {
    const { client, player, listRows } = await connectClient(profile, { library });
    player.playTrack('Yard');
    const { artist, album } = await client.getRelatedCollections(
      (await client.getStatus()).nowPlaying,
    );
    expect(getNames(await listRows(toItemsQuery(artist)))).toContain('Yard');
    expect(getNames(await listRows(toItemsQuery(album)))).toEqual(['Anchor', 'Yard']);
  });
});

it.each(PROFILE_NAMES.filter((name) => name !== 'rhythmbox'))(
  'keeps two albums of one name apart on %s',
  async (profile) => {
    const { listSection, listRows } = await connectClient(profile, { library });
    const albums = (await listSection('albums')).filter(({ name }) => name === 'Hits');
    const trackLists = await Promise.all(albums.map((album) => listRows(toItemsQuery(album))));
    expect(trackLists.map(getNames).sort()).toEqual([['99 Kites'], ['Delta']]);
  },
);

describe.each(['itunes12', 'itunes10', 'music', 'owntone', 'rhythmbox'])(
  'by date added on %s',
  (profile) => {
    it('lists the newest song first', async () => {
      const { listSection } = await connectClient(profile, { library });
      const expected = getNames(sortBy(library.tracks, ({ dateAdded }) => -dateAdded));
      expect(getNames(await listSection('songs', 'dateAdded'))).toEqual(expected);
    });

    it('lists the album with the newest song first', async () => {
      const { listSection } = await connectClient(profile, { library });
      const names = new Set(getNames(await listSection('albums', 'dateAdded')));
      expect([...names]).toEqual(['Sampler', 'Hits', 'Double']);
    });
  },
);

it.each([
  ['itunes12', []],
  ['itunes10', ['radio']],
  ['owntone', ['mixes', 'rentals', 'courses']],
])('on %s hides only %j', async (profile, hiddenSections) => {
  const { client, getLibraryId } = await connectClient(profile);
  const expected = LIBRARY_SECTIONS.filter((section) => !hiddenSections.includes(section));
  expect(await client.getSections(await getLibraryId())).toEqual(expected);
});

it('groups episodes into shows and seasons', async () => {
  const episode = { kind: 'tvshow', seriesName: 'Ferry: The Series' };
  const { listSection, listRows } = await connectClient('itunes12', {
    library: createLibrary([
      { ...episode, title: 'Return', seasonNumber: 2, trackNumber: 1 },
      { ...episode, title: 'Cabin', seasonNumber: 1, trackNumber: 2 },
      { ...episode, title: 'Pilot', seasonNumber: 1, trackNumber: 1, hasBeenPlayed: true },
    ]),
  });
  const [show] = await listSection('tvShows');
  const seasons = await listRows({ type: 'children', collection: show });
  expect(getNames(seasons)).toEqual(['1', '2']);
  expect(await listRows(toItemsQuery(seasons[0]))).toMatchObject([
    { title: 'Pilot', hasBeenPlayed: true },
    { title: 'Cabin', hasBeenPlayed: false },
  ]);
});

it.each([
  ['touchremote', {}],
  ['music', { library: { paging: 'ignored' } }],
])('fetches Songs once where %s ignores paging', async (profile, profileOverrides) => {
  const { listSection, player } = await connectClient(profile, { profileOverrides });
  expect((await listSection('songs')).length).toBeGreaterThan(400);
  expect(player.getRequests('/items')).toHaveLength(1);
});
