import noop from 'lodash/noop';

import type { Device } from '@/device/device';
import type { Discovery, LocalNetworkPermission } from '@/device/discovery';
import { createSimulatedGlance } from '@dev/glance/simulated-glance';
import { createRelayClient } from '@dev/relay/relay-client';
import { bindSocketsToNetwork, hasLocalRoute } from '@dev/stand-ins/network-bound-sockets';
import { createSimulatedLifecycle } from '@dev/stand-ins/simulated-lifecycle';
import { createSimulatedNetwork } from '@dev/stand-ins/simulated-network';

import { createBrowserImageCache } from './browser-image-cache';
import { createBrowserStorage, eraseBrowserStorage } from './browser-storage';
import { PREVIEW_PATHS } from './preview-paths';

export type Preview = ReturnType<typeof createPreview>;

declare global {
  interface Window {
    /** Lets the control page and the browser tests play the phone's hardware. */
    divanPreview: Preview;
  }
}

/** An Android phone, as far as a browser can stand in for one. */
export function createPreview() {
  const relay = createRelayClient(new WebSocket(`ws://${location.host}${PREVIEW_PATHS.relay}`));
  const network = createSimulatedNetwork();
  const lifecycle = createSimulatedLifecycle();
  let permission: LocalNetworkPermission = 'granted';

  const discovery: Discovery = {
    checkPermission: async () => permission,
    browse: (type, listener) =>
      hasLocalRoute(network) ? relay.discovery.browse(type, listener) : noop,
    advertise: relay.discovery.advertise,
  };

  const device = {
    network,
    lifecycle,
    discovery,
    sockets: bindSocketsToNetwork(relay.sockets, network),
    storage: createBrowserStorage(),
    imageCache: createBrowserImageCache(),
    glance: createSimulatedGlance({ lifecycle }),
    system: {
      platform: 'android',
      osVersion: 36,
      deviceName: 'Preview phone',
      getLanguageTags: () => [...navigator.languages],
      getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
      setColorScheme: noop,
      shareText: async (text) => alert(text),
      openAppSettings: async () => alert('A phone opens its system settings here.'),
    },
  } satisfies Device;

  return {
    device,
    eraseStorage: eraseBrowserStorage,
    setLocalNetworkPermission(newPermission: LocalNetworkPermission) {
      permission = newPermission;
    },
  };
}
