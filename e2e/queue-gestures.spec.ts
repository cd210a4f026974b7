import { getPoint, setNetworkType, startDrag } from './support/actions';
import { expect, test } from './support/fixtures';
import { getButton, getDialog, getRow } from './support/locators';
import {
  expectQueue,
  getCenterY,
  getHandle,
  getQueueRow,
  openQueue,
  swipeRow,
} from './support/queue-actions';

async function startHandleDrag(page, trackNumber, targetTrackNumber) {
  const from = await getPoint(getHandle(page, trackNumber));
  await startDrag(page, from, { y: await getCenterY(getQueueRow(page, targetTrackNumber)) });
}

async function waitForScrollEnd(row) {
  const element = await row.elementHandle();
  await element.waitForElementState('stable');
}

test('acceptance 6: dragging the third entry to the top reorders the player', async ({
  page,
  home,
}) => {
  const player = await openQueue(home, 3);
  await startHandleDrag(page, 3, 1);
  await page.mouse.up();
  await expectQueue(page, player, [3, 1, 2]);
  await expect(getDialog(page)).toBeHidden();
});

test('the other rows shift before the drop', async ({ page, home }) => {
  const player = await openQueue(home, 3);
  const secondRowY = await getCenterY(getQueueRow(page, 2));
  await startHandleDrag(page, 3, 1);
  await expect.poll(() => getCenterY(getQueueRow(page, 1))).toBe(secondRowY);
  expect(player.getRequests('playqueue-edit')).toEqual([]);
});

test('a drag keeps its destination when the track ends before the drop', async ({ page, home }) => {
  const player = await openQueue(home, 5);
  await startHandleDrag(page, 5, 3);
  player.endTrack();
  await expect(getRow(page, 'Current track: Track 1')).toBeVisible();
  await page.mouse.up();
  await expectQueue(page, player, [2, 5, 3, 4]);
});

test('the artwork is a handle with the dragByArt setting', async ({ page, home }) => {
  const player = await openQueue(home, 3, { settings: { dragByArt: true } });
  const from = await getPoint(getQueueRow(page, 1), 0.1);
  await startDrag(page, from, { y: await getCenterY(getQueueRow(page, 3)) });
  await page.mouse.up();
  await expectQueue(page, player, [2, 3, 1]);
});

test('a drag scrolls at both edges and outlasts the recycling of its cell', async ({
  page,
  home,
}) => {
  const player = await openQueue(home, 60);
  await startDrag(page, await getPoint(getHandle(page, 1)), { y: page.viewportSize().height - 5 });
  await page.waitForFunction(() => document.body.innerText.includes('Track 30'));
  await expect(getQueueRow(page, 60)).toBeInViewport({ ratio: 1 });
  await waitForScrollEnd(getQueueRow(page, 60));
  await page.mouse.up();
  await expect.poll(() => player.getQueueTitles().at(-1)).toBe('Track 1');

  await startDrag(page, await getPoint(getHandle(page, 58)), { y: 5 });
  await expect(getRow(page, 'Current track: Track 0')).toBeInViewport();
  await page.mouse.up();
  await expect.poll(() => player.getQueueTitles()[0]).toBe('Track 58');
});

test('one Undo restores several swiped rows', async ({ page, home }) => {
  const player = await openQueue(home, 5);
  await swipeRow(page, 4);
  await swipeRow(page, 2);
  await expectQueue(page, player, [1, 3, 5]);
  await expect(page.getByRole('alert')).toContainText('Removed 2 tracks');
  await getButton(page, 'Undo').click();
  await expectQueue(page, player, [1, 2, 3, 4, 5]);
  await expect(getQueueRow(page, 2)).toBeInViewport({ ratio: 0.9 });
});

test('a short swipe neither removes nor plays the row', async ({ page, home }) => {
  const player = await openQueue(home, 3);
  await swipeRow(page, 1, 40);
  await swipeRow(page, 3);
  await expectQueue(page, player, [1, 2]);
});

test('a swipe keeps its row when the track ends before the release', async ({ page, home }) => {
  const player = await openQueue(home, 4);
  const from = await getPoint(getQueueRow(page, 3), 0.8);
  await startDrag(page, from, { x: from.x - 160 });
  player.endTrack();
  await expect(getQueueRow(page, 1)).toBeHidden();
  await page.mouse.up();
  await expectQueue(page, player, [2, 4]);
});

test('a swiped row returns when the player refuses', async ({ page, home }) => {
  const player = await openQueue(home, 2);
  player.faults.replaceReply('command=remove', { status: 500 });
  await swipeRow(page, 1);
  await expect(page.getByRole('alert')).toContainText('The player couldn’t do that.');
  await expect(getQueueRow(page, 1)).toBeInViewport({ ratio: 0.9 });
});

test('the rows stay listed and are disabled while offline', async ({ page, home }) => {
  await openQueue(home, 2);
  await expect(getHandle(page, 1)).toBeEnabled();
  await setNetworkType(page, 'none');
  await expect(getHandle(page, 1)).toBeDisabled();
  await expect(getQueueRow(page, 1)).toBeDisabled();
});

test.describe('with touch input', () => {
  test.use({ hasTouch: true });

  async function dragFinger(page, from, distanceY) {
    const devTools = await page.context().newCDPSession(page);
    const sendTouch = (type, touchPoints) =>
      devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
    await sendTouch('touchStart', [from]);
    for (let step = 1; step <= 16; step++) {
      await sendTouch('touchMove', [{ x: from.x, y: from.y + (distanceY * step) / 16 }]);
    }
    await sendTouch('touchEnd', []);
  }

  test('the handle moves its row', async ({ page, home }) => {
    const player = await openQueue(home, 30);
    await dragFinger(page, await getPoint(getHandle(page, 3)), -160);
    await expect.poll(() => player.getQueueTitles()[0]).toBe('Track 3');
  });

  test('the artwork scrolls the list under its sticky label', async ({ page, home }) => {
    const player = await openQueue(home, 30);
    await dragFinger(page, await getPoint(getQueueRow(page, 6), 0.1), -400);
    await expect(getQueueRow(page, 1)).not.toBeInViewport();
    await expect(page.getByText('30 tracks').last()).toBeInViewport();
    expect(player.getRequests('playqueue-edit')).toEqual([]);
  });
});
