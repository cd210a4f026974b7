import { PROFILE_NAMES } from '@dev/fake-player/profiles/profiles';

import { connectClient, getNames, toItemsQuery } from './connect-client';

/** Opens collections from the first that has items, and taps a row of the list that it reaches. */
async function playFromList(context, query) {
  const rows = await context.listRows(query);
  const row = rows.find(({ itemCount }) => itemCount !== 0);
  if (row.type === 'mix') return context.playCollection(row);
  if (row.type !== 'item') {
    const type = row.childCount ? 'children' : 'items';
    return playFromList(context, { type, collection: row });
  }
  const index = rows.findLastIndex(({ title }) => !context.player.getTrack(title).isUnavailable);
  await context.playRow(query, index);
  expect(context.player.getPlayback().title).toBe(rows[index].title);
}

async function playEverySection(context) {
  const { client, player } = context;
  for (const { id: libraryId, isShared } of await client.getLibraries()) {
    for (const section of await client.getSections(libraryId)) {
      // No track of the shared demo library has a composer.
      if (isShared && section === 'composers') continue;
      player.stopPlayback();
      await playFromList(context, { type: 'section', libraryId, section, order: 'name' });
      expect([section, player.getPlayback().state]).toEqual([section, 'playing']);
    }
  }
}

const LISTS = {
  'Songs by name': ({ toSectionQuery }) => toSectionQuery('songs'),
  'Songs by date': ({ toSectionQuery }) => toSectionQuery('songs', 'dateAdded'),
  'a search': ({ toSearchQuery }) => toSearchQuery('paper lanterns'),
  'an album': async ({ findRow }) => toItemsQuery(await findRow('albums', 'Low Tide Almanac')),
  'an artist': async ({ findRow }) => toItemsQuery(await findRow('artists', 'The Paper Lanterns')),
  'a genre': async ({ findRow }) => toItemsQuery(await findRow('genres', 'Folk')),
  'a playlist, at a repeated track': async ({ findRow }) =>
    toItemsQuery(await findRow('playlists', "Sunday's Café")),
};

describe.each(PROFILE_NAMES)('on %s', (profile) => {
  it('each visible section of each library lists and plays', async () => {
    await playEverySection(await connectClient(profile));
  });

  it.each(Object.keys(LISTS))(
    'the tapped row of %s plays, and its list follows',
    async (listName) => {
      const context = await connectClient(profile);
      const query = await LISTS[listName](context);
      const titles = getNames(await context.listRows(query));
      await context.playRow(query, 4);
      expect(context.getPlayOrder().slice(0, 150)).toEqual(titles.slice(4, 154));
    },
  );

  it('an item list plays in its own order', async () => {
    const { client, listSection, getPlayOrder } = await connectClient(profile);
    const songs = await listSection('songs');
    const items = [...songs.slice(10, 70), ...songs.slice(0, 10).reverse()];
    await client.playMedia({ target: { type: 'itemList', items }, mode: 'play' });
    expect(getPlayOrder()).toEqual(getNames(items));
  });

  it('a shuffled album holds each of its tracks', async () => {
    const { findRow, listRows, playCollection, getPlayOrder } = await connectClient(profile);
    const album = await findRow('albums', 'Low Tide Almanac');
    await playCollection(album, 'shuffle');
    expect(getPlayOrder().sort()).toEqual(getNames(await listRows(toItemsQuery(album))).sort());
  });

  it('Shuffle All starts a song', async () => {
    const { client, player, getLibraryId } = await connectClient(profile);
    await client.playMedia({
      target: { type: 'allSongs', libraryId: await getLibraryId() },
      mode: 'shuffle',
    });
    expect(player.getPlayback()).toMatchObject({ state: 'playing', track: { kind: 'song' } });
  });

  it('a request that matches nothing leaves the queue alone', async () => {
    const { client, player, findRow, getPlayOrder } = await connectClient(profile);
    const item = await findRow('songs', 'Harbour Lights Out');
    const targets = [
      { type: 'item', item },
      { type: 'itemList', items: [item] },
      { type: 'collection', collection: await findRow('albums', item.album) },
      { type: 'collection', collection: await findRow('playlists', 'New Ideas') },
      {
        type: 'collection',
        collection: { ...(await findRow('playlists', 'Road Trip')), id: '999' },
      },
    ];
    player.removeTracks(getNames(player.getTracks().filter(({ album }) => album === item.album)));
    player.playTracks(['Linen', 'Siesta']);
    for (const target of targets) {
      await expect(client.playMedia({ target, mode: 'play' })).rejects.toMatchObject({
        code: 'notFound',
      });
    }
    expect(getPlayOrder()).toEqual(['Linen', 'Siesta']);
  });

  it('the later of two quick plays wins', async () => {
    const { findRow, listRows, playCollection, getPlayOrder } = await connectClient(profile);
    const genre = await findRow('genres', 'Jazz');
    const album = await findRow('albums', 'Low Tide Almanac');
    await Promise.all([playCollection(genre), playCollection(album)]);
    expect(getPlayOrder()).toEqual(getNames(await listRows(toItemsQuery(album))));
  });
});

describe.each(PROFILE_NAMES.filter((name) => name !== 'rhythmbox'))(
  'with shuffle on, on %s',
  (profile) => {
    it.each(['an album', 'a search'])(
      'the tapped row of %s plays and shuffle stays on',
      async (listName) => {
        const context = await connectClient(profile);
        context.player.setShuffle(true);
        const { title } = await context.playRow(await LISTS[listName](context), 4);
        expect(context.player.getPlayback()).toMatchObject({ title, shuffle: true });
      },
    );

    it('Play starts an album in order', async () => {
      const { player, findRow, listRows, playCollection, getPlayOrder } =
        await connectClient(profile);
      const album = await findRow('albums', 'Low Tide Almanac');
      player.setShuffle(true);
      await playCollection(album);
      expect(getPlayOrder()).toEqual(getNames(await listRows(toItemsQuery(album))));
    });
  },
);

it.each(['rhythmbox', 'itunes10', 'touchremote'])(
  'the cautious profile plays each section of an unidentified %s',
  async (profile) => {
    const profileOverrides = { http: { serverHeader: 'Server: Unheard-of/1.0' } };
    const context = await connectClient(profile, { profileOverrides });
    expect(context.serverInfo.isSupported).toBe(false);
    await playEverySection(context);
  },
);

it('restores 300 tracks in name order with fewer than 10 commands', async () => {
  const { client, player, listSection } = await connectClient('owntone');
  const items = (await listSection('songs')).slice(0, 300);
  await client.playMedia({ target: { type: 'itemList', items }, mode: 'play' });
  expect(player.getRequests('command=').length).toBeLessThan(10);
});

it.each(['itunes12', 'itunes10'])('starts a mix from a song on %s', async (profile) => {
  const { client, player, findRow } = await connectClient(profile);
  await client.startMix(await findRow('songs', 'Linen'));
  expect(player.getPlayback()).toMatchObject({ state: 'playing', title: 'Linen' });
  expect(player.getQueueTitles()).not.toEqual([]);
});
