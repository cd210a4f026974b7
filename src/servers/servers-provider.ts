import { useEffect } from 'react';
import { useStore } from 'zustand';

import { createRequiredContext } from '@/context/create-required-context';

import type { SavedServer } from './saved-server';
import type { SavedServersState } from './saved-servers';
import type { DiscoveryState } from './server-discovery';
import type { Servers } from './servers';

export const [ServersProvider, useServers] = createRequiredContext<Servers>('Servers');

export function useSavedServers(): SavedServersState {
  return useStore(useServers().store);
}

export function useSavedServer(serverId: string | null | undefined): SavedServer | undefined {
  return useStore(useServers().store, ({ savedServers }) =>
    savedServers.find(({ id }) => id === serverId),
  );
}

/** Browses for players while the component is mounted and `isActive` is true. */
export function useDiscovery(isActive = true): DiscoveryState {
  const { discovery } = useServers();
  useEffect(() => (isActive ? discovery.acquireBrowse() : undefined), [discovery, isActive]);
  return useStore(discovery.store);
}
