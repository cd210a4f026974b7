import type { SocketAddress } from '@/device/sockets';
import type { ServerInfo } from '@/player/server-info';

import type { DiscoveredServer } from './discovered-server';
import { applyDefaultName, type Fingerprint, type SavedServer, toServerId } from './saved-server';

/** A player that answered `/server-info`. */
export interface Responder {
  address: SocketAddress;
  serverInfo: ServerInfo;
}

export function isSameAddress(first: SocketAddress, second: SocketAddress): boolean {
  return first.port === second.port && first.host.toLowerCase() === second.host.toLowerCase();
}

/** Without its TXT record, Music can read as iTunes and another product as unknown. */
function matchesProduct(expected: Fingerprint, actual: Fingerprint): boolean {
  const products = [expected.product, actual.product];
  return (
    expected.product === actual.product ||
    products.includes('unknown') ||
    (products.includes('itunes') && products.includes('music'))
  );
}

/** One common MAC address is enough, since a computer's interfaces come and go. */
function matchesMacAddresses(expected: Fingerprint, actual: Fingerprint): boolean {
  return (
    expected.macAddresses.length === 0 ||
    expected.macAddresses.some((macAddress) => actual.macAddresses.includes(macAddress))
  );
}

export function matchesFingerprint(expected: Fingerprint | null, actual: Fingerprint): boolean {
  return (
    expected !== null &&
    matchesProduct(expected, actual) &&
    expected.libraryName === actual.libraryName &&
    matchesMacAddresses(expected, actual)
  );
}

/** Whether the difference is more than a renamed library or a replaced network adapter. */
function contradictsFingerprint(expected: Fingerprint | null, actual: Fingerprint): boolean {
  if (!expected) return false;
  return (
    !matchesProduct(expected, actual) ||
    (expected.libraryName !== actual.libraryName && !matchesMacAddresses(expected, actual))
  );
}

/** Whether `responder` is `server`. This stops accidents, not an impostor. */
export function isSamePlayer(
  server: SavedServer,
  { address, serverInfo }: Responder,
  discoveredServers: DiscoveredServer[],
): boolean {
  const advertisedIds = discoveredServers
    .filter((discovered) => isSameAddress(discovered, address))
    .map(({ id }) => id);
  const isOwnAdvertised = advertisedIds.includes(server.id);
  const isOtherAdvertised = advertisedIds.some((id) => id !== server.id);

  if (matchesFingerprint(server.fingerprint, serverInfo)) {
    return isOwnAdvertised || !isOtherAdvertised;
  }
  // An mDNS record outlives a player that crashed, so it counts only while nothing contradicts it.
  return (
    isOwnAdvertised && !isOtherAdvertised && !contradictsFingerprint(server.fingerprint, serverInfo)
  );
}

/** The one saved server that `responder` is. Between twins, the saved address decides. */
export function findSavedServer(
  savedServers: SavedServer[],
  responder: Responder,
  discoveredServers: DiscoveredServer[],
): SavedServer | undefined {
  const matches = savedServers.filter((server) =>
    isSamePlayer(server, responder, discoveredServers),
  );
  if (matches.length === 1) return matches[0];
  return matches.find((server) => isSameAddress(server, responder.address));
}

export function applyDiscovery(server: SavedServer, discovered: DiscoveredServer): SavedServer {
  const { name, host, port, dbId, advertisedType } = discovered;
  return { ...applyDefaultName(server, name), host, port, dbId, advertisedType };
}

export function applyResponder(
  server: SavedServer,
  { address, serverInfo }: Responder,
): SavedServer {
  const { product, libraryName, macAddresses, kind, protocolVersion } = serverInfo;
  // Rhythmbox names its library by its hex id. The readable name is only in the TXT record.
  const isReadableName = libraryName !== '' && toServerId(libraryName) !== server.id;
  return {
    ...applyDefaultName(server, isReadableName ? libraryName : server.defaultName),
    host: address.host,
    port: address.port,
    kind,
    protocolVersion,
    fingerprint: { product, libraryName, macAddresses },
  };
}
