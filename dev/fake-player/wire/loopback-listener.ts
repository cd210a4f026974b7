import net from 'node:net';

import type { TcpConnection, TcpListener } from '@/device/sockets';
import { listenOnPort } from '@dev/node/listen-on-port';

/** A `port` of 0 takes a free one. */
export type Listen = (
  port: number,
  onConnection: (connection: TcpConnection) => void,
) => Promise<TcpListener>;

export const listenOnLoopback: Listen = async (port, onConnection) => {
  const server = net.createServer({ noDelay: true }, (socket) => {
    socket.on('error', () => socket.destroy());
    onConnection({
      write: (bytes) => void socket.write(bytes),
      // Unlike `destroy`, this first flushes what has been written.
      close: () => socket.destroySoon(),
      onData: (listener) => void socket.on('data', listener),
      onClose: (listener) => void socket.once('close', () => listener()),
    });
  });
  return { port: await listenOnPort(server, port), close: () => void server.close() };
};
