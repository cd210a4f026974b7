import { rejectOnAbort, subscribeToAbort } from '@/async/abort';
import { ConnectError, type Sockets } from '@/device/sockets';

export interface SuspendableSockets extends Sockets {
  /** Closes every connection, and fails pending and later connects until `resume`. */
  suspend(): void;
  resume(): void;
}

/** Lets a client keep its session id and cached lists while it has no socket. Starts suspended. */
export function createSuspendableSockets(sockets: Sockets): SuspendableSockets {
  const createError = () => new ConnectError('unreachable');
  let controller: AbortController | undefined;

  return {
    listen: (onConnection) => sockets.listen(onConnection),
    async connect(address, timeoutMs) {
      if (!controller) throw createError();
      const { signal } = controller;
      const pendingConnection = sockets.connect(address, timeoutMs).then((connection) => {
        connection.onClose(subscribeToAbort(signal, () => connection.close()));
        return connection;
      });
      return rejectOnAbort(pendingConnection, signal, createError);
    },
    suspend() {
      controller?.abort();
      controller = undefined;
    },
    resume() {
      controller ??= new AbortController();
    },
  };
}
