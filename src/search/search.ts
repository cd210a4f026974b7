import debounce from 'lodash/debounce';
import noop from 'lodash/noop';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LibraryBrowser } from '@/library/library-browser';
import { findLibraryId } from '@/library/list-queries';
import { hasErrorCode } from '@/player/player-error';
import type { Servers } from '@/servers/servers';
import type { Session } from '@/session/session';
import type { SessionState } from '@/session/session-state';
import type { RecordStorage } from '@/storage/record-storage';

import { fetchSearchGroups } from './fetch-search-groups';
import { createRecentSearches, type RecentSearches } from './recent-searches';
import { getSearchText, type GroupResult, type SearchResults } from './search-results';

export const SEARCH_DEBOUNCE_MS = 300;

export interface SearchState {
  typedText: string;
  /** True from the keystroke until every group has answered. */
  isSearching: boolean;
  /** Those of the previous text stay until the first matches of the new one arrive. */
  results: SearchResults | null;
}

export interface Search {
  store: StoreApi<SearchState>;
  recents: RecentSearches;
  setTypedText(typedText: string): void;
  /** Skips what is left of the debounce, and adds the text to the recent searches. */
  submitSearch(): void;
  retrySearch(): void;
  dispose(): void;
}

interface SearchDependencies {
  session: Session;
  servers: Servers;
  records: RecordStorage;
  library: LibraryBrowser;
}

export function createSearch({ session, servers, records, library }: SearchDependencies): Search {
  const store = createStore<SearchState>(() => ({
    typedText: '',
    isSearching: false,
    results: null,
  }));
  const recents = createRecentSearches(records, servers);
  const scheduleSearch = debounce(runSearch, SEARCH_DEBOUNCE_MS);
  let currentSearch = new AbortController();

  function cancelSearch() {
    scheduleSearch.cancel();
    currentSearch.abort();
    currentSearch = new AbortController();
  }

  function loadCatalog(serverId: string) {
    return library.queryClient.ensureQueryData(library.getCatalogOptions(serverId));
  }

  async function prepareSearch() {
    const { serverId } = session.store.getState();
    if (serverId === null) return;
    const catalog = await loadCatalog(serverId);
    await session.runOperation(async (client) =>
      client.prepareSearch(await findLibraryId(client, catalog)),
    );
  }

  async function runSearch() {
    cancelSearch();
    const { signal } = currentSearch;
    const { serverId } = session.store.getState();
    const { typedText, results: shownResults } = store.getState();
    const text = getSearchText(typedText);
    if (text === '' || serverId === null) return;
    // A repeated search replaces its rows in one step, and keeps them if it fails.
    const shownGroups = shownResults?.text === text ? shownResults.groups : [];
    let groups: GroupResult[] = [];

    function publishState(state: Partial<SearchState>) {
      if (!signal.aborted) store.setState(state);
    }

    function onGroups(newGroups: GroupResult[]) {
      groups = newGroups;
      if (shownGroups.length === 0) publishState({ results: { text, groups, error: null } });
    }

    publishState({ isSearching: true });
    try {
      const catalog = await loadCatalog(serverId);
      await session.runOperation((client) =>
        fetchSearchGroups(client, { catalog, text, signal, onGroups }),
      );
      publishState({ isSearching: false, results: { text, groups, error: null } });
    } catch (error) {
      const keptGroups = groups.length > 0 ? groups : shownGroups;
      publishState({ isSearching: false, results: { text, groups: keptGroups, error } });
    }
  }

  function setTypedText(typedText: string) {
    const text = getSearchText(typedText);
    const previousText = getSearchText(store.getState().typedText);
    if (text === previousText) return store.setState({ typedText });
    cancelSearch();
    if (text === '') return store.setState({ typedText, isSearching: false, results: null });
    store.setState({ typedText, isSearching: true });
    void scheduleSearch();
    // The search repeats a preparation that has failed, and reports the error.
    if (previousText === '') prepareSearch().catch(noop);
  }

  function handleSessionChange(current: SessionState, previous: SessionState) {
    if (current.serverId !== previous.serverId) return setTypedText('');
    const error = store.getState().results?.error;
    const hasLibraryChanged = current.libraryRevision !== previous.libraryRevision;
    const hasReconnected = current.state === 'connected' && previous.state !== 'connected';
    // A refused request causes a login, which raises the revision: repeating it would loop.
    if (store.getState().isSearching || hasErrorCode(error, 'sessionRefused')) return;
    if (hasLibraryChanged || (hasReconnected && error)) void runSearch();
  }

  const unsubscribeFromSession = session.store.subscribe(handleSessionChange);

  return {
    store,
    recents,
    setTypedText,
    retrySearch: () => void runSearch(),
    submitSearch() {
      const { serverId } = session.store.getState();
      const text = getSearchText(store.getState().typedText);
      if (text !== '' && serverId !== null) recents.addRecentSearch(serverId, text);
      void scheduleSearch.flush();
    },
    dispose() {
      cancelSearch();
      unsubscribeFromSession();
      recents.dispose();
    },
  };
}
