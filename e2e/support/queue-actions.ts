import { createLibrary } from '@dev/fake-player/library/create-library';

import { dragPointer, getPoint } from './actions';
import { expect } from './fixtures';
import { getButton } from './locators';

export const toTitle = (trackNumber) => `Track ${trackNumber}`;
export const getQueueRow = (page, trackNumber) =>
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
  return getQueueRow(page, '\\d+').evaluateAll((rows) =>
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

export async function swipeRow(page, trackNumber, distance = 160) {
  const from = await getPoint(getQueueRow(page, trackNumber), 0.8);
  await dragPointer(page, from, { x: from.x - distance });
}
