import { createLibrary } from '@dev/fake-player/library/create-library';

import { dragPointer, getButton, getPoint } from './support/actions';
import { expect } from './support/fixtures';

export const toTitle = (trackNumber) => `Track ${trackNumber}`;
export const getRow = (page, trackNumber) =>
  page.getByRole('button', { name: new RegExp(`^${toTitle(trackNumber)}, .* · `) });
export const getHandle = (page, trackNumber) =>
  getButton(page, `Move or remove ${toTitle(trackNumber)}`);

/** Opens the queue of a player that plays track 0, followed by the tracks 1 to `rowCount`. */
export async function openQueue(home, rowCount, { profile, settings } = {}) {
  const titles = Array.from({ length: rowCount + 1 }, (_, index) => toTitle(index));
  const library = createLibrary(titles.map((title) => ({ title, durationMs: 600_000 })));
  const player = await home.startPlayer({ profile, library });
  player.playTracks(titles);
  await home.openApp({ pairedPlayers: [player], path: '/up-next', settings });
  return player;
}

/** In screen order, which differs from the document order of recycled cells. */
function listDisplayedTitles(page) {
  return getRow(page, '\\d+').evaluateAll((rows) =>
    rows
      .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
      .map((row) => row.getAttribute('aria-label').split(',')[0]),
  );
}

/** Asserts on the player and on the screen. */
export async function expectQueue(page, player, trackNumbers) {
  const expectedTitles = trackNumbers.map(toTitle);
  await expect.poll(player.getQueueTitles).toEqual(expectedTitles);
  await expect.poll(() => listDisplayedTitles(page)).toEqual(expectedTitles);
}

export async function getCenterY(locator) {
  const { y, height } = await locator.boundingBox();
  return y + height / 2;
}

/** Leaves the pointer pressed. */
export async function startDrag(page, from, to) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x ?? from.x, to.y ?? from.y, { steps: 12 });
}

export async function swipeRow(page, trackNumber, distance = 160) {
  const from = await getPoint(getRow(page, trackNumber), 0.8);
  await dragPointer(page, from, { ...from, x: from.x - distance });
}
