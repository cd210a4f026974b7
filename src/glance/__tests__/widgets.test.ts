import { waitForPromise } from '@dev/testing/wait-until';

import { advanceSeconds, startGlanceApp } from './glance-app';

const WIDGET_ONLY = { settings: { lockControls: false }, phone: { hasWidget: true } };

test('a new widget shows the track and its artwork', async () => {
  const { player, controls, getPhone } = await startGlanceApp({ settings: WIDGET_ONLY.settings });
  await waitForPromise(controls.addWidget());
  expect(getPhone().widget).toMatchObject({
    title: player.getPlayback().title,
    artworkUri: expect.stringMatching(/^data:image/),
  });
});

test('a second widget is drawn although the content is unchanged', async () => {
  const { controls, getPhone } = await startGlanceApp(WIDGET_ONLY);
  await waitForPromise(controls.addWidget());
  expect(getPhone().widget).toMatchObject({ type: 'track' });
});

test('follows a track change while the app is in the background', async () => {
  const { player, device, waitForPhone } = await startGlanceApp(WIDGET_ONLY);
  device.lifecycle.setForeground(false);
  player.endTrack();
  await waitForPhone({ widget: { title: player.getPlayback().title } });
});

test('pauses the player', async () => {
  const { player, controls } = await startGlanceApp(WIDGET_ONLY);
  await waitForPromise(controls.pressWidgetButton('pause'));
  expect(player.getPlayback().state).toBe('paused');
});

test('follows the theme setting', async () => {
  const { services, waitForPhone } = await startGlanceApp(WIDGET_ONLY);
  services.settings.setSetting('theme', 'dark');
  await waitForPhone({ widget: { theme: 'dark' } });
});

test('says that nothing is playing', async () => {
  const { player, waitForPhone } = await startGlanceApp(WIDGET_ONLY);
  player.stopPlayback();
  await waitForPhone({ widget: { type: 'message', title: 'Nothing playing' } });
});

test('says that it is not connected without Wi-Fi', async () => {
  const { device, waitForPhone } = await startGlanceApp(WIDGET_ONLY);
  device.network.setType('cellular');
  await waitForPhone({ widget: { type: 'message', title: 'Not connected' } });
});

test('reconnects on Refresh after the phone has come home', async () => {
  const { device, controls, getPhone } = await startGlanceApp(WIDGET_ONLY);
  device.lifecycle.setForeground(false);
  device.network.setType('cellular');
  await advanceSeconds(120);
  device.network.setType('wifi');
  await waitForPromise(controls.pressWidgetButton('refresh'));
  expect(getPhone().widget.type).toBe('track');
});

test('asks to pair on an empty phone', async () => {
  const { getPhone } = await startGlanceApp({ ...WIDGET_ONLY, isPaired: false });
  expect(getPhone().widget.subtitle).toBe('Open Divan to pair');
});
