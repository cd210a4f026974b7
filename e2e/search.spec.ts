import { SCREEN_SIZES } from '@dev/preview/screen-sizes';

import { openScreen } from './support/actions';
import { expect, test } from './support/fixtures';
import { scrollList } from './support/library-actions';
import { getButton, getHeading, getRow, getSearchField } from './support/locators';

const KEYBOARD_HEIGHT = 290;

test('words match across fields, and a tapped result plays', async ({ page, launchApp }) => {
  const title = 'Cello Suite No. 1 in G Major, BWV 1007: II. Allemande';
  const player = await launchApp();
  await openScreen(page, 'Search');
  await expect(getSearchField(page)).toBeFocused();
  await page.keyboard.type('bach cello 1007');
  await getRow(page, title).click();
  await expect.poll(() => player.getPlayback().title).toBe(title);
});

test('results are grouped by kind', async ({ page, launchApp }) => {
  await launchApp({ path: '/search' });
  await getSearchField(page).fill('night');
  await expect(page.getByRole('main').getByRole('heading')).toHaveText([
    'Songs',
    'TV Shows',
    'Courses',
  ]);
});

test('a player with no search of its own finds Dvořák as "dvorak"', async ({ page, launchApp }) => {
  await launchApp({ profile: 'rhythmbox', path: '/search' });
  await getSearchField(page).fill('dvorak');
  await expect(getRow(page, 'Dvořák: Symphonies Nos. 8 & 9')).toBeVisible();
});

test('a search without results says "No matches"', async ({ page, launchApp }) => {
  await launchApp({ path: '/search' });
  await getSearchField(page).fill('zzyzx');
  await expect(getHeading(page, 'No matches')).toBeVisible();
});

test('"See all" lists a whole group, and Back returns to the search', async ({
  page,
  launchApp,
}) => {
  await launchApp({ path: '/search' });
  await getSearchField(page).fill('cello suite');
  await getButton(page, 'See all in Songs').click();
  await expect(page.getByText('36 matches for “cello suite”')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getSearchField(page)).toHaveValue('cello suite');
});

test('a search that led somewhere can be repeated after a restart', async ({ page, launchApp }) => {
  await launchApp({ path: '/search' });
  await getSearchField(page).fill('siest');
  await getRow(page, 'Siesta').click();
  await page.reload();
  await getButton(page, 'siest').click();
  await expect(getRow(page, 'Siesta')).toBeVisible();
});

test('a recent search can be removed', async ({ page, launchApp }) => {
  await launchApp({ path: '/search' });
  for (const text of ['siesta', 'mudflats']) {
    await getSearchField(page).fill(text);
    await getSearchField(page).press('Enter');
  }
  await getButton(page, 'Clear text').click();
  await getButton(page, 'Remove “siesta” from recent searches').click();
  await expect(getButton(page, 'siesta')).toBeHidden();
  await expect(getButton(page, 'mudflats')).toBeVisible();
});

test('a failed search can be retried', async ({ page, launchApp }) => {
  const player = await launchApp({ path: '/search' });
  const removeFault = player.faults.replaceReply('*siesta*', { status: 500 });
  await getSearchField(page).fill('siesta');
  await expect(getHeading(page, 'Couldn’t load this')).toBeVisible();
  removeFault();
  await getButton(page, 'Retry').click();
  await expect(getRow(page, 'Siesta')).toBeVisible();
});

test('the last result can be reached in the space above a keyboard', async ({
  page,
  launchApp,
}) => {
  const { width, height } = SCREEN_SIZES.smallPhone;
  await page.setViewportSize({ width, height: height - KEYBOARD_HEIGHT });
  await launchApp({ path: '/search' });
  await getSearchField(page).fill('night');
  await expect(async () => {
    await scrollList(page, 2000);
    await expect(getRow(page, 'Reading the Night Sky')).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass();
  await expect(getSearchField(page)).toBeInViewport();
});

test('an album opens beside the results @tablet', async ({ page, launchApp }) => {
  await launchApp({ path: '/search' });
  await getSearchField(page).fill('winter ferries');
  await getRow(page, 'Winter Ferries').click();
  await expect(getHeading(page, 'Winter Ferries')).toBeVisible();
  await expect(getSearchField(page)).toBeVisible();
});
