import { once } from 'node:events';
import net from 'node:net';

import { WebSocket } from 'ws';

import { listenOnPort } from '@dev/node/listen-on-port';
import { createNodeSockets } from '@dev/node/node-sockets';
import { PREVIEW_PATHS } from '@dev/preview/preview-paths';
import { startPreviewServer } from '@dev/preview/preview-server';
import { createMemoryDiscovery } from '@dev/stand-ins/memory-discovery';

import { createRelayClient } from '../relay-client';

const CONNECT_TIMEOUT_MS = 5000;
let echoServer, echoAddress, echoConnectionCount, allowedAddresses, discovery, previewServer;

beforeEach(async () => {
  echoConnectionCount = 0;
  echoServer = net.createServer((socket) => {
    echoConnectionCount += 1;
    socket.on('error', () => socket.destroy()).pipe(socket);
  });
  echoAddress = { host: '127.0.0.1', port: await listenOnPort(echoServer) };
  allowedAddresses = [];
  discovery = createMemoryDiscovery();
  previewServer = await startPreviewServer({
    relay: { discovery, sockets: createNodeSockets(), getAllowedAddresses: () => allowedAddresses },
    initialStorage: new Map(),
    handleRequest: (_request, response) => response.end(),
  });
});

afterEach(() => {
  previewServer.close();
  echoServer.close();
});

function openWebSocket(headers = { Origin: previewServer.url }) {
  return new WebSocket(previewServer.url + PREVIEW_PATHS.relay, { headers });
}

async function echoBytes(relay, bytes) {
  const connection = await relay.sockets.connect(echoAddress, CONNECT_TIMEOUT_MS);
  connection.write(Uint8Array.from(bytes));
  return [...(await new Promise(connection.onData))];
}

it('carries bytes to an allowed address and back', async () => {
  allowedAddresses.push(echoAddress);
  expect(await echoBytes(createRelayClient(openWebSocket()), [1, 2, 3])).toEqual([1, 2, 3]);
});

it('connects to a player that it has discovered', async () => {
  await discovery.advertise({ type: 'touch-able', name: 'AB', port: echoAddress.port, txt: {} });
  const relay = createRelayClient(openWebSocket());
  await new Promise((onFound) => relay.discovery.browse('touch-able', { onFound }));
  expect(await echoBytes(relay, [7])).toEqual([7]);
});

it('refuses any other target', async () => {
  const relay = createRelayClient(openWebSocket());
  await expect(echoBytes(relay, [1])).rejects.toMatchObject({ reason: 'unreachable' });
  expect(echoConnectionCount).toBe(0);
});

it.each([
  ['another origin', { Origin: 'http://other.example' }],
  ['no origin', {}],
  ['another host name', { Origin: 'http://other.example:80', Host: 'other.example:80' }],
])('refuses a WebSocket with %s', async (_name, headers) => {
  const [error] = await once(openWebSocket(headers), 'error');
  expect(error.message).toContain('403');
});
