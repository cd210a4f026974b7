import type { KeyValueStorage } from '@/device/key-value-storage';

export interface WriteQueue {
  /** A null `value` removes the key. Resolves to whether the change reached the disk. */
  writeValue(key: string, value: string | null): Promise<boolean>;
  /** Reads a key, seeing changes that have not reached the disk yet. */
  readValue(key: string): Promise<string | null>;
  getKeys(): Promise<string[]>;
  /** Writes every change that has not reached the disk yet. */
  flushWrites(): Promise<void>;
}

/** Applies changes in order and keeps each failed one for the next flush. */
export function createWriteQueue(storage: KeyValueStorage): WriteQueue {
  const pendingValues = new Map<string, string | null>();
  const failedKeys = new Set<string>();
  let lastFlush = Promise.resolve();

  async function writePendingValues() {
    for (const [key, value] of [...pendingValues]) {
      try {
        await (value === null ? storage.removeItem(key) : storage.setItem(key, value));
        failedKeys.delete(key);
        if (pendingValues.get(key) === value) pendingValues.delete(key);
      } catch {
        failedKeys.add(key);
      }
    }
  }

  function flushWrites() {
    lastFlush = lastFlush.then(writePendingValues);
    return lastFlush;
  }

  return {
    flushWrites,
    async writeValue(key, value) {
      pendingValues.set(key, value);
      await flushWrites();
      return !failedKeys.has(key);
    },
    async readValue(key) {
      const pendingValue = pendingValues.get(key);
      return pendingValue === undefined ? storage.getItem(key) : pendingValue;
    },
    getKeys: async () => [...new Set([...(await storage.getAllKeys()), ...pendingValues.keys()])],
  };
}
