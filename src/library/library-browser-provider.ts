import { useQuery } from '@tanstack/react-query';

import { createRequiredContext } from '@/context/create-required-context';
import { useSessionState } from '@/session/session-provider';

import type { LibraryBrowser } from './library-browser';

export const [LibraryBrowserProvider, useLibraryBrowser] =
  createRequiredContext<LibraryBrowser>('LibraryBrowser');

/** Starts from the catalog that was saved for the server, so it has data before any request. */
export function useCatalogQuery() {
  const { queryClient, getCatalogOptions } = useLibraryBrowser();
  const serverId = useSessionState((state) => state.serverId);
  return useQuery(getCatalogOptions(serverId), queryClient);
}
