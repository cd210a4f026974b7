import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { RecordStorage } from '@/storage/record-storage';

import { parseSettings, type SettingValues } from './settings-schema';

export const SETTINGS_TABLE = { name: 'settings', version: 1, schema: v.unknown() };

export interface Settings {
  store: StoreApi<SettingValues>;
  loadSettings(): Promise<void>;
  setSetting<Key extends keyof SettingValues>(key: Key, value: SettingValues[Key]): void;
}

/** Each setting is one record, and only the settings that were changed are stored. */
export function createSettings(records: RecordStorage): Settings {
  const table = records.openTable(SETTINGS_TABLE);
  const store = createStore(() => parseSettings({}));

  return {
    store,
    async loadSettings() {
      store.setState(parseSettings(Object.fromEntries(await table.readAllRecords())));
    },
    setSetting(key, value) {
      store.setState({ [key]: value });
      void table.writeRecord(key, value);
    },
  };
}
