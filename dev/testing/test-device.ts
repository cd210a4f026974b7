import random from 'lodash/random';

import type { Device } from '@/device/device';
import type { ImageCache } from '@/device/image-cache';
import { ConnectError, type Sockets } from '@/device/sockets';
import type { System } from '@/device/system';
import { DEFAULT_PLAYER_PORT } from '@/servers/parse-address';
import { createSimulatedGlance } from '@dev/glance/simulated-glance';
import { createNodeSockets } from '@dev/node/node-sockets';
import { createMemoryDiscovery } from '@dev/stand-ins/memory-discovery';
import { createMemoryStorage } from '@dev/stand-ins/memory-storage';
import { bindSocketsToNetwork } from '@dev/stand-ins/network-bound-sockets';
import { createSimulatedLifecycle } from '@dev/stand-ins/simulated-lifecycle';
import { createSimulatedNetwork } from '@dev/stand-ins/simulated-network';

import { createFaultySockets } from './faulty-sockets';

const LOOPBACK_HOST = '127.0.0.1';

export interface TestDeviceOptions extends Partial<Pick<System, 'platform' | 'osVersion'>> {
  /** Real loopback sockets by default. */
  sockets?: Sockets;
}

export type TestDevice = ReturnType<typeof createTestDevice>;

/** Keeps every test away from other hosts, and from a real player on the developer's machine. */
function confineToLoopback(sockets: Sockets, playerHosts: Set<string>): Sockets {
  return {
    listen: sockets.listen,
    async connect({ host, port }, timeoutMs) {
      if (!playerHosts.has(host)) {
        throw new ConnectError(/^[\d.]+$|:/.test(host) ? 'unreachable' : 'unknownHost');
      }
      if (port === DEFAULT_PLAYER_PORT) throw new ConnectError('refused');
      return sockets.connect({ host: LOOPBACK_HOST, port }, timeoutMs);
    },
  };
}

function createMemoryImageCache(): ImageCache {
  const uris = new Map<string, string>();
  return {
    getUri: async (key) => uris.get(key) ?? null,
    async putImage(key, { mimeType, bytes }) {
      const uri = `data:${mimeType};base64,${Buffer.from(bytes).toString('base64')}`;
      uris.set(key, uri);
      return uri;
    },
  };
}

/** A `Device` whose members also have their stand-ins' controls. */
export function createTestDevice(options: TestDeviceOptions = {}) {
  const { platform = 'android', osVersion = 35, sockets = createNodeSockets() } = options;
  const network = createSimulatedNetwork();
  const lifecycle = createSimulatedLifecycle();
  const playerHosts = new Set([LOOPBACK_HOST]);

  const device = {
    network,
    lifecycle,
    sockets: createFaultySockets(
      bindSocketsToNetwork(confineToLoopback(sockets, playerHosts), network),
    ),
    discovery: createMemoryDiscovery(),
    storage: createMemoryStorage(),
    imageCache: createMemoryImageCache(),
    glance: createSimulatedGlance({ lifecycle, platform }),
    system: {
      platform,
      osVersion,
      deviceName: 'Test phone',
      getLanguageTags: () => ['en-US'],
      getRandomBytes: (byteCount) => Uint8Array.from({ length: byteCount }, () => random(255)),
      setColorScheme: jest.fn(),
      shareText: jest.fn(async () => {}),
      openAppSettings: jest.fn(async () => {}),
    },
  } satisfies Device;

  return {
    ...device,
    /** The names and IP addresses under which the phone reaches the fake players' computer. */
    playerHosts,
  };
}
