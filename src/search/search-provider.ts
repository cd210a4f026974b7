import { useStore } from 'zustand';

import { createRequiredContext } from '@/context/create-required-context';

import type { Search, SearchState } from './search';

export const [SearchProvider, useSearch] = createRequiredContext<Search>('Search');

/** `selector` must not build a new object. */
export function useSearchState<Value>(selector: (state: SearchState) => Value): Value {
  return useStore(useSearch().store, selector);
}
