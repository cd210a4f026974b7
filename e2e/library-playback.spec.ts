import { chooseRowAction, openScreen } from './support/actions';
import { expect, test } from './support/fixtures';
import { listVisibleTitles, pickOption, waitForTitles } from './support/library-actions';
import { getButton, getDialog, getRow } from './support/locators';

/** The section, the rows to press in turn, and the tags of the track that must then play. */
const SECTION_JOURNEYS = [
  ['Songs', ['After August']],
  ['Artists', ['Casa Almendra', 'Mañana Será', 'Baldosas']],
  ['Albums', ['Azotea', 'Ropa Tendida']],
  ['Genres', ['Latin', 'Camino al Faro']],
  ['Composers', ['Inés Barragán', 'Limón y Sal Gorda']],
  ['Playlists', ["Sunday's Café", 'Linen']],
  ['Mixes', ['Electronic Mix'], { genre: 'Electronic' }],
  ['Radio', ['Jazz', 'Radio Boathouse']],
  ['Movies', ['Perihelion']],
  ['Rentals', ['The Last Projectionist']],
  ['TV Shows', ['The Night Ferry', 'Season 2', 'The Purser']],
  ['Podcasts', ['Liner Notes Weekly', 'Tape Hiss']],
  ['Courses', ['Harmony from Scratch', 'Cadences']],
  ['Audiobooks', ['Walking the Salt Roads', 'Chapter 2: The High Pass']],
];

function waitForPlayback(player, expected) {
  return expect.poll(player.getPlayback).toMatchObject({ state: 'playing', ...expected });
}

test('plays something from each of the 14 sections', async ({ page, launchApp }) => {
  test.slow();
  const player = await launchApp({ album: null });
  for (const [section, titles, track = { title: titles.at(-1) }] of SECTION_JOURNEYS) {
    await test.step(section, async () => {
      await openScreen(page, section);
      for (const title of titles) await getRow(page, title).click();
      await waitForPlayback(player, { track });
      for (let depth = 1; depth < titles.length; depth++) await getButton(page, 'Back').click();
    });
  }
});

test('plays from a shared library', async ({ page, launchApp }) => {
  const player = await launchApp({ path: '/library/albums' });
  await pickOption(page, 'Choose library', "Robin's Laptop");
  await getRow(page, 'Postcards Home').click();
  await getButton(page, 'Play').click();
  await waitForPlayback(player, { track: { album: 'Postcards Home', trackNumber: 1 } });
});

for (const profile of ['itunes12', 'itunes10']) {
  for (const sort of ['name', 'dateAdded']) {
    test(`the tapped row plays and its list follows, by ${sort} on ${profile}`, async ({
      page,
      launchApp,
    }) => {
      const player = await launchApp({ profile, settings: { sort }, path: '/library/songs' });
      const [, , tappedTitle, ...followingTitles] = await waitForTitles(page);
      await getRow(page, tappedTitle).click();
      await waitForPlayback(player, { title: tappedTitle });
      await expect
        .poll(() => player.getQueueTitles().slice(0, followingTitles.length))
        .toEqual(followingTitles);
    });
  }
}

test('Shuffle all works while the list is still loading', async ({ page, launchApp }) => {
  const player = await launchApp({ album: null });
  player.faults.stall('index=0-199');
  await openScreen(page, 'Songs');
  await getButton(page, 'Shuffle all').click();
  await waitForPlayback(player, { shuffle: true });
  expect(await listVisibleTitles(page)).toEqual([]);
});

test('shuffles a playlist inside a folder', async ({ page, launchApp }) => {
  const player = await launchApp({ path: '/library/playlists' });
  await getRow(page, 'Evenings').click();
  await getRow(page, 'Wind Down').click();
  await getButton(page, 'Shuffle').click();
  await waitForPlayback(player, { shuffle: true, track: { genre: 'Ambient' } });
});

test('a long press opens the actions without playing the row', async ({ page, launchApp }) => {
  const player = await launchApp({ path: '/library/albums' });
  await getRow(page, 'Azotea').click();
  await getRow(page, 'Ropa Tendida').hover();
  await page.mouse.down();
  await expect(getDialog(page)).toBeVisible();
  await page.mouse.up();
  await getButton(page, 'Play Next').click();
  await expect.poll(() => player.getQueueTitles()[0]).toBe('Ropa Tendida');
  expect(player.getPlayback().title).toBe('Harbour Lights Out');
});

test('the overflow button adds an album to Up Next', async ({ page, launchApp }) => {
  const player = await launchApp({ path: '/library/albums' });
  await chooseRowAction(page, 'Azotea', 'Add to Up Next');
  await expect.poll(player.getQueueTitles).toEqual(expect.arrayContaining(['Siesta', 'Mudflats']));
});

test('starts a mix from any song', async ({ page, launchApp }) => {
  const player = await launchApp({ path: '/library/albums' });
  await getRow(page, 'Azotea').click();
  await chooseRowAction(page, 'Ropa Tendida', 'Start mix');
  await waitForPlayback(player, { title: 'Ropa Tendida' });
  expect(player.getRequests('set-genius-seed')).toHaveLength(1);
});

test('a player without a queue is offered no queue actions', async ({ page, launchApp }) => {
  await launchApp({ profile: 'rhythmbox', path: '/library/albums' });
  await getButton(page, 'More actions for Azotea').click();
  const actions = getDialog(page).getByRole('button').filter({ hasText: /\w/ });
  await expect(actions).toHaveText([/Play$/, /Shuffle$/]);
});
