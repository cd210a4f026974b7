import { readFileSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig, type ConfigPlugin, withStringsXml } from 'expo/config-plugins';

import { type Language, LANGUAGES } from '../src/i18n/languages';
import type englishCatalogue from '../src/i18n/locales/en.json';

export function readSystemStrings(language: Language) {
  const json = readFileSync(path.join(__dirname, `../src/i18n/locales/${language}.json`), 'utf8');
  const catalogue: typeof englishCatalogue = JSON.parse(json);
  const { system } = catalogue.glance;
  return {
    ios: { NSLocalNetworkUsageDescription: system.localNetworkUsage },
    android: {
      bar_widget_label: system.barWidget.label,
      bar_widget_description: system.barWidget.description,
      cover_widget_label: system.coverWidget.label,
      cover_widget_description: system.coverWidget.description,
      large_widget_label: system.largeWidget.label,
      large_widget_description: system.largeWidget.description,
    },
  };
}

/** Copies the texts that the system shows without running Divan out of the message catalogues. */
const withSystemStrings: ConfigPlugin = (config) => {
  const defaults = readSystemStrings('en');
  config.locales = Object.fromEntries(
    LANGUAGES.map((language) => [language, readSystemStrings(language)]),
  );
  config.ios = { ...config.ios, infoPlist: { ...config.ios?.infoPlist, ...defaults.ios } };

  return withStringsXml(config, (mod) => {
    const items = Object.entries(defaults.android).map(([name, value]) =>
      AndroidConfig.Resources.buildResourceItem({ name, value }),
    );
    mod.modResults = AndroidConfig.Strings.setStringItem(items, mod.modResults);
    return mod;
  });
};

export default withSystemStrings;
