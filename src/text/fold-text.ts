import deburr from 'lodash/deburr';

/** Words of ASCII without a backtick, one space apart. Only their case needs folding. */
const PLAIN_TEXT = /^[!-_a-~]+(?: [!-_a-~]+)*$/;

/** Replaces typographic apostrophes and quotation marks with their ASCII forms. */
export function straightenQuotes(text: string): string {
  return text.replace(/[‘’ʼ´`]/g, "'").replace(/[“”„]/g, '"');
}

export function collapseSpaces(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** The form in which texts are compared: without case, accents, curly quotes or stray spaces. */
export function foldText(text: string): string {
  // On Android, Hermes calls into Java for every `normalize`.
  if (PLAIN_TEXT.test(text)) return text.toLowerCase();
  // Recomposing restores Hangul syllables and voiced kana, whose parts are not accents.
  const unaccented = deburr(text.normalize('NFD').toLowerCase()).normalize('NFC');
  // Lower-casing picks the form of a sigma by its position in the word.
  return collapseSpaces(straightenQuotes(unaccented)).replace(/ς/g, 'σ');
}

export function splitWords(text: string): string[] {
  return text.split(/\s+/).filter((word) => word !== '');
}

/** Returns a test of whether a folded text holds every word of `searchText`, in any order. */
export function createWordMatcher(searchText: string): (foldedText: string) => boolean {
  const words = splitWords(foldText(searchText));
  return (foldedText) => words.every((word) => foldedText.includes(word));
}
