import net from 'node:net';

import {
  ConnectError,
  type ConnectFailureReason,
  type Sockets,
  type TcpConnection,
} from '@/device/sockets';

import { listenOnPort } from './listen-on-port';

/** The chunk size of react-native-tcp-socket. */
export const PHONE_CHUNK_BYTES = 16 * 1024;

const FAILURE_REASONS: Record<string, ConnectFailureReason> = {
  ECONNREFUSED: 'refused',
  ENOTFOUND: 'unknownHost',
  EAI_AGAIN: 'unknownHost',
};

function wrapSocket(socket: net.Socket): TcpConnection {
  socket.setNoDelay(true);
  socket.on('error', () => socket.destroy());
  return {
    write: (bytes) => void socket.write(bytes),
    close: () => void socket.destroy(),
    onClose: (listener) => void socket.once('close', () => listener()),
    onData(listener) {
      socket.on('data', (data: Buffer) => {
        for (let start = 0; start < data.length && !socket.destroyed; start += PHONE_CHUNK_BYTES) {
          listener(new Uint8Array(data.subarray(start, start + PHONE_CHUNK_BYTES)));
        }
      });
    },
  };
}

/** `Sockets` on Node's `net`. Listeners bind `listenHost`. */
export function createNodeSockets(listenHost = '127.0.0.1'): Sockets {
  return {
    connect: ({ host, port }, timeoutMs) =>
      new Promise((resolve, reject) => {
        const socket = net.connect({ host, port, timeout: timeoutMs });
        socket.once('timeout', () => socket.destroy(new Error(`No answer in ${timeoutMs} ms`)));
        socket.once('error', (cause: NodeJS.ErrnoException) => {
          reject(new ConnectError(FAILURE_REASONS[cause.code ?? ''] ?? 'unreachable', { cause }));
        });
        socket.once('connect', () => resolve(wrapSocket(socket.setTimeout(0))));
      }),

    async listen(onConnection) {
      const server = net.createServer((socket) => {
        onConnection(wrapSocket(socket), socket.remoteAddress ?? '');
      });
      const port = await listenOnPort(server, 0, listenHost);
      return { port, close: () => void server.close() };
    },
  };
}
