// Hermes has no Intl.PluralRules, and without it i18next applies English plural rules.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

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
