import { spawnSync } from 'node:child_process';

import { startReplayServer } from '@/dacp/__tests__/replay-server';
import { startFakePlayer, TEST_PAIRING_GUID } from '@dev/fake-player/fake-player';
import { PROFILE_NAMES } from '@dev/fake-player/profiles/profiles';
import { loadRecordings } from '@dev/recordings/load-recordings';
import { addCleanup } from '@dev/testing/test-cleanup';

import { runProbe } from '../run-probe';

const ONE_LINE = /^.+\n$/;

const probeAddress = ({ host, port }, ...words) =>
  runProbe([`${host}:${port}`, TEST_PAIRING_GUID, ...words]);

async function readJson(address, ...words) {
  const { exitCode, stdout, stderr } = await probeAddress(address, ...words);
  expect({ exitCode, stderr }).toEqual({ exitCode: 0, stderr: '' });
  return JSON.parse(stdout);
}

async function startPlayer(profile) {
  const player = await startFakePlayer({ profile });
  addCleanup(player.stop);
  return player;
}

describe('against a server that only replays recordings', () => {
  const LIBRARY = ['databases', 'containers'];

  it.each([
    ['status', ['status-playing'], { playState: 'playing', title: 'Orchard Two', volume: null }],
    ['status', ['status-paused', 'volume-get'], { playState: 'paused', volume: 55 }],
    [
      'speakers',
      ['speakers-mixed-volumes', 'volume-get'],
      { 0: { name: 'Kitchen Shelf', volume: 55 } },
    ],
    ['queue', ['queue-playing'], { 0: { title: 'Orchard Two', position: 1 } }],
    ['list songs', [...LIBRARY, 'songs-page-1'], { 0: { title: 'Amber Almanac', kind: 'song' } }],
    ['list albums', ['databases', 'albums'], { 2: { name: 'Attic Sampler', itemCount: 6 } }],
    ['list genres', ['databases', 'browse-genres'], { 0: { name: 'Ambient' } }],
    ['list TV-Shows', [...LIBRARY, 'items-tvshows'], { 0: { name: 'Boiler Street' } }],
    ['search mabel’s', [...LIBRARY, 'search-apostrophe'], { songs: [{ title: "Mabel's Kettle" }] }],
  ])('reads %s from %j', async (subject, names, expected) => {
    const { address } = await startReplayServer(loadRecordings('owntone'), [
      'server-info',
      'login',
      ...names,
    ]);
    expect({ ...(await readJson(address, ...subject.split(' '))) }).toMatchObject(expected);
  });
});

describe.each(PROFILE_NAMES)('the report on %s', (profile) => {
  it('finds every list working', async () => {
    const { lists, search } = await readJson((await startPlayer(profile)).address, 'all');
    expect([...Object.values(lists), search].filter(({ works }) => !works)).toEqual([]);
    expect(lists.songs.rowCount).toBe(200);
  });

  it('sends no command', async () => {
    const player = await startPlayer(profile);
    await readJson(player.address, 'all');
    const commands =
      /ctrl-int\/1\/(?!playstatusupdate|get|playqueue-contents|items|nowplayingartwork)/;
    expect(player.getRequests(commands)).toEqual([]);
  });
});

it('keeps the GUID, the session id and names out of the report', async () => {
  const player = await startPlayer();
  player.playTrack('Linen');
  const { stdout } = await probeAddress(player.address, 'all');
  const sessionId = player.requests.at(-1).params.get('session-id');
  for (const secret of [TEST_PAIRING_GUID, sessionId, player.name, 'Linen']) {
    expect(stdout).not.toContain(secret);
  }
});

it.each([401, 403, 503])('exits 2 when the login gets %i', async (status) => {
  const player = await startPlayer();
  player.revokePairings({ status });
  const expected = { exitCode: 2, stdout: '', stderr: expect.stringMatching(ONE_LINE) };
  expect(await probeAddress(player.address, 'status')).toEqual(expected);
});

it('exits 1 when nothing listens', async () => {
  const player = await startPlayer();
  await player.stop();
  const expected = { exitCode: 1, stdout: '', stderr: expect.stringMatching(/^unreachable.+\n$/) };
  expect(await probeAddress(player.address, 'status')).toEqual(expected);
});

it.each([
  [['127.0.0.1:99999', TEST_PAIRING_GUID, 'status'], 'HOST:PORT'],
  [['127.0.0.1:1', 'secret', 'status'], 'GUID must be'],
  [['127.0.0.1:1', TEST_PAIRING_GUID, 'list', 'tapes'], 'SECTION must be'],
])('names the invalid argument in %j', async (commandLineArguments, message) => {
  expect(await runProbe(commandLineArguments)).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining(message),
  });
});

it('prints its usage when run without arguments', () => {
  const result = spawnSync(process.execPath, ['--import', 'tsx', 'dev/probe/main.ts'], {
    encoding: 'utf8',
  });
  expect(result).toMatchObject({ status: 1, stderr: expect.stringContaining('Usage: probe') });
});
