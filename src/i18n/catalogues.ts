import type { ResourceKey } from 'i18next';

import type { Language } from './languages';

/** Metro evaluates a module at its first `require`, so an unused language costs no start-up time. */
export const CATALOGUE_LOADERS: Partial<Record<Language, () => ResourceKey>> = {
  en: () => require('./locales/en.json'),
  de: () => require('./locales/de.json'),
};
