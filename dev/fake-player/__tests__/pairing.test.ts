import http from 'node:http';

import { listenOnPort } from '@dev/node/listen-on-port';
import { createMemoryDiscovery } from '@dev/stand-ins/memory-discovery';

import { logIn, startPlayer, stopPlayers } from './raw-client';

// The hash of this Pair value and code is one of pyatv's test values.
const PAIR_VALUE = '0000000000000001';
const CODE = '1234';
const CODE_HASH = '690E6FF61E0D7C747654A42AED17047D';
const GUID = 'FEDCBA9876543210';
const RESPONSE_BODY = Buffer.from(
  `636d70610000001d636d706700000008${GUID}636d6e6d0000000550686f6e65`,
  'hex',
);

const remote = http.createServer({ requireHostHeader: false }, (request, response) => {
  const isCorrect = request.url.includes(CODE_HASH);
  response.statusCode = isCorrect ? 200 : 404;
  response.end(isCorrect ? RESPONSE_BODY : undefined);
});

async function startPairing(profile) {
  const discovery = createMemoryDiscovery();
  await discovery.advertise({
    type: 'touch-remote',
    name: 'remote',
    port: await listenOnPort(remote),
    txt: { DvNm: 'Phone', Pair: PAIR_VALUE },
  });
  return { discovery, player: await startPlayer({ profile, discovery, isPaired: false }) };
}

afterEach(async () => {
  remote.close();
  await stopPlayers();
});

test.each(['itunes12', 'owntone'])("%s stores the remote's GUID", async (profile) => {
  const { player } = await startPairing(profile);
  expect(await player.enterPairingCode(CODE)).toBe('paired');
  expect(player.getPairedGuids()).toEqual([GUID]);
});

test('a wrong code stores nothing', async () => {
  const { player } = await startPairing('itunes12');
  expect(await player.enterPairingCode('4321')).toBe('wrongCode');
  expect(player.getPairedGuids()).toEqual([]);
});

test('Music advertises itself only once it has a remote', async () => {
  const { player, discovery } = await startPairing('music');
  expect(discovery.getServices('touch-able')).toEqual([]);
  await player.enterPairingCode(CODE);
  expect(discovery.getServices('touch-able')).toMatchObject([{ name: player.serviceName }]);
});

test('playpause right after pairing crashes Rhythmbox', async () => {
  const { player } = await startPairing('rhythmbox');
  await player.enterPairingCode(CODE);
  const { sendCommand } = await logIn(player);
  await expect(sendCommand('playpause')).rejects.toThrow('socket hang up');
  expect(player.isRunning()).toBe(false);
});
