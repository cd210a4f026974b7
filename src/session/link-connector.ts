import compact from 'lodash/compact';

import { subscribeToAbort } from '@/async/abort';
import type { SocketAddress, Sockets } from '@/device/sockets';
import type { Capabilities } from '@/player/capabilities';
import type { PlayerStatus } from '@/player/now-playing';
import type { ClientFactory } from '@/servers/probe-address';
import {
  applyDiscovery,
  applyResponder,
  isSameAddress,
  type Responder,
} from '@/servers/server-identity';
import type { Servers } from '@/servers/servers';

import { createLink, type Link } from './link';
import type { LoginGuard } from './login-guard';
import { raceLinks } from './race-links';
import { createMissingGuidError } from './session-errors';
import { isTransportError } from './session-problem';

/** After a longer gap the lists that the client has cached are too old to keep. */
const MAX_RESUME_AGE_MS = 10 * 60_000;

export interface OpenedLink {
  link: Link;
  capabilities: Capabilities;
  status: PlayerStatus;
}

export interface LinkConnector {
  /** Makes one attempt at the saved address and the advertised one, in parallel. */
  openLink(signal: AbortSignal): Promise<OpenedLink>;
  /** Closes the sockets. The next attempt resumes the session unless `error` casts doubt on it. */
  releaseLink(link: Link, error: unknown): void;
  /** Closes the client that was kept for resuming. */
  close(): void;
}

export interface LinkConnectorOptions {
  serverId: string;
  createClient: ClientFactory;
  sockets: Sockets;
  servers: Servers;
  guard: LoginGuard;
  onLogin(): void;
  /** Called once per saved server, on its first login. */
  onUnsupportedPlayer(): void;
}

export function createLinkConnector(options: LinkConnectorOptions): LinkConnector {
  const { serverId, servers, onUnsupportedPlayer } = options;
  const { discovery } = servers;
  let resumable: { link: Link; releasedAtMs: number } | undefined;

  function getAddresses() {
    const candidates = compact([servers.getServer(serverId), discovery.findServer(serverId)]);
    return candidates.map(({ host, port }) => ({ host, port }));
  }

  function getLink(address: SocketAddress) {
    if (resumable && Date.now() - resumable.releasedAtMs > MAX_RESUME_AGE_MS) resumable = undefined;
    if (resumable && isSameAddress(resumable.link.address, address)) return resumable.link;
    const { advertisedType } = discovery.findServer(serverId) ?? servers.getServer(serverId) ?? {};
    return createLink({ ...options, address, advertisedType });
  }

  function saveResponder(responder: Responder) {
    const isFirstLogin = servers.getServer(serverId)?.lastConnectedAtMs === null;
    const discovered = discovery.findServer(serverId);
    servers.updateServer(serverId, (server) => ({
      ...applyResponder(discovered ? applyDiscovery(server, discovered) : server, responder),
      pairingState: 'verified',
      lastConnectedAtMs: Date.now(),
    }));
    if (isFirstLogin && !responder.serverInfo.isSupported) onUnsupportedPlayer();
  }

  return {
    async openLink(signal) {
      if (!servers.getPairingGuid(serverId)) {
        throw createMissingGuidError();
      }
      const subscribeToAddresses = discovery.store.subscribe;
      const { link, login } = await raceLinks({
        getAddresses,
        subscribeToAddresses,
        getLink,
        signal,
      });
      const unsubscribe = subscribeToAbort(signal, link.suspend);
      try {
        const status = await link.client.getStatus();
        // Only the status proves a resumed session, so nothing about the player is saved before it.
        saveResponder({ address: link.address, serverInfo: login.serverInfo });
        return { link, capabilities: login.capabilities, status };
      } catch (error) {
        link.suspend();
        if (!isTransportError(error)) resumable = undefined;
        throw error;
      } finally {
        unsubscribe();
      }
    },

    close: () => resumable?.link.client.close(),
    releaseLink(link, error) {
      link.suspend();
      resumable = isTransportError(error) ? { link, releasedAtMs: Date.now() } : undefined;
    },
  };
}
