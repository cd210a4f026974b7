import { parseDmap } from '@/dmap/parse-dmap';
import { RowTable } from '@/dmap/row-table';
import { loadItunesRecordings } from '@dev/recordings/load-recordings';

import { readContainer } from '../library/catalog';
import { readItem } from '../library/read-rows';
import { selectProfile } from '../profiles';
import { createClient } from './connect-client';
import { startReplayServer } from './replay-server';

const itunes = loadItunesRecordings();
const STATUS_PATH = '/ctrl-int/1/playstatusupdate';

async function replayRecordings(names, routes) {
  const { address } = await startReplayServer(itunes, ['itunes9-login', ...names], routes);
  const client = createClient(address);
  await client.logIn();
  return client;
}

async function readRows(name, readRow) {
  const reply = await parseDmap(itunes.getRecording(name).body, ['apso', 'aply']);
  return (await RowTable.fromReply(reply)).mapRows(readRow);
}

async function readItems(name) {
  const profile = await selectProfile({ product: 'itunes', isSupported: true }, async () => false);
  return readRows(name, (row) => readItem(row, { session: { profile }, libraryId: 39 }));
}

(itunes ? describe : describe.skip)('the iTunes recordings in DIVAN_ITUNES_RECORDINGS', () => {
  it.each([
    ['itunes9-status-stopped', { playState: 'stopped', itemId: null, artwork: null }],
    ['appletv-status-idle', { playState: 'stopped', title: '', canShuffle: false }],
    [
      'itunes9-status-playing',
      {
        playState: 'playing',
        itemId: '6913',
        libraryId: 39,
        albumId: 0xf90743c9e064d987n.toString(),
        elapsedMs: 0,
        totalMs: 380_577,
        canGeniusMix: true,
        canSeek: true,
      },
    ],
    ['itunes-status-paused-2', { playState: 'paused', elapsedMs: 113_869, totalMs: 253_204 }],
  ])('reads %s', async (name, expected) => {
    const client = await replayRecordings([], { [STATUS_PATH]: name });
    expect((await client.getStatus()).nowPlaying).toMatchObject(expected);
  });

  it.each([
    ['itunes9-volume', 50],
    ['itunes9-volume-2', 73],
  ])('reads %s', async (name, expected) => {
    expect(await (await replayRecordings([name])).getMasterVolume()).toBe(expected);
  });

  it.each(['itunes9-artwork-now-none', 'itunes9-artwork-now-stopped'])(
    'reads %s as no cover',
    async (name) => {
      const client = await replayRecordings([name, 'itunes9-status-playing']);
      const { artwork } = (await client.getStatus()).nowPlaying;
      expect(await client.getArtwork(artwork, 320)).toBeNull();
    },
  );

  it('reads the roles of containers', async () => {
    const containers = await readRows('itunes9-containers-guest', readContainer);
    expect(containers).toMatchObject([
      { id: 10411, role: 'song' },
      { id: 10382, role: 'other' },
    ]);
  });

  it.each([
    ['itunes9-items-empty', 0],
    ['itunes9-items-playlist', 18],
  ])('reads every row of %s', async (name, rowCount) => {
    const items = await readItems(name);
    expect(items.filter(({ title, containerItemId }) => title && containerItemId)).toHaveLength(
      rowCount,
    );
  });

  it('reads a rating', async () => {
    expect((await readItems('itunes9-items-album-rated'))[0].rating).toBe(100);
  });
});
