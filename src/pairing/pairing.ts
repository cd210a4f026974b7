import { createStore, type StoreApi } from 'zustand/vanilla';

import { sleep } from '@/async/sleep';
import { waitForState } from '@/async/wait-for-state';
import type { Device } from '@/device/device';
import type { SocketAddress } from '@/device/sockets';
import { DEFAULT_PLAYER_PORT } from '@/servers/parse-address';
import type { Servers } from '@/servers/servers';
import type { RecordStorage } from '@/storage/record-storage';

import {
  type Acceptance,
  type PairingFailureReason,
  type PairingPrompt,
  runHandshake,
} from './handshake';
import { locatePlayer } from './locate-player';
import { createPairingAdvertiser } from './pairing-advertiser';
import { REPLY_LINGER_MS } from './pairing-listener';

export type PairingState =
  | { type: 'idle' }
  | { type: 'starting' }
  | ({ type: 'waiting' } & PairingPrompt)
  /** The GUID is saved. The player's address is being resolved. */
  | { type: 'locating' }
  /** The new server is `overflowServer`. Forgetting another one pairs; forgetting it ends idle. */
  | { type: 'limitReached'; serverId: string }
  | { type: 'paired'; serverId: string }
  | { type: 'failed'; reason: PairingFailureReason };

export interface Pairing {
  store: StoreApi<PairingState>;
  /**
   * Starts an attempt with a new code, replacing any other. `fallbackAddress` is used when mDNS does
   * not resolve the player that pairs.
   */
  startPairing(fallbackAddress?: SocketAddress): void;
  /** Closes the listener and the advertisement. A GUID that a player has accepted stays saved. */
  cancelPairing(): void;
}

export interface PairingDependencies {
  device: Device;
  records: RecordStorage;
  servers: Servers;
  /** Called just before the state becomes `paired`. */
  onPaired(serverId: string): void;
}

export function createPairing({
  device,
  records,
  servers,
  onPaired,
}: PairingDependencies): Pairing {
  const store = createStore<PairingState>(() => ({ type: 'idle' }));
  const advertiser = createPairingAdvertiser(device, records);
  let attempt = new AbortController();

  function isOverLimit(serverId: string) {
    const isListed = servers.store.getState().savedServers.some(({ id }) => id === serverId);
    return !isListed && servers.getServer(serverId) !== undefined;
  }

  async function runAttempt(fallbackAddress: SocketAddress | undefined, signal: AbortSignal) {
    function publishState(state: PairingState) {
      if (!signal.aborted) store.setState(state, true);
    }

    async function completePairing({ serverId, pairingGuid, callerHost }: Acceptance) {
      const address = fallbackAddress ?? { host: callerHost, port: DEFAULT_PLAYER_PORT };
      servers.savePairing(serverId, pairingGuid, address);
      publishState({ type: 'locating' });
      await Promise.all([
        locatePlayer({ servers, serverId, callerHost, fallbackAddress, signal }),
        // The player must have read the reply before it can accept a login.
        sleep(REPLY_LINGER_MS, signal),
      ]);

      if (isOverLimit(serverId)) {
        publishState({ type: 'limitReached', serverId });
        await waitForState(servers.store, () => !isOverLimit(serverId), { signal });
      }
      if (signal.aborted) return;
      if (!servers.getServer(serverId)) return publishState({ type: 'idle' });
      onPaired(serverId);
      publishState({ type: 'paired', serverId });
    }

    publishState({ type: 'starting' });
    // Android holds its multicast lock only during a browse, and the advertisement needs it too.
    const releaseBrowse = servers.discovery.acquireBrowse();
    const result = await runHandshake({
      device,
      advertiser,
      signal,
      onPrompt: (prompt) => publishState({ type: 'waiting', ...prompt }),
    });
    if (result.type === 'accepted') await completePairing(result);
    if (result.type === 'failed') publishState(result);
    releaseBrowse();
  }

  return {
    store,
    startPairing(fallbackAddress) {
      attempt.abort();
      attempt = new AbortController();
      void runAttempt(fallbackAddress, attempt.signal);
    },
    cancelPairing() {
      attempt.abort();
      store.setState({ type: 'idle' }, true);
    },
  };
}
