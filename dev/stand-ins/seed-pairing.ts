import type { KeyValueStorage } from '@/device/key-value-storage';
import type { SocketAddress } from '@/device/sockets';
import { applyDefaultName, type Fingerprint, toServerId } from '@/servers/saved-server';
import { createSavedServers } from '@/servers/saved-servers';
import { createSettings } from '@/settings/settings';
import { createRecordStorage } from '@/storage/record-storage';

export interface SeededPairing {
  serviceName: string;
  name: string;
  address: SocketAddress;
  /** 16 upper-case hex digits. */
  pairingGuid: string;
  /** Without one, the first login needs discovery to show the player at its address. */
  fingerprint?: Fingerprint;
}

/** Saves a pairing as the last used server, before the app starts. Resolves to the server's id. */
export async function seedPairing(
  storage: KeyValueStorage,
  { serviceName, name, address, pairingGuid, fingerprint }: SeededPairing,
): Promise<string> {
  const records = createRecordStorage(storage, (problem) => {
    throw new Error(`Cannot seed the pairing: ${problem}`);
  });
  const servers = createSavedServers(records);
  const serverId = toServerId(serviceName);

  await servers.loadServers();
  servers.savePairing(serverId, pairingGuid, address);
  servers.updateServer(serverId, (server) => ({
    ...applyDefaultName(server, name),
    fingerprint: fingerprint ?? null,
    pairingState: 'verified',
  }));
  createSettings(records).setSetting('lastServerId', serverId);
  await records.flushWrites();
  return serverId;
}
