import net from 'node:net';
import { text as readUntilClosed } from 'node:stream/consumers';

import { PROFILE_NAMES } from '@dev/fake-player/profiles/profiles';
import { createMemoryDiscovery } from '@dev/stand-ins/memory-discovery';

import { readNumbers, readTexts } from './dmap-reader';
import {
  logIn,
  openRequest,
  sendRequest,
  startPlayer,
  startSession,
  stopPlayers,
  waitUntil,
} from './raw-client';

afterEach(stopPlayers);

async function getNextPollTarget(session) {
  const [revision] = readNumbers((await session.getStatus()).body, 'cmsr');
  return session.addSessionId(`/ctrl-int/1/playstatusupdate?revision-number=${revision}`);
}

async function holdPoll(session) {
  const response = sendRequest(session.player, await getNextPollTarget(session));
  const outcome = response.catch((error) => error);
  await waitUntil(() => session.player.getHeldPollCount() === 1);
  return { outcome };
}

test('Rhythmbox closes the connection after a 204 without announcing it', async () => {
  const { player, addSessionId } = await startSession({ profile: 'rhythmbox' });
  const socket = net.connect(player.address);
  socket.write(`GET ${addSessionId('/ctrl-int/1/pause')} HTTP/1.1\r\n\r\n`);

  const response = await readUntilClosed(socket);

  expect(response).toMatch(/^HTTP\/1.1 204/);
  expect(response).not.toMatch(/connection:/i);
});

describe('login', () => {
  test.each([
    ['itunes12', 503],
    ['touchremote', 500],
    ['owntone', 401],
    ['rhythmbox', 403],
  ])('%s refuses a revoked GUID with %i', async (profile, status) => {
    const player = await startPlayer({ profile });
    player.revokePairings();
    const response = await sendRequest(player, `/login?pairing-guid=0x${player.pairingGuid}`);
    expect(response.status).toBe(status);
  });

  test('in single-session mode a second login ends the first session', async () => {
    const session = await startSession();
    const { outcome } = await holdPoll(session);
    session.player.faults.allowSingleSession();
    await logIn(session.player);
    expect((await outcome).status).toBe(403);
  });
});

describe('status poll', () => {
  test.each(PROFILE_NAMES)('%s holds it until a track starts', async (profile) => {
    const session = await startSession({ profile });
    const { outcome } = await holdPoll(session);
    session.player.playTrack('Mudflats');
    expect(readTexts((await outcome).body, 'cann')).toEqual(['Mudflats']);
  });

  test.each([
    ['itunes12', 403],
    ['owntone', 200],
  ])('after an aborted poll %s answers %i', async (profile, status) => {
    const session = await startSession({ profile });
    const request = openRequest(session.player, await getNextPollTarget(session));
    await waitUntil(() => session.player.getHeldPollCount() === 1);

    request.on('error', () => {}).destroy();
    await waitUntil(() => session.player.getHeldPollCount() === 0);

    expect((await session.getStatus()).status).toBe(status);
  });

  test('iTunes closes the older poll on renewal and keeps the session', async () => {
    const session = await startSession();
    const olderPoll = await holdPoll(session);
    await holdPoll(session);
    expect(await olderPoll.outcome).toMatchObject({ code: 'ECONNRESET' });
    expect(session.player.getSessionCount()).toBe(1);
  });

  test("TouchRemote does not wake it for the session's own command", async () => {
    const session = await startSession({ profile: 'touchremote' });
    await holdPoll(session);
    await session.sendCommand('playpause');
    expect(session.player.getHeldPollCount()).toBe(1);
  });
});

describe('restart', () => {
  test('ends sessions and lowers the revision', async () => {
    const { player, getStatus } = await startSession();
    player.playTrack('Mudflats');
    await player.restart();
    expect((await getStatus()).status).toBe(403);
    const newSession = await logIn(player);
    expect(readNumbers((await newSession.getStatus()).body, 'cmsr')).toEqual([2]);
  });

  test('OwnTone answers a held poll with 503', async () => {
    const session = await startSession({ profile: 'owntone' });
    const { outcome } = await holdPoll(session);
    await session.player.restart();
    expect((await outcome).status).toBe(503);
  });

  test('the advertisement follows the port', async () => {
    const discovery = createMemoryDiscovery();
    const player = await startPlayer({ discovery });
    await player.restart({ port: 0 });
    expect(discovery.getServices('touch-able')).toMatchObject([player.address]);
  });
});

describe('violations', () => {
  test.each([
    ['itunes12', '/ctrl-int/1/dance', 501, 'Unknown request'],
    ['itunes12', "/databases/39/items?query='daap.songalbum:a*b'", 500, 'Invalid query'],
    ['music', '/databases/39/items?query=%27dmap.itemid:101%27', 500, '%27'],
    ['touchremote', '/ctrl-int/1/setproperty?dmcp.volume=4.5', 400, 'must be an integer'],
    ['owntone', "/databases/1/items?query='daap.songalbumid:0'", 200, 'Invalid query'],
    ['rhythmbox', '/databases/1/items/101/extra_data/artwork?mw=9&mh=9', 200, 'audio file'],
  ])('%s records %s', async (profile, target, status, message) => {
    const { player, get } = await startSession({ profile });
    expect((await get(target)).status).toBe(status);
    expect(player.violations).toEqual([expect.stringContaining(message)]);
  });

  test.each([
    [60, false],
    [61, true],
  ])('%i six-digit ids make OwnTone list everything: %s', async (idCount, listsEverything) => {
    const { player, get } = await startSession({ profile: 'owntone' });
    const terms = Array.from({ length: idCount }, (_, index) => `'dmap.itemid:${100_000 + index}'`);
    const { body } = await get(`/databases/1/items?query=(${terms.join(',')})`);
    expect(readNumbers(body, 'mtco')).toEqual([listsEverything ? player.getTracks().length : 0]);
  });
});
