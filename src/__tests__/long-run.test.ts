import { startSimulatedApp } from '@dev/testing/test-app';
import { waitForPromise } from '@dev/testing/wait-until';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

/** Counts the listeners of abort signals that have not fired, which `Device` cannot see. */
function trackAbortListeners() {
  const listenersBySignal = new Map();
  const { addEventListener, removeEventListener } = AbortSignal.prototype;
  jest
    .spyOn(AbortSignal.prototype, 'addEventListener')
    .mockImplementation(function (type, listener) {
      listenersBySignal.set(this, (listenersBySignal.get(this) ?? new Set()).add(listener));
      addEventListener.call(this, type, listener);
    });
  jest
    .spyOn(AbortSignal.prototype, 'removeEventListener')
    .mockImplementation(function (type, listener) {
      listenersBySignal.get(this)?.delete(listener);
      removeEventListener.call(this, type, listener);
    });
  return () =>
    [...listenersBySignal].flatMap(([signal, listeners]) => (signal.aborted ? [] : [...listeners]))
      .length;
}

function countResources(device) {
  return {
    socketCount: device.sockets.getConnectionCount(),
    timerCount: jest.getTimerCount(),
    browseCount: device.discovery.getBrowseCount(),
    networkListenerCount: device.network.getListenerCount(),
    lifecycleListenerCount: device.lifecycle.getListenerCount(),
  };
}

/** 24 hours, of which the computer sleeps 8 with the app left open. */
async function simulateDay({ device, player, services, waitForSession, waitForProblem }) {
  player.playTracks(
    player
      .getTracks()
      .slice(0, 60)
      .map(({ title }) => title),
  );
  await jest.advanceTimersByTimeAsync(2 * HOUR_MS);

  for (let hour = 0; hour < 12; hour += 1) {
    device.lifecycle.setForeground(false);
    await jest.advanceTimersByTimeAsync(HOUR_MS - MINUTE_MS);
    device.lifecycle.setForeground(true);
    await waitForPromise(services.session.runOperation((client) => client.pause()));
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
  }

  device.network.setType('cellular');
  await jest.advanceTimersByTimeAsync(2 * HOUR_MS);
  device.network.setType('wifi');
  await waitForSession({ state: 'connected' });

  device.sockets.setLinkState('silent');
  await player.stop();
  await jest.advanceTimersByTimeAsync(8 * HOUR_MS);
  await waitForProblem('playerUnreachable');
  device.sockets.setLinkState('up');
  await player.start();
  await waitForSession({ state: 'connected' });
}

afterEach(() => jest.restoreAllMocks());

it('ends 72 hours with as many sockets, timers and listeners as it began with', async () => {
  const countAbortListeners = trackAbortListeners();
  const app = await startSimulatedApp();
  async function measureResources() {
    await jest.advanceTimersByTimeAsync(30.5 * MINUTE_MS);
    return { ...countResources(app.device), abortListenerCount: countAbortListeners() };
  }

  const initialResources = await measureResources();
  for (let day = 0; day < 3; day += 1) await simulateDay(app);
  expect(await measureResources()).toEqual(initialResources);
});

it.each(['up', 'cut'])('leaves nothing open when disposed with the link %s', async (linkState) => {
  let initialResources;
  const { device, services } = await startSimulatedApp({
    async beforeLaunch(context) {
      await jest.advanceTimersByTimeAsync(100);
      initialResources = countResources(context.device);
    },
  });
  device.sockets.setLinkState(linkState);
  await jest.advanceTimersByTimeAsync(10_000);
  services.dispose();
  await jest.advanceTimersByTimeAsync(100);
  expect(countResources(device)).toEqual(initialResources);
});

it('leaves no timer when disposed right after a volume change', async () => {
  const { services } = await startSimulatedApp();
  await waitForPromise(services.speakers.setMasterVolume(17));
  services.dispose();
  await jest.advanceTimersByTimeAsync(100);
  expect(jest.getTimerCount()).toBe(0);
});

it('leaves no timer when disposed during an update of the lock screen', async () => {
  const { device, player, services } = await startSimulatedApp();
  player.playAlbum('Low Tide Almanac');
  await jest.advanceTimersByTimeAsync(5000);
  jest
    .spyOn(device.glance.android.mediaSession, 'update')
    .mockImplementation(async () => services.dispose());
  player.pause();
  await jest.advanceTimersByTimeAsync(5000);
  expect(jest.getTimerCount()).toBe(0);
});
