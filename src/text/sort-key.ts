import { foldText } from './fold-text';

/** In list order. `#` stands for every name that starts with no Latin letter. */
export const INDEX_LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ#'];

const IGNORED_PREFIX = /^(?:(?:the|an?) |[[('"])(?=.)/;
const NUMBER_WIDTH = 8;

/**
 * A key that orders names as players do when compared with `<`: a leading article or bracket is
 * ignored, numbers count by value, and names under `#` come last.
 */
export function getSortKey(name: string): string {
  const key = foldText(name)
    .replace(IGNORED_PREFIX, '')
    .replace(/\d+/g, (digits) => digits.padStart(NUMBER_WIDTH, '0'));
  return /^[a-z]/.test(key) ? key : `~${key}`;
}

/** The member of `INDEX_LETTERS` that `name` is listed under. */
export function getIndexLetter(name: string): string {
  return getSortKey(name).charAt(0).toUpperCase().replace('~', '#');
}
