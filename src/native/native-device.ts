import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Device } from '@/device/device';

import { createNativeGlance } from './glance/native-glance';
import { nativeDiscovery } from './native-discovery';
import { nativeImageCache } from './native-image-cache';
import { nativeLifecycle } from './native-lifecycle';
import { createNativeNetwork } from './native-network';
import { nativeSockets } from './native-sockets';
import { createNativeSystem } from './native-system';

/** Call it once, while the bundle is first evaluated: it registers the background tasks. */
export function createNativeDevice(): Device {
  const system = createNativeSystem();
  return {
    sockets: nativeSockets,
    discovery: nativeDiscovery,
    network: createNativeNetwork(),
    storage: AsyncStorage,
    lifecycle: nativeLifecycle,
    imageCache: nativeImageCache,
    system,
    glance: createNativeGlance(system.platform),
  };
}
