import { QueryClient, queryOptions, skipToken } from '@tanstack/react-query';

import { combineSubscriptions } from '@/device/unsubscribe';
import { i18n } from '@/i18n/i18n';
import type { Notices } from '@/notices/notices';
import type { Library, MediaItem, RelatedCollections } from '@/player/library';
import type { NowPlaying } from '@/player/now-playing';
import { hasErrorCode } from '@/player/player-error';
import type { Servers } from '@/servers/servers';
import type { Session } from '@/session/session';
import type { SessionState } from '@/session/session-state';

import { catalogSchema, fetchCatalog, type LibraryCatalog } from './library-catalog';
import type { ListPosition } from './list-lines';
import { createListQueries, PAGE_SCOPES } from './list-queries';
import { startPageEviction } from './page-eviction';

/** Some players announce no library change, so older data is read again when it is next shown. */
const STALE_TIME_MS = 5 * 60_000;
const CATALOG_TABLE = { name: 'catalogs', version: 1, schema: catalogSchema, isCache: true };

interface LibraryBrowserDependencies {
  session: Session;
  servers: Servers;
  notices: Notices;
}

export type LibraryBrowser = ReturnType<typeof createLibraryBrowser>;

/** Caches the selected server's catalog and lists. It fetches only what a screen observes. */
export function createLibraryBrowser(dependencies: LibraryBrowserDependencies) {
  const { session, servers, notices } = dependencies;
  const queryClient = new QueryClient({
    defaultOptions: {
      // The session decides whether the player is reachable, and does the retrying.
      queries: { networkMode: 'always', retry: false, staleTime: STALE_TIME_MS, gcTime: Infinity },
    },
  });
  const catalogTable = servers.openServerTable(CATALOG_TABLE);
  const listPositions = new Map<string, ListPosition>();

  function saveCatalog(catalog: LibraryCatalog) {
    void catalogTable.setValue(catalog.serverId, catalog);
  }

  async function updateCatalog(serverId: string, signal: AbortSignal) {
    const selectedId = catalogTable.getValue(serverId)?.selectedLibrary.persistentId;
    const catalog = await session.runOperation((client) =>
      fetchCatalog(client, serverId, selectedId),
    );
    if (!signal.aborted) saveCatalog(catalog);
    return catalog;
  }

  function getCatalogOptions(serverId: string | null) {
    return queryOptions({
      queryKey: ['catalog', serverId],
      queryFn: serverId === null ? skipToken : ({ signal }) => updateCatalog(serverId, signal),
      initialData: () => (serverId === null ? undefined : catalogTable.getValue(serverId)),
      initialDataUpdatedAt: 0,
    });
  }

  function retryFailedQueries() {
    void queryClient.invalidateQueries({ predicate: ({ state }) => state.status === 'error' });
  }

  async function refetchChangedLibrary() {
    const options = { cancelRefetch: false };
    // Waits for the requests in flight, whose answers may predate the change.
    await queryClient.refetchQueries({ fetchStatus: 'fetching' }, options);
    // A refused request causes a login, which raises the revision: repeating it would loop.
    await queryClient.invalidateQueries(
      { predicate: ({ state }) => !hasErrorCode(state.error, 'sessionRefused') },
      options,
    );
  }

  function handleSessionChange(current: SessionState, previous: SessionState) {
    if (current.serverId !== previous.serverId) {
      queryClient.clear();
      listPositions.clear();
    } else if (current.libraryRevision !== previous.libraryRevision) {
      void refetchChangedLibrary();
    } else if (current.state === 'connected' && previous.state !== 'connected') {
      retryFailedQueries();
    }
  }

  const unsubscribe = combineSubscriptions([
    startPageEviction(queryClient.getQueryCache(), PAGE_SCOPES),
    session.store.subscribe(handleSessionChange),
  ]);

  return {
    queryClient,
    /** Resolves once the stored catalogs are in memory. */
    ready: catalogTable.ready,
    /** The last scroll position of each list that can be reopened. */
    listPositions,
    getCatalogOptions,
    retryFailedQueries,
    ...createListQueries(session, notices, queryClient),

    selectLibrary(catalog: LibraryCatalog, selectedLibrary: Library) {
      const { queryKey } = getCatalogOptions(catalog.serverId);
      saveCatalog({ ...catalog, selectedLibrary });
      queryClient.setQueryData(queryKey, { ...catalog, selectedLibrary });
      void queryClient.invalidateQueries({ queryKey });
    },

    /** Reads every list on screen again. The old rows stay meanwhile, and after a failure. */
    async refreshLibrary() {
      try {
        await session.runOperation(async (client) => client.clearLibraryCache());
        await queryClient.invalidateQueries(undefined, { throwOnError: true });
      } catch (error) {
        notices.showError(error);
      }
    },

    /** Resolves to null, after a notice, when the track has no such collection. */
    async findRelatedCollection(track: MediaItem | NowPlaying, relation: keyof RelatedCollections) {
      try {
        const related = await session.runOperation((client) => client.getRelatedCollections(track));
        if (!related[relation]) {
          notices.showNotice({ message: i18n.t(`library.relatedNotFound.${relation}`) });
        }
        return related[relation];
      } catch (error) {
        notices.showError(error);
        return null;
      }
    },

    dispose() {
      unsubscribe();
      queryClient.clear();
    },
  };
}
