import { useQueries, useQuery } from '@tanstack/react-query';
import uniqBy from 'lodash/uniqBy';
import zipObject from 'lodash/zipObject';

import type { LibraryRow, Page } from '@/player/library';

import { useLibraryBrowser } from './library-browser-provider';
import type { LibraryCatalog } from './library-catalog';
import { getPageIndex, type PageAddress, type RowAddress } from './list-lines';
import type { RowQuery } from './list-queries';

export type LoadedPages = Record<string, Page | undefined>;

function formatPageAddress({ blockIndex, pageIndex }: PageAddress): string {
  return `${blockIndex}:${pageIndex}`;
}

export function findPage(pages: LoadedPages, { blockIndex, rowIndex }: RowAddress) {
  return pages[formatPageAddress({ blockIndex, pageIndex: getPageIndex(rowIndex) })];
}

export function findRow(pages: LoadedPages, address: RowAddress): LibraryRow | undefined {
  const page = findPage(pages, address);
  return page?.rows[address.rowIndex - page.offset];
}

/** For a list's header or hero. It never retries, since a failure remounts the hero. */
export function useFirstPage(catalog: LibraryCatalog, query: RowQuery): Page | undefined {
  const { queryClient, getPageOptions } = useLibraryBrowser();
  return useQuery({ ...getPageOptions(catalog, query, 0), retryOnMount: false }, queryClient).data;
}

/**
 * Observes `nearbyPages` and the first page of each query, which holds its length. `queries` has
 * one entry per block, null where the block has no rows to load.
 */
export function usePages(
  catalog: LibraryCatalog,
  queries: (RowQuery | null)[],
  nearbyPages: PageAddress[],
) {
  const { queryClient, getPageOptions } = useLibraryBrowser();
  const firstPages = queries.map((_query, blockIndex) => ({ blockIndex, pageIndex: 0 }));
  const requests = uniqBy([...nearbyPages, ...firstPages], formatPageAddress).flatMap((address) => {
    const query = queries[address.blockIndex];
    return query ? [{ address, options: getPageOptions(catalog, query, address.pageIndex) }] : [];
  });

  return useQueries(
    {
      queries: requests.map(({ options }) => options),
      combine: (results) => ({
        pages: zipObject(
          requests.map(({ address }) => formatPageAddress(address)),
          results.map(({ data }) => data),
        ),
        // A page that failed to refresh keeps its rows, so it does not count as an error.
        error: results.find(({ isLoadingError }) => isLoadingError)?.error ?? null,
      }),
    },
    queryClient,
  );
}
