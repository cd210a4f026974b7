import { expect, test } from '@playwright/test';

import { createDacpClient } from '@/dacp/dacp-client';
import { createBonjourDiscovery } from '@dev/node/bonjour-discovery';
import { createNodeSockets } from '@dev/node/node-sockets';

import {
  getPlayState,
  getTitle,
  getVolume,
  LIBRARY_NAME,
  setKnownRemotes,
  stopPlayback,
} from './rhythmbox';

const PAIRING_GUID = '0000000000000001';
const TRACK_COUNT = 12;
let service, client, libraryId;

function createClient(pairingGuid) {
  const options = { address: service, advertisedType: service.txt.DvTy };
  return createDacpClient({
    ...options,
    sockets: createNodeSockets(),
    authorizeLogin: () => pairingGuid,
  });
}

const getRowName = (row) => row.title ?? row.name;
const listRows = async (query) => (await client.getPage(query, { offset: 0 })).rows;
const createSectionQuery = (section, order = 'name') => ({
  type: 'section',
  libraryId,
  section,
  order,
});

async function createItemsQuery(section, name) {
  const collections = await listRows(createSectionQuery(section));
  return { type: 'items', collection: collections.find((collection) => collection.name === name) };
}

/** Returns the rows of the list. */
async function playRow(query, index) {
  const rows = await listRows(query);
  const target = { type: 'item', item: rows[index], context: { query, index } };
  await client.playMedia({ target, mode: 'play' });
  await expect.poll(getTitle).toBe(rows[index].title);
  await expect.poll(getPlayState).toBe('Playing');
  return rows;
}

test.beforeAll(async () => {
  const discovery = createBonjourDiscovery();
  service = await new Promise((onFound) => discovery.browse('touch-able', { onFound }));
  discovery.close();
  await setKnownRemotes([PAIRING_GUID]);
  client = createClient(PAIRING_GUID);
  await client.logIn();
  libraryId = (await client.getLibraries())[0].id;
  // Rhythmbox reads its library 10 s after it starts.
  await expect(async () => {
    client.clearLibraryCache();
    expect(await listRows(createSectionQuery('songs'))).toHaveLength(TRACK_COUNT);
  }).toPass();
});

// Each request that Rhythmbox cannot take ends its process, and nothing here restarts it.
test.afterEach(async () => {
  expect(await getPlayState()).toMatch(/Playing|Paused|Stopped/);
});

test.afterAll(() => client.close());

test('mDNS gives the library name', () => {
  expect(service.txt.CtlN).toBe(LIBRARY_NAME);
});

test('the player is recognized although it advertises itself as iTunes', async () => {
  expect(await client.getServerInfo()).toMatchObject({ product: 'rhythmbox', isSupported: true });
});

test('only the sections that work are listed', async () => {
  expect(await client.getSections(libraryId)).toEqual([
    'songs',
    'artists',
    'albums',
    'genres',
    'playlists',
  ]);
});

for (const [section, name, expectedTitles] of [
  ['artists', "O'Dara's Engine", ["Penny's Reel", '100% Plus+Minus']],
  ['albums', 'Été Déréglé', ['Café à Minuit', "L'Île Perdue"]],
  ['genres', 'Jazz', ['Zinc Morning']],
]) {
  test(`${name} in ${section} lists and plays its own tracks`, async () => {
    const rows = await playRow(await createItemsQuery(section, name), 0);
    expect(rows.map(getRowName)).toEqual(expectedTitles);
  });
}

// Rhythmbox does not send a playlist in its stored order.
test('a playlist lists and plays its own tracks', async () => {
  const rows = await playRow(await createItemsQuery('playlists', 'Sunday'), 0);
  expect(rows.map(getRowName).sort()).toEqual([
    'Café à Minuit',
    "Don't Wake the Ferry",
    '雨の図書館',
  ]);
});

for (const order of ['name', 'dateAdded']) {
  test(`Next follows the list of songs by ${order}`, async () => {
    const rows = await playRow(createSectionQuery('songs', order), 4);
    await client.skipToNext();
    await expect.poll(getTitle).toBe(rows[5].title);
  });
}

for (const [text, expectedTitle] of [
  ['o’dara’s ENGINE penny', "Penny's Reel"],
  ['zoe ile', "L'Île Perdue"],
  ['100% plus+', '100% Plus+Minus'],
]) {
  test(`a search for "${text}" finds and plays its one song`, async () => {
    const rows = await playRow({ type: 'search', libraryId, group: 'songs', text }, 0);
    expect(rows.map(getRowName)).toEqual([expectedTitle]);
  });
}

test('pause pauses', async () => {
  await playRow(createSectionQuery('songs'), 0);
  await client.pause();
  await expect.poll(getPlayState).toBe('Paused');
});

test('play starts a stopped player', async () => {
  await stopPlayback();
  await expect.poll(async () => (await client.getStatus()).nowPlaying.playState).toBe('stopped');
  await client.play();
  await expect.poll(getPlayState).toBe('Playing');
});

test('a volume of 55 is set and reads back as 55', async () => {
  await client.setMasterVolume(55);
  await expect.poll(getVolume).toBe(55);
  expect(await client.getMasterVolume()).toBe(55);
});

test('an unknown GUID is reported as revoked', async () => {
  const revokedClient = createClient('00000000000000FF');
  await expect(revokedClient.logIn()).rejects.toMatchObject({ code: 'pairingRevoked' });
  revokedClient.close();
});
