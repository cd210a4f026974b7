import {
  ConnectError,
  type SocketAddress,
  type Sockets,
  type TcpConnection,
} from '@/device/sockets';

/**
 * `cut`: open connections close, and connects fail at once.
 * `silent`: open connections stay open and never carry data again, and connects time out.
 */
export type LinkState = 'up' | 'cut' | 'silent';

/** The phone's sockets, with the faults of the network between it and every player. */
export interface FaultySockets extends Sockets {
  connectAttempts: (SocketAddress & { atMs: number })[];
  setLinkState(state: LinkState): void;
  /** Outgoing and accepted connections that the phone has open. */
  getConnectionCount(): number;
  getListenerCount(): number;
}

export function createFaultySockets(sockets: Sockets): FaultySockets {
  const connectAttempts: FaultySockets['connectAttempts'] = [];
  const openConnections = new Set<TcpConnection>();
  const silentConnections = new Set<TcpConnection>();
  const listeners = new Set<unknown>();
  let linkState: LinkState = 'up';

  function wrapConnection(inner: TcpConnection): TcpConnection {
    const closeListeners: (() => void)[] = [];
    function reportClose() {
      openConnections.delete(connection);
      for (const listener of closeListeners.splice(0)) listener();
    }

    const connection: TcpConnection = {
      write(bytes) {
        if (!silentConnections.has(connection)) inner.write(bytes);
      },
      onData(listener) {
        inner.onData((chunk) => {
          if (!silentConnections.has(connection)) listener(chunk);
        });
      },
      onClose: (listener) => void closeListeners.push(listener),
      close() {
        inner.close();
        if (silentConnections.delete(connection)) void Promise.resolve().then(reportClose);
      },
    };
    inner.onClose(() => {
      if (!silentConnections.has(connection)) reportClose();
    });
    openConnections.add(connection);
    return connection;
  }

  function applyLinkState(connection: TcpConnection) {
    if (linkState === 'cut') connection.close();
    if (linkState === 'silent') silentConnections.add(connection);
  }

  return {
    connectAttempts,
    getConnectionCount: () => openConnections.size,
    getListenerCount: () => listeners.size,
    setLinkState(state) {
      linkState = state;
      openConnections.forEach(applyLinkState);
    },
    async connect(address, timeoutMs) {
      connectAttempts.push({ ...address, atMs: Date.now() });
      if (linkState === 'silent') await new Promise((resolve) => setTimeout(resolve, timeoutMs));
      if (linkState !== 'up') throw new ConnectError('unreachable');
      const connection = wrapConnection(await sockets.connect(address, timeoutMs));
      applyLinkState(connection);
      return connection;
    },
    async listen(onConnection) {
      const listener = await sockets.listen((connection, remoteHost) => {
        onConnection(wrapConnection(connection), remoteHost);
      });
      listeners.add(listener);
      return {
        port: listener.port,
        close() {
          listeners.delete(listener);
          listener.close();
        },
      };
    },
  };
}
