import type { LibrarySection } from '@/player/library';
import { useSessionState } from '@/session/session-provider';
import { useSetting } from '@/settings/settings-provider';

import { useCatalogQuery, useLibraryBrowser } from './library-browser-provider';
import { canSortSection, getSectionQuery } from './section-query';

/** Returns a function that requests a section's first page, which then loads while its screen mounts. */
export function useSectionPrefetch(): (section: LibrarySection) => void {
  const { queryClient, getPageOptions } = useLibraryBrowser();
  const catalog = useCatalogQuery().data;
  const [preferredOrder] = useSetting('sort');
  const capabilities = useSessionState((state) => state.capabilities);

  return (section) => {
    if (!catalog) return;
    const order = canSortSection(section, capabilities) ? preferredOrder : 'name';
    const query = getSectionQuery(catalog, section, order);
    void queryClient.prefetchQuery(getPageOptions(catalog, query, 0));
  };
}
