import type { Device } from '@/device/device';
import type { RecordStorage, TableDefinition } from '@/storage/record-storage';

import { type AddressErrorCode, parseAddress } from './parse-address';
import {
  type ClientFactory,
  probeAddress,
  type ProbeErrorCode,
  type ProbeResult,
  type ProbeTarget,
} from './probe-address';
import { createSavedServers, type SavedServers } from './saved-servers';
import { createServerDiscovery, type ServerDiscovery } from './server-discovery';
import { findSavedServer, type Responder } from './server-identity';
import { createServerTable, type ServerTable } from './server-table';

type AddByAddressErrorCode = AddressErrorCode | ProbeErrorCode;

export type AddByAddressResult =
  /** A paired server answered, and now has this address. The caller connects to it. */
  | { type: 'paired'; serverId: string }
  /** The caller starts pairing, with `address` as the fallback address. */
  | ({ type: 'unpaired' } & Responder)
  | { type: 'failed'; errorCode: AddByAddressErrorCode };

export interface Servers extends SavedServers {
  discovery: ServerDiscovery;
  /** Asks what listens at an address, without a login. Never rejects. */
  probePlayer(target: ProbeTarget): Promise<ProbeResult>;
  /** Never rejects. */
  addByAddress(typedText: string): Promise<AddByAddressResult>;
  /** Starts loading the table at once. */
  openServerTable<Value>(definition: TableDefinition<Value>): ServerTable<Value>;
}

export interface ServersDependencies {
  device: Device;
  records: RecordStorage;
  createClient: ClientFactory;
}

export function createServers({ device, records, createClient }: ServersDependencies): Servers {
  const saved = createSavedServers(records);
  const discovery = createServerDiscovery(device);

  function probePlayer(target: ProbeTarget) {
    return probeAddress(createClient, device.sockets, target);
  }

  async function addByAddress(typedText: string): Promise<AddByAddressResult> {
    const parsed = parseAddress(typedText);
    if (parsed.type === 'invalid') return { type: 'failed', errorCode: parsed.errorCode };
    const probe = await probePlayer(parsed.address);
    if (probe.type === 'failed') return probe;

    const { responder } = probe;
    const { discoveredServers } = discovery.store.getState();
    const server = findSavedServer(
      saved.store.getState().savedServers,
      responder,
      discoveredServers,
    );
    if (!server || server.pairingState === 'revoked') return { type: 'unpaired', ...responder };
    saved.updateServer(server.id, (current) => ({ ...current, ...responder.address }));
    return { type: 'paired', serverId: server.id };
  }

  return {
    ...saved,
    discovery,
    probePlayer,
    addByAddress,
    openServerTable: (definition) => createServerTable(records.openTable(definition), saved),
  };
}
