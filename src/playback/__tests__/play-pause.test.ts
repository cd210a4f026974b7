import { PROFILE_NAMES } from '@dev/fake-player/profiles/profiles';
import { startSimulatedApp } from '@dev/testing/test-app';
import { waitForPromise, waitUntil } from '@dev/testing/wait-until';

import { recordChanges, startPlayingApp } from './playback-app';

const recordPlayStates = (playback) =>
  recordChanges(playback.store, (state) => state.nowPlaying?.playState);

describe.each(PROFILE_NAMES)('on %s', (profile) => {
  test('a pause shows at once and is pending until the player confirms it', async () => {
    const { player, playback } = await startPlayingApp({ profile });
    const result = playback.pause();
    expect(playback.store.getState()).toMatchObject({
      nowPlaying: { playState: 'paused' },
      isPlayStatePending: true,
    });

    expect(await waitForPromise(result)).toBe(true);
    expect(player.getPlayback().state).toBe('paused');
    expect(playback.store.getState().isPlayStatePending).toBe(false);
  });

  test('five quick taps end paused and show only the requested states', async () => {
    const { app, player, playback } = await startPlayingApp({ profile });
    player.faults.delay('/ctrl-int', 70);
    const playStates = recordPlayStates(playback);
    for (let tapCount = 0; tapCount < 5; tapCount++) {
      void playback.togglePlayback();
      await jest.advanceTimersByTimeAsync(50);
    }
    await jest.advanceTimersByTimeAsync(10_000);

    expect(player.getPlayback().state).toBe('paused');
    expect(playStates).toEqual(['paused', 'playing', 'paused', 'playing', 'paused']);
    expect(app.noticeMessages).toEqual([]);
  });

  test('the first Play on a stopped player with an empty queue starts music', async () => {
    const { player, services } = await startSimulatedApp({ profile });
    expect(await waitForPromise(services.playback.togglePlayback())).toBe(true);
    expect(player.getPlayback().state).toBe('playing');
    expect(services.playback.store.getState().nowPlaying.title).toBe(player.getPlayback().title);
  });
});

test.each([
  ['a skip', (playback) => playback.skipToNext()],
  ['a seek', (playback) => playback.seekTo(90_000)],
])('OwnTone never shows as paused while it buffers after %s', async (_name, sendCommand) => {
  const { player, playback } = await startPlayingApp({ profile: 'owntone' });
  const playStates = recordPlayStates(playback);
  void sendCommand(playback);
  await waitUntil(() => player.getPlayback().isBuffering);
  await jest.advanceTimersByTimeAsync(10_000);
  expect(playStates).toEqual([]);
});

test('OwnTone never shows as paused while it buffers after Play', async () => {
  const { playback } = await startPlayingApp({ profile: 'owntone' });
  await waitForPromise(playback.pause());
  const playStates = recordPlayStates(playback);
  void playback.play();
  await jest.advanceTimersByTimeAsync(10_000);
  expect(playStates).toEqual(['playing']);
});

test('the position stands still from the moment of a pause', async () => {
  const { player, playback, getShownElapsedMs } = await startPlayingApp();
  await jest.advanceTimersByTimeAsync(20_000);
  player.faults.stall('/pause');
  const elapsedMs = getShownElapsedMs();
  void playback.pause();
  await jest.advanceTimersByTimeAsync(3000);
  expect(getShownElapsedMs()).toBe(elapsedMs);
});

test.each([
  ['refuses', (faults) => faults.replaceReply('/pause', { status: 500 }), /couldn’t do that/],
  ['ignores', (faults) => faults.replaceReply('/pause', { status: 204 }), /couldn’t do that/],
  ['never answers', (faults) => faults.stall('/pause'), /took too long/],
])('a pause rolls back with a message when the player %s it', async (_name, addFault, message) => {
  const { app, player, playback } = await startPlayingApp();
  addFault(player.faults);
  const playStates = recordPlayStates(playback);

  expect(await waitForPromise(playback.pause())).toBe(false);
  expect(playStates).toEqual(['paused', 'playing']);
  expect(app.noticeMessages).toEqual([expect.stringMatching(message)]);
});

test('a tap during wake-up is carried out once', async () => {
  const { app, player } = await startPlayingApp();
  const releaseLogin = player.faults.stall('/login');
  const { playback } = await app.restartApp();
  const result = playback.togglePlayback();
  await jest.advanceTimersByTimeAsync(1000);
  expect(app.getSessionState().state).toBe('connecting');
  releaseLogin();

  expect(await waitForPromise(result)).toBe(true);
  expect(player.getPlayback().state).toBe('paused');
  expect(player.getRequests('/pause')).toHaveLength(1);
});

test('Play is sent although a stale status says playing', async () => {
  const { app, player, playback } = await startPlayingApp();
  app.device.lifecycle.setForeground(false);
  await app.restartApp(player.pause);
  expect(playback.store.getState().nowPlaying.playState).toBe('playing');

  await waitForPromise(app.services.playback.play());
  expect(player.getPlayback().state).toBe('playing');
});

test('a pending command does not show on the next server', async () => {
  const { app, player, playback } = await startPlayingApp();
  const second = await app.addPairedPlayer();
  second.player.playAlbum('Blank Pages');
  player.faults.stall('/pause');
  void playback.pause();
  app.services.session.connect(second.serverId);
  await app.waitForSession({ state: 'connected' });

  expect(playback.store.getState()).toMatchObject({
    nowPlaying: { album: 'Blank Pages', playState: 'playing' },
    isPlayStatePending: false,
  });
  expect(app.noticeMessages).toEqual([]);
});

test('listeners hear the commands of this phone, and not those of others', async () => {
  const { player, playback } = await startPlayingApp();
  const commands = [];
  playback.subscribeToCommands((command) => commands.push(command));
  player.skipToNext();
  await jest.advanceTimersByTimeAsync(1000);

  await waitForPromise(playback.pause());
  await waitForPromise(playback.play());
  await waitForPromise(playback.seekTo(60_000));
  await waitForPromise(playback.skipToPrevious());
  await waitForPromise(playback.skipToNext());
  expect(commands).toEqual(['pause', 'play', 'seek', 'previous', 'next']);
});

test('the position stands still while the player is out of reach', async () => {
  const { app, getShownElapsedMs } = await startPlayingApp();
  await jest.advanceTimersByTimeAsync(5000);
  const elapsedMs = getShownElapsedMs();
  app.device.network.setType('none');
  await jest.advanceTimersByTimeAsync(60_000);
  expect(getShownElapsedMs()).toBe(elapsedMs);
});
