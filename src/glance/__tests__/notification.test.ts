import { waitForPromise } from '@dev/testing/wait-until';

import { advanceSeconds, PLAIN_NOTIFICATION, startGlanceApp } from './glance-app';

test('shows the track with previous, pause and next', async () => {
  const { player, getPhone } = await startGlanceApp(PLAIN_NOTIFICATION);
  const { title, artist } = player.getPlayback().track;
  expect(getPhone().notification).toMatchObject({
    title,
    artist,
    buttons: [{ label: 'Previous' }, { label: 'Pause' }, { label: 'Next' }],
  });
});

test('follows a track change while the app is in the background', async () => {
  const { player, device, waitForPhone } = await startGlanceApp(PLAIN_NOTIFICATION);
  device.lifecycle.setForeground(false);
  player.endTrack();
  await waitForPhone({ notification: { title: player.getPlayback().title } });
});

test('pauses the player and then offers play', async () => {
  const { player, controls, getPhone } = await startGlanceApp(PLAIN_NOTIFICATION);
  await waitForPromise(controls.pressNotificationButton('pause'));
  expect(player.getPlayback().state).toBe('paused');
  expect(getPhone().notification.buttons[1].action).toBe('play');
});

test.each([
  ['stops playing', ({ player }) => player.stopPlayback()],
  ['quits', ({ player }) => player.stop()],
  ['is forgotten', ({ services, serverId }) => services.servers.forgetServer(serverId)],
])('goes away when the player %s', async (_, removePlayer) => {
  const app = await startGlanceApp(PLAIN_NOTIFICATION);
  await removePlayer(app);
  await app.waitForPhone({ notification: null });
});

describe.each([
  ['notification', PLAIN_NOTIFICATION],
  ['mediaSession', {}],
])('the %s of a paused player', (surface, options) => {
  async function startPaused() {
    const app = await startGlanceApp(options);
    app.player.pause();
    return app;
  }

  test('goes away when the idle timeout ends the status poll', async () => {
    const { device, getPhone } = await startPaused();
    device.lifecycle.setForeground(false);
    await advanceSeconds(595);
    expect(getPhone()[surface]).not.toBeNull();
    await advanceSeconds(10);
    expect(getPhone()[surface]).toBeNull();
  });

  test('goes away when the app is left after the idle timeout', async () => {
    const { device, getPhone, waitForPhone } = await startPaused();
    await advanceSeconds(605);
    expect(getPhone()[surface]).not.toBeNull();
    device.lifecycle.setForeground(false);
    await waitForPhone({ [surface]: null });
  });
});

test('is never shown together with the media notification', async () => {
  const { services, device, waitForPhone } = await startGlanceApp(PLAIN_NOTIFICATION);
  const overlaps = [];
  device.glance.store.subscribe((state) => {
    if (state.notification && state.mediaSession?.hasNotification) overlaps.push(state);
  });
  services.settings.setSetting('lockControls', true);
  await waitForPhone({ mediaSession: { hasNotification: true } });
  services.settings.setSetting('lockControls', false);
  await waitForPhone({ notification: expect.anything() });
  expect(overlaps).toEqual([]);
});

test('requests no permission at launch', async () => {
  const { getPhone } = await startGlanceApp({ settings: { lockControls: false } });
  expect(getPhone()).toMatchObject({ promptCount: 0, notification: null });
});

test('appears once the permission is granted in the system settings', async () => {
  const { device, waitForPhone } = await startGlanceApp({ settings: { lockControls: false } });
  device.lifecycle.setForeground(false);
  device.glance.store.setState({ hasNotificationPermission: true });
  device.lifecycle.setForeground(true);
  await waitForPhone({ notification: expect.anything() });
});
