import { startFakePlayer } from '@dev/fake-player/fake-player';
import { createNodeSockets } from '@dev/node/node-sockets';
import { addCleanup } from '@dev/testing/test-cleanup';

import { createDacpClient } from '../dacp-client';

export const getName = (row) => row.title ?? row.name;
export const getNames = (rows) => rows.map(getName);
export const toItemsQuery = (collection) => ({ type: 'items', collection });

export function createClient(address, { sockets = createNodeSockets(), ...options } = {}) {
  const authorizeLogin = () => 'FEDCBA9876543210';
  const client = createDacpClient({ sockets, address, authorizeLogin, ...options });
  addCleanup(client.close);
  return client;
}

/** Shorthands for the main library of a client that is logged in. */
export function createLibraryDriver(client) {
  const getLibraryId = async () => (await client.getLibraries())[0].id;
  const toSectionQuery = async (section, order = 'name') => ({
    type: 'section',
    libraryId: await getLibraryId(),
    section,
    order,
  });
  const toSearchQuery = async (text, group = 'songs') => ({
    type: 'search',
    libraryId: await getLibraryId(),
    group,
    text,
  });

  async function listRows(query) {
    const { rows, totalCount } = await client.getPage(query, { offset: 0 });
    for (let offset = 200; offset < totalCount; offset += 200) {
      rows.push(...(await client.getPage(query, { offset })).rows);
    }
    return rows;
  }
  const listSection = async (section, order) => listRows(await toSectionQuery(section, order));

  return {
    getLibraryId,
    toSectionQuery,
    toSearchQuery,
    listRows,
    listSection,
    findRow: async (section, name) =>
      (await listSection(section)).find((row) => getName(row) === name),
    searchNames: async (text, group) => getNames(await listRows(await toSearchQuery(text, group))),
    playCollection: (collection, mode = 'play') =>
      client.playMedia({ target: { type: 'collection', collection }, mode }),
    async playRow(query, index) {
      const [item] = (await client.getPage(query, { offset: index, limit: 1 })).rows;
      await client.playMedia({
        target: { type: 'item', item, context: { query, index } },
        mode: 'play',
      });
      return item;
    },
  };
}

/** Starts a fake player and logs in. The test fails if the client violates the player's protocol. */
export async function connectClient(profile, { sockets, ...playerOptions } = {}) {
  const player = await startFakePlayer({ profile, ...playerOptions });
  addCleanup(async () => {
    await player.stop();
    expect(player.violations).toEqual([]);
  });
  const client = createClient(player.address, { sockets });
  return {
    player,
    client,
    ...(await client.logIn()),
    ...createLibraryDriver(client),
    /** The loaded title and those that follow it. */
    getPlayOrder: () => [player.getPlayback().title, ...player.getQueueTitles()],
  };
}
