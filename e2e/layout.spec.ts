import { readFileSync } from 'node:fs';

import escapeRegExp from 'lodash/escapeRegExp';

import germanCatalog from '@/i18n/locales/de.json';
import { SCREEN_SIZES } from '@dev/preview/screen-sizes';

import { expect, test } from './support/fixtures';
import { getHeading } from './support/locators';
import { findTextFaults } from './support/page-audits';
import { testEveryState } from './support/screen-catalog';

const LANGUAGE = 'de';
const PLACEHOLDER = /\{\{.*?\}\}/;
/** The placeholders that hold the user's own text, which may be of any length. */
const USER_TEXT_PLACEHOLDER = /\{\{(name|text)\}\}/;
const FONT_FILES = { 400: '400Regular', 600: '600SemiBold' };

function listMessages(catalog) {
  return typeof catalog === 'string' ? [catalog] : Object.values(catalog).flatMap(listMessages);
}

const LABEL_PATTERNS = listMessages(germanCatalog)
  .filter((message) => !USER_TEXT_PLACEHOLDER.test(message))
  .map(
    (message) => new RegExp(`^${message.split(PLACEHOLDER).map(escapeRegExp).join('[\\d.:]+')}$`),
  );

/** A caption such as `Artist · 3 albums` holds user data, so it may be ellipsized. */
function isCatalogText(text) {
  return text.split(' · ').every((part) => LABEL_PATTERNS.some((pattern) => pattern.test(part)));
}

/**
 * Replaces the machine's sans-serif font with the bundled Space Grotesk, which is wider than the
 * system fonts of Android and iOS. `-apple-system` is the first family of react-native-web's stack.
 */
async function pinSystemFont(page) {
  for (const [weight, name] of Object.entries(FONT_FILES)) {
    const path = require.resolve(
      `@expo-google-fonts/space-grotesk/${name}/SpaceGrotesk_${name}.ttf`,
    );
    await page.addInitScript(
      (font) => {
        const bytes = Uint8Array.from(atob(font.base64), (character) => character.charCodeAt(0));
        document.fonts.add(new FontFace('-apple-system', bytes, { weight: font.weight }));
      },
      { weight, base64: readFileSync(path, 'base64') },
    );
  }
}

async function listLayoutFaults(page) {
  const faults = await page.evaluate(findTextFaults);
  return faults.filter(({ text, fault }) => fault === 'overflow' || isCatalogText(text));
}

test.use({ viewport: SCREEN_SIZES.smallPhone });
test.beforeEach(({ page }) => pinSystemFont(page));

testEveryState({
  title: 'no label is clipped and nothing overflows in German at 360 dp',
  language: LANGUAGE,
  async checkState(page, stateName) {
    expect.soft(await listLayoutFaults(page), stateName).toEqual([]);
  },
});

for (const [fault, css] of [
  ['truncated', 'width: 40px; white-space: nowrap; overflow: hidden'],
  ['split', 'width: 40px'],
  ['overflow', 'width: 500px'],
]) {
  test(`the check reports the fault "${fault}"`, async ({ page, home }) => {
    const text = germanCatalog.settings.appearance;
    await home.openApp({ path: '/settings', settings: { language: LANGUAGE } });
    await getHeading(page, text).evaluate(
      (heading, style) => heading.setAttribute('style', style),
      css,
    );
    expect(await listLayoutFaults(page)).toEqual([{ text, fault }]);
  });
}
