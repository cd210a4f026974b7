import { createEmitter } from '@/async/emitter';
import { ConnectError, type Sockets, type TcpConnection } from '@/device/sockets';
import type { Listen } from '@dev/fake-player/wire/loopback-listener';

const ONE_WAY_LATENCY_MS = 10;
const FIRST_FREE_PORT = 50_000;

/** TCP within one process, timed by `setTimeout` alone so that it runs on a fake clock. */
export interface MemoryNetwork {
  /** For the phone. */
  sockets: Sockets;
  /** For a fake player. */
  listen: Listen;
}

function createEndpoint() {
  return { isOpen: true, chunks: createEmitter<Uint8Array>(), closeEvents: createEmitter() };
}
type Endpoint = ReturnType<typeof createEndpoint>;

function closeEndpoint(endpoint: Endpoint) {
  if (!endpoint.isOpen) return;
  endpoint.isOpen = false;
  void Promise.resolve().then(endpoint.closeEvents.emit);
}

function createConnection(local: Endpoint, remote: Endpoint): TcpConnection {
  return {
    write(bytes) {
      if (!local.isOpen) return;
      setTimeout(() => remote.isOpen && remote.chunks.emit(bytes), ONE_WAY_LATENCY_MS);
    },
    close() {
      if (local.isOpen) setTimeout(() => closeEndpoint(remote), ONE_WAY_LATENCY_MS);
      closeEndpoint(local);
    },
    onData: (listener) => void local.chunks.subscribe(listener),
    onClose: (listener) => void local.closeEvents.subscribe(listener),
  };
}

export function createMemoryNetwork(): MemoryNetwork {
  const acceptors = new Map<number, (connection: TcpConnection) => void>();
  let nextFreePort = FIRST_FREE_PORT;

  const listen: Listen = async (requestedPort, onConnection) => {
    const port = requestedPort || nextFreePort++;
    if (acceptors.has(port)) throw new Error(`Port ${port} is in use`);
    acceptors.set(port, onConnection);
    return { port, close: () => void acceptors.delete(port) };
  };

  return {
    listen,
    sockets: {
      listen: (onConnection) => listen(0, (connection) => onConnection(connection, '127.0.0.1')),
      async connect({ port }) {
        await new Promise((resolve) => setTimeout(resolve, 2 * ONE_WAY_LATENCY_MS));
        const acceptConnection = acceptors.get(port);
        if (!acceptConnection) throw new ConnectError('refused');
        const [client, server] = [createEndpoint(), createEndpoint()];
        acceptConnection(createConnection(server, client));
        return createConnection(client, server);
      },
    },
  };
}
