import { hashKey, type QueryClient, queryOptions } from '@tanstack/react-query';

import type { Notices } from '@/notices/notices';
import { type ListQuery, type Page, PAGE_SIZE, type SearchQuery } from '@/player/library';
import type { LibraryClient } from '@/player/player-client';
import { PlayerError } from '@/player/player-error';
import type { Session } from '@/session/session';

import type { LibraryCatalog } from './library-catalog';

export type RowQuery = ListQuery | SearchQuery;

/** Sections have their own scope, so that opening many details evicts none of their pages. */
export const PAGE_SCOPES = ['sectionPage', 'detailPage'] as const;

/** Names the selected library by its persistent id, since its id can change with the session. */
export function getListKey({ serverId, selectedLibrary }: LibraryCatalog, query: RowQuery): string {
  if (!('collection' in query)) {
    return hashKey([serverId, { ...query, libraryId: selectedLibrary.persistentId }]);
  }
  const { type, libraryId, id } = query.collection;
  return hashKey([serverId, query.type, type, libraryId, id]);
}

/** A catalog from an earlier session can hold an id that now belongs to another library. */
export async function findLibraryId(client: LibraryClient, catalog: LibraryCatalog) {
  const { persistentId } = catalog.selectedLibrary;
  const libraries = await client.getLibraries();
  const library = libraries.find((candidate) => candidate.persistentId === persistentId);
  if (!library) throw new PlayerError('notFound', 'The selected library is no longer listed');
  return library.id;
}

export function createListQueries(session: Session, notices: Notices, queryClient: QueryClient) {
  let letterLookup = new AbortController();

  function getPageOptions(catalog: LibraryCatalog, query: RowQuery, pageIndex: number) {
    const scope = PAGE_SCOPES[query.type === 'section' ? 0 : 1];
    const listKey = getListKey(catalog, query);

    async function fetchPage({ signal }: { signal: AbortSignal }) {
      const page = await session.runOperation(async (client) => {
        const currentQuery =
          'collection' in query
            ? query
            : { ...query, libraryId: await findLibraryId(client, catalog) };
        return client.getPage(currentQuery, { offset: pageIndex * PAGE_SIZE, signal });
      });
      // The first page gives the list its length, which a player may change without announcing it.
      const firstPageKey = [scope, listKey, 0];
      const firstPage = queryClient.getQueryData<Page>(firstPageKey);
      if (pageIndex > 0 && firstPage && firstPage.totalCount !== page.totalCount) {
        void queryClient.invalidateQueries({ queryKey: firstPageKey }, { cancelRefetch: false });
      }
      return page;
    }

    return queryOptions({ queryKey: [scope, listKey, pageIndex], queryFn: fetchPage });
  }

  /** Resolves to null after a failure, which it reports, or when a later call has replaced it. */
  async function findLetterIndex(query: ListQuery, letter: string): Promise<number | null> {
    letterLookup.abort();
    letterLookup = new AbortController();
    const { signal } = letterLookup;
    try {
      const rowIndex = await session.runOperation((client) =>
        client.findLetterIndex(query, letter, signal),
      );
      return signal.aborted ? null : rowIndex;
    } catch (error) {
      if (!signal.aborted) notices.showError(error);
      return null;
    }
  }

  return { getPageOptions, findLetterIndex };
}
