import type { ResourceKey } from 'i18next';

import type { Language } from './languages';

/** Metro evaluates a module at its first `require`, so an unused language costs no start-up time. */
export const CATALOGUE_LOADERS: Record<Language, () => ResourceKey> = {
  en: () => require('./locales/en.json'),
  de: () => require('./locales/de.json'),
  fr: () => require('./locales/fr.json'),
  es: () => require('./locales/es.json'),
  'pt-BR': () => require('./locales/pt-BR.json'),
  ja: () => require('./locales/ja.json'),
};
