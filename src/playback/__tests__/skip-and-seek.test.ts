import { getTrackKey } from '@/player/now-playing';
import { PROFILE_NAMES } from '@dev/fake-player/profiles/profiles';
import { waitForPromise, waitUntil } from '@dev/testing/wait-until';

import { startPlayingApp } from './playback-app';

const SEEK_REQUEST = 'dacp.playingtime=';

const listSeekPositions = (player) =>
  player.getRequests(SEEK_REQUEST).map(({ target }) => Number(/playingtime=(\d+)/.exec(target)[1]));

async function startStalledSeek({ player, playback }, elapsedMs) {
  const releaseSeek = player.faults.stall(SEEK_REQUEST);
  void playback.seekTo(elapsedMs);
  await waitUntil(() => player.getRequests(SEEK_REQUEST).length === 1);
  return releaseSeek;
}

describe('skipping', () => {
  test.each(PROFILE_NAMES)('three quick taps on Next skip three tracks on %s', async (profile) => {
    const { player, playback, trackTitles, getShownTrack } = await startPlayingApp({ profile });
    await waitForPromise(Promise.all([1, 2, 3].map(playback.skipToNext)));
    expect(player.getPlayback().title).toBe(trackTitles[3]);
    expect(getShownTrack().title).toBe(trackTitles[3]);
  });

  test('a skip is pending and shows the start of the track at once', async () => {
    const { playback, getShownElapsedMs } = await startPlayingApp();
    void playback.skipToPrevious();
    expect(playback.store.getState().isSkipPending).toBe(true);
    expect(getShownElapsedMs()).toBe(0);
  });

  test('Next whose reply is lost skips once and shows no error', async () => {
    const { app, player, playback, trackTitles, getShownTrack } = await startPlayingApp();
    player.faults.dropReply('/nextitem');
    expect(await waitForPromise(playback.skipToNext())).toBe(true);
    expect(player.getRequests('/nextitem')).toHaveLength(1);
    expect(getShownTrack().title).toBe(trackTitles[1]);
    expect(app.noticeMessages).toEqual([]);
  });

  test('Next that is lost on its way rolls back with a message', async () => {
    const { app, player, playback, getShownElapsedMs } = await startPlayingApp();
    player.faults.closeOnNextRequest('/nextitem');
    expect(await waitForPromise(playback.skipToNext())).toBe(false);
    expect(getShownElapsedMs()).toBeGreaterThan(30_000);
    expect(app.noticeMessages).toEqual([expect.stringMatching(/connection dropped/)]);
  });

  test('taps that wait behind a skip that times out are dropped', async () => {
    const { player, playback } = await startPlayingApp();
    player.faults.stall('/nextitem', { times: 1 });
    await waitForPromise(Promise.all([1, 2, 3].map(playback.skipToNext)));
    expect(player.getRequests('/nextitem')).toHaveLength(1);
  });
});

describe('seeking', () => {
  const SEEKING_PROFILES = PROFILE_NAMES.filter((profile) => profile !== 'rhythmbox');

  test.each(SEEKING_PROFILES)('a seek moves a paused %s and keeps it paused', async (profile) => {
    const { player, playback, getShownTrack } = await startPlayingApp({ profile });
    await waitForPromise(playback.pause());
    expect(await waitForPromise(playback.seekTo(90_000))).toBe(true);
    expect(player.getPlayback()).toMatchObject({ state: 'paused', positionMs: 90_000 });
    expect(getShownTrack()).toMatchObject({ playState: 'paused', elapsedMs: 90_000 });
  });

  test('a player that cannot seek gets no request', async () => {
    const { player, playback } = await startPlayingApp({ profile: 'rhythmbox' });
    expect(await waitForPromise(playback.seekTo(90_000))).toBe(false);
    expect(listSeekPositions(player)).toEqual([]);
  });

  test('a status that predates the seek does not move the position back', async () => {
    const context = await startPlayingApp();
    await startStalledSeek(context, 90_000);
    context.player.setShuffle(true);
    await waitUntil(() => context.getShownTrack().shuffle);
    expect(context.getShownElapsedMs()).toBeGreaterThanOrEqual(90_000);
  });

  test('the position does not run ahead while OwnTone buffers', async () => {
    const { playback, getShownElapsedMs } = await startPlayingApp({ profile: 'owntone' });
    await waitForPromise(playback.seekTo(90_000));
    await jest.advanceTimersByTimeAsync(1500);
    expect(getShownElapsedMs()).toBe(90_000);
  });

  test('only the latest of the waiting seeks is sent', async () => {
    const context = await startPlayingApp();
    const releaseSeek = await startStalledSeek(context, 60_000);
    const results = [70_000, 80_000, 90_000].map((elapsedMs) => context.playback.seekTo(elapsedMs));
    await jest.advanceTimersByTimeAsync(500);
    releaseSeek();

    expect(await waitForPromise(Promise.all(results))).toEqual([false, false, true]);
    expect(listSeekPositions(context.player)).toEqual([60_000, 90_000]);
  });

  test('a waiting seek is dropped when the track changes', async () => {
    const context = await startPlayingApp();
    const releaseSeek = await startStalledSeek(context, 60_000);
    const result = context.playback.seekTo(90_000);
    context.player.skipToNext();
    await waitUntil(() => context.getShownTrack().title === context.trackTitles[1]);
    releaseSeek();

    expect(await waitForPromise(result)).toBe(false);
    expect(listSeekPositions(context.player)).toEqual([60_000]);
  });

  test('a drag that began in the previous track is dropped', async () => {
    const { player, playback, trackTitles, getShownTrack } = await startPlayingApp();
    const trackKey = getTrackKey(getShownTrack());
    player.endTrack();
    await waitUntil(() => getShownTrack().title === trackTitles[1]);
    expect(await waitForPromise(playback.seekTo(90_000, trackKey))).toBe(false);
    expect(listSeekPositions(player)).toEqual([]);
  });

  test('a seek during wake-up is dropped when another track turns out to be loaded', async () => {
    const { app, player } = await startPlayingApp();
    const { playback } = await app.restartApp(player.skipToNext);
    expect(await waitForPromise(playback.seekTo(90_000))).toBe(false);
    expect(listSeekPositions(player)).toEqual([]);
  });

  test('quick skips forward add up', async () => {
    const { player, playback, getShownElapsedMs } = await startPlayingApp();
    const startMs = getShownElapsedMs();
    await waitForPromise(Promise.all([30_000, 30_000, 30_000].map(playback.skipBy)));
    expect(listSeekPositions(player)).toEqual([startMs + 90_000]);
  });

  test('a skip stays within the track', async () => {
    const { player, playback, getShownTrack } = await startPlayingApp();
    await waitForPromise(playback.skipBy(-600_000));
    await waitForPromise(playback.skipBy(3_600_000));
    expect(listSeekPositions(player)).toEqual([0, getShownTrack().totalMs - 1000]);
  });
});
