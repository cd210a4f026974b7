import sortBy from 'lodash/sortBy';

import { parseDmap } from '@/dmap/parse-dmap';
import { loadRecordings } from '@dev/recordings/load-recordings';

import { readSpeakers } from '../control/speaker-volume';
import { selectProfile } from '../profiles';
import { createClient, createLibraryDriver, getNames, toItemsQuery } from './connect-client';
import { startReplayServer } from './replay-server';

const owntone = loadRecordings('owntone');
const getTruth = (name) => owntone.getRecording(name).truth;
const listNames = (path) =>
  owntone.recordings
    .filter(
      ({ request, status, truth }) => request?.includes(path) && status === 200 && truth?.player,
    )
    .map(({ name }) => name);
const normalizeTarget = (target) => target.replace(/.session-id=\d+/, '').toLowerCase();

async function replayRecordings(...names) {
  const setupNames = ['server-info', 'login', 'databases', 'containers'];
  const { address, targets } = await startReplayServer(owntone, [...setupNames, ...names]);
  const client = createClient(address);
  return { client, targets, ...(await client.logIn()), ...createLibraryDriver(client) };
}

const toExpectedItem = (track) => ({
  id: String(track.id),
  title: track.title,
  artist: track.artist,
  album: track.album,
  albumArtist: track.album_artist,
  albumId: track.album_id,
  artistId: track.album_artist_id,
  genre: track.genre,
  composer: track.composer ?? '',
  durationMs: track.length_ms,
  rating: track.rating,
  trackNumber: track.track_number,
  discNumber: track.disc_number,
  year: track.year,
  dateAdded: Date.parse(track.time_added),
});

it('identifies the player', async () => {
  const { serverInfo } = await replayRecordings();
  const libraryName = getTruth('server-info').library_name;
  expect(serverInfo).toMatchObject({ product: 'owntone', libraryName, isSupported: true });
});

it('reports a revoked pairing', async () => {
  await expect(replayRecordings('login-revoked')).rejects.toMatchObject({ code: 'pairingRevoked' });
});

it.each(listNames('playstatusupdate?revision'))('reads %s', async (name) => {
  const { client } = await replayRecordings(name);
  const { player, current } = getTruth(name);
  const track =
    player.state === 'stop' ? { title: '', artist: '', album: '', length_ms: 0 } : current;
  const { nowPlaying } = await client.getStatus();
  expect(nowPlaying).toMatchObject({
    playState: { play: 'playing', pause: 'paused', stop: 'stopped' }[player.state],
    itemId: track.length_ms > 0 ? String(track.track_id) : null,
    title: track.title,
    artist: track.artist,
    album: track.album,
    totalMs: track.length_ms,
    shuffle: player.shuffle,
    repeat: player.repeat.replace('single', 'one'),
  });
  const expectedElapsedMs = Math.min(player.item_progress_ms, track.length_ms);
  expect(Math.abs(nowPlaying.elapsedMs - expectedElapsedMs)).toBeLessThanOrEqual(100);
});

describe('library', () => {
  it.each([
    ['songs-page-1', 0],
    ['songs-page-2', 200],
    ['songs-page-3', 400],
  ])('reads %s', async (name, offset) => {
    const { client, toSectionQuery } = await replayRecordings(name);
    const { total, items } = getTruth(name);
    const page = await client.getPage(await toSectionQuery('songs'), { offset });
    expect(page).toMatchObject({ totalCount: total, rows: items.map(toExpectedItem) });
  });

  it.each(['albums', 'artists'])('reads %s', async (section) => {
    const { listSection } = await replayRecordings(section);
    const expected = getTruth(section).items.map(({ id, name, artist = '', track_count }) => ({
      id,
      name,
      subtitle: artist,
      itemCount: track_count,
    }));
    expect(sortBy(await listSection(section), 'id')).toMatchObject(sortBy(expected, 'id'));
  });

  it.each(['genres', 'composers'])('reads %s', async (section) => {
    const { listSection } = await replayRecordings(`browse-${section}`);
    expect(getNames(await listSection(section))).toEqual(getTruth(`browse-${section}`).items);
  });

  it.each([
    ['playlists', ({ stream_count }) => stream_count === 0],
    ['radio', ({ stream_count }) => stream_count > 0],
  ])('reads %s', async (section, isInSection) => {
    const { listSection } = await replayRecordings('containers-radio');
    const expected = getNames(getTruth('containers').items.filter(isInSection));
    expect(getNames(await listSection(section))).toEqual(expected);
  });

  it('keeps the order of a playlist', async () => {
    const { findRow, listRows } = await replayRecordings('playlist-plain');
    const rows = await listRows(toItemsQuery(await findRow('playlists', 'Sunday Morning')));
    expect(getNames(rows)).toEqual(getNames(getTruth('playlist-plain').items));
  });

  it.each(['rating-get', 'rating-get-unrated'])('reads %s', async (name) => {
    const { client } = await replayRecordings(name);
    const { id, rating } = getTruth(name);
    expect(await client.getRating({ libraryId: 1, id: String(id) })).toBe(rating);
  });
});

describe('queue', () => {
  it.each([
    'queue-playing',
    'queue-after-adds',
    'queue-after-move',
    'queue-after-playnow',
    'queue-after-clear',
  ])('reads %s', async (name) => {
    const { client } = await replayRecordings(name, 'status-playing');
    const { queue, current } = getTruth(name);
    const entries = queue.slice(current.position + 1).map(({ track_id, title, artist }, index) => ({
      position: index + 1,
      itemId: String(track_id),
      title,
      artist,
    }));
    expect(await client.getQueue(48)).toMatchObject({ entries, isComplete: true });
  });

  it.each([
    ['queue-stopped-empty', true],
    ['queue-stopped-not-empty', false],
  ])('reports %s with isComplete %s', async (name, isComplete) => {
    const { client } = await replayRecordings(name, 'status-stopped');
    expect(await client.getQueue(48)).toEqual({ sections: [], entries: [], isComplete });
  });

  it('numbers history back from the loaded track', async () => {
    const { client } = await replayRecordings('queue-history');
    const { entries } = await client.getQueueHistory(48);
    expect(entries.map(({ position }) => position)).toEqual([-6, -5, -4, -3, -2, -1]);
  });

  it('reports a failure that comes under HTTP 200', async () => {
    const { client } = await replayRecordings('queue-add-mode1-no-match');
    await expect(client.removeEntry(1)).rejects.toMatchObject({ code: 'requestFailed' });
  });
});

it.each(listNames('getspeakers'))('reads the levels of %s', async (name) => {
  const { player, outputs } = getTruth(name);
  const reply = await parseDmap(owntone.getRecording(name).body, ['casp']);
  const profile = await selectProfile({ product: 'owntone', isSupported: true });
  const expected = outputs.map((output) => ({
    id: output.id,
    name: output.name,
    active: output.selected,
    volume: output.volume,
  }));
  expect(readSpeakers(reply, player.volume, profile)).toMatchObject(expected);
});

it.each([
  ['queue-move-3-to-top', (client) => client.moveEntry(3, 1)],
  ['queue-move-down', (client) => client.moveEntry(1, 3)],
  ['queue-remove', (client) => client.removeEntry(2)],
  ['speakers-set-three', (client) => client.setActiveSpeakers(['0', '100', '228598905801359'])],
  ['volume-set', (client) => client.setMasterVolume(55)],
  ['repeat-all', (client) => client.setRepeat('all')],
])('sends the request of %s', async (name, sendCommand) => {
  const { client, targets } = await replayRecordings(name);
  await sendCommand(client);
  const expected = decodeURIComponent(owntone.getRecording(name).request);
  expect(normalizeTarget(targets.at(-1))).toBe(normalizeTarget(expected));
});
