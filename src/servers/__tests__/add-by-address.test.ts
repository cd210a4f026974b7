import { startSimulatedApp } from '@dev/testing/test-app';
import { waitForPromise } from '@dev/testing/wait-until';

function addByAddress({ services, player }, host = '127.0.0.1') {
  return waitForPromise(services.servers.addByAddress(` http://${host}:${player.address.port}/ `));
}

it('gives a saved server the address at which it answers', async () => {
  const app = await startSimulatedApp();
  app.device.playerHosts.add('study.local');
  expect(await addByAddress(app, 'Study.local')).toEqual({
    type: 'paired',
    serverId: app.serverId,
  });
  expect(app.services.servers.getServer(app.serverId).host).toBe('study.local');
});

it('recognizes a saved server whose product only its TXT record reveals', async () => {
  const app = await startSimulatedApp({
    profile: 'music',
    profileOverrides: { http: { serverHeader: 'DAAP-Server: iTunes/12.9' } },
  });
  const { servers } = app.services;
  servers.updateServer(app.serverId, (server) => ({
    ...server,
    fingerprint: { ...server.fingerprint, product: 'music' },
  }));
  expect((await addByAddress(app)).type).toBe('paired');
});

it('leads to pairing for a player that is not saved', async () => {
  const app = await startSimulatedApp({ isPaired: false });
  expect(await addByAddress(app)).toMatchObject({ type: 'unpaired', address: app.player.address });
});

it('leads to pairing for a saved server whose pairing was revoked', async () => {
  const app = await startSimulatedApp();
  app.services.servers.clearPairing(app.serverId);
  expect((await addByAddress(app)).type).toBe('unpaired');
});

it.each([
  ['invalidIpAddress', '192.0.2'],
  ['unknownHost', 'study.invalid'],
  ['unreachable', '192.0.2.9'],
])('fails with %s for the host %s', async (errorCode, host) => {
  const app = await startSimulatedApp({ isPaired: false });
  expect(await addByAddress(app, host)).toEqual({ type: 'failed', errorCode });
});

it.each([
  ['refused', (player) => player.stop()],
  ['noReply', (player) => player.faults.goSilent()],
  ['notAPlayer', (player) => player.faults.replaceReply('', { body: '<html></html>' })],
])('fails with %s', async (errorCode, addFault) => {
  const app = await startSimulatedApp({ isPaired: false });
  await addFault(app.player);
  expect(await addByAddress(app)).toEqual({ type: 'failed', errorCode });
});
