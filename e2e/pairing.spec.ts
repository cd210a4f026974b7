import { readPairingCode } from './support/actions';
import { expect, test } from './support/fixtures';
import { getButton, getHeading } from './support/locators';

async function openPairing(page, home, playerOptions = {}) {
  const player = await home.startPlayer({ isPaired: false, ...playerOptions });
  player.playAlbum('Low Tide Almanac');
  await home.openApp();
  await getButton(page, 'Living Room iMac, Tap to pair').click();
  return { player, code: await readPairingCode(page) };
}

function expectNowPlaying(page, player) {
  return expect(getHeading(page, player.getPlayback().title)).toBeVisible();
}

test('acceptance 2: typing the code saves the player and opens Now Playing', async ({
  page,
  home,
}) => {
  const { player, code } = await openPairing(page, home);
  await player.enterPairingCode(code);
  await expectNowPlaying(page, player);
  expect(player.getPairedGuids()).toHaveLength(1);

  await page.reload();
  await expect.poll(() => player.getRequests('/login')).toHaveLength(2);
  await expectNowPlaying(page, player);
});

for (const [status, reason] of [
  [401, 'Pairing revoked'],
  [403, 'Pairing revoked'],
  [503, 'Login refused'],
]) {
  test(`acceptance 3: a login refused with ${status} returns to Pairing`, async ({
    page,
    home,
  }) => {
    const player = await home.startPlayer();
    player.playAlbum('Low Tide Almanac');
    player.revokePairings({ status });
    await home.openApp({ pairedPlayers: [player] });
    await expect(getHeading(page, reason)).toBeVisible();

    await player.enterPairingCode(await readPairingCode(page));
    await expectNowPlaying(page, player);
    expect(player.getSessionCount()).toBe(1);
  });
}

test('a pairing survives logins that are refused for a while', async ({ page, home }) => {
  const player = await home.startPlayer();
  player.playAlbum('Low Tide Almanac');
  const removeFault = player.faults.replaceReply('/login', { status: 503 });
  await home.openApp({ pairedPlayers: [player] });
  await expect(getHeading(page, 'Login refused')).toBeVisible();
  removeFault();
  await getButton(page, 'Try again').click();
  await expectNowPlaying(page, player);
});

test('a wrong code says so and the right one still pairs', async ({ page, home }) => {
  const { player, code } = await openPairing(page, home, { profile: 'owntone' });
  await player.enterPairingCode(code === '0000' ? '1111' : '0000');
  await expect(page.getByText('That wasn’t the right code.')).toBeVisible();
  await expect(async () => {
    await player.enterPairingCode(code);
    expect(player.getPairedGuids()).toHaveLength(1);
  }).toPass();
  await expectNowPlaying(page, player);
});

test('the instructions are those of the tapped kind of player', async ({ page, home }) => {
  await openPairing(page, home, { profile: 'rhythmbox' });
  await expect(page.getByText('In Rhythmbox’s side pane')).toBeVisible();
});

test('Music pairs from the empty screen before it advertises', async ({ page, home }) => {
  const player = await home.startPlayer({ profile: 'music', isPaired: false });
  await home.openApp();
  await getButton(page, 'Pair').click();
  await player.enterPairingCode(await readPairingCode(page));
  await expect.poll(player.getSessionCount).toBe(1);
});

test('after 120 s Retry starts a new attempt', async ({ page, home }) => {
  await page.clock.install();
  const { player } = await openPairing(page, home);
  await page.clock.fastForward(120_000);
  await expect(page.getByText('The code expired')).toBeVisible();
  await getButton(page, 'Retry').click();
  await player.enterPairingCode(await readPairingCode(page));
  await expectNowPlaying(page, player);
});

test('leaving Pairing withdraws the advertisement', async ({ page, home }) => {
  await openPairing(page, home);
  expect(home.discovery.getServices('touch-remote')).toHaveLength(1);
  await getButton(page, 'Back').click();
  await expect.poll(() => home.discovery.getServices('touch-remote')).toEqual([]);
});
