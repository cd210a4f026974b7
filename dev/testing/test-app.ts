import { createServices, type Services } from '@/create-services';
import { createDacpClient } from '@/dacp/dacp-client';
import type { SocketAddress } from '@/device/sockets';
import { probeAddress } from '@/servers/probe-address';
import type { SessionProblem } from '@/session/session-problem';
import type { SessionState } from '@/session/session-state';
import {
  type FakePlayer,
  type FakePlayerOptions,
  startFakePlayer,
} from '@dev/fake-player/fake-player';
import { seedPairing } from '@dev/stand-ins/seed-pairing';

import { createMemoryNetwork } from './memory-network';
import { addCleanup } from './test-cleanup';
import { createTestDevice, type TestDevice, type TestDeviceOptions } from './test-device';
import { waitForPromise, waitUntil } from './wait-until';

export interface TestAppOptions extends FakePlayerOptions, TestDeviceOptions {
  /** Runs before the app starts, for example to play a track or to fill the storage. */
  beforeLaunch?(context: { player: FakePlayer; device: TestDevice }): unknown;
}

export type TestApp = Awaited<ReturnType<typeof startTestApp>>;

/**
 * Starts a fake player and the real services on loopback sockets, and resolves once they are
 * connected. With `isPaired: false` the phone starts empty. Everything stops after the test, which
 * fails if a player has recorded a violation.
 */
export async function startTestApp({ beforeLaunch, ...options }: TestAppOptions = {}) {
  const device = createTestDevice(options);
  const noticeMessages: string[] = [];
  const problemTypes: SessionProblem['type'][] = [];
  let services: Services;

  async function startPlayer(playerOptions: FakePlayerOptions) {
    const { discovery } = device;
    const started = await startFakePlayer({ discovery, listen: options.listen, ...playerOptions });
    addCleanup(async () => {
      await started.stop();
      expect(started.violations).toEqual([]);
    });
    return started;
  }

  async function seedPlayer(seeded: FakePlayer) {
    const probe = await waitForPromise(
      probeAddress(createDacpClient, device.sockets, seeded.address),
    );
    if (probe.type === 'failed') throw new Error(`The probe failed: ${probe.errorCode}`);
    seeded.requests.length = 0;
    return seedPairing(device.storage, { ...seeded, fingerprint: probe.responder.serverInfo });
  }

  async function launchApp() {
    services = createServices(device);
    services.notices.store.subscribe(({ notice }) => notice && noticeMessages.push(notice.message));
    services.session.store.subscribe(({ problem }, previous) => {
      if (problem && problem !== previous.problem) problemTypes.push(problem.type);
    });
    await services.ready;
  }

  async function quitApp() {
    services.dispose();
    await services.records.flushWrites();
  }

  function getSessionState() {
    return services.session.store.getState();
  }

  function getNotice() {
    return services.notices.store.getState().notice;
  }

  function waitForSession(expected: Partial<Record<keyof SessionState, unknown>>) {
    return waitUntil(() => expect(getSessionState()).toMatchObject(expected));
  }

  const player = await startPlayer(options);
  const isPaired = options.isPaired ?? true;
  if (isPaired) await seedPlayer(player);
  await beforeLaunch?.({ player, device });
  await launchApp();
  addCleanup(quitApp);
  if (isPaired && device.lifecycle.isForeground()) await waitForSession({ state: 'connected' });

  return {
    player,
    device,
    serverId: player.serviceName.toUpperCase(),
    /** Replaced by `restartApp`. */
    get services() {
      return services;
    },
    /** Every notice so far, across restarts. */
    noticeMessages,
    /** Every session problem that has been shown, across restarts. */
    problemTypes,
    getSessionState,
    getNotice,
    /** Resolves once the action has finished. */
    pressNoticeAction: () => waitForPromise(Promise.resolve(getNotice().action.onPress())),
    /** Waits until the session's state matches `expected`, as in `toMatchObject`. */
    waitForSession,
    waitForProblem: (type: SessionProblem['type']) => waitForSession({ problem: { type } }),
    /** Resolves to the code that the phone shows, for `player.enterPairingCode`. */
    startPairing(fallbackAddress?: SocketAddress) {
      services.pairing.startPairing(fallbackAddress);
      return waitUntil(() => {
        const state = services.pairing.store.getState();
        return state.type === 'waiting' ? state.code : '';
      });
    },
    /** Starts another fake player on the same network. The phone has not saved it. */
    startPlayer,
    /** Starts another fake player and saves its pairing, without connecting to it. */
    async addPairedPlayer(playerOptions: FakePlayerOptions = { name: 'Second Library' }) {
      const added = await startPlayer(playerOptions);
      const serverId = await seedPlayer(added);
      services.settings.setSetting('lastServerId', getSessionState().serverId);
      await services.servers.loadServers();
      return { player: added, serverId };
    },
    /**
     * Replaces the services with new ones on the same device and storage, running `whileQuit` in
     * between. Resolves to them once they are ready, without waiting for a connection.
     */
    async restartApp(whileQuit?: () => unknown) {
      await quitApp();
      device.glance.controls.killProcess();
      await whileQuit?.();
      await launchApp();
      return services;
    },
  };
}

/**
 * `startTestApp` on Jest's fake clock and an in-memory network, for long timeouts. Time passes only
 * in `waitUntil`, `waitForPromise` and `jest.advanceTimersByTimeAsync`.
 */
export function startSimulatedApp(options: TestAppOptions = {}): Promise<TestApp> {
  jest.useFakeTimers({ now: new Date('2026-01-05T08:00:00Z') });
  addCleanup(() => jest.useRealTimers());
  return startTestApp({ ...options, ...createMemoryNetwork() });
}
