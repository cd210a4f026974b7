import { parseArgs } from 'node:util';

import { createProxyServer } from 'httpxy';

import type { SocketAddress } from '@/device/sockets';
import { parseAddress } from '@/servers/parse-address';

import { createControlRoutes } from './control-page/control-routes';
import { createBonjourDiscovery } from './node/bonjour-discovery';
import { createNodeSockets } from './node/node-sockets';
import { startDemoPlayers } from './preview/demo-players';
import { findFreePort, startMetro } from './preview/metro-server';
import { createPairedStorage } from './preview/paired-storage';
import { PREVIEW_PATHS } from './preview/preview-paths';
import { startPreviewServer } from './preview/preview-server';
import { createMemoryDiscovery } from './stand-ins/memory-discovery';

/** Each port is its own origin, so real pairings and demo pairings are stored apart. */
const DEMO_PORT = 8081;
const LAN_PORT = 8082;

function parseAllowedAddress(text: string): SocketAddress {
  const parsed = parseAddress(text);
  if (parsed.type === 'invalid') throw new Error(`--allow ${text}: ${parsed.errorCode}`);
  return parsed.address;
}

async function startPreview() {
  const {
    values: { lan: isLan, allow },
  } = parseArgs({
    options: { lan: { type: 'boolean' }, allow: { type: 'string', multiple: true, default: [] } },
  });
  const namedAddresses = allow.map(parseAllowedAddress);

  console.log('Bundling the preview…');
  const metroUrl = await startMetro();
  const proxy = createProxyServer({ target: metroUrl });

  const discovery = isLan ? createBonjourDiscovery() : createMemoryDiscovery();
  const demo = isLan ? undefined : await startDemoPlayers(discovery);
  const players = demo?.players ?? [];
  const controlRoutes = createControlRoutes(players);

  const { url } = await startPreviewServer({
    port: await findFreePort(isLan ? LAN_PORT : DEMO_PORT),
    initialStorage: await createPairedStorage(demo ? [demo.pairedPlayer] : []),
    relay: {
      discovery,
      // A real player calls back from another machine while pairing.
      sockets: createNodeSockets(isLan ? '0.0.0.0' : '127.0.0.1'),
      getAllowedAddresses: () => [...namedAddresses, ...players.map(({ address }) => address)],
    },
    handleRequest(request, response) {
      const handleRoute = controlRoutes.get(request.url ?? '');
      const handling = handleRoute ? handleRoute(request, response) : proxy.web(request, response);
      handling.catch((error: Error) => response.destroy(error));
    },
    handleUpgrade(request, socket, head) {
      proxy.ws(request, socket, {}, head).catch(() => socket.destroy());
    },
  });

  console.log(`Divan:        ${url}`);
  console.log(`Control page: ${url}${PREVIEW_PATHS.controlPage}`);
}

startPreview().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
