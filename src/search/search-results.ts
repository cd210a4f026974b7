import type { LibraryRow, Page, SearchGroup, SearchQuery } from '@/player/library';
import { collapseSpaces } from '@/text/fold-text';

const MIN_SEARCH_LENGTH = 2;

export interface GroupResult {
  query: SearchQuery;
  page: Page;
}

/** The answers to one search text, in `SEARCH_GROUPS` order. */
export interface SearchResults {
  text: string;
  groups: GroupResult[];
  /** The first failure, which leaves `groups` incomplete. */
  error: unknown;
}

export type ResultEntry =
  | { type: 'heading'; query: SearchQuery; hasMore: boolean }
  | { type: 'row'; query: SearchQuery; row: LibraryRow; index: number };

/** The text to search for, or an empty string when `typedText` is too short. */
export function getSearchText(typedText: string): string {
  const text = collapseSpaces(typedText).normalize('NFC');
  return [...text].length >= MIN_SEARCH_LENGTH ? text : '';
}

/** How many rows of a group are shown before "See all". */
export function getPreviewRowCount(group: SearchGroup): number {
  return group === 'songs' ? 4 : 3;
}

export function listResultEntries(groups: GroupResult[]): ResultEntry[] {
  return groups.flatMap(({ query, page: { rows, totalCount } }): ResultEntry[] => [
    { type: 'heading', query, hasMore: totalCount > rows.length },
    ...rows.map((row, index) => ({ type: 'row' as const, query, row, index })),
  ]);
}
