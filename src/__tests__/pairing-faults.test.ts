import { once } from 'node:events';
import net from 'node:net';

import { startTestApp } from '@dev/testing/test-app';

const WRONG_REQUEST = `GET /pair?pairingcode=${'0'.repeat(32)}&servicename=AB12 HTTP/1.1\r\n\r\n`;

async function startWaitingApp() {
  const app = await startTestApp({ isPaired: false });
  const code = await app.startPairing();
  const [{ port }] = app.device.discovery.getServices('touch-remote');

  /** Resolves to the status of the reply. */
  async function sendBytes(bytes) {
    const socket = net.connect(port, '127.0.0.1');
    socket.write(bytes);
    const [reply] = await once(socket, 'data');
    socket.destroy();
    return Number(reply.toString().split(' ')[1]);
  }
  return { ...app, code, port, sendBytes };
}

const countOpenResources = ({ discovery, sockets }) => ({
  advertisementCount: discovery.getServices('touch-remote').length,
  listenerCount: sockets.getListenerCount(),
});

it('pairs after an empty connection, junk, an oversized request and wrong codes', async () => {
  const { player, code, port, sendBytes, waitForSession } = await startWaitingApp();
  await once(net.connect(port, '127.0.0.1').end(), 'close');
  const statuses = [];
  for (const bytes of ['\x16\x03\x01\r\n\r\n', 'A'.repeat(8193), WRONG_REQUEST, WRONG_REQUEST]) {
    statuses.push(await sendBytes(bytes));
  }
  expect(statuses).toEqual([400, 400, 404, 404]);

  expect(await player.enterPairingCode(code)).toBe('paired');
  await waitForSession({ state: 'connected' });
});

it('pairs while many idle connections are open', async () => {
  const { player, code, port } = await startWaitingApp();
  const sockets = Array.from({ length: 40 }, () => net.connect(port, '127.0.0.1').resume());
  await Promise.all(sockets.map((socket) => once(socket, 'connect')));
  expect(await player.enterPairingCode(code)).toBe('paired');
});

it('ends the attempt after five wrong codes', async () => {
  const { device, services, sendBytes } = await startWaitingApp();
  for (let count = 0; count < 5; count += 1) await sendBytes(WRONG_REQUEST);
  expect(services.pairing.store.getState()).toEqual({
    type: 'failed',
    reason: 'tooManyWrongCodes',
  });
  expect(countOpenResources(device)).toEqual({ advertisementCount: 0, listenerCount: 0 });
});

it('has one advertisement and one listener after 20 cancels and retries', async () => {
  const { device, services, startPairing } = await startWaitingApp();
  for (let count = 0; count < 20; count += 1) {
    services.pairing.startPairing();
    // Each attempt is cancelled at a later step of its start.
    for (let step = 0; step < count; step += 1) await new Promise(process.nextTick);
    services.pairing.cancelPairing();
  }
  await startPairing();
  expect(countOpenResources(device)).toEqual({ advertisementCount: 1, listenerCount: 1 });
});

it.each([403, 503])('says once that a new pairing’s logins get status %i', async (status) => {
  const { player, code, problemTypes, services, serverId, waitForProblem } =
    await startWaitingApp();
  player.faults.replaceReply('/login', { status });
  await player.enterPairingCode(code);
  await waitForProblem('loginRefused');

  expect(problemTypes).toEqual(['loginRefused']);
  expect(services.servers.getPairingGuid(serverId)).toBe(player.getPairedGuids()[0]);
});
