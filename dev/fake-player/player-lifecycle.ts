import type { Advertisement, Discovery } from '@/device/discovery';

import type { PlayerState } from './engine/player-state';
import { formatHexId, hashToId } from './library/track';
import type { HttpServer } from './wire/http-server';

export interface StartOptions {
  /** 0 takes a free port. By default the port stays, unless the profile changes it on a restart. */
  port?: number;
}

interface LifecycleOptions {
  state: PlayerState;
  server: HttpServer;
  discovery: Discovery;
  name: string;
}

/** Starts and quits the player, and keeps its DNS-SD advertisement in step. */
export function createPlayerLifecycle({ state, server, discovery, name }: LifecycleOptions) {
  const { profile, serviceName } = state;
  let currentPort = 0;
  let advertisement: Promise<Advertisement> | null = null;
  let isAdvertisingEnabled = true;
  let hasBeenPaired = false;

  const txt = {
    txtvers: '1',
    CtlN: name,
    DbId: profile.family === 'apple' ? formatHexId(hashToId(serviceName)) : serviceName,
    DvTy: profile.service.deviceType,
    Ver: '131073',
  };

  async function updateAdvertisement() {
    hasBeenPaired ||= state.pairings.size > 0;
    const isDiscoverable = hasBeenPaired || profile.service.advertisesWhileUnpaired;
    if (isDiscoverable && isAdvertisingEnabled && server.isListening()) {
      const service = { type: 'touch-able', name: serviceName, port: currentPort, txt };
      advertisement ??= discovery.advertise(service);
      await advertisement;
    } else {
      const outdated = advertisement;
      advertisement = null;
      await (await outdated)?.stop();
    }
  }

  function setAdvertisingEnabled(isEnabled: boolean) {
    isAdvertisingEnabled = isEnabled;
    return updateAdvertisement();
  }

  async function start({ port }: StartOptions = {}) {
    if (server.isListening()) return;
    const defaultPort = profile.service.changesPortOnRestart ? 0 : currentPort;
    currentPort = await server.listen(port ?? defaultPort);
    await updateAdvertisement();
    state.changes.emit('lifecycle');
  }

  async function stop() {
    server.close(profile.session.shutdownStatus);
    state.transport.stop();
    state.sessionIds.clear();
    state.statusRevision.reset();
    state.libraryRevision.reset();
    state.catalog.unloadDatabases();
    state.isPairingPageOpen = false;
    await updateAdvertisement();
    state.changes.emit('lifecycle');
  }

  state.changes.subscribe((kind) => {
    if (kind === 'pairing') void updateAdvertisement();
  });

  return {
    getPort: () => currentPort,
    isRunning: server.isListening,
    start,
    /**
     * Quits the player and leaves no socket or timer. Playback, sessions and revisions are reset;
     * pairings, the queue, speakers and ratings survive until the next `start`.
     */
    stop,
    async restart(options?: StartOptions) {
      await stop();
      await start(options);
    },
    startAdvertising: () => setAdvertisingEnabled(true),
    stopAdvertising: () => setAdvertisingEnabled(false),
  };
}
