import uniqBy from 'lodash/uniqBy';
import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Servers } from '@/servers/servers';
import type { RecordStorage } from '@/storage/record-storage';
import { foldText } from '@/text/fold-text';

export const MAX_RECENT_SEARCHES = 10;
const RECENT_SEARCHES_TABLE = { name: 'recentSearches', version: 1, schema: v.array(v.string()) };

export interface RecentSearches {
  /** The search texts by server id, newest first. */
  store: StoreApi<Record<string, string[]>>;
  loadRecentSearches(): Promise<void>;
  addRecentSearch(serverId: string, text: string): void;
  removeRecentSearch(serverId: string, text: string): void;
  clearRecentSearches(serverId: string): void;
  dispose(): void;
}

export function createRecentSearches(records: RecordStorage, servers: Servers): RecentSearches {
  const table = records.openTable(RECENT_SEARCHES_TABLE);
  const store: RecentSearches['store'] = createStore(() => ({}));

  function updateTexts(serverId: string, getNewTexts: (texts: string[]) => string[]) {
    const texts = getNewTexts(store.getState()[serverId] ?? []);
    store.setState({ [serverId]: texts });
    void (texts.length > 0 ? table.writeRecord(serverId, texts) : table.removeRecord(serverId));
  }

  function clearRecentSearches(serverId: string) {
    updateTexts(serverId, () => []);
  }

  return {
    store,
    clearRecentSearches,
    async loadRecentSearches() {
      store.setState(Object.fromEntries(await table.readAllRecords()));
    },
    addRecentSearch(serverId, text) {
      updateTexts(serverId, (texts) =>
        uniqBy([text, ...texts], foldText).slice(0, MAX_RECENT_SEARCHES),
      );
    },
    removeRecentSearch(serverId, text) {
      updateTexts(serverId, (texts) => texts.filter((candidate) => candidate !== text));
    },
    dispose: servers.subscribeToForget(clearRecentSearches),
  };
}
