import mapValues from 'lodash/mapValues';

import { CATALOGUE_LOADERS } from '../catalogues';
import { LANGUAGES } from '../languages';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenEntries(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenEntries(value, `${prefix}${key}.`),
  );
}

function loadMessages(language) {
  return Object.fromEntries(flattenEntries(CATALOGUE_LOADERS[language]()));
}

/** With their formats, such as `{{count, number}}`. */
function getPlaceholders(text = '') {
  return (text.match(/\{\{.*?\}\}/g) ?? []).sort();
}

const english = loadMessages('en');

describe.each(LANGUAGES)('%s', (language) => {
  const messages = loadMessages(language);
  const findMessages = (pattern) =>
    Object.entries(messages).filter(([, text]) => pattern.test(text));

  test('has exactly the English keys, in the plural categories of its language', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = Object.keys(english).flatMap((key) =>
      PLURAL_SUFFIX.test(key)
        ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`))
        : key,
    );
    expect(Object.keys(messages).sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  test('has the English placeholders in every message', () => {
    const expected = mapValues(messages, (_text, key) =>
      getPlaceholders(english[key.replace(PLURAL_SUFFIX, '_other')]),
    );
    expect(mapValues(messages, getPlaceholders)).toEqual(expected);
  });

  test('has no blank message', () => {
    expect(findMessages(/^\s*$/)).toEqual([]);
  });

  test('formats every count as a number', () => {
    expect(findMessages(/\{\{count\}\}/)).toEqual([]);
  });

  test('uses typographic quotation marks, apostrophes and ellipses', () => {
    expect(findMessages(/["']|\.\.\./)).toEqual([]);
  });
});

test('French has no breaking space beside double punctuation', () => {
  const texts = Object.values(loadMessages('fr'));
  expect(texts.filter((text) => / [:;?!»]|« /.test(text))).toEqual([]);
});
