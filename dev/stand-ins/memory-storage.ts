import type { KeyValueStorage } from '@/device/key-value-storage';

export interface MemoryStorage extends KeyValueStorage {
  entries: Map<string, string>;
  /** While true, `setItem` rejects. */
  isFull: boolean;
}

export function createMemoryStorage(): MemoryStorage {
  const storage: MemoryStorage = {
    entries: new Map(),
    isFull: false,
    getAllKeys: async () => [...storage.entries.keys()],
    getItem: async (key) => storage.entries.get(key) ?? null,
    async setItem(key, value) {
      if (storage.isFull) throw new Error('database or disk is full');
      storage.entries.set(key, value);
    },
    removeItem: async (key) => void storage.entries.delete(key),
  };
  return storage;
}
