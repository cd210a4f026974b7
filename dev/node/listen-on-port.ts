import { once } from 'node:events';
import type { AddressInfo, Server } from 'node:net';

/** Resolves to the bound port. A `port` of 0 takes a free one. */
export async function listenOnPort(server: Server, port = 0, host = '127.0.0.1'): Promise<number> {
  server.listen(port, host);
  await once(server, 'listening');
  return (server.address() as AddressInfo).port;
}
