import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';

import { loadRecordings } from '@dev/recordings/load-recordings';

import { createClient, createLibraryDriver, getNames, toItemsQuery } from './connect-client';
import { startReplayServer } from './replay-server';

const rhythmbox = loadRecordings('rhythmbox');
const getTruth = (name) => rhythmbox.getRecording(name).truth;
/** Rhythmbox's own text for a missing tag. */
const toListedName = (tag) => tag || 'Unknown';

async function replayRecordings(...names) {
  const setupNames = ['server-info', 'login', 'databases', 'containers'];
  const { address } = await startReplayServer(rhythmbox, [...setupNames, ...names]);
  const client = createClient(address, { advertisedType: 'iTunes' });
  return { client, ...(await client.logIn()), ...createLibraryDriver(client) };
}

it('identifies the player although it advertises as iTunes', async () => {
  expect((await replayRecordings()).serverInfo.product).toBe('rhythmbox');
});

it('reports a revoked pairing', async () => {
  await expect(replayRecordings('login-revoked')).rejects.toMatchObject({ code: 'pairingRevoked' });
});

it.each(['status-stopped', 'status-playing', 'status-poll-tick', 'status-poll-paused'])(
  'reads %s',
  async (name) => {
    const { client } = await replayRecordings(name);
    const { status, title, artist, album, positionS } = getTruth(name);
    const { nowPlaying } = await client.getStatus();
    expect(nowPlaying).toMatchObject({
      playState: status.toLowerCase(),
      itemId: null,
      title: title ?? '',
      artist: artist ?? '',
      album: album ?? '',
    });
    expect(Math.abs(nowPlaying.elapsedMs - Math.floor(positionS) * 1000)).toBeLessThanOrEqual(1000);
  },
);

it('offers no control that the player ignores', async () => {
  const { client } = await replayRecordings('status-playing');
  const expected = { canSeek: false, canShuffle: false, canRepeat: false, canRate: false };
  expect((await client.getStatus()).nowPlaying).toMatchObject(expected);
});

it('reads its one speaker at the volume that was set', async () => {
  const { client } = await replayRecordings('set-volume', 'get-volume', 'speakers');
  const volume = Math.round(getTruth('speakers').volume * 100);
  await client.setMasterVolume(volume);
  expect(await client.getSpeakers()).toMatchObject({
    masterVolume: volume,
    speakers: [{ name: 'Computer', active: true, volume, isTvBox: false, needsPassword: false }],
  });
});

it('reads songs', async () => {
  const { listSection } = await replayRecordings('items');
  const expected = getTruth('items').tracks.map(({ title, artist, album, stars }) => ({
    title,
    artist: toListedName(artist),
    album: toListedName(album),
    rating: stars * 20,
    artwork: null,
  }));
  expect(sortBy(await listSection('songs'), 'title')).toMatchObject(sortBy(expected, 'title'));
});

it('reads albums', async () => {
  const { listSection } = await replayRecordings('groups-albums');
  const names = getTruth('groups-albums').albums.map((text) => toListedName(text.split(' / ')[1]));
  expect(getNames(await listSection('albums')).sort()).toEqual(uniq([...names, 'Unknown']).sort());
});

it.each(['artists', 'genres'])('reads %s', async (section) => {
  const { listSection } = await replayRecordings(`browse-${section}`);
  const expected = getTruth(`browse-${section}`)[section].map(toListedName);
  expect(getNames(await listSection(section)).sort()).toEqual(expected.sort());
});

it('reads a playlist', async () => {
  const { findRow, listRows } = await replayRecordings('playlist-items');
  const playlist = await findRow('playlists', getTruth('containers').playlists[0]);
  const titles = getNames(await listRows(toItemsQuery(playlist)));
  expect(titles.sort()).toEqual(getTruth('playlist-items').titlesInAnyOrder.sort());
});
