import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createEmitter } from '@/async/emitter';
import type { SocketAddress } from '@/device/sockets';
import type { Unsubscribe } from '@/device/unsubscribe';
import type { RecordStorage } from '@/storage/record-storage';

import {
  applyCustomName,
  createSavedServer,
  MAX_SAVED_SERVERS,
  type SavedServer,
  type ServerRecord,
  SERVERS_TABLE,
} from './saved-server';

export interface SavedServersState {
  /** At most `MAX_SAVED_SERVERS`, in the order in which they were first paired. */
  savedServers: SavedServer[];
  /**
   * A pairing beyond the limit. It is stored like the others, and joins `savedServers` when the user
   * forgets one of them. Forgetting this one discards it.
   */
  overflowServer: SavedServer | null;
}

export interface SavedServers {
  store: StoreApi<SavedServersState>;
  loadServers(): Promise<void>;
  getServer(serverId: string): SavedServer | undefined;
  /** For the login only. Null when the server is unknown or its pairing was revoked. */
  getPairingGuid(serverId: string): string | null;
  /** A server that is already saved keeps its name, address and other data. */
  savePairing(serverId: string, pairingGuid: string, address: SocketAddress): void;
  /** Deletes the GUID and keeps the rest, for when the user pairs again. */
  clearPairing(serverId: string): void;
  updateServer(serverId: string, update: (server: SavedServer) => SavedServer): void;
  /** A blank `name` restores the player's own name. */
  renameServer(serverId: string, name: string): void;
  forgetServer(serverId: string): void;
  /** Lets other subjects delete their data of a forgotten server. */
  subscribeToForget(listener: (serverId: string) => void): Unsubscribe;
}

export function createSavedServers(records: RecordStorage): SavedServers {
  const table = records.openTable(SERVERS_TABLE);
  const store = createStore<SavedServersState>(() => ({ savedServers: [], overflowServer: null }));
  const recordsById = new Map<string, ServerRecord>();
  const forgottenIds = createEmitter<string>();

  function listServers() {
    const servers = [...recordsById.values()].map(({ server }) => server);
    return sortBy(servers, 'sequenceNumber');
  }

  function publishServers() {
    const servers = listServers();
    store.setState({
      savedServers: servers.slice(0, MAX_SAVED_SERVERS),
      overflowServer: servers[MAX_SAVED_SERVERS] ?? null,
    });
  }

  function writeRecord(record: ServerRecord) {
    if (isEqual(record, recordsById.get(record.server.id))) return;
    recordsById.set(record.server.id, record);
    void table.writeRecord(record.server.id, record);
    publishServers();
  }

  function getServer(serverId: string) {
    return recordsById.get(serverId)?.server;
  }

  function updateServer(serverId: string, update: (server: SavedServer) => SavedServer) {
    const record = recordsById.get(serverId);
    if (record) writeRecord({ ...record, server: update(record.server) });
  }

  return {
    store,
    getServer,
    updateServer,
    getPairingGuid: (serverId) => recordsById.get(serverId)?.pairingGuid ?? null,
    subscribeToForget: forgottenIds.subscribe,

    async loadServers() {
      for (const record of (await table.readAllRecords()).values()) {
        recordsById.set(record.server.id, record);
      }
      publishServers();
    },
    savePairing(id, pairingGuid, { host, port }) {
      const sequenceNumber = (listServers().at(-1)?.sequenceNumber ?? 0) + 1;
      const server = getServer(id) ?? createSavedServer({ id, host, port, sequenceNumber });
      writeRecord({ server: { ...server, pairingState: 'unverified' }, pairingGuid });
    },
    clearPairing(serverId) {
      const server = getServer(serverId);
      if (!server) return;
      writeRecord({ server: { ...server, pairingState: 'revoked' }, pairingGuid: null });
    },
    renameServer(serverId, name) {
      updateServer(serverId, (server) => applyCustomName(server, name));
    },
    forgetServer(serverId) {
      if (!recordsById.delete(serverId)) return;
      void table.removeRecord(serverId);
      forgottenIds.emit(serverId);
      publishServers();
    },
  };
}
