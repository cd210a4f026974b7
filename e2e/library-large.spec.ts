import once from 'lodash/once';
import range from 'lodash/range';

import { GROWTH_LINE_COUNT } from '@/library/line-window';
import { createLibrary } from '@dev/fake-player/library/create-library';
import { generateLibrary } from '@dev/fake-player/library/generate-library';
import { SCREEN_SIZES } from '@dev/preview/screen-sizes';

import { dragPointer, openScreen, setNetworkType } from './support/actions';
import { expect, test } from './support/fixtures';
import {
  getLetterPoint,
  listVisibleTitles,
  pressLetter,
  scrollList,
  waitForTitles,
} from './support/library-actions';
import { getButton, getRow, getSearchField, getSlider } from './support/locators';

const PAGE_REQUEST = /\/items\?.*index=(\d*00|0)-\d*99\b/;
const getLargeLibrary = once(() => generateLibrary({ seed: 1, trackCount: 100_000 }));

function listPageOffsets(player) {
  return player.getRequests(PAGE_REQUEST).map(({ target }) => Number(PAGE_REQUEST.exec(target)[1]));
}

/** Artists have distinct names, so unlike song titles they identify a position. */
async function openArtistsAtW(page) {
  await openScreen(page, 'Artists');
  await pressLetter(page, 'W');
  return waitForTitles(page, /^W/);
}

test.describe('with 100,000 songs', () => {
  let player;

  test.beforeEach(async ({ page, launchApp }) => {
    const library = getLargeLibrary();
    player = await launchApp({ library, album: library.tracks[0].album });
    await openScreen(page, 'Songs');
    await waitForTitles(page, /^A/);
  });

  test('the first rows need one page', () => {
    expect(listPageOffsets(player)).toEqual([0]);
  });

  test('a jump to W loads no page in between', async ({ page }) => {
    await pressLetter(page, 'W');
    await waitForTitles(page, /^W/);
    const letterIndex = player.getTracks().filter(({ title }) => title < 'W').length;
    expect(listPageOffsets(player).filter((offset) => offset <= letterIndex - 200)).toEqual([0]);
  });

  test('a drag on the rail ends at the letter under the finger', async ({ page }) => {
    await dragPointer(page, await getLetterPoint(page, 'C'), await getLetterPoint(page, 'Q'));
    expect(await waitForTitles(page, /^Q/)).toContain('Quick Almanac');
  });

  test('the rail steps through the letters without a pointer', async ({ page }) => {
    const rail = getSlider(page, 'Jump to letter');
    await rail.press('ArrowDown');
    await waitForTitles(page, /^B/);
    await expect(rail).toHaveAttribute('aria-valuetext', 'B');
  });

  test('a page that failed can be retried', async ({ page }) => {
    const removeFault = player.faults.replaceReply(PAGE_REQUEST, { status: 500 });
    await pressLetter(page, 'W');
    await expect(page.getByText('Couldn’t load this part of the list.')).toBeVisible();
    removeFault();
    await getButton(page, 'Retry').click();
    await waitForTitles(page, /^W/);
  });

  test('Pause is sent while lists and covers are stalled', async ({ page }) => {
    player.faults.stall('/artwork');
    await pressLetter(page, 'M');
    await waitForTitles(page, /^M/);
    player.faults.stall(PAGE_REQUEST);
    const pageCount = listPageOffsets(player).length;
    await pressLetter(page, 'W');
    await expect.poll(() => listPageOffsets(player).length).toBeGreaterThan(pageCount);

    await getButton(page, 'Pause').click();

    // A command that waited behind a transfer would arrive only after that one's 10 s timeout.
    await expect.poll(() => player.getPlayback().state, { timeout: 5000 }).toBe('paused');
    expect(await listVisibleTitles(page)).toEqual([]);
  });

  test('a section reopens at its position with no answer from the player', async ({ page }) => {
    await openArtistsAtW(page);
    await scrollList(page, 1000);
    const titles = await waitForTitles(page);
    await openScreen(page, 'Songs');
    player.faults.stall('/databases');
    await openScreen(page, 'Artists');
    await expect.poll(() => listVisibleTitles(page)).toEqual(titles);
  });

  test('going back from a detail restores the position', async ({ page }) => {
    const titles = await openArtistsAtW(page);
    await getRow(page, titles[2]).click();
    await expect(page.getByText(/^40 songs/)).toBeVisible();
    await getButton(page, 'Back').click();
    await expect.poll(() => listVisibleTitles(page)).toEqual(titles);
  });

  test('the position survives turning the phone', async ({ page }) => {
    const [firstTitle] = await openArtistsAtW(page);
    await page.setViewportSize(SCREEN_SIZES.phoneLandscape);
    expect((await waitForTitles(page))[0]).toBe(firstTitle);
  });

  test('the position survives a restart of the player', async ({ page }) => {
    const [firstTitle] = await openArtistsAtW(page);
    const requestCount = player.getRequests('/groups?').length;
    await player.restart();
    await expect.poll(() => player.getRequests('/groups?').length).toBeGreaterThan(requestCount);
    expect((await waitForTitles(page))[0]).toBe(firstTitle);
  });

  test('a typed search survives a reconnect', async ({ page }) => {
    await getButton(page, 'Search').click();
    await getSearchField(page).fill('zinc zephyr');
    const titles = await waitForTitles(page);
    await setNetworkType(page, 'none');
    await expect(getRow(page, titles[0])).toBeDisabled();
    await setNetworkType(page, 'wifi');
    await expect(getRow(page, titles[0])).toBeEnabled();
    await expect(getSearchField(page)).toHaveValue('zinc zephyr');
  });
});

test('scrolling up past the start of the window skips no row', async ({ page, launchApp }) => {
  const titles = [
    ...range(1000, 9000).map((number) => `Song ${number}`),
    ...range(30).map(() => 'Zebra'),
  ];
  const library = createLibrary(titles.map((title) => ({ title })));
  await launchApp({ library, album: null, path: '/library/songs' });
  const firstRow = await getRow(page, 'Song 1000').boundingBox();
  const rowHeight = (await getRow(page, 'Song 1001').boundingBox()).y - firstRow.y;
  await pressLetter(page, 'Z');
  await waitForTitles(page, /^Z/);

  let expectedNumber = 9000;
  for (const rowCount of [GROWTH_LINE_COUNT - 50, 40, 400]) {
    await scrollList(page, -rowCount * rowHeight);
    expectedNumber -= rowCount;
    await waitForTitles(page, new RegExp(`^Song ${expectedNumber}$`));
  }
});

test('browses and searches 1,000,000 songs', async ({ page, launchApp }) => {
  test.slow();
  const library = generateLibrary({ seed: 2, trackCount: 1_000_000 });
  const player = await launchApp({ library, album: null, path: '/library/songs' });
  await waitForTitles(page, /^A/);
  await pressLetter(page, 'Z');
  await waitForTitles(page, /^Z/);
  await getButton(page, 'Search').click();
  await getSearchField(page).fill('zinc zephyr june');
  const [title] = await waitForTitles(page, /June$/);
  await getRow(page, title).click();
  await expect.poll(() => player.getPlayback().title, { timeout: 60_000 }).toBe(title);
});
