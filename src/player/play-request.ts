import type { CollectionRef, ListQuery, MediaItem, SearchQuery } from './library';

/**
 * `play` and `shuffle` replace the queue, and `play` turns shuffle off unless its target is an item.
 * `next` and `append` add to the queue and keep the play state.
 */
export type PlayMode = 'play' | 'shuffle' | 'next' | 'append';

/** The list that a row was tapped in. */
export interface ListContext {
  query: ListQuery | SearchQuery;
  index: number;
}

export interface ItemRef {
  libraryId: number;
  id: string;
}

export type PlayTarget =
  /** With mode `play`, the rest of `context` follows the item. Other modes ignore `context`. */
  | { type: 'item'; item: MediaItem; context?: ListContext }
  | { type: 'collection'; collection: CollectionRef }
  | { type: 'allSongs'; libraryId: number }
  /** Exactly these items in this order, duplicates included. */
  | { type: 'itemList'; items: ItemRef[] };

export interface PlayRequest {
  target: PlayTarget;
  mode: PlayMode;
}
