import { createLibrary } from '@dev/fake-player/library/create-library';
import { SCREEN_SIZES } from '@dev/preview/screen-sizes';

import { chooseRowAction, openScreen, setNetworkType, showSideBar } from './support/actions';
import { expect, test } from './support/fixtures';
import {
  listVisibleTitles,
  pickOption,
  pressLetter,
  scrollList,
  waitForTitles,
} from './support/library-actions';
import { getButton, getHeading, getRadio, getRow, getTab } from './support/locators';

test('acceptance 11: the dark theme and the grid view persist across a restart', async ({
  page,
  launchApp,
}) => {
  await launchApp();
  await openScreen(page, 'Settings');
  await getRadio(page, 'Dark').click();
  await openScreen(page, 'Albums');
  await getButton(page, 'Show as grid').click();

  await page.reload();

  await expect(getHeading(page, 'Albums')).toHaveCSS('color', 'rgb(237, 224, 220)');
  const firstCard = await getRow(page, 'After the Last Tram').boundingBox();
  const secondCard = await getRow(page, 'Afterglow Avenue').boundingBox();
  expect(secondCard.y).toBe(firstCard.y);
});

test('acceptance 12: a player too old for radio has no Radio section', async ({
  page,
  launchApp,
}) => {
  await launchApp({ profile: 'itunes10' });
  const sideBar = await showSideBar(page);
  await expect(getTab(sideBar, 'Playlists')).toBeVisible();
  await expect(getTab(sideBar, 'Radio')).toHaveCount(0);
});

test('the order and the selected library persist across a restart', async ({ page, launchApp }) => {
  await launchApp({ path: '/library/albums' });
  await pickOption(page, 'Choose library', "Robin's Laptop");
  await expect(page.getByText('3 albums')).toBeVisible();
  await pickOption(page, 'Sort by', 'Date added');
  await expect(getButton(page, 'Sort by, Date added')).toBeVisible();

  await page.reload();

  await expect
    .poll(() => listVisibleTitles(page))
    .toEqual(['Zero Gravity Laundry', 'Postcards Home', 'Countdown to Tuesday']);
});

test('an album shows its count, running time and discs', async ({ page, launchApp }) => {
  await launchApp({ path: '/library/albums' });
  await pressLetter(page, 'L');
  await getRow(page, 'Live at the Boathouse').click();
  await expect(page.getByText(/^2011 · 9 songs · \d+ min$/)).toBeVisible();
  await expect(getHeading(page, /^Disc/)).toHaveText(['Disc 1', 'Disc 2']);
});

test('long titles that differ only at the end can be told apart', async ({ page, launchApp }) => {
  const work =
    'Concerto for Two Violins, Strings and Continuo in D Minor, BWV 1043 "Double Concerto"';
  const library = createLibrary([
    { title: `${work}: I. Vivace` },
    { title: `${work}: III. Allegro` },
  ]);
  await page.setViewportSize(SCREEN_SIZES.smallPhone);
  await launchApp({ library, album: null, path: '/library/songs' });
  await expect(page.getByText(/^Concerto for/)).toHaveText([/… I\. Vivace$/, /… III\. Allegro$/]);
});

test('episodes show whether they were played', async ({ page, launchApp }) => {
  await launchApp({ path: '/library/podcasts' });
  await getRow(page, 'Small Wonders of the Kitchen').click();
  await expect(getRow(page, 'Why Bread Rises')).toContainText('· Played');
  await expect(getRow(page, 'Salt, Again')).toContainText('· Unplayed');
});

test('the mark follows the current track', async ({ page, launchApp }) => {
  const player = await launchApp({ album: 'Azotea', path: '/library/albums' });
  await getRow(page, 'Azotea').click();
  const markedRow = page.getByRole('button', { name: /Current track$/ });
  await expect(markedRow).toContainText('Azotea');
  player.skipToNext();
  await expect(markedRow).toContainText('Ropa Tendida');
});

test('a song leads to its artist, whose albums come before the songs', async ({
  page,
  launchApp,
}) => {
  await launchApp({ path: '/library/playlists' });
  await getRow(page, "Sunday's Café").click();
  await chooseRowAction(page, "Don't Wake the Ferry", 'Go to artist');
  await expect(getHeading(page, 'The Paper Lanterns')).toBeVisible();
  await expect
    .poll(async () => (await listVisibleTitles(page)).slice(0, 2))
    .toEqual(['Greatest Hits', 'Low Tide Almanac']);
});

test('a genre whose name holds URL syntax opens with its own songs', async ({
  page,
  launchApp,
}) => {
  const genre = "50%20 R&B/Rock 'n' #1?";
  const library = createLibrary([{ title: 'Inside', genre }, { title: 'Outside' }]);
  await launchApp({ library, album: null, path: '/library/genres' });
  await getRow(page, genre).click();
  await expect.poll(() => listVisibleTitles(page)).toEqual(['Inside']);
});

test('an empty playlist says so and cannot be played', async ({ page, launchApp }) => {
  await launchApp({ path: '/library/playlists' });
  await getRow(page, 'New Ideas').click();
  await expect(getHeading(page, 'Nothing here yet')).toBeVisible();
  await expect(getButton(page, 'Play')).toHaveCount(0);
});

test('a list that failed to load can be retried', async ({ page, launchApp }) => {
  const player = await launchApp();
  const removeFault = player.faults.replaceReply('/groups', { status: 500 });
  await openScreen(page, 'Albums');
  await expect(getHeading(page, 'Couldn’t load this')).toBeVisible();
  removeFault();
  await getButton(page, 'Retry').click();
  await expect(getRow(page, 'Azotea')).toBeVisible();
});

test('a detail that failed to load says so and is requested only once', async ({
  page,
  launchApp,
}) => {
  const albumItemsRequest = /\/items\?.*songalbumid:/;
  const player = await launchApp({ path: '/library/albums' });
  player.faults.replaceReply(albumItemsRequest, { status: 500 });
  await getRow(page, 'Azotea').click();
  await expect(getHeading(page, 'Couldn’t load this')).toBeVisible();
  await getButton(page, 'Back').click();
  expect(player.getRequests(albumItemsRequest)).toHaveLength(1);
});

test('a section that was scrolled by a few pixels reopens with its rows', async ({
  page,
  launchApp,
}) => {
  await page.setViewportSize(SCREEN_SIZES.smallPhone);
  await launchApp({ path: '/library/playlists' });
  await waitForTitles(page);
  await scrollList(page, 5);
  const titles = await waitForTitles(page);
  await openScreen(page, 'Settings');
  await openScreen(page, 'Playlists');
  await expect.poll(() => listVisibleTitles(page)).toEqual(titles);
});

test('offline, a section that was open before still shows its rows', async ({
  page,
  launchApp,
}) => {
  const library = createLibrary([{ title: 'Cached' }]);
  await launchApp({ library, album: null, path: '/library/songs' });
  await expect(getRow(page, 'Cached')).toBeEnabled();
  await openScreen(page, 'Settings');
  await setNetworkType(page, 'none');
  await expect(page.getByRole('alert')).toContainText('Not on the home network');
  await openScreen(page, 'Songs');
  await expect(getRow(page, 'Cached')).toBeDisabled();
});

for (const sizeName of ['tablet', 'tabletPortrait']) {
  test(`the side bar, list and detail sit side by side at ${sizeName} size @tablet`, async ({
    page,
    launchApp,
  }) => {
    await page.setViewportSize(SCREEN_SIZES[sizeName]);
    await launchApp({ path: '/library/albums' });
    await getRow(page, 'Azotea').click();
    const detailRow = await getRow(page, 'Ropa Tendida').boundingBox();
    const listRow = await getRow(page, 'Afterglow Avenue').boundingBox();
    const sideBar = await (await showSideBar(page)).boundingBox();
    expect(listRow.x).toBeGreaterThan(sideBar.x + sideBar.width);
    expect(detailRow.x).toBeGreaterThan(listRow.x + listRow.width);
  });
}

test('the tapped card stays in view when its detail opens @tablet', async ({ page, launchApp }) => {
  await launchApp({ path: '/library/albums', settings: { viewMode: 'grid' } });
  await getRow(page, 'Cheap Telescopes').click();
  await expect(getHeading(page, 'Cheap Telescopes')).toBeVisible();
  await expect(getRow(page, 'Cheap Telescopes')).toBeInViewport({ ratio: 0.99 });
});

test('Back closes the details one by one and leaves the list @tablet', async ({
  page,
  launchApp,
}) => {
  await launchApp({ path: '/library/artists' });
  await getRow(page, 'Casa Almendra').click();
  await getRow(page, 'Mañana Será').click();
  await expect(getHeading(page, 'Mañana Será')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getHeading(page, 'Casa Almendra')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getHeading(page, 'Casa Almendra')).toBeHidden();
  await expect(getHeading(page, 'Artists')).toBeVisible();
});
