import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SessionState } from '@/session/session-state';

/**
 * `unknown`: the process has not yet heard from the player, and the stored track may be days old.
 * `present`: the player has answered. This lasts through a suspension or a short outage.
 */
export type PlayerPresence = 'unknown' | 'present' | 'absent';

function getNextPresence(
  presence: PlayerPresence,
  state: SessionState,
  previous: SessionState,
): PlayerPresence {
  if (state.state === 'connected') return 'present';
  const hasLeftServer = previous.serverId !== null && state.serverId !== previous.serverId;
  return state.problem || hasLeftServer ? 'absent' : presence;
}

export function trackPlayerPresence(sessionStore: StoreApi<SessionState>) {
  const store = createStore<PlayerPresence>(() => 'unknown');
  const dispose = sessionStore.subscribe((state, previous) => {
    store.setState(getNextPresence(store.getState(), state, previous));
  });
  return { store, dispose };
}
