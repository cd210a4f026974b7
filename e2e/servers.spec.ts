import range from 'lodash/range';

import { openScreen, readPairingCode, submitDialogText } from './support/actions';
import { expect, test } from './support/fixtures';
import { getButton, getDialog, getHeading, getVisibleText } from './support/locators';

async function submitAddress(page, typedText) {
  await getButton(page, 'Add by address').click();
  await submitDialogText(page, typedText);
}

test('acceptance 1: an empty start shows the empty state and Rescan', async ({ page, home }) => {
  await home.openApp();
  await expect(
    page.getByText(
      'No players found. Check Wi-Fi and that remote control is enabled on the computer.',
    ),
  ).toBeVisible();
  await expect(getButton(page, 'Rescan')).toBeVisible();
});

test('tapping a saved player connects and opens Now Playing', async ({ page, home }) => {
  const study = await home.startPlayer({ name: 'Study' });
  study.playAlbum('Low Tide Almanac');
  await home.openApp({ pairedPlayers: [study, await home.startPlayer()], path: '/servers' });
  await page.getByRole('button', { name: /^Study/ }).click();
  await expect(getHeading(page, study.getPlayback().title)).toBeVisible();
  expect(study.getSessionCount()).toBe(1);
});

test('a new name survives a restart', async ({ page, launchApp }) => {
  await launchApp({ path: '/servers' });
  await page.getByRole('button', { name: /^Living Room iMac/ }).click({ delay: 1000 });
  await getButton(page, 'Rename').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('  Zoë’s Mac ');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Zoë’s Mac, Connected')).toBeVisible();
  await page.reload();
  await expect(getButton(page, 'Zoë’s Mac, Connected')).toBeVisible();
});

test('forgetting a player deletes its pairing GUID', async ({ page, launchApp }) => {
  const player = await launchApp({ path: '/servers' });
  await getButton(page, 'More actions for Living Room iMac').click();
  await getButton(page, 'Forget').click();
  await getButton(getDialog(page, 'Forget Living Room iMac?'), 'Forget').click();
  await expect(getButton(page, 'Living Room iMac, Tap to pair')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(player.pairingGuid);
});

test('a player that is not advertised pairs by its typed address', async ({ page, home }) => {
  const player = await home.startPlayer({ isPaired: false });
  await player.stopAdvertising();
  await home.openApp();
  await submitAddress(page, ` HTTP://127.0.0.1:${player.address.port}/ `);
  await player.enterPairingCode(await readPairingCode(page));
  await expect.poll(player.getSessionCount).toBe(1);
});

test('an invalid address names the cause and keeps the text', async ({ page, home }) => {
  await home.openApp();
  await submitAddress(page, '127.0.0.1:99999');
  await expect(page.getByText('The port must be a number from 1 to 65535.')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Address' })).toHaveValue('127.0.0.1:99999');
});

test('the eleventh pairing asks which player to forget', async ({ page, home }) => {
  const pairedPlayers = await Promise.all(
    range(10).map((index) => home.startPlayer({ name: `Room ${index}` })),
  );
  const newPlayer = await home.startPlayer({ name: 'Garden', isPaired: false });
  await home.openApp({ pairedPlayers, path: '/servers' });
  await getButton(page, 'Garden, Tap to pair').click();
  await newPlayer.enterPairingCode(await readPairingCode(page));
  await getButton(page, 'Choose one to forget').click();
  await getButton(page, 'Room 3').click();
  await expect.poll(newPlayer.getSessionCount).toBe(1);
  await openScreen(page, 'Players');
  await expect(getButton(page, 'Room 3, Tap to pair')).toBeVisible();
});

test('an unknown link leads to Now Playing', async ({ page, launchApp }) => {
  const player = await launchApp({ path: '/now-playing' });
  await expect(getHeading(page, player.getPlayback().title)).toBeVisible();
});

test('About says that the phone plays no audio', async ({ page, home }) => {
  await home.openApp();
  await openScreen(page, 'Settings');
  await getButton(page, 'About').click();
  await expect(getVisibleText(page, 'Divan doesn’t play audio on this device.')).toBeVisible();
});
