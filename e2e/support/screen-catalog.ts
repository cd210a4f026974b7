import { CATALOGUE_LOADERS } from '@/i18n/catalogues';
import { i18n } from '@/i18n/i18n';

import { openScreen } from './actions';
import { expect, test } from './fixtures';
import { getDialog } from './locators';
import { LIBRARY_SCENARIOS } from './scenarios/library-scenarios';
import { PLAYBACK_SCENARIOS } from './scenarios/playback-scenarios';
import { SETUP_SCENARIOS } from './scenarios/setup-scenarios';

/**
 * Every route, sheet and dialog, with its loading, empty, error and offline states. A scenario
 * loads the app once and calls `inspectState(name, locator)` at each state that it reaches.
 */
const SCENARIOS = { ...SETUP_SCENARIOS, ...PLAYBACK_SCENARIOS, ...LIBRARY_SCENARIOS };

/** Leaves the language of `i18n` as it is, since other tests share it. */
function createTranslator(language) {
  i18n.addResourceBundle(language, 'translation', CATALOGUE_LOADERS[language]());
  return i18n.getFixedT(language);
}

/** Declares one test for each scenario, which calls `checkState(page, stateName)` at each state. */
export function testEveryState({
  title,
  language = 'en',
  subjects = Object.keys(SCENARIOS),
  checkState,
}) {
  for (const subject of subjects) {
    test.describe(() => {
      // Without motion, no state is inspected in the middle of a transition.
      test.use({ locale: language, contextOptions: { reducedMotion: 'reduce' } });

      test(`${subject}: ${title}`, async ({ page, home, launchApp }) => {
        test.slow();
        const t = createTranslator(language);

        async function inspectState(stateName, readyLocator) {
          await expect(readyLocator.first()).toBeVisible();
          await checkState(page, stateName);
        }

        await SCENARIOS[subject]({
          page,
          home,
          launchApp,
          t,
          inspectState,
          inspectDialog: (stateName, dialogTitle) =>
            inspectState(stateName, getDialog(page, dialogTitle)),
          openDestination: (labelKey) => openScreen(page, t(labelKey), t),
        });
      });
    });
  }
}
