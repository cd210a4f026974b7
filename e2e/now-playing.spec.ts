import { SCREEN_SIZES } from '@dev/preview/screen-sizes';

import { dragPointer, getPoint, setNetworkType } from './support/actions';
import { expect, test } from './support/fixtures';
import { getButton, getHeading, getRadio, getSlider, getSwitch } from './support/locators';

const getSeekBar = (page) => getSlider(page, 'Position');

test('acceptance 4: the play/pause button pauses the player and changes state', async ({
  page,
  launchApp,
}) => {
  const player = await launchApp();
  await getButton(page, 'Pause').click();
  await expect.poll(() => player.getPlayback().state, { timeout: 1000 }).toBe('paused');
  await expect(getButton(page, 'Play')).toHaveAttribute('aria-busy', 'false');

  await getButton(page, 'Play').click();
  await expect.poll(player.getPlayback).toMatchObject({ state: 'playing' });
  await expect(getButton(page, 'Pause')).toBeVisible();
});

test('acceptance 5: dragging the seek bar to half seeks to half', async ({ page, launchApp }) => {
  const player = await launchApp();
  const seekBar = getSeekBar(page);
  await dragPointer(page, await getPoint(seekBar, 0.02), await getPoint(seekBar, 0.5));

  const halfMs = player.getPlayback().track.durationMs / 2;
  await expect.poll(() => Math.abs(player.getPlayback().positionMs - halfMs)).toBeLessThan(2000);
  expect(player.getRequests('dacp.playingtime=')).toHaveLength(1);
});

for (const networkType of ['wifi', 'ethernet']) {
  test(`acceptance 10: losing ${networkType} disables the controls until it is back`, async ({
    page,
    launchApp,
  }) => {
    const player = await launchApp();
    const banner = page.getByText('Not on the home network');
    const controls = [
      ...['Pause', 'Next', 'Previous', 'Repeat: off'].map((name) => getButton(page, name)),
      ...['Shuffle', 'Visualizer', 'Mute'].map((name) => getSwitch(page, name)),
      getRadio(page, '3 stars'),
      getSlider(page, 'Volume'),
      getSeekBar(page),
    ];
    await expect(page.getByText('Playing on Living Room iMac')).toBeVisible();
    await setNetworkType(page, networkType);

    await setNetworkType(page, 'none');
    await expect(banner).toBeVisible();
    for (const control of controls) await expect(control).toBeDisabled();

    player.skipToNext();
    await setNetworkType(page, networkType);
    await expect(banner).toBeHidden();
    await expect(getHeading(page, player.getPlayback().title)).toBeVisible();
    await getButton(page, 'Pause').click();
    await expect.poll(player.getPlayback).toMatchObject({ state: 'paused' });
  });
}

test('the elapsed time advances while playing', async ({ page, launchApp }) => {
  const player = await launchApp();
  await expect(getSeekBar(page)).toBeVisible();
  player.seek(60_000);
  const getElapsedSeconds = async () =>
    Number(await getSeekBar(page).getAttribute('aria-valuenow'));
  await expect.poll(getElapsedSeconds).toBeGreaterThan(61);
});

test('a drag is dropped when the track changes under the finger', async ({ page, launchApp }) => {
  const player = await launchApp();
  const { x, y } = await getPoint(getSeekBar(page), 0.8);
  await page.mouse.down();
  await page.mouse.move(x, y, { steps: 10 });
  player.endTrack();
  await expect(getHeading(page, player.getPlayback().title)).toBeVisible();
  await page.mouse.up();

  await getButton(page, 'Pause').click();
  await expect.poll(player.getPlayback).toMatchObject({ state: 'paused' });
  expect(player.getRequests('dacp.playingtime=')).toEqual([]);
});

test('Next and Previous change the track', async ({ page, launchApp }) => {
  const player = await launchApp();
  player.pause();
  const firstTitle = player.getPlayback().title;
  const [secondTitle] = player.getQueueTitles();
  await getButton(page, 'Next').click();
  await expect(getHeading(page, secondTitle)).toBeVisible();
  await getButton(page, 'Previous').click();
  await expect.poll(player.getPlayback).toMatchObject({ title: firstTitle });
});

test('the toggles set shuffle, repeat and the visualizer', async ({ page, launchApp }) => {
  const player = await launchApp();
  await getSwitch(page, 'Shuffle').check();
  await getSwitch(page, 'Visualizer').check();
  await getButton(page, 'Repeat: off').click();
  await getButton(page, 'Repeat: all').click();
  await expect(getButton(page, 'Repeat: this track')).toBeVisible();
  await expect
    .poll(player.getPlayback)
    .toMatchObject({ shuffle: true, visualizer: true, repeat: 'one' });
});

test('a star rates the track, and the same star clears the rating', async ({ page, launchApp }) => {
  const player = await launchApp();
  const { title } = player.getPlayback();
  player.setRating(title, 40);
  await expect(getRadio(page, '2 stars')).toBeChecked();
  const fourthStar = getRadio(page, '4 stars');

  await fourthStar.click();
  await expect.poll(() => player.getRating(title)).toBe(80);
  await fourthStar.click();
  await expect.poll(() => player.getRating(title)).toBe(0);
  await expect(fourthStar).not.toBeChecked();
});

test('a refused pause is pending, then rolls back with a message', async ({ page, launchApp }) => {
  const player = await launchApp();
  const releasePause = player.faults.stall('/pause');
  player.faults.replaceReply('/pause', { status: 500 });
  await getButton(page, 'Pause').click();
  await expect(getButton(page, 'Play')).toHaveAttribute('aria-busy', 'true');

  releasePause();
  await expect(page.getByRole('alert')).toHaveText('The player couldn’t do that.');
  await expect(getButton(page, 'Pause')).toBeVisible();
});

test('Play starts music on an idle Rhythmbox', async ({ page, launchApp }) => {
  const player = await launchApp({ profile: 'rhythmbox', album: null });
  await expect(getHeading(page, 'Nothing playing')).toBeVisible();
  await getButton(page, 'Play').click();
  await expect.poll(player.getPlayback).toMatchObject({ state: 'playing' });
  await expect(getHeading(page, player.getPlayback().title)).toBeVisible();
});

test('Shuffle all starts music on an idle player', async ({ page, launchApp }) => {
  const player = await launchApp({ album: null });
  await getButton(page, 'Shuffle all').click();
  await expect.poll(player.getPlayback).toMatchObject({ state: 'playing', shuffle: true });
});

test('controls that Rhythmbox ignores are not shown', async ({ page, launchApp }) => {
  await launchApp({ profile: 'rhythmbox' });
  await expect(getButton(page, 'Pause')).toBeVisible();
  await expect(
    page.getByLabel(/^(Position|Shuffle|Repeat.*|Visualizer|Rating|Up Next)$/),
  ).toHaveCount(0);
});

test('a podcast skips back and forward', async ({ page, launchApp }) => {
  const player = await launchApp({ album: null });
  player.playTrack('Tape Hiss');
  player.pause();
  player.seek(60_000);
  await expect(getSeekBar(page)).toHaveAttribute('aria-valuetext', '1:00');
  await getButton(page, 'Forward 30 seconds').click();
  await getButton(page, 'Back 15 seconds').click();
  await expect.poll(player.getPlayback).toMatchObject({ positionMs: 75_000 });
});

test('a stream has no seek bar', async ({ page, launchApp }) => {
  const player = await launchApp();
  player.playTrack('Blue Hour FM');
  await expect(page.getByText('Live', { exact: true })).toBeVisible();
  await expect(getSeekBar(page)).toBeHidden();
});

test('every control fits each screen size without scrolling', async ({ page, launchApp }) => {
  const player = await launchApp();
  player.playTrack(player.getTracks().find(({ title }) => title.includes('New World')).title);
  await expect(getHeading(page, player.getPlayback().title)).toBeVisible();
  for (const size of Object.values(SCREEN_SIZES)) {
    await page.setViewportSize(size);
    for (const name of ['More actions', 'Pause', 'Speakers', 'Up Next']) {
      await expect(getButton(page, name)).toBeInViewport({ ratio: 0.99 });
    }
  }
});
