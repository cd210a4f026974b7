import type { Capabilities } from '@/player/capabilities';
import {
  DATED_SECTIONS,
  type LibrarySection,
  type ListOrder,
  type ListQuery,
} from '@/player/library';

import type { LibraryCatalog } from './library-catalog';

export type SectionQuery = Extract<ListQuery, { type: 'section' }>;

export function canSortSection(section: LibrarySection, capabilities: Capabilities | null) {
  return capabilities?.canSortByDateAdded === true && DATED_SECTIONS.includes(section);
}

export function getSectionQuery(
  { selectedLibrary }: LibraryCatalog,
  section: LibrarySection,
  order: ListOrder,
): SectionQuery {
  return { type: 'section', libraryId: selectedLibrary.id, section, order };
}
