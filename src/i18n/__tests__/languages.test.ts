import { getRegionalLocale, matchLanguage } from '../languages';

it.each([
  [['de-AT'], 'de'],
  [['pt-PT'], 'pt-BR'],
  [['sv-SE', 'ja-JP', 'en-US'], 'ja'],
  [['sv-SE'], 'en'],
  [[], 'en'],
])('matches %j to %s', (languageTags, expected) => {
  expect(matchLanguage(languageTags)).toBe(expected);
});

test.each([
  ['en', ['de-DE', 'en-GB'], 'en-GB'],
  ['en', ['en-US-u-mu-celsius'], 'en-US'],
  ['es', ['es-419'], 'es-419'],
  ['ja', ['ja-Jpan-JP'], 'ja-JP'],
  ['de', ['en-US'], 'de'],
  ['pt-BR', ['pt'], 'pt-BR'],
  ['pt-BR', ['pt-PT'], 'pt-PT'],
])('the locale of %s on a system with %j is %s', (language, languageTags, expected) => {
  expect(getRegionalLocale(language, languageTags)).toBe(expected);
});
