import { gzipSync } from 'node:zlib';

import { encodeElement } from '@/dmap/encode-element';
import { startSimulatedApp, startTestApp } from '@dev/testing/test-app';
import { addCleanup } from '@dev/testing/test-cleanup';
import { waitForPromise, waitUntil } from '@dev/testing/wait-until';

const MEGABYTE = 1024 * 1024;

const getServerInfo = (client) => client.getServerInfo();
const getCover = (cacheKey) => (client) =>
  client.getArtwork({ cacheKey, source: { type: 'nowPlaying' } }, 300);

function buildResponse(header, body = Buffer.alloc(0)) {
  return Buffer.concat([Buffer.from(`HTTP/1.1 200 OK\r\n${header}\r\n\r\n`), body]);
}

/** Also checks that the session goes on afterwards. */
async function expectFailure({ player, services, problemTypes }, operation, code) {
  await expect(services.session.runOperation(operation)).rejects.toMatchObject({ code });
  await services.session.runOperation((client) => client.setMasterVolume(17));
  expect([player.getPlayback().volume, problemTypes]).toEqual([17, []]);
}

it('fails a command after 10 s', async () => {
  jest.useFakeTimers({ advanceTimers: true, doNotFake: ['nextTick', 'setImmediate'] });
  addCleanup(() => jest.useRealTimers());
  const app = await startTestApp();
  app.player.faults.stall('shufflestate');
  async function sendStalledCommand(client) {
    await Promise.all([client.setShuffle(true), jest.advanceTimersByTimeAsync(10_000)]);
  }
  await expectFailure(app, sendStalledCommand, 'timeout');
});

it('fails a list after 10 s without a byte', async () => {
  const { player, services } = await startSimulatedApp();
  const [library] = await waitForPromise(
    services.session.runOperation((client) => client.getLibraries()),
  );
  const query = { type: 'section', libraryId: library.id, section: 'composers', order: 'name' };
  player.faults.stall('/browse/composers');
  const outcome = services.session
    .runOperation((client) => client.getPage(query, { offset: 0 }))
    .catch((error) => error.code);
  await jest.advanceTimersByTimeAsync(11_000);
  expect(await outcome).toBe('timeout');
});

it('fails a reply over 64 MB', async () => {
  const app = await startTestApp();
  app.player.faults.sendRawReply('/server-info', buildResponse(`Content-Length: ${65 * MEGABYTE}`));
  await expectFailure(app, getServerInfo, 'replyTooLarge');
});

it('fails a cover over 8 MB', async () => {
  const app = await startTestApp();
  const response = buildResponse('Connection: close', Buffer.alloc(9 * MEGABYTE));
  app.player.faults.sendRawReply('artwork', response);
  await expectFailure(app, getCover('large'), 'replyTooLarge');
});

it('fails a gzip bomb of 4 GB within 256 MB of memory and 5 s of CPU time', async () => {
  const app = await startTestApp();
  const bomb = Buffer.concat(Array(256).fill(gzipSync(Buffer.alloc(16 * MEGABYTE))));
  app.player.faults.sendRawReply('/server-info', buildResponse('Content-Encoding: gzip', bomb));

  const before = process.resourceUsage();
  await expectFailure(app, getServerInfo, 'replyTooLarge');
  const after = process.resourceUsage();
  expect((after.maxRSS - before.maxRSS) * 1024).toBeLessThan(256 * MEGABYTE);
  expect((after.userCPUTime - before.userCPUTime) / 1000).toBeLessThan(5000);
});

it('fails a reply that nests more than 16 levels', async () => {
  const app = await startTestApp();
  let nested = encodeElement('mlcl');
  for (let depth = 1; depth < 17; depth += 1) nested = encodeElement('mlcl', nested);
  app.player.faults.replaceReply('/server-info', { body: encodeElement('msrv', nested) });
  await expectFailure(app, getServerInfo, 'invalidReply');
});

it('keeps two covers in flight, and sends a command past them', async () => {
  const { player, services } = await startTestApp();
  const releaseCovers = player.faults.stall('artwork');
  const covers = [...'abcde'].map((cacheKey) => services.session.runOperation(getCover(cacheKey)));
  await waitUntil(() => player.getRequests('artwork').length >= 2);
  await services.session.runOperation((client) => client.setMasterVolume(17));
  expect(player.getRequests('artwork')).toHaveLength(2);
  releaseCovers();
  await Promise.allSettled(covers);
});

it('sends no eleventh login within a minute', async () => {
  const { player, serverId, services, waitForProblem, waitForSession, addPairedPlayer } =
    await startTestApp();
  const other = await addPairedPlayer();
  function reconnectSession() {
    services.session.connect(other.serverId);
    services.session.connect(serverId);
  }
  for (let loginCount = 1; loginCount < 10; loginCount += 1) {
    reconnectSession();
    await waitForSession({ state: 'connected' });
  }
  reconnectSession();
  await waitForProblem('sessionRefused');
  expect(player.getRequests('/login')).toHaveLength(10);
});
