import type { StoreApi } from 'zustand/vanilla';

import { sleep } from './sleep';

/** Resolves to true once `predicate` holds, or to false on an abort or after `timeoutMs`. */
export async function waitForState<State>(
  store: StoreApi<State>,
  predicate: (state: State) => boolean,
  { signal, timeoutMs = Infinity }: { signal: AbortSignal; timeoutMs?: number },
): Promise<boolean> {
  const match = new AbortController();
  function checkState(state: State) {
    if (predicate(state)) match.abort();
  }

  const unsubscribe = store.subscribe(checkState);
  checkState(store.getState());
  await sleep(timeoutMs, signal, match.signal);
  unsubscribe();
  return match.signal.aborted && !signal.aborted;
}
