/** Locates a cover. It is JSON-serializable. */
export interface ArtworkRef {
  /**
   * Identifies the image within one server and stays the same across sessions. Tracks of one album
   * share their album's key.
   */
  cacheKey: string;
  source:
    | { type: 'nowPlaying' }
    | { type: 'item' | 'album' | 'artist' | 'container'; libraryId: number; id: string };
}
