import { advanceSeconds, startGlanceApp } from './glance-app';

async function startInBackground(options) {
  const app = await startGlanceApp(options);
  app.device.lifecycle.setForeground(false);
  return app;
}

test('keeps the session connected for as long as music plays', async () => {
  const { getPhone, getSessionState } = await startInBackground();
  await advanceSeconds(10 * 60);
  expect(getPhone().foregroundService).not.toBeNull();
  expect(getSessionState().state).toBe('connected');
});

test('stops, with every socket, after ten idle minutes', async () => {
  const { player, device, getPhone } = await startInBackground();
  player.pause();
  await advanceSeconds(595);
  expect(getPhone().foregroundService).not.toBeNull();
  await advanceSeconds(10);
  expect(getPhone().foregroundService).toBeNull();
  expect(device.sockets.getConnectionCount()).toBe(0);
});

test('stops although the media session rejects its updates', async () => {
  const { player, device, getPhone } = await startInBackground();
  jest.spyOn(device.glance.android.mediaSession, 'update').mockRejectedValue(new Error('Failed'));
  player.pause();
  await advanceSeconds(605);
  expect(getPhone().foregroundService).toBeNull();
});

test.each([
  ['the widget lookup', ({ widgets }) => jest.spyOn(widgets, 'hasPlacedWidget')],
  ['a permission check', ({ notification }) => jest.spyOn(notification.permission, 'isGranted')],
  [
    'the release of audio focus',
    ({ mediaSession }) => jest.spyOn(mediaSession, 'abandonAudioFocus'),
  ],
])('starts although %s rejects', async (_name, spyOnCall) => {
  const app = await startGlanceApp({ settings: { lockControls: false, watchBridge: true } });
  spyOnCall(app.device.glance.android).mockRejectedValue(new Error('Failed'));
  await app.restartApp();
  await advanceSeconds(3);
  expect(app.getPhone().foregroundService).not.toBeNull();
});

test('restarts the idle timeout when playback resumes', async () => {
  const { player, getPhone } = await startInBackground();
  player.pause();
  await advanceSeconds(590);
  player.resume();
  await advanceSeconds(5);
  player.pause();
  await advanceSeconds(590);
  expect(getPhone().foregroundService).not.toBeNull();
});

test('stops a minute after the phone leaves the home network', async () => {
  const { device, getPhone, getSessionState } = await startInBackground();
  device.network.setType('cellular');
  await advanceSeconds(55);
  expect(getPhone().foregroundService.title).toMatch(/^Reconnecting to /);
  await advanceSeconds(10);
  expect(getPhone().foregroundService).toBeNull();
  expect(getSessionState().state).toBe('suspended');
});

test('brings the controls back after a short outage', async () => {
  const { device, waitForPhone } = await startInBackground();
  device.network.setType('none');
  await waitForPhone({ mediaSession: null });
  await advanceSeconds(30);
  device.network.setType('wifi');
  await waitForPhone({ mediaSession: { isPlaying: true } });
});

test('does not run when nothing outside the app needs the status', async () => {
  const { getPhone, waitForSession } = await startInBackground({
    settings: { lockControls: false },
  });
  await waitForSession({ state: 'suspended' });
  expect(getPhone().foregroundService).toBeNull();
});

test('runs for a sleep timer alone, until it has finished', async () => {
  const { services, device, getPhone, waitForPhone } = await startGlanceApp({
    settings: { lockControls: false },
  });
  services.sleepCountdown.startCountdown({ type: 'time', pauseAtMs: Date.now() + 600_000 });
  await waitForPhone({ foregroundService: expect.anything() });
  device.lifecycle.setForeground(false);
  await advanceSeconds(595);
  expect(getPhone().foregroundService).not.toBeNull();
  await advanceSeconds(30);
  expect(getPhone().foregroundService).toBeNull();
});
