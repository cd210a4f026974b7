export const LANGUAGES = ['en', 'de', 'fr', 'es', 'pt-BR', 'ja'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Each in its own language, so that it can be found whatever language is showing. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  fr: 'Français',
  es: 'Español',
  'pt-BR': 'Português (Brasil)',
  ja: '日本語',
};

function getPrimarySubtag(languageTag: string): string {
  return languageTag.toLowerCase().replace(/[-_].*/, '');
}

/** The first of the system's languages that Divan has, in any regional form, or English. */
export function matchLanguage(languageTags: string[]): Language {
  const matches = languageTags.flatMap((tag) =>
    LANGUAGES.filter((language) => getPrimarySubtag(language) === getPrimarySubtag(tag)),
  );
  return matches[0] ?? 'en';
}

/**
 * `language` with the region that the system has for it, so that numbers, dates and times are
 * written the local way: es-MX has 12,345 where es has 12.345, and en-GB has a 24-hour clock.
 */
export function getRegionalLocale(language: Language, languageTags: string[]): string {
  const primarySubtag = getPrimarySubtag(language);
  const systemTag = languageTags.find((tag) => getPrimarySubtag(tag) === primarySubtag);
  const region = systemTag?.match(/-([A-Z]{2}|\d{3})\b/)?.[1];
  return region ? `${primarySubtag}-${region}` : language;
}
