import type { Discovery } from './discovery';
import type { GlanceDevice } from './glance/glance-device';
import type { ImageCache } from './image-cache';
import type { KeyValueStorage } from './key-value-storage';
import type { Lifecycle } from './lifecycle';
import type { Network } from './network';
import type { Sockets } from './sockets';
import type { System } from './system';

/** Everything that only a phone has. The entry point supplies the implementation. */
export interface Device {
  sockets: Sockets;
  discovery: Discovery;
  network: Network;
  storage: KeyValueStorage;
  lifecycle: Lifecycle;
  imageCache: ImageCache;
  system: System;
  glance: GlanceDevice;
}
