import { createServer } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';

import { listenOnPort } from '@dev/node/listen-on-port';

import { spawnExpo } from './expo-cli';

const POLL_INTERVAL_MS = 250;

/** Returns `preferredPort` when it is free, and any free port otherwise. */
export async function findFreePort(preferredPort = 0): Promise<number> {
  const server = createServer();
  const port = await listenOnPort(server, preferredPort).catch(() => listenOnPort(server));
  await new Promise((resolve) => server.close(resolve));
  return port;
}

async function fetchWhenListening(url: string): Promise<Response> {
  for (;;) {
    const response = await fetch(url).catch(() => delay(POLL_INTERVAL_MS));
    if (response) return response;
  }
}

/** Starts Metro for the life of this process, and resolves to its URL once the app is bundled. */
export async function startMetro(): Promise<string> {
  const port = await findFreePort();
  const metro = spawnExpo(['start', '--localhost', '--port', String(port)]);
  metro.on('exit', (exitCode) => process.exit(exitCode ?? 1));
  process.on('exit', () => metro.kill());
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(0));

  const url = `http://localhost:${port}`;
  const html = await (await fetchWhenListening(url)).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1] ?? '/';
  await (await fetch(new URL(bundlePath, url))).arrayBuffer();
  return url;
}
