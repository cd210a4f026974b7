import isEqual from 'lodash/isEqual';

import type { RecordTable } from '@/storage/record-storage';

import type { SavedServers } from './saved-servers';

/**
 * Stored data that belongs to saved servers and is deleted with them. A server has one value, or
 * one for each `itemId`. Reads answer from memory, and no method rejects.
 */
export interface ServerTable<Value> {
  /** Resolves once the stored values are in memory. */
  ready: Promise<void>;
  getValue(serverId: string): Value | undefined;
  /** By `itemId`. */
  getItems(serverId: string): Record<string, Value>;
  /** Does nothing for a server that has been forgotten. */
  setValue(serverId: string, value: Value, itemId?: string): Promise<void>;
  removeValue(serverId: string, itemId?: string): Promise<void>;
}

function getRecordId(serverId: string, itemId?: string): string {
  return encodeURIComponent(serverId) + (itemId === undefined ? '' : `/${itemId}`);
}

export function createServerTable<Value>(
  table: RecordTable<Value>,
  servers: SavedServers,
): ServerTable<Value> {
  let values = new Map<string, Value>();
  const ready = table.readAllRecords().then((storedValues) => {
    values = new Map([...storedValues, ...values]);
  });

  function getItems(serverId: string) {
    const prefix = getRecordId(serverId, '');
    const entries = [...values].filter(([recordId]) => recordId.startsWith(prefix));
    return Object.fromEntries(entries.map(([id, value]) => [id.slice(prefix.length), value]));
  }

  function removeValue(serverId: string, itemId?: string) {
    const recordId = getRecordId(serverId, itemId);
    values.delete(recordId);
    return table.removeRecord(recordId);
  }

  servers.subscribeToForget((serverId) => {
    void removeValue(serverId);
    for (const itemId of Object.keys(getItems(serverId))) void removeValue(serverId, itemId);
  });

  return {
    ready,
    getItems,
    removeValue,
    getValue: (serverId) => values.get(getRecordId(serverId)),
    async setValue(serverId, value, itemId) {
      const recordId = getRecordId(serverId, itemId);
      if (!servers.getServer(serverId) || isEqual(values.get(recordId), value)) return;
      values.set(recordId, value);
      await table.writeRecord(recordId, value);
    },
  };
}
