import { PROFILE_NAMES } from '@dev/fake-player/profiles/profiles';
import { waitForPromise } from '@dev/testing/wait-until';

import { advanceSeconds, PLAIN_NOTIFICATION, startGlanceApp } from './glance-app';

test.each(PROFILE_NAMES)('the notification skips exactly one track on %s', async (profile) => {
  const app = await startGlanceApp({ ...PLAIN_NOTIFICATION, profile });
  const [nextTitle] = app.player.getQueueTitles();
  await app.restartHeadless();
  await waitForPromise(app.controls.pressNotificationButton('next'));
  expect(app.getPhone().notification.title).toBe(nextTitle);
  await advanceSeconds(20);
  expect(app.player.getPlayback().title).toBe(nextTitle);
});

test('a stale pause button does not start a paused player', async () => {
  const { player, controls, restartHeadless, getPhone } = await startGlanceApp(PLAIN_NOTIFICATION);
  await restartHeadless(player.pause);
  await waitForPromise(controls.pressNotificationButton('pause'));
  expect(player.getPlayback().state).toBe('paused');
  expect(getPhone().notification.buttons[1].action).toBe('play');
});

test('the notification stays in place while its command starts the app', async () => {
  const { device, controls, restartHeadless } = await startGlanceApp(PLAIN_NOTIFICATION);
  await restartHeadless();
  const hideNotification = jest.spyOn(device.glance.android.notification, 'hide');
  await waitForPromise(controls.pressNotificationButton('next'));
  expect(hideNotification).not.toHaveBeenCalled();
});

test('a widget command goes through when the service is refused', async () => {
  const app = await startGlanceApp({ phone: { hasWidget: true, refusesBackgroundStart: true } });
  await app.restartHeadless();
  await waitForPromise(app.controls.pressWidgetButton('pause'));
  expect(app.player.getPlayback().state).toBe('paused');
  expect(app.getPhone().foregroundService).toBeNull();
  await app.waitForSession({ state: 'suspended' });
});

test('play on a widget brings back the lock screen, service and audio focus', async () => {
  const app = await startGlanceApp({ phone: { hasWidget: true, refusesBackgroundStart: false } });
  await waitForPromise(app.controls.pressWidgetButton('pause'));
  await app.restartHeadless();
  await waitForPromise(app.controls.pressWidgetButton('play'));
  expect(app.getPhone()).toMatchObject({
    mediaSession: { isPlaying: true },
    foregroundService: expect.anything(),
    hasAudioFocus: true,
  });
});

test('a widget resumes playback after the service has stopped', async () => {
  const { player, device, controls, getSessionState } = await startGlanceApp({
    phone: { hasWidget: true },
  });
  device.lifecycle.setForeground(false);
  player.pause();
  await advanceSeconds(3600);
  expect(getSessionState().state).toBe('suspended');
  await waitForPromise(controls.pressWidgetButton('play'));
  expect(player.getPlayback().state).toBe('playing');
});

test('a periodic widget update draws the new track and posts no notification', async () => {
  const app = await startGlanceApp({ phone: { hasWidget: true } });
  await app.restartHeadless(app.player.endTrack);
  await waitForPromise(app.controls.pressWidgetButton('refresh'));
  expect(app.getPhone()).toMatchObject({
    widget: { title: app.player.getPlayback().title },
    mediaSession: null,
  });
});

describe.each(['cut', 'silent'])('over a %s link', (linkState) => {
  async function pressPauseWhileUnreachable() {
    const phone = { ...PLAIN_NOTIFICATION.phone, hasWidget: true };
    const app = await startGlanceApp({ ...PLAIN_NOTIFICATION, phone });
    await app.restartHeadless(() => app.device.sockets.setLinkState(linkState));
    await waitForPromise(app.controls.pressNotificationButton('pause'));
    return app;
  }

  test('the surfaces show that the player is gone', async () => {
    const { getPhone } = await pressPauseWhileUnreachable();
    expect(getPhone()).toMatchObject({ notification: null, widget: { title: 'Not connected' } });
  });

  test('the command is not sent later', async () => {
    const { player, device, waitForSession } = await pressPauseWhileUnreachable();
    device.sockets.setLinkState('up');
    device.lifecycle.setForeground(true);
    await waitForSession({ state: 'connected' });
    await advanceSeconds(5);
    expect(player.getPlayback().state).toBe('playing');
  });
});
