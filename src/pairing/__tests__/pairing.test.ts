import range from 'lodash/range';

import { PROFILE_NAMES } from '@dev/fake-player/profiles/profiles';
import { startSimulatedApp, startTestApp } from '@dev/testing/test-app';
import { waitForPromise, waitUntil } from '@dev/testing/wait-until';

const getAdvertisements = (device) => device.discovery.getServices('touch-remote');

const waitForPairing = (services, expected) =>
  waitUntil(() => expect(services.pairing.store.getState()).toMatchObject(expected));

it.each(PROFILE_NAMES)('pairs and connects: %s', async (profile) => {
  const app = await startTestApp({ profile, isPaired: false });
  await app.player.enterPairingCode(await app.startPairing());
  await app.waitForSession({ serverId: app.serverId, state: 'connected' });
  expect(app.services.servers.getServer(app.serverId).name).toBe(app.player.name);
});

it('advertises again after a wrong code, so that OwnTone can try again', async () => {
  const { player, services, startPairing } = await startTestApp({
    profile: 'owntone',
    isPaired: false,
  });
  const code = await startPairing();
  await player.enterPairingCode(code === '0000' ? '0001' : '0000');
  await waitForPairing(services, { type: 'waiting', code, wrongCodeCount: 1 });
  expect(await player.enterPairingCode(code)).toBe('paired');
});

it('logs in with the new GUID after the connected server is paired again', async () => {
  const { player, serverId, services, startPairing } = await startTestApp();
  player.revokePairings({ keepsSessions: true });
  await player.enterPairingCode(await startPairing());
  await waitForPairing(services, { type: 'paired', serverId });

  player.faults.expireSessions();
  await services.speakers.setMasterVolume(17);
  expect(player.getPlayback().volume).toBe(17);
});

it('keeps its instance name across a restart', async () => {
  const { device, restartApp, startPairing } = await startTestApp({ isPaired: false });
  await startPairing();
  const [{ name }] = getAdvertisements(device);
  await restartApp();
  await startPairing();
  expect(getAdvertisements(device)).toMatchObject([{ name }]);
});

it('closes the listener, the advertisement and the browse when cancelled', async () => {
  const { device, services, startPairing } = await startTestApp({ isPaired: false });
  await startPairing();
  services.pairing.cancelPairing();
  await waitUntil(() => expect(getAdvertisements(device)).toEqual([]));
  expect([device.sockets.getListenerCount(), device.discovery.getBrowseCount()]).toEqual([0, 0]);
});

describe('a player that mDNS does not resolve', () => {
  const startUnadvertisedApp = () =>
    startTestApp({ isPaired: false, beforeLaunch: ({ player }) => player.stopAdvertising() });

  it('is reached at the typed address', async () => {
    const app = await startUnadvertisedApp();
    const address = { host: 'study.local', port: app.player.address.port };
    app.device.playerHosts.add(address.host);
    await app.player.enterPairingCode(await app.startPairing(address));
    await app.waitForSession({ state: 'connected' });
    expect(app.services.servers.getServer(app.serverId)).toMatchObject(address);
  });

  it('is reached at the caller’s host when the typed host does not answer', async () => {
    const { player, startPairing, waitForSession } = await startUnadvertisedApp();
    await player.enterPairingCode(await startPairing({ ...player.address, host: '192.0.2.9' }));
    await waitForSession({ state: 'connected' });
  });

  it('stays paired when the user leaves while it is being located', async () => {
    const { player, serverId, services, restartApp, startPairing } = await startUnadvertisedApp();
    await player.enterPairingCode(await startPairing());
    services.pairing.cancelPairing();
    const { servers } = await restartApp();
    expect(servers.getPairingGuid(serverId)).toBe(player.getPairedGuids()[0]);
  });
});

it('falls back to the caller’s host when the advertised address does not answer', async () => {
  const { device, player, startPairing, waitForSession } = await startTestApp({ isPaired: false });
  device.discovery.getServices('touch-able')[0].host = 'fe80::1';
  await player.enterPairingCode(await startPairing());
  await waitForSession({ state: 'connected' });
});

it('saves the player that sent the code, not the one whose address was typed', async () => {
  const { player, startPairing, startPlayer, waitForSession } = await startTestApp({
    isPaired: false,
  });
  const caller = await startPlayer({ name: 'Other Library', isPaired: false });
  await caller.enterPairingCode(await startPairing(player.address));
  await waitForSession({ serverId: caller.serviceName, state: 'connected' });
  expect(player.getRequests('/login')).toEqual([]);
});

describe('the eleventh server', () => {
  async function pairEleventhServer() {
    const app = await startTestApp({ isPaired: false });
    for (const index of range(10)) {
      app.services.servers.savePairing(`S${index}`, '0000000000000001', app.player.address);
    }
    await app.player.enterPairingCode(await app.startPairing());
    await waitForPairing(app.services, { type: 'limitReached', serverId: app.serverId });
    return app;
  }

  it('connects once another is forgotten', async () => {
    const { serverId, services, waitForSession } = await pairEleventhServer();
    services.servers.forgetServer('S4');
    await waitForSession({ serverId, state: 'connected' });
  });

  it('can be discarded', async () => {
    const { serverId, services } = await pairEleventhServer();
    services.servers.forgetServer(serverId);
    await waitForPairing(services, { type: 'idle' });
  });
});

describe('failures', () => {
  it('times out after 120 s', async () => {
    const { services, startPairing } = await startSimulatedApp({ isPaired: false });
    await startPairing();
    await jest.advanceTimersByTimeAsync(119_000);
    expect(services.pairing.store.getState().type).toBe('waiting');
    await jest.advanceTimersByTimeAsync(1000);
    expect(services.pairing.store.getState()).toEqual({ type: 'failed', reason: 'timedOut' });
  });

  it('closes a connection that sends no request for 5 s', async () => {
    const { device, startPairing } = await startSimulatedApp({ isPaired: false });
    await startPairing();
    await waitForPromise(device.sockets.connect(getAdvertisements(device)[0], 1000));
    await jest.advanceTimersByTimeAsync(5100);
    expect(device.sockets.getConnectionCount()).toBe(0);
  });

  it('reports a refused permission', async () => {
    const { device, services } = await startSimulatedApp({ isPaired: false });
    device.discovery.permission = 'denied';
    services.pairing.startPairing();
    await waitForPairing(services, { type: 'failed', reason: 'permissionDenied' });
  });

  it('closes the listener when the system refuses the advertisement', async () => {
    const { device, services } = await startSimulatedApp({ isPaired: false });
    jest.spyOn(device.discovery, 'advertise').mockRejectedValue(new Error('Registration failed'));
    services.pairing.startPairing();
    await waitForPairing(services, { type: 'failed', reason: 'cannotAdvertise' });
    expect(device.sockets.getListenerCount()).toBe(0);
  });
});
