import { QueryObserver } from '@tanstack/react-query';

import { addCleanup } from '@dev/testing/test-cleanup';
import { waitUntil } from '@dev/testing/wait-until';

/** Observes a query as a mounted screen does. */
export function observeQuery(library, options) {
  const observer = new QueryObserver(library.queryClient, options);
  const results = [];
  const unsubscribe = observer.subscribe((result) => results.push(result));
  addCleanup(unsubscribe);
  return {
    results,
    unsubscribe,
    getResult: () => observer.getCurrentResult(),
    async waitForResult() {
      await waitUntil(() => !observer.getCurrentResult().isFetching);
      return observer.getCurrentResult();
    },
  };
}

export function observeCatalog({ library, session }) {
  return observeQuery(library, library.getCatalogOptions(session.store.getState().serverId));
}
