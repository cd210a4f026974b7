import { openScreen } from './support/actions';
import { expect, test } from './support/fixtures';
import { getButton, getVisibleText } from './support/locators';

const getHeading = (page, name) => page.getByRole('heading', { name, exact: true });

async function chooseLanguage(page, name) {
  await page.getByRole('button', { name: /^Language,/ }).click();
  await page.getByRole('dialog').getByText(name).click();
}

function getMediaSession(page) {
  return page.evaluate(() => window.divanPreview.device.glance.store.getState().mediaSession);
}

for (const [locale, expectedTitle, expectedCount] of [
  ['de-AT', 'Titel', /\d Titel$/],
  ['fr-CA', 'Morceaux', /\d morceaux$/],
  ['es-MX', 'Canciones', /\d canciones$/],
  ['pt-BR', 'Músicas', /\d músicas$/],
  ['ja-JP', '曲', /\d曲$/],
  ['sv-SE', 'Songs', /\d songs$/],
]) {
  test.describe(`on a system set to ${locale}`, () => {
    test.use({ locale });

    test(`the song list is titled ${expectedTitle}`, async ({ page, launchApp }) => {
      await launchApp({ path: '/library/songs' });
      await expect(getHeading(page, expectedTitle)).toBeVisible();
      await expect(getVisibleText(page, expectedCount)).toBeVisible();
    });
  });
}

test('a chosen language applies at once, also to the screen beneath', async ({
  page,
  launchApp,
}) => {
  await launchApp();
  await expect(getVisibleText(page, 'Playing on Living Room iMac')).toBeVisible();
  await openScreen(page, 'Settings');
  await chooseLanguage(page, 'Deutsch');
  await expect(getHeading(page, 'Einstellungen')).toBeVisible();

  await getButton(page, 'Menü öffnen').click();
  await page.getByRole('tab', { name: 'Jetzt läuft' }).click();
  await expect(getVisibleText(page, 'Läuft auf Living Room iMac')).toBeVisible();
  await expect(getButton(page, 'Vorheriger Titel')).toBeVisible();
});

test('a chosen language applies at once to the lock-screen controls', async ({
  page,
  launchApp,
}) => {
  await launchApp({ path: '/settings' });
  await expect
    .poll(() => getMediaSession(page))
    .toMatchObject({ channelName: 'Playback controls' });
  await chooseLanguage(page, '日本語');
  await expect.poll(() => getMediaSession(page)).toMatchObject({ channelName: '再生コントロール' });
});

test('a chosen language persists across a restart', async ({ page, launchApp }) => {
  await launchApp({ path: '/settings' });
  await chooseLanguage(page, 'Français');
  await expect(getHeading(page, 'Réglages')).toBeVisible();

  await page.reload();
  await expect(getButton(page, 'Langue, Français')).toBeVisible();
});
