import fc from 'fast-check';

import { PROFILE_NAMES } from '@dev/fake-player/profiles/profiles';
import { getFuzzOptions } from '@dev/testing/fuzz-options';
import { startSimulatedApp } from '@dev/testing/test-app';
import { runCleanups } from '@dev/testing/test-cleanup';
import { waitForPromise } from '@dev/testing/wait-until';

const VOLUME_CAP = 60;
const SPEAKERS = [
  { name: 'Computer', isActive: true, level: 50 },
  { name: 'Kitchen', isActive: true, level: 25 },
];
/** Longer than a sleep timer's wait for a paused track and the service's idle timeout together. */
const SETTLE_DURATION_MS = 45 * 60_000;

/** None of these is awaited, so each overlaps with the steps that follow. */
const ACTIONS = {
  togglePlayback: ({ services }) => services.playback.togglePlayback(),
  skipTrack: ({ services }) => services.playback.skipToNext(),
  raiseVolume: ({ services }) => services.speakers.setMasterVolume(100),
  muteVolume: ({ services }) => services.speakers.setMuted(true),
  unmuteVolume: ({ services }) => services.speakers.setMuted(false),
  pressVolumeKey: ({ device }) => device.glance.controls.pressVolumeKey('up'),
  saveScene: ({ services }) => services.speakers.saveScene('Dinner'),
  recallScenes: ({ services: { speakers } }) =>
    Promise.all(speakers.store.getState().scenes.map(speakers.recallScene)),
  deleteScenes: ({ services: { speakers } }) =>
    speakers.store.getState().scenes.forEach(speakers.deleteScene),
  clearQueue: ({ services }) => services.queue.clearQueue(),
  pressNoticeAction: ({ getNotice }) => getNotice()?.action?.onPress(),
  startTimedSleep: ({ services }) =>
    services.sleepCountdown.startCountdown({ type: 'time', pauseAtMs: Date.now() + 20_000 }),
  startTrackSleep: ({ services }) => services.sleepCountdown.startCountdown({ type: 'endOfTrack' }),
  cancelSleep: ({ services }) => services.sleepCountdown.cancelCountdown(),
  startCall: ({ device }) => device.glance.controls.setCallState('ringing'),
  endCall: ({ device }) => device.glance.controls.setCallState('idle'),
  selectFirstServer: ({ services, serverId }) => services.session.connect(serverId),
  selectSecondServer: ({ services }, second) => services.session.connect(second.serverId),
  forgetSecondServer: ({ services }, second) => services.servers.forgetServer(second.serverId),
  restartPlayer: ({ player }) => player.restart(),
  dropReply: ({ player }) => player.faults.dropReply('', { times: 1 }),
  loseNetwork: ({ device }) => device.network.setType('none'),
  joinNetwork: ({ device }) => device.network.setType('wifi'),
  enterBackground: ({ device }) => device.lifecycle.setForeground(false),
  enterForeground: ({ device }) => device.lifecycle.setForeground(true),
};

const steps = fc.array(
  fc.record({
    action: fc.constantFrom(...Object.keys(ACTIONS)),
    pauseMs: fc.constantFrom(0, 10, 30, 70, 500, 2500, 12_000),
  }),
  { minLength: 1, maxLength: 30, size: 'max' },
);

/** Runs the steps, then pauses both players and leaves the app in the background. */
async function runSimulation(profile, stepList) {
  const app = await startSimulatedApp({ profile, speakers: SPEAKERS });
  const { device, player, services } = app;
  const second = await app.addPairedPlayer();
  const players = [player, second.player];
  for (const { playAlbum } of players) playAlbum('Low Tide Almanac');
  device.glance.store.setState({ hasPhonePermission: true });
  services.settings.setSetting('pauseOnCall', true);
  await waitForPromise(services.speakers.refreshSpeakers());
  const [computer] = services.speakers.store.getState().speakers;
  await waitForPromise(services.speakers.setVolumeCap(computer.id, VOLUME_CAP));

  const results = [];
  for (const { action, pauseMs } of stepList) {
    results.push(ACTIONS[action](app, second));
    await jest.advanceTimersByTimeAsync(pauseMs);
  }
  await waitForPromise(Promise.all(results));
  ACTIONS.endCall(app);
  await jest.advanceTimersByTimeAsync(15_000);
  for (const { pause } of players) pause();
  ACTIONS.forgetSecondServer(app, second);
  ACTIONS.enterBackground(app);
  await jest.advanceTimersByTimeAsync(SETTLE_DURATION_MS);
  return { ...app, second };
}

function expectCapHeld({ player }) {
  const levels = player.speakerLog.map(([computer]) => computer.level);
  expect(Math.max(0, ...levels)).toBeLessThanOrEqual(VOLUME_CAP);
}

function expectResourcesReleased({ device, second }) {
  expect({
    service: device.glance.store.getState().foregroundService,
    socketCount: device.sockets.getConnectionCount(),
    timerCount: jest.getTimerCount(),
    forgottenKeys: [...device.storage.entries.keys()].filter((key) =>
      key.includes(second.serverId),
    ),
  }).toEqual({ service: null, socketCount: 0, timerCount: 0, forgottenKeys: [] });
}

it('holds its invariants, however the features overlap', async () => {
  const property = fc.asyncProperty(fc.constantFrom(...PROFILE_NAMES), steps, async (...inputs) => {
    const result = await runSimulation(...inputs);
    expect(result.player.violations.splice(0)).toEqual([]);
    expect(result.noticeMessages).not.toContain('Something went wrong.');
    expectCapHeld(result);
    expectResourcesReleased(result);
  });
  await fc.assert(property.afterEach(runCleanups), getFuzzOptions(40));
});
