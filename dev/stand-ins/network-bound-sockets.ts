import type { Network } from '@/device/network';
import { ConnectError, type Sockets, type TcpConnection } from '@/device/sockets';

export function hasLocalRoute(network: Network): boolean {
  return !['none', 'cellular'].includes(network.getType());
}

/** Cuts every connection and refuses new ones while `network` has no route to the players. */
export function bindSocketsToNetwork(sockets: Sockets, network: Network): Sockets {
  const openConnections = new Set<TcpConnection>();
  network.subscribe(() => {
    if (!hasLocalRoute(network)) for (const connection of openConnections) connection.close();
  });

  return {
    listen: sockets.listen,
    async connect(address, timeoutMs) {
      if (!hasLocalRoute(network)) throw new ConnectError('unreachable');
      const connection = await sockets.connect(address, timeoutMs);
      if (!hasLocalRoute(network)) {
        connection.close();
        throw new ConnectError('unreachable');
      }
      openConnections.add(connection);
      connection.onClose(() => openConnections.delete(connection));
      return connection;
    },
  };
}
