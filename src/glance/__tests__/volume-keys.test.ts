import times from 'lodash/times';

import { advanceSeconds, startGlanceApp } from './glance-app';

test.each([{ platform: 'android' }, { platform: 'ios' }, { profile: 'rhythmbox' }])(
  'ten quick presses make exactly 50 with %j',
  async (options) => {
    const { player, controls, getPhone } = await startGlanceApp(options);
    const { phoneVolume } = getPhone();
    player.setVolume(0);
    await advanceSeconds(10);
    times(10, () => controls.pressVolumeKey('up'));
    await advanceSeconds(5);
    expect(player.getPlayback().volume).toBe(50);
    expect(getPhone().phoneVolume).toBe(phoneVolume);
  },
);

test.each([
  ['up', 100],
  ['down', 0],
])('pressing %s stops at %d', async (direction, volume) => {
  const { player, controls } = await startGlanceApp();
  times(12, () => controls.pressVolumeKey(direction));
  await advanceSeconds(5);
  expect(player.getPlayback().volume).toBe(volume);
});

test.each([
  ['the setting is off', ({ services }) => services.settings.setSetting('volumeKeys', false)],
  ['the app is in the background', ({ device }) => device.lifecycle.setForeground(false)],
  ['the phone is offline', ({ device }) => device.network.setType('none')],
  ['the player is forgotten', ({ services, serverId }) => services.servers.forgetServer(serverId)],
])('the phone gets its keys back when %s', async (_, changeCondition) => {
  const app = await startGlanceApp();
  expect(app.getPhone().isCapturingVolumeKeys).toBe(true);
  changeCondition(app);
  await app.waitForPhone({ isCapturingVolumeKeys: false });
});
