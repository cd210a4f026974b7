import { PAGE_SIZE } from '@/player/library';
import type { LibraryClient } from '@/player/player-client';

import { findRelatedCollections } from './item-lookup';
import { findLetterIndex } from './letter-index';
import type { LibraryStore } from './library-store';
import { createLibraryWatcher } from './library-watcher';
import { fetchListPage, getLibraryId, openLibrary } from './list-pages';
import type { LibraryScope } from './list-plans';
import { resolveList } from './resolve-list';
import { loadCompilations } from './search-results';
import { listSections } from './sections';

export function createLibraryClient(store: LibraryStore): LibraryClient {
  const { requester } = store;

  function readLibrary<Result>(libraryId: number, read: (scope: LibraryScope) => Promise<Result>) {
    return requester.runWithRelogin(async () => read(await openLibrary(store, libraryId)));
  }

  return {
    async getLibraries() {
      const databases = await requester.runWithRelogin(() => store.catalog.getDatabases());
      return databases
        .filter(({ kind }, index) => index === 0 || kind === 'shared')
        .map(({ id, persistentId, name }, index) => ({
          id,
          persistentId: persistentId ?? name,
          name,
          isShared: index > 0,
        }));
    },

    getSections: (libraryId) => readLibrary(libraryId, listSections),

    getPage: (query, { offset, limit = PAGE_SIZE, signal }) =>
      readLibrary(getLibraryId(query), (scope) =>
        fetchListPage(scope, query, { offset, limit }, { signal }),
      ),

    async prepareSearch(libraryId) {
      await readLibrary(libraryId, (scope) => loadCompilations(scope, [], {}));
    },

    findLetterIndex: (query, letter, signal) =>
      readLibrary(getLibraryId(query), async (scope) =>
        findLetterIndex(store, await resolveList(scope, query, { signal }), letter, { signal }),
      ),

    getRelatedCollections: (track) =>
      requester.runWithRelogin(() => findRelatedCollections(store, track)),
    waitForLibraryChange: createLibraryWatcher(store),
    clearLibraryCache: () => store.clearEntries(),
  };
}
