import once from 'lodash/once';
import sortBy from 'lodash/sortBy';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { subscribeToAbort } from '@/async/abort';
import { sleep } from '@/async/sleep';
import { PLAYER_SERVICE_TYPE } from '@/dacp/pairing-protocol';
import type { Device } from '@/device/device';
import type { LocalNetworkPermission } from '@/device/discovery';
import { combineSubscriptions, type Unsubscribe } from '@/device/unsubscribe';

import { type DiscoveredServer, toDiscoveredServer } from './discovered-server';
import { toServerId } from './saved-server';

/** The time that players get to answer a new browse. The browse itself goes on afterwards. */
const SCAN_DURATION_MS = 3000;

export interface DiscoveryState {
  /** Sorted by name. Includes saved servers. */
  discoveredServers: DiscoveredServer[];
  /** An empty list means "no players found" only once the status is `settled` or `failed`. */
  scanStatus: 'idle' | 'scanning' | 'settled' | 'failed';
  permission: LocalNetworkPermission;
}

export interface ServerDiscovery {
  store: StoreApi<DiscoveryState>;
  /** All callers share one browse, which runs until the last of them has released it. */
  acquireBrowse(): Unsubscribe;
  /** Restarts a running browse, and drops the servers that do not answer again. */
  rescan(): void;
  findServer(serverId: string): DiscoveredServer | undefined;
}

export function createServerDiscovery({
  discovery,
  network,
  lifecycle,
}: Pick<Device, 'discovery' | 'network' | 'lifecycle'>): ServerDiscovery {
  const store = createStore<DiscoveryState>(() => ({
    discoveredServers: [],
    scanStatus: 'idle',
    permission: 'unknown',
  }));
  let referenceCount = 0;
  let browse = new AbortController();
  let unsubscribe: Unsubscribe | undefined;

  function filterServers(predicate: (server: DiscoveredServer) => boolean) {
    return store.getState().discoveredServers.filter(predicate);
  }

  async function runBrowse(signal: AbortSignal) {
    store.setState({ scanStatus: 'scanning' });
    const permission = await discovery.checkPermission();
    if (signal.aborted) return;
    if (permission === 'denied') {
      return store.setState({ permission, scanStatus: 'failed', discoveredServers: [] });
    }
    store.setState({ permission });

    const foundIds = new Set<string>();
    const stopBrowse = discovery.browse(PLAYER_SERVICE_TYPE, {
      onFound(service) {
        const server = toDiscoveredServer(service);
        foundIds.add(server.id);
        const otherServers = filterServers(({ id }) => id !== server.id);
        store.setState({ discoveredServers: sortBy([...otherServers, server], 'name', 'id') });
      },
      onLost(name) {
        store.setState({ discoveredServers: filterServers(({ id }) => id !== toServerId(name)) });
      },
      onError: () => store.setState({ scanStatus: 'failed' }),
    });
    subscribeToAbort(signal, stopBrowse);

    await sleep(SCAN_DURATION_MS, signal);
    if (signal.aborted) return;
    store.setState(({ scanStatus }) => ({
      scanStatus: scanStatus === 'failed' ? 'failed' : 'settled',
      discoveredServers: filterServers(({ id }) => foundIds.has(id)),
    }));
  }

  function rescan() {
    if (referenceCount === 0) return;
    browse.abort();
    browse = new AbortController();
    void runBrowse(browse.signal);
  }

  function startBrowsing() {
    // A browse does not follow the phone to another network, and the user may come back from the
    // system settings with the permission changed.
    unsubscribe = combineSubscriptions([
      network.subscribe(rescan),
      lifecycle.subscribe((isForeground) => isForeground && rescan()),
    ]);
    rescan();
  }

  function stopBrowsing() {
    unsubscribe?.();
    browse.abort();
    store.setState({ scanStatus: 'idle', discoveredServers: [] });
  }

  return {
    store,
    rescan,
    findServer: (serverId) => store.getState().discoveredServers.find(({ id }) => id === serverId),
    acquireBrowse() {
      referenceCount += 1;
      if (referenceCount === 1) startBrowsing();
      return once(() => {
        referenceCount -= 1;
        if (referenceCount === 0) stopBrowsing();
      });
    },
  };
}
