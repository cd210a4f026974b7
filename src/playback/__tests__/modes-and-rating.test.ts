import { PROFILE_NAMES } from '@dev/fake-player/profiles/profiles';
import { waitForPromise, waitUntil } from '@dev/testing/wait-until';

import { recordChanges, startPlayingApp } from './playback-app';

const waitForStarCount = ({ rating }, starCount) =>
  waitUntil(() => expect(rating.store.getState()).toEqual({ starCount }));

async function startRatingApp(options) {
  const context = await startPlayingApp(options);
  context.player.setRating(context.trackTitles[0], 60);
  const stopWatching = context.playback.rating.watchRating();
  await waitForStarCount(context.playback, 3);
  return { ...context, stopWatching };
}

describe.each(PROFILE_NAMES.filter((profile) => profile !== 'rhythmbox'))('on %s', (profile) => {
  test.each([
    ['shuffle', 'setShuffle', true],
    ['repeat', 'setRepeat', 'one'],
  ])('%s shows at once and never flips back', async (property, commandName, value) => {
    const { player, playback } = await startPlayingApp({ profile });
    const values = recordChanges(playback.store, (state) => state.nowPlaying[property]);
    void playback[commandName](value);
    expect(values).toEqual([value]);

    await jest.advanceTimersByTimeAsync(10_000);
    expect(player.getPlayback()[property]).toBe(value);
    expect(values).toEqual([value]);
  });

  test('four stars are stored as 80', async () => {
    const { player, playback, trackTitles } = await startRatingApp({ profile });
    expect(await waitForPromise(playback.rating.rateTrack(4))).toBe(true);
    expect(player.getRating(trackTitles[0])).toBe(80);
    await waitForStarCount(playback, 4);
  });

  test('choosing the shown star clears the rating', async () => {
    const { player, playback, trackTitles } = await startRatingApp({ profile });
    expect(await waitForPromise(playback.rating.rateTrack(3))).toBe(true);
    // OwnTone ignores 0, and shows 1 as no stars.
    expect(player.getRating(trackTitles[0])).toBe(profile === 'owntone' ? 1 : 0);
    await waitForStarCount(playback, 0);
  });
});

test('the visualizer turns on', async () => {
  const { player, playback } = await startPlayingApp();
  expect(await waitForPromise(playback.setVisualizer(true))).toBe(true);
  expect(player.getPlayback().visualizer).toBe(true);
});

test('a refused rating rolls back with a message', async () => {
  const { app, player, playback } = await startRatingApp();
  player.faults.replaceReply('dacp.userrating=', { status: 500 });
  const starCounts = recordChanges(playback.rating.store, (state) => state.starCount);
  await waitForPromise(playback.rating.rateTrack(5));
  expect(starCounts).toEqual([5, 3]);
  expect(app.noticeMessages).toEqual(['The player couldn’t do that.']);
});

test('the stars of one track are never shown for the next', async () => {
  const { player, playback, trackTitles } = await startRatingApp();
  player.setRating(trackTitles[1], 20);
  const starCounts = recordChanges(playback.rating.store, (state) => state.starCount);
  player.skipToNext();
  await waitForStarCount(playback, 1);
  expect(starCounts).toEqual([null, 1]);
});

test('a rating given during wake-up never lands on another track', async () => {
  const { app, player } = await startPlayingApp({ profile: 'touchremote' });
  const { playback } = await app.restartApp(player.skipToNext);
  expect(await waitForPromise(playback.rating.rateTrack(1))).toBe(false);
  expect(player.getRequests('dacp.userrating=')).toEqual([]);
  expect(app.noticeMessages).toEqual(['The track changed before the rating was saved.']);
});

test('the rating is not read while nothing shows it', async () => {
  const { player, playback, stopWatching } = await startRatingApp();
  stopWatching();
  player.skipToNext();
  await jest.advanceTimersByTimeAsync(5000);
  expect(playback.rating.store.getState().starCount).toBeNull();
});
