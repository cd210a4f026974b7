import range from 'lodash/range';

import { createRecordStorage } from '@/storage/record-storage';
import { createMemoryStorage } from '@dev/stand-ins/memory-storage';

import { applyDefaultName } from '../saved-server';
import { createSavedServers } from '../saved-servers';

const GUID = 'FEDCBA9876543210';
const address = { host: '192.0.2.1', port: 3689 };

/** Saves the servers S0, S1, and so on. */
async function setUpServers(serverCount, storage = createMemoryStorage()) {
  const records = createRecordStorage(storage, jest.fn());
  const servers = createSavedServers(records);
  await servers.loadServers();
  for (const index of range(serverCount)) servers.savePairing(`S${index}`, GUID, address);

  async function reloadServers() {
    await records.flushWrites();
    return (await setUpServers(0, storage)).servers;
  }
  return { servers, storage, reloadServers };
}

it('keeps a pairing across a restart', async () => {
  const { reloadServers } = await setUpServers(1);
  expect((await reloadServers()).getPairingGuid('S0')).toBe(GUID);
});

it('keeps the GUID out of the store', async () => {
  const { servers } = await setUpServers(11);
  expect(JSON.stringify(servers.store.getState())).not.toContain(GUID);
});

describe('renaming', () => {
  it('outlasts a new name from the player', async () => {
    const { servers } = await setUpServers(1);
    servers.renameServer('S0', '  Living   room ');
    servers.updateServer('S0', (server) => applyDefaultName(server, 'Study'));
    expect(servers.getServer('S0').name).toBe('Living room');
  });

  it('outlasts a revoked pairing and a new one', async () => {
    const { servers } = await setUpServers(1);
    servers.renameServer('S0', 'Living room');
    servers.clearPairing('S0');
    servers.savePairing('S0', '0000000000000001', address);
    expect(servers.store.getState().savedServers).toMatchObject([{ name: 'Living room' }]);
  });

  it('restores the player’s name when blank', async () => {
    const { servers } = await setUpServers(1);
    servers.updateServer('S0', (server) => applyDefaultName(server, 'Study'));
    servers.renameServer('S0', 'Living room');
    servers.renameServer('S0', ' ');
    expect(servers.getServer('S0').name).toBe('Study');
  });
});

describe('forgetting', () => {
  it('deletes the record', async () => {
    const { servers, storage, reloadServers } = await setUpServers(1);
    servers.forgetServer('S0');
    await reloadServers();
    expect(storage.entries.size).toBe(0);
  });

  it('tells subscribers once', async () => {
    const { servers } = await setUpServers(1);
    const listener = jest.fn();
    servers.subscribeToForget(listener);
    servers.forgetServer('S0');
    servers.forgetServer('S0');
    expect(listener.mock.calls).toEqual([['S0']]);
  });
});

describe('the limit of 10', () => {
  it('holds the eleventh pairing across a restart', async () => {
    const { reloadServers } = await setUpServers(11);
    const { savedServers, overflowServer } = (await reloadServers()).store.getState();
    expect([savedServers.length, overflowServer.id]).toEqual([10, 'S10']);
  });

  it('admits the eleventh when another is forgotten', async () => {
    const { servers } = await setUpServers(11);
    servers.forgetServer('S3');
    const { savedServers, overflowServer } = servers.store.getState();
    expect([savedServers.at(-1).id, overflowServer]).toEqual(['S10', null]);
  });

  it('lets a saved server pair again', async () => {
    const { servers } = await setUpServers(10);
    servers.savePairing('S3', '0000000000000001', address);
    expect(servers.store.getState().overflowServer).toBeNull();
  });
});
