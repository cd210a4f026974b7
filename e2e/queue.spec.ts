import { expect, test } from './support/fixtures';
import { getButton, getHeading, getSwitch } from './support/locators';
import { expectQueue, getHandle, getQueueRow, openQueue } from './support/queue-actions';

async function openQueueWithSections(home) {
  const player = await openQueue(home, 3);
  player.addToQueue(['Track 3', 'Track 0']);
  return player;
}

test('Undo after a jump restores the track and its position', async ({ page, home }) => {
  const player = await openQueue(home, 4);
  player.pause();
  player.seek(47_000);
  await getQueueRow(page, 3).click();
  await expectQueue(page, player, [4]);
  await getButton(page, 'Undo').click();
  await expectQueue(page, player, [1, 2, 3, 4]);
  await expect
    .poll(player.getPlayback)
    .toMatchObject({ title: 'Track 0', state: 'paused', positionMs: 47_000 });
});

test('the page menu restores a cleared queue', async ({ page, home }) => {
  const player = await openQueue(home, 3);
  await getButton(page, 'Clear').click();
  await expect(getHeading(page, 'Nothing queued')).toBeVisible();
  await expectQueue(page, player, []);
  await getButton(page, 'More actions').click();
  await getButton(page, 'Put back removed tracks').click();
  await expectQueue(page, player, [1, 2, 3]);
});

for (const [action, expectedQueue] of [
  ['Move down', [2, 1, 3]],
  ['Remove', [2, 3]],
]) {
  test(`the keyboard reaches "${action}" through the handle`, async ({ page, home }) => {
    const player = await openQueue(home, 3);
    await getHandle(page, 1).press('Enter');
    await getButton(page, action).press('Enter');
    await expectQueue(page, player, expectedQueue);
  });
}

test('a section moves as a whole', async ({ page, home }) => {
  const player = await openQueueWithSections(home);
  await getButton(page, 'More actions for Coming up').click();
  await getButton(page, 'Move section down').click();
  await expectQueue(page, player, [1, 2, 3, 3, 0]);
});

test('a section is removed as a whole', async ({ page, home }) => {
  const player = await openQueueWithSections(home);
  await getButton(page, 'More actions for Back to').click();
  await getButton(page, 'Remove section').click();
  await expectQueue(page, player, [3, 0]);
});

test('the history follows track changes and replays a track', async ({ page, home }) => {
  const player = await openQueue(home, 3);
  await getSwitch(page, 'History').click();
  await expect(getHeading(page, 'Nothing played yet')).toBeVisible();
  player.endTrack();
  await getQueueRow(page, 0).click();
  await expect.poll(() => player.getPlayback().title).toBe('Track 0');
  expect(player.getQueueTitles()).toEqual(['Track 2', 'Track 3']);
});

test('scrolling loads the rest of a long queue', async ({ page, home }) => {
  await openQueue(home, 1100);
  await expect(page.getByText('1,000+ tracks')).toBeVisible();
  await getQueueRow(page, 1).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 100_000);
    await expect(getQueueRow(page, 1100)).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('a failed read offers Retry', async ({ page, home }) => {
  const player = await openQueue(home, 2);
  const removeFault = player.faults.replaceReply('playqueue-contents', { status: 500 });
  player.endTrack();
  await expect(getHeading(page, 'Couldn’t load this')).toBeVisible();
  removeFault();
  await getButton(page, 'Retry').click();
  await expectQueue(page, player, [2]);
});

test('a stopped OwnTone lists its queue again after Play', async ({ page, home }) => {
  const player = await openQueue(home, 2, { profile: 'owntone' });
  player.stopPlayback();
  await expect(getHeading(page, 'Playback is stopped')).toBeVisible();
  await getButton(page.getByRole('main'), 'Play').click();
  await expectQueue(page, player, [1, 2]);
});

test('the play queue jumps, and offers no move or remove', async ({ page, home }) => {
  const player = await openQueue(home, 3, { profile: 'monkeytunes' });
  await expect(getHeading(page, 'Play queue')).toBeVisible();
  await getQueueRow(page, 2).click();
  await expectQueue(page, player, [3]);
  await expect(getHandle(page, 3)).toBeHidden();
});

test('Undo restores a cleared play queue with its track', async ({ page, home }) => {
  const player = await openQueue(home, 3, { profile: 'monkeytunes' });
  await getButton(page, 'Clear').click();
  await expect(getHeading(page, 'Nothing queued')).toBeVisible();
  await getButton(page, 'Undo').click();
  await expectQueue(page, player, [1, 2, 3]);
  expect(player.getPlayback().title).toBe('Track 0');
});
