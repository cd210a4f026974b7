import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';

import type { LibraryProfile } from '@/dacp/player-profile';
import { buildContainsTerm, type Clause, type Field, formatQuery } from '@/dacp/query-language';
import { splitWords, straightenQuotes } from '@/text/fold-text';

/** OwnTone answers with the whole library once its translation of a query passes 1,024 bytes. */
const MAX_QUERY_LENGTH = 760;
const MAX_FRAGMENT_LENGTH = 16;

const QUOTE_SPELLINGS: Record<string, string[]> = { "'": ["'", '’', '‘'], '"': ['"', '“', '”'] };
const QUOTE = /['"]/;
const UP_TO_SECOND_QUOTE = /^[^'"]*['"]?[^'"]*/;

/** Keeps the accents, which a player that does not fold them needs. */
export function getSearchWords(text: string): string[] {
  return splitWords(straightenQuotes(text.normalize('NFC')));
}

/** The ways in which a tag may spell `fragment`, which holds at most one quote. */
function listSpellings(fragment: string): string[] {
  const quotes = QUOTE_SPELLINGS[QUOTE.exec(fragment)?.[0] ?? ''];
  const spellings = quotes?.map((quote) => fragment.replace(QUOTE, quote)) ?? [fragment];
  return uniq(spellings.flatMap((spelling) => [spelling, spelling.normalize('NFD')]));
}

function buildClause(fragment: string, fields: Field[]): Clause {
  return listSpellings(fragment).flatMap((spelling) =>
    fields.map((field) => buildContainsTerm(field, spelling)),
  );
}

const isWithinLimit = (clauses: Clause[]) => formatQuery(clauses).length <= MAX_QUERY_LENGTH;

/** The longest start of `text` that a clause of its own can carry. */
function shortenFragment(text: string, fields: Field[]): string {
  const characters = [...(UP_TO_SECOND_QUOTE.exec(text)?.[0] ?? '')].slice(0, MAX_FRAGMENT_LENGTH);
  while (!isWithinLimit([buildClause(characters.join(''), fields)])) characters.pop();
  return characters.join('');
}

/**
 * Clauses that match every row which holds each of `words` in one of `fields`. Unless `isExact`,
 * they match other rows too, which the phone must filter out.
 */
export function buildSearchClauses(
  words: string[],
  fields: Field[],
  profile: LibraryProfile,
): { clauses: Clause[]; isExact: boolean } {
  if (!profile.canSearch) return { clauses: [], isExact: false };
  const fragments = words
    .flatMap((word) => word.split(profile.unsafeQueryText))
    .map((part) => shortenFragment(part, fields))
    .filter((fragment) => fragment !== '');

  const clauses = new Map<string, Clause>();
  // The longest fragments narrow the result the most.
  for (const fragment of sortBy(uniq(fragments), ({ length }) => -length)) {
    const clause = buildClause(fragment, fields);
    if (isWithinLimit([...clauses.values(), clause])) clauses.set(fragment, clause);
  }
  return { clauses: [...clauses.values()], isExact: words.every((word) => clauses.has(word)) };
}
