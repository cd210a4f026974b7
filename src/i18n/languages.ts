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
