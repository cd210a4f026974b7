import { PROFILE_NAMES } from '@dev/fake-player/profiles/profiles';

import { advanceSeconds, startGlanceApp } from './glance-app';

async function startCallApp(options = {}) {
  const app = await startGlanceApp({
    settings: { pauseOnCall: true },
    phone: { hasPhonePermission: true },
    ...options,
  });
  app.device.lifecycle.setForeground(false);

  /** Resolves to the player's play state once the app has had time to react. */
  async function changeCallState(callState) {
    app.controls.setCallState(callState);
    await advanceSeconds(8);
    return app.player.getPlayback().state;
  }
  return Object.assign(app, { changeCallState });
}

test.each(PROFILE_NAMES)('pauses for a call and resumes afterwards on %s', async (profile) => {
  const { changeCallState } = await startCallApp({ profile });
  expect(await changeCallState('ringing')).toBe('paused');
  expect(await changeCallState('offHook')).toBe('paused');
  expect(await changeCallState('idle')).toBe('playing');
});

test('stays paused through a waiting call', async () => {
  const { changeCallState } = await startCallApp();
  for (const callState of ['ringing', 'offHook', 'ringing', 'offHook']) {
    expect(await changeCallState(callState)).toBe('paused');
  }
  expect(await changeCallState('idle')).toBe('playing');
});

test('resumes after a call that outlasts the idle timeout', async () => {
  const { changeCallState } = await startCallApp();
  expect(await changeCallState('offHook')).toBe('paused');
  await advanceSeconds(20 * 60);
  expect(await changeCallState('idle')).toBe('playing');
});

test('resumes after a call that ends before the pause is confirmed', async () => {
  const { controls, changeCallState } = await startCallApp();
  controls.setCallState('ringing');
  expect(await changeCallState('idle')).toBe('playing');
});

test.each([
  ['before', 60],
  ['during', 20],
])('stays paused for the sleep timer when the call comes %s its fade', async (_name, seconds) => {
  const { player, services, changeCallState } = await startCallApp();
  services.sleepCountdown.startCountdown({ type: 'time', pauseAtMs: Date.now() + seconds * 1000 });
  await advanceSeconds(5);
  await changeCallState('offHook');
  await advanceSeconds(seconds);
  await changeCallState('idle');
  expect(player.getPlayback()).toMatchObject({ state: 'paused', volume: 50 });
});

test('takes no audio focus when it resumes', async () => {
  const { changeCallState, getPhone } = await startCallApp();
  await changeCallState('ringing');
  await changeCallState('idle');
  expect(getPhone().hasAudioFocus).toBe(false);
});

test('does not start a player that was paused before the call', async () => {
  const { player, changeCallState } = await startCallApp();
  player.pause();
  await changeCallState('ringing');
  expect(await changeCallState('idle')).toBe('paused');
});

test.each([
  ['seeks', ({ player }) => player.seek(90_000)],
  ['pauses again from this phone', ({ services }) => void services.playback.pause()],
  ['turns the setting off', ({ services }) => services.settings.setSetting('pauseOnCall', false)],
  [
    'resumes and pauses at the computer',
    async ({ player }) => {
      player.resume();
      await advanceSeconds(1);
      player.pause();
    },
  ],
])('does not resume when someone %s during the call', async (_, touchPlayback) => {
  const app = await startCallApp();
  await app.changeCallState('offHook');
  await touchPlayback(app);
  expect(await app.changeCallState('idle')).toBe('paused');
});

test('does not resume when the end of the call is reported after a suspension', async () => {
  const { device, changeCallState } = await startCallApp();
  await changeCallState('offHook');
  device.network.setType('cellular');
  await advanceSeconds(3600);
  device.network.setType('wifi');
  device.lifecycle.setForeground(true);
  expect(await changeCallState('idle')).toBe('paused');
});

test('ignores calls by default', async () => {
  const { changeCallState } = await startCallApp({ settings: {} });
  expect(await changeCallState('ringing')).toBe('playing');
});

test.each([true, false])('turning it on ends as %p, like the permission', async (isGranted) => {
  const { services } = await startGlanceApp({ phone: { refusesPrompts: !isGranted } });
  expect(await services.glance.permissions.enableSetting('pauseOnCall')).toBe(isGranted);
  expect(services.settings.store.getState().pauseOnCall).toBe(isGranted);
});

test('turns itself off when the permission has been revoked', async () => {
  const { services } = await startCallApp({ phone: { hasPhonePermission: false } });
  expect(services.settings.store.getState().pauseOnCall).toBe(false);
});
