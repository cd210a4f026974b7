import noop from 'lodash/noop';

import { createDacpClient } from '@/dacp/dacp-client';
import { probeAddress } from '@/servers/probe-address';
import { SETTINGS_TABLE } from '@/settings/settings';
import type { SettingValues } from '@/settings/settings-schema';
import { createRecordStorage } from '@/storage/record-storage';
import { createNodeSockets } from '@dev/node/node-sockets';
import { createMemoryStorage } from '@dev/stand-ins/memory-storage';
import { type SeededPairing, seedPairing } from '@dev/stand-ins/seed-pairing';

/** The storage of a phone that is paired with `players`. It launches into the last of them. */
export async function createPairedStorage(
  players: SeededPairing[],
  settings: Partial<SettingValues> = {},
): Promise<Map<string, string>> {
  const storage = createMemoryStorage();
  for (const player of players) {
    const probe = await probeAddress(createDacpClient, createNodeSockets(), player.address);
    const fingerprint = probe.type === 'answered' ? probe.responder.serverInfo : undefined;
    await seedPairing(storage, { ...player, fingerprint });
  }
  const settingsTable = createRecordStorage(storage, noop).openTable(SETTINGS_TABLE);
  for (const [key, value] of Object.entries(settings)) await settingsTable.writeRecord(key, value);
  return storage.entries;
}
