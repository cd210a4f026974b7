import { refusePermissionPrompts, runPhoneControl } from './support/actions';
import { expect, test } from './support/fixtures';
import { getButton, getDialog, getSwitch } from './support/locators';

function getPhoneState(page) {
  return page.evaluate(() => window.divanPreview.device.glance.store.getState());
}

function waitForPhone(page, expected) {
  return expect.poll(() => getPhoneState(page)).toMatchObject(expected);
}

test('acceptance 8: the volume-up key raises the player from 50 to 55', async ({ page, home }) => {
  const player = await home.startPlayer();
  player.playAlbum('Low Tide Almanac');
  player.setVolume(50);
  await home.openApp({ pairedPlayers: [player] });
  await waitForPhone(page, { isCapturingVolumeKeys: true });
  const { phoneVolume } = await getPhoneState(page);

  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 30_000);
  await runPhoneControl(page, 'pressVolumeKey', 'up');

  const overlay = page.getByRole('status', { name: 'Player volume 55' });
  await expect(overlay).toBeVisible();
  await page.clock.resume();
  await expect.poll(() => player.getPlayback().volume).toBe(55);
  await expect(overlay).toBeHidden();
  expect(await getPhoneState(page)).toMatchObject({ phoneVolume });
});

test('acceptance 9: a call pauses the song, and its end resumes it', async ({
  page,
  launchApp,
}) => {
  const player = await launchApp({ path: '/settings' });
  await waitForPhone(page, { mediaSession: { isPlaying: true }, promptCount: 0 });
  await getSwitch(page, 'Pause on call').click();
  await expect(getSwitch(page, 'Pause on call')).toBeChecked();

  await runPhoneControl(page, 'setCallState', 'ringing');
  await expect.poll(() => player.getPlayback().state).toBe('paused');

  await runPhoneControl(page, 'setCallState', 'offHook');
  await runPhoneControl(page, 'setCallState', 'idle');
  await expect.poll(() => player.getPlayback().state).toBe('playing');
});

test('a refused phone permission leaves the switch off and says why', async ({
  page,
  launchApp,
}) => {
  await launchApp({ path: '/settings' });
  await refusePermissionPrompts(page);

  await getSwitch(page, 'Pause on call').click();

  await expect(page.getByText('Pause on call needs the Phone permission.')).toBeVisible();
  await getButton(page, 'OK').click();
  await expect(getSwitch(page, 'Pause on call')).not.toBeChecked();
});

test('the notification permission is requested when it is first needed', async ({
  page,
  launchApp,
}) => {
  const player = await launchApp({ path: '/settings' });
  await getSwitch(page, 'Lock-screen controls').click();
  await expect(page.getByText('Show controls in a notification?')).toBeVisible();
  await waitForPhone(page, { mediaSession: null, promptCount: 0 });

  await getButton(page, 'Continue').click();

  await waitForPhone(page, { notification: { title: player.getPlayback().title } });
  await expect(getSwitch(page, 'Notification')).toBeChecked();
});

test('declining the notification prompt turns the notification off', async ({
  page,
  launchApp,
}) => {
  await launchApp({ path: '/settings', settings: { lockControls: false } });

  await getButton(page, 'No thanks').click();

  await expect(getDialog(page)).toBeHidden();
  await expect(getSwitch(page, 'Notification')).not.toBeChecked();
  expect(await getPhoneState(page)).toMatchObject({ promptCount: 0, notification: null });
});
