import { PROFILE_NAMES } from '@dev/fake-player/profiles/profiles';
import { waitForPromise, waitUntil } from '@dev/testing/wait-until';

import { startPlayingApp } from './playback-app';

const COUNTDOWN_MS = 60_000;
const MID_FADE_MS = 45_000;
const SPEAKERS = [
  { name: 'Computer', isActive: true, level: 70 },
  { name: 'Kitchen', isActive: true, level: 35 },
];

const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);
const listLevels = (player) => player.getSpeakers().map(({ level }) => level);

async function startCountdownApp(options) {
  const context = await startPlayingApp({ speakers: SPEAKERS, ...options });
  const { sleepCountdown } = context.app.services;
  sleepCountdown.startCountdown({ type: 'time', pauseAtMs: Date.now() + COUNTDOWN_MS });
  return { ...context, sleepCountdown };
}

async function startFadingApp(options) {
  const context = await startCountdownApp(options);
  await advanceTime(MID_FADE_MS);
  expect(context.player.getPlayback().volume).toBeLessThan(45);
  return context;
}

describe.each(PROFILE_NAMES)('on %s', (profile) => {
  test('the volume only falls while playing, never to 0, and is back after the pause', async () => {
    const { app, player, sleepCountdown } = await startCountdownApp({ profile });
    const audibleVolumes = [];
    player.subscribe(() => {
      const { state, volume } = player.getPlayback();
      if (state === 'playing') audibleVolumes.push(volume);
    });
    await advanceTime(COUNTDOWN_MS + 5000);

    expect(audibleVolumes).toEqual([...audibleVolumes].sort((first, second) => second - first));
    expect(audibleVolumes.at(-1)).toBeGreaterThan(0);
    expect(audibleVolumes.at(-1)).toBeLessThan(10);
    expect(player.getPlayback().state).toBe('paused');
    // Rhythmbox reports its volume one too high.
    expect(player.getPlayback().volume - 70).toBeLessThanOrEqual(profile === 'rhythmbox' ? 1 : 0);
    expect(player.getPlayback().volume).toBeGreaterThanOrEqual(70);
    expect(sleepCountdown.store.getState()).toEqual({ plan: null, isActive: false });
    expect(app.noticeMessages).toEqual([]);
  });

  test('"end of track" pauses in the last seconds of the track', async () => {
    const { app, player, trackTitles } = await startPlayingApp({ profile });
    const { durationMs } = player.getPlayback().track;
    app.services.sleepCountdown.startCountdown({ type: 'endOfTrack' });
    player.seek(durationMs - 20_000);
    await advanceTime(30_000);
    expect(player.getPlayback()).toMatchObject({ state: 'paused', title: trackTitles[0] });
    expect(player.getPlayback().positionMs).toBeGreaterThan(durationMs - 2000);
  });
});

test('"end of track" waits while the track is paused', async () => {
  const { app, player } = await startPlayingApp();
  const { sleepCountdown } = app.services;
  sleepCountdown.startCountdown({ type: 'endOfTrack' });
  player.pause();
  await advanceTime(player.getPlayback().track.durationMs);
  expect(sleepCountdown.store.getState().plan).toEqual({ type: 'endOfTrack' });
});

test('"end of track" releases the wake lock after half an hour of pause', async () => {
  const { app, player } = await startPlayingApp();
  app.services.sleepCountdown.startCountdown({ type: 'endOfTrack' });
  player.pause();
  app.device.lifecycle.setForeground(false);
  await advanceTime(45 * 60_000);
  expect(app.device.glance.store.getState().foregroundService).toBeNull();
});

test.each(['itunes12', 'owntone'])(
  'the balance of the speakers survives on %s',
  async (profile) => {
    const { player } = await startFadingApp({ profile });
    await advanceTime(COUNTDOWN_MS);
    expect(listLevels(player)).toEqual([70, 35]);
  },
);

test('the countdown holds the session in the background until it has finished', async () => {
  const { app } = await startCountdownApp({ platform: 'ios' });
  app.device.lifecycle.setForeground(false);
  await advanceTime(COUNTDOWN_MS / 3);
  expect(app.getSessionState().state).toBe('connected');
  await advanceTime(COUNTDOWN_MS);
  expect(app.getSessionState().state).toBe('suspended');
});

test('cancelling during the fade restores the volume and keeps playing', async () => {
  const { player, sleepCountdown } = await startFadingApp();
  sleepCountdown.cancelCountdown();
  await advanceTime(COUNTDOWN_MS);
  expect(player.getPlayback()).toMatchObject({ state: 'playing', volume: 70 });
});

test.each([
  ['on the phone', ({ app }) => app.services.speakers.setMasterVolume(25)],
  ['at the computer', ({ player }) => player.setVolume(25)],
])('a volume set %s during the fade stays', async (_name, setVolume) => {
  const context = await startFadingApp();
  void setVolume(context);
  await advanceTime(COUNTDOWN_MS);
  expect(context.player.getPlayback()).toMatchObject({ state: 'paused', volume: 25 });
});

test('a mute at the quiet end of the fade stays', async () => {
  const speakers = [{ name: 'Computer', isActive: true, level: 10 }];
  const { app, player } = await startCountdownApp({ speakers });
  await advanceTime(COUNTDOWN_MS);
  await waitForPromise(app.services.speakers.setMuted(true));
  await advanceTime(COUNTDOWN_MS);
  expect(player.getPlayback().volume).toBe(0);
});

test('a scene that happens to have the faded volume is not raised afterwards', async () => {
  const speakers = [...SPEAKERS, { name: 'Bedroom', level: 5 }];
  const { app, player } = await startCountdownApp({ speakers });
  await advanceTime(COUNTDOWN_MS);
  const bedroom = { ...player.getSpeaker('Bedroom'), volume: player.getPlayback().volume };
  await waitForPromise(app.services.speakers.recallScene({ speakers: [bedroom] }));
  await advanceTime(COUNTDOWN_MS);
  expect(player.getSpeaker('Bedroom').level).toBe(7);
});

test('a cap that is set during the fade limits the restored volume', async () => {
  const { app, player } = await startFadingApp();
  await waitForPromise(app.services.speakers.setVolumeCap(player.getSpeaker('Computer').id, 50));
  await advanceTime(COUNTDOWN_MS);
  expect(listLevels(player)).toEqual([50, 25]);
});

test('the volume stays low when the pause fails', async () => {
  const { app, player } = await startFadingApp();
  player.faults.replaceReply('/pause', { status: 500 });
  await advanceTime(COUNTDOWN_MS);
  expect(player.getPlayback()).toMatchObject({ state: 'playing', volume: 7 });
  expect(app.noticeMessages.at(-1)).toBe('The sleep timer left the volume low.');
});

test('a pause that falls into an outage follows the reconnect', async () => {
  const { app, player } = await startFadingApp();
  app.device.network.setType('none');
  await advanceTime(COUNTDOWN_MS);
  app.device.network.setType('wifi');
  await waitUntil(() =>
    expect(player.getPlayback()).toMatchObject({ state: 'paused', volume: 70 }),
  );
});

test('a pause that is long overdue is dropped with a message', async () => {
  const { app, player } = await startCountdownApp();
  app.device.network.setType('none');
  await advanceTime(12 * 60_000);
  app.device.network.setType('wifi');
  await advanceTime(COUNTDOWN_MS);
  expect(player.getPlayback().state).toBe('playing');
  expect(app.noticeMessages).toEqual(['The sleep timer couldn’t reach the player in time.']);
});

test('switching servers during the fade leaves the next server alone', async () => {
  const { app } = await startFadingApp();
  const second = await app.addPairedPlayer();
  second.player.playAlbum('Blank Pages');
  app.services.session.connect(second.serverId);
  await advanceTime(COUNTDOWN_MS);
  expect(second.player.getPlayback()).toMatchObject({ state: 'playing', volume: 50 });
});

test('switching servers says that the countdown has ended', async () => {
  const { app } = await startCountdownApp();
  const second = await app.addPairedPlayer();
  app.services.session.connect(second.serverId);
  expect(app.noticeMessages).toEqual([
    'The sleep timer was turned off because you switched players.',
  ]);
});

describe('after the app was killed during the fade', () => {
  test('the next launch restores the volume of a paused player', async () => {
    const { app, player } = await startFadingApp();
    await app.restartApp(player.pause);
    await waitUntil(() => expect(listLevels(player)).toEqual([70, 35]));
  });

  test('a player that is still playing gets louder only when the user asks', async () => {
    const { app, player } = await startFadingApp();
    await app.restartApp();
    await waitUntil(app.getNotice);
    expect(player.getPlayback().volume).toBeLessThan(45);

    await app.pressNoticeAction();
    expect(player.getPlayback()).toMatchObject({ state: 'playing', volume: 70 });
  });

  test('a command in the background leaves the session suspended afterwards', async () => {
    const { app, player } = await startFadingApp({ platform: 'ios' });
    const { session } = await app.restartApp(() => app.device.lifecycle.setForeground(false));
    await waitForPromise(session.refreshStatus());
    await advanceTime(5000);
    const requestCount = player.requests.length;

    await advanceTime(5000);
    expect(player.requests).toHaveLength(requestCount);
    expect(app.getSessionState().state).toBe('suspended');
  });
});
