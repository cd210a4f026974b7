import { denyLocalNetwork, setNetworkType } from './support/actions';
import { expect, test } from './support/fixtures';
import { getButton, getDialog, getHeading } from './support/locators';

const FAULTS = [
  {
    banner: 'Not on the home network',
    nextStep: 'Join your home network',
    applyFault: (page) => setNetworkType(page, 'cellular'),
  },
  {
    banner: 'The computer is asleep or the player is closed',
    nextStep: 'Open the player',
    applyFault: (_page, player) => player.stop(),
  },
];

async function launchConnectedApp(launchApp) {
  const player = await launchApp();
  await expect.poll(player.getHeldPollCount).toBe(1);
  return player;
}

for (const { banner, nextStep, applyFault } of FAULTS) {
  test(`the banner "${banner}" leads to its next step`, async ({ page, launchApp }) => {
    await applyFault(page, await launchConnectedApp(launchApp));
    await page.getByRole('button', { name: banner }).click();
    await expect(getHeading(page, nextStep)).toBeVisible();
  });
}

test('the empty screen leads to help for a refused permission', async ({ page, home }) => {
  await home.openApp();
  await denyLocalNetwork(page);
  await getButton(page, 'Connection help').click();
  await expect(getHeading(page, 'Allow local network access')).toBeVisible();
});

test('the shared report holds the results and no pairing GUID', async ({ page, launchApp }) => {
  const player = await launchApp({ path: '/connection-help' });
  let report = '';
  page.on('dialog', (dialog) => {
    report = dialog.message();
    void dialog.dismiss();
  });
  await page.getByRole('button', { name: 'Share report' }).click();
  await expect.poll(() => report).toContain('login: passed');
  expect(report.toUpperCase()).not.toContain(player.pairingGuid);
});

test('an unknown player at the saved address gets no GUID without consent', async ({
  page,
  home,
  launchApp,
}) => {
  const player = await launchConnectedApp(launchApp);
  await player.stop();
  const otherPlayer = await home.startPlayer({
    name: 'Other',
    profile: 'owntone',
    port: player.address.port,
  });
  await otherPlayer.stopAdvertising();
  await expect(getDialog(page, 'Is this your player?')).toBeVisible({
    timeout: 40_000,
  });
  await getButton(page, 'No').click();
  await expect(page.getByText('A different player is at this address')).toBeVisible();
  expect(otherPlayer.getRequests('/login')).toEqual([]);
});
