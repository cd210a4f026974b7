import { chooseAction, openScreen } from './support/actions';
import { expect, test } from './support/fixtures';
import { getButton, getHeading, getSlider } from './support/locators';

const getMiniPlayer = (page) => page.getByRole('region', { name: 'Mini player' });

async function chooseMenuAction(page, name) {
  await getButton(page, 'More actions').click();
  await chooseAction(page, name);
}

for (const [relation, name] of [
  ['Artist', 'The Paper Lanterns'],
  ['Album', 'Low Tide Almanac'],
]) {
  test(`the ${relation} link opens its screen`, async ({ page, launchApp }) => {
    await launchApp();
    await page.getByRole('link', { name: `${relation}: ${name}` }).click();
    await expect(getHeading(page, name).first()).toBeVisible();
  });
}

test('the menu leads to the album', async ({ page, launchApp }) => {
  await launchApp();
  await chooseMenuAction(page, 'Go to album');
  await expect(getHeading(page, 'Low Tide Almanac').first()).toBeVisible();
});

for (const name of ['Speakers', 'Up Next']) {
  test(`a shortcut opens ${name}`, async ({ page, launchApp }) => {
    await launchApp();
    await expect(getButton(page, 'Pause')).toBeVisible();
    await getButton(page, name).click();
    await expect(getHeading(page, name).first()).toBeVisible();
  });
}

test('Browse leads from an idle player to its albums', async ({ page, launchApp }) => {
  await launchApp({ profile: 'rhythmbox', album: null });
  await getButton(page, 'Browse').click();
  await expect(getHeading(page, 'Albums')).toBeVisible();
});

test('a tablet shows the next tracks and plays the one tapped @tablet', async ({
  page,
  launchApp,
}) => {
  const player = await launchApp();
  const [, title] = player.getQueueTitles();
  await page.getByRole('group', { name: 'Up Next' }).getByRole('button', { name: title }).click();
  await expect.poll(player.getPlayback).toMatchObject({ title });
});

test('the menu starts a mix from the loaded track', async ({ page, launchApp }) => {
  const player = await launchApp();
  const albumTitles = player.getQueueTitles();
  await chooseMenuAction(page, 'Start mix');
  await expect
    .poll(() => player.getQueueTitles().some((title) => !albumTitles.includes(title)))
    .toBe(true);
});

test('the sleep timer pauses at the end of the track and restores the volume', async ({
  page,
  launchApp,
}) => {
  const player = await launchApp();
  const { title, track, volume } = player.getPlayback();
  await chooseMenuAction(page, 'Sleep timer');
  await getButton(page, 'End of track').click();
  const timerButton = getButton(page, 'Sleep timer, Pauses at the end of the track');
  await expect(timerButton).toBeVisible();

  player.seek(track.durationMs - 5000);
  await expect(timerButton).toBeHidden();
  await expect.poll(player.getPlayback).toMatchObject({ state: 'paused', title, volume });
});

test('the sleep timer can be turned off', async ({ page, launchApp }) => {
  await launchApp();
  await chooseMenuAction(page, 'Sleep timer');
  await getButton(page, '15 minutes').click();
  const timerButton = page.getByRole('button', { name: /^Sleep timer, Pauses at \d+:\d\d/ });
  await timerButton.click();
  await getButton(page, 'Turn off timer').click();
  await expect(timerButton).toBeHidden();
});

test('the mini player controls playback from another screen', async ({ page, launchApp }) => {
  const player = await launchApp();
  const [nextTitle] = player.getQueueTitles();
  await openScreen(page, 'Settings');
  await getButton(getMiniPlayer(page), 'Next').click();
  await getButton(getMiniPlayer(page), 'Pause').click();
  await expect.poll(player.getPlayback).toMatchObject({ state: 'paused', title: nextTitle });
  await expect(getMiniPlayer(page)).toContainText(nextTitle);
});

test('a tap on the mini player leads to Now Playing', async ({ page, launchApp }) => {
  const player = await launchApp({ path: '/settings' });
  await getButton(page, `Now Playing: ${player.getPlayback().title}, The Paper Lanterns`).click();
  await expect(getSlider(page, 'Position')).toBeVisible();
  await expect(getMiniPlayer(page)).toBeHidden();
});

test('the mini player hides when the player stops', async ({ page, launchApp }) => {
  const player = await launchApp({ path: '/settings' });
  await expect(getMiniPlayer(page)).toBeVisible();
  player.stopPlayback();
  await expect(getMiniPlayer(page)).toBeHidden();
});
