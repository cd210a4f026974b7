import compact from 'lodash/compact';
import uniq from 'lodash/uniq';

import { waitForState } from '@/async/wait-for-state';
import type { SocketAddress } from '@/device/sockets';
import { DEFAULT_PLAYER_PORT } from '@/servers/parse-address';
import type { ServerDiscovery } from '@/servers/server-discovery';
import { applyDiscovery, applyResponder, matchesFingerprint } from '@/servers/server-identity';
import type { Servers } from '@/servers/servers';

/** Music starts to advertise only once it has a remote. */
const RESOLVE_ATTEMPT_COUNT = 2;
const RESOLVE_TIMEOUT_MS = 2000;

export interface LocateOptions {
  servers: Servers;
  serverId: string;
  /** The host that sent the right code. */
  callerHost: string;
  fallbackAddress: SocketAddress | undefined;
  /** Ends the wait for mDNS, but not the fallback. */
  signal: AbortSignal;
}

async function resolveService(discovery: ServerDiscovery, serverId: string, signal: AbortSignal) {
  const isResolved = () => discovery.findServer(serverId) !== undefined;
  for (let attempt = 0; attempt < RESOLVE_ATTEMPT_COUNT && !isResolved(); attempt += 1) {
    discovery.rescan();
    await waitForState(discovery.store, isResolved, { signal, timeoutMs: RESOLVE_TIMEOUT_MS });
  }
  return discovery.findServer(serverId);
}

/**
 * Any player may have answered the advertisement, so only the caller's host can supply the
 * fingerprint. The fallback address is preferred where it is the same player, since a name outlasts
 * an IP address.
 */
async function probeCaller(options: LocateOptions) {
  const { servers, serverId, callerHost, fallbackAddress } = options;
  const savedPort = servers.getServer(serverId)?.port;
  const ports = uniq(compact([fallbackAddress?.port, savedPort, DEFAULT_PLAYER_PORT]));
  for (const port of ports) {
    const caller = await servers.probePlayer({ host: callerHost, port });
    if (caller.type === 'failed') continue;
    const fallback = fallbackAddress && (await servers.probePlayer(fallbackAddress));
    const isSamePlayer =
      fallback?.type === 'answered' &&
      matchesFingerprint(caller.responder.serverInfo, fallback.responder.serverInfo);
    return isSamePlayer ? fallback.responder : caller.responder;
  }
  return undefined;
}

/** Finds the address of a server that has just paired, and saves it. Needs a running browse. */
export async function locatePlayer(options: LocateOptions): Promise<void> {
  const { servers, serverId, signal } = options;
  const discovered = await resolveService(servers.discovery, serverId, signal);
  if (discovered) servers.updateServer(serverId, (server) => applyDiscovery(server, discovered));
  // Before Android 14 a service resolves to a single address, which may be one that is unreachable.
  const probe = discovered && (await servers.probePlayer(discovered));
  const responder = probe?.type === 'answered' ? probe.responder : await probeCaller(options);
  if (responder) servers.updateServer(serverId, (server) => applyResponder(server, responder));
}
