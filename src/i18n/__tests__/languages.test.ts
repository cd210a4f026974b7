import { matchLanguage } from '../languages';

it.each([
  [['de-AT'], 'de'],
  [['pt-PT'], 'pt-BR'],
  [['sv-SE', 'ja-JP', 'en-US'], 'ja'],
  [['sv-SE'], 'en'],
  [[], 'en'],
])('matches %j to %s', (languageTags, expected) => {
  expect(matchLanguage(languageTags)).toBe(expected);
});
