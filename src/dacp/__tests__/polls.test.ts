import { getElapsedMs } from '@/player/now-playing';
import { createLibrary } from '@dev/fake-player/library/create-library';
import { createMemoryNetwork } from '@dev/testing/memory-network';
import { addCleanup } from '@dev/testing/test-cleanup';
import { waitForPromise, waitUntil } from '@dev/testing/wait-until';

import { connectClient } from './connect-client';

const MINUTE_MS = 60_000;
const library = createLibrary([
  ...['One', 'Two', 'Three'].map((title) => ({ title, durationMs: 120 * MINUTE_MS })),
  { title: 'Episode', kind: 'podcast', album: 'Talk' },
]);

/** Polls a playing player on a fake clock, and records each status. */
async function startPolling(profile) {
  jest.useFakeTimers();
  addCleanup(jest.useRealTimers);
  const context = await waitForPromise(
    connectClient(profile, { ...createMemoryNetwork(), library }),
  );
  const { client, player } = context;
  player.playTrack('One');
  await jest.advanceTimersByTimeAsync(10_000);
  const statuses = [await waitForPromise(client.getStatus())];

  async function pollStatus() {
    for (;;) statuses.push(await client.waitForStatus(statuses.at(-1).revision));
  }
  const pollError = pollStatus().catch((error) => error);
  await jest.advanceTimersByTimeAsync(1000);
  const getPlayStates = () => [...new Set(statuses.map(({ nowPlaying }) => nowPlaying.playState))];
  return { ...context, pollError, getPlayStates, getLatest: () => statuses.at(-1).nowPlaying };
}

describe.each(['itunes12', 'owntone', 'touchremote'])('an idle %s', (profile) => {
  it('gets at most two requests a minute', async () => {
    const { client, player } = await startPolling(profile);
    void Promise.allSettled([client.waitForLibraryChange()]);
    await jest.advanceTimersByTimeAsync(1000);
    const initialCount = player.requests.length;
    await jest.advanceTimersByTimeAsync(30 * MINUTE_MS);
    expect(player.requests.length - initialCount).toBeLessThanOrEqual(60);
  });

  it('keeps its session and one held poll through renewals', async () => {
    const { player, getLatest } = await startPolling(profile);
    await jest.advanceTimersByTimeAsync(10.5 * MINUTE_MS);
    expect(player.getHeldPollCount()).toBe(1);
    player.pause();
    await waitUntil(() => getLatest().playState === 'paused', 1000);
    expect(player.getRequests('/login')).toHaveLength(1);
  });
});

it('detects a link that has gone silent', async () => {
  const { player, pollError } = await startPolling('itunes12');
  player.faults.goSilent();
  await jest.advanceTimersByTimeAsync(MINUTE_MS + 10_000);
  expect((await pollError).code).toBe('timeout');
});

it('leaves no timer or socket once closed', async () => {
  const { client, player, pollError } = await startPolling('owntone');
  await waitForPromise(client.skipToNext());
  client.close();
  player.stopPlayback();
  await jest.advanceTimersByTimeAsync(200);
  expect((await pollError).code).toBe('cancelled');
  expect([jest.getTimerCount(), player.getOpenSocketCount()]).toEqual([0, 0]);
});

it('drops cached lists when the library changes', async () => {
  const { client, player, listSection } = await startPolling('touchremote');
  await waitForPromise(listSection('songs'));
  const change = client.waitForLibraryChange();
  await jest.advanceTimersByTimeAsync(1000);
  player.addTracks([{ title: 'Four' }]);
  await waitForPromise(change);
  expect(await waitForPromise(listSection('songs'))).toHaveLength(4);
});

it('reports a new session as a library change', async () => {
  const { client, player } = await startPolling('owntone');
  const change = client.waitForLibraryChange();
  player.faults.expireSessions();
  await waitForPromise(client.getMasterVolume());
  await expect(waitForPromise(change)).resolves.toBeUndefined();
});

describe('on OwnTone', () => {
  it.each([
    ['our skip', ({ client }) => client.skipToNext()],
    ['our seek', ({ client }) => client.seekTo(MINUTE_MS)],
    ['a new queue', async ({ playRow, toSearchQuery }) => playRow(await toSearchQuery('two'), 0)],
    ["another remote's skip", async ({ player }) => player.skipToNext()],
    ["another remote's seek", async ({ player }) => player.seek(MINUTE_MS)],
  ])('the status stays playing through %s', async (_, act) => {
    const context = await startPolling('owntone');
    await waitForPromise(act(context));
    await jest.advanceTimersByTimeAsync(10_000);
    expect(context.getPlayStates()).toEqual(['playing']);
  });

  it('our pause during buffering is reported immediately', async () => {
    const { client, getLatest } = await startPolling('owntone');
    await waitForPromise(client.skipToNext());
    await waitForPromise(client.pause());
    await waitUntil(() => expect(getLatest().playState).toBe('paused'), 500);
  });

  it("another remote's pause during buffering is reported once buffering must be over", async () => {
    const { client, player, getLatest } = await startPolling('owntone');
    await waitForPromise(client.skipToNext());
    player.pause();
    await jest.advanceTimersByTimeAsync(5000);
    expect(getLatest().playState).toBe('paused');
  });

  it('the position stands still during buffering', async () => {
    const { client, getLatest } = await startPolling('owntone');
    await waitForPromise(client.skipToNext());
    await waitUntil(() => getLatest().title === 'Two');
    expect(getElapsedMs(getLatest(), 0, 2000)).toBe(0);
  });

  it('a pause that happened while no poll was open is not taken for a seek', async () => {
    const { client, player, pollError } = await startPolling('owntone');
    player.faults.closeOnNextRequest('playstatusupdate');
    player.setVolume(10);
    await waitForPromise(pollError);
    player.pause();
    await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);
    expect((await waitForPromise(client.getStatus())).nowPlaying.playState).toBe('paused');
  });

  it('a podcast gets its kind from the library', async () => {
    const { player, getLatest } = await startPolling('owntone');
    player.playTrack('Episode');
    await waitUntil(() => expect(getLatest().kind).toBe('podcast'), 1000);
  });
});
