// Hermes has no Intl.PluralRules, and without it i18next applies English plural rules.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

import { CATALOGUE_LOADERS } from './catalogues';
import { getRegionalLocale, type Language } from './languages';
import en from './locales/en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Components use `useTranslation`. Code outside React calls `i18n.t`. */
export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React Native renders text, never markup.
  interpolation: { escapeValue: false },
});

/** Takes effect synchronously. `languageTags` are the system's, and supply the regional formats. */
export function activateLanguage(language: Language, languageTags: string[]): void {
  const locale = getRegionalLocale(language, languageTags);
  if (locale === i18n.language) return;
  i18n.addResourceBundle(locale, 'translation', CATALOGUE_LOADERS[language]());
  void i18n.changeLanguage(locale);
}
