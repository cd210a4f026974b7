import TcpSocket from 'react-native-tcp-socket';

import { createEmitter } from '@/async/emitter';
import {
  ConnectError,
  type ConnectFailureReason,
  type Sockets,
  type TcpConnection,
} from '@/device/sockets';

type Socket = InstanceType<typeof TcpSocket.Socket>;

/** The library passes on only the platform's error message, with no code. */
function getFailureReason({ message }: Error): ConnectFailureReason {
  if (/connection refused/i.test(message)) return 'refused';
  if (/unable to resolve host|nodename nor servname/i.test(message)) return 'unknownHost';
  return 'unreachable';
}

function wrapSocket(socket: Socket): TcpConnection {
  const closings = createEmitter();
  let isClosed = false;

  function closeSocket() {
    if (isClosed) return;
    isClosed = true;
    socket.destroy();
    // On Android the library's own close event waits behind stalled connects.
    queueMicrotask(closings.emit);
  }

  // After `end`, Android has dropped the socket and a write would throw on a native thread.
  socket.on('end', closeSocket).on('error', closeSocket).on('close', closeSocket);

  return {
    close: closeSocket,
    write(bytes) {
      if (!isClosed) socket.write(bytes);
    },
    onData(listener) {
      socket.on('data', (chunk) => {
        if (!isClosed && typeof chunk !== 'string') listener(chunk);
      });
    },
    onClose(listener) {
      if (isClosed) queueMicrotask(listener);
      else closings.subscribe(listener);
    },
  };
}

export const nativeSockets: Sockets = {
  connect: ({ host, port }, timeoutMs) =>
    new Promise((resolve, reject) => {
      let hasTimedOut = false;
      // On Android, connectTimeout covers neither the DNS lookup nor the wait for a free thread.
      const timer = setTimeout(() => {
        hasTimedOut = true;
        reject(new ConnectError('unreachable'));
      }, timeoutMs);
      // iOS truncates connectTimeout to whole seconds.
      const connectTimeout = Math.ceil(timeoutMs / 1000) * 1000;

      const socket = TcpSocket.createConnection({ host, port, connectTimeout }, () => {
        clearTimeout(timer);
        if (hasTimedOut) return connection.close();
        // On Android, setNoDelay on a destroyed socket throws on a native thread.
        if (!socket.destroyed) socket.setNoDelay(true);
        resolve(connection);
      });
      // Android starts reading before it reports `connect`, so `end` can arrive first.
      const connection = wrapSocket(socket);
      socket.once('error', (error) => {
        clearTimeout(timer);
        reject(new ConnectError(getFailureReason(error), { cause: error }));
      });
    }),

  listen: (onConnection) =>
    new Promise((resolve, reject) => {
      const server = TcpSocket.createServer((socket) =>
        onConnection(wrapSocket(socket), socket.remoteAddress ?? ''),
      );
      server.once('error', reject);
      server.listen({ port: 0 }, () => {
        const address = server.address();
        if (!address) return reject(new Error('The TCP listener has no address'));
        resolve({
          port: address.port,
          close() {
            // On Android, closing a closed server throws on a native thread.
            if (server.listening) server.close();
          },
        });
      });
    }),
};
