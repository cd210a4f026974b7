import compact from 'lodash/compact';

import type { LibraryCatalog } from '@/library/library-catalog';
import { findLibraryId } from '@/library/list-queries';
import { SEARCH_GROUPS, type SearchGroup, type SearchQuery } from '@/player/library';
import type { LibraryClient } from '@/player/player-client';

import { getPreviewRowCount, type GroupResult } from './search-results';

interface SearchRequest {
  catalog: LibraryCatalog;
  text: string;
  signal: AbortSignal;
  /** Called with every group that has matches so far, each time another one arrives. */
  onGroups(groups: GroupResult[]): void;
}

/** Requests the groups in order, songs first. After all have settled, it throws the first failure. */
export async function fetchSearchGroups(
  client: LibraryClient,
  { catalog, text, signal, onGroups }: SearchRequest,
): Promise<void> {
  const libraryId = await findLibraryId(client, catalog);
  const groups = SEARCH_GROUPS.filter((group) => catalog.sections.includes(group));
  const results = new Map<SearchGroup, GroupResult>();

  async function fetchGroup(group: SearchGroup) {
    const query: SearchQuery = { type: 'search', libraryId, group, text };
    const limit = getPreviewRowCount(group);
    const page = await client.getPage(query, { offset: 0, limit, signal });
    if (page.rows.length === 0) return;
    results.set(group, { query, page });
    onGroups(compact(groups.map((candidate) => results.get(candidate))));
  }

  const requests = groups.map(fetchGroup);
  await Promise.allSettled(requests);
  await Promise.all(requests);
}
