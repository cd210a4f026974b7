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

/** Requests the songs, then the other groups. After all have settled, throws the first failure. */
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

  // The player serves few lists at once, so the other groups would delay the songs.
  const outcomes = [
    ...(await Promise.allSettled([fetchGroup('songs')])),
    ...(await Promise.allSettled(groups.filter((group) => group !== 'songs').map(fetchGroup))),
  ];
  const failure = outcomes.find((outcome) => outcome.status === 'rejected');
  if (failure) throw failure.reason;
}
