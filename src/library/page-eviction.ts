import type { Query, QueryCache } from '@tanstack/react-query';

import type { Unsubscribe } from '@/device/unsubscribe';

/** Scrolling through one long list must not evict the pages that other lists reopen with. */
export const MAX_IDLE_PAGES_PER_LIST = 5;
export const MAX_IDLE_PAGES_PER_SCOPE = 40;

/**
 * Removes the least recently observed pages. A page's query key starts with its scope and its list
 * key, and each scope has its own limit.
 */
export function startPageEviction(cache: QueryCache, scopes: readonly unknown[]): Unsubscribe {
  // A set iterates in insertion order, so the page that has been idle longest comes first.
  const idlePages = new Set<Query>();

  function evictPages(isCandidate: (page: Query) => boolean, maxPageCount: number) {
    const candidates = [...idlePages].filter(isCandidate);
    for (const page of candidates.slice(0, -maxPageCount)) cache.remove(page);
  }

  return cache.subscribe(({ type, query }) => {
    if (type === 'observerAdded' || type === 'removed') idlePages.delete(query);
    if (type !== 'observerRemoved' || query.getObserversCount() > 0) return;
    const [scope, listKey] = query.queryKey;
    if (!scopes.includes(scope) || cache.get(query.queryHash) !== query) return;
    if (query.state.data === undefined) return cache.remove(query);

    idlePages.add(query);
    evictPages(({ queryKey }) => queryKey[1] === listKey, MAX_IDLE_PAGES_PER_LIST);
    evictPages(({ queryKey }) => queryKey[0] === scope, MAX_IDLE_PAGES_PER_SCOPE);
  });
}
