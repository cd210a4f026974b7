import { createContext, use } from 'react';

import { useLibraryBrowser } from '@/library/library-browser-provider';
import { openCollection } from '@/navigation/open-collection';
import type { MediaItem, RelatedCollections } from '@/player/library';
import type { NowPlaying } from '@/player/now-playing';

/** Pushes a screen, unless a two-pane layout provides a function that fills its detail pane. */
export const OpenCollectionContext = createContext(openCollection);

/** Returns the function that opens a track's artist or album, or shows why it cannot. */
export function useOpenRelatedCollection() {
  const { findRelatedCollection } = useLibraryBrowser();
  const showCollection = use(OpenCollectionContext);

  return async (track: MediaItem | NowPlaying, relation: keyof RelatedCollections) => {
    const collection = await findRelatedCollection(track, relation);
    if (collection) showCollection(collection);
  };
}
