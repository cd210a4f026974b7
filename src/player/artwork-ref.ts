type LibraryArtworkType = 'item' | 'album' | 'artist' | 'container';

/** Opaque outside the client. */
export interface LibraryArtworkSource {
  type: LibraryArtworkType;
  libraryId: number;
  id: string;
  /** Names the session in which `id` is valid. */
  sessionStartedAtMs: number;
  /** Locates the image in any later session. */
  owner: { type: LibraryArtworkType; persistentId: string } | null;
}

/** Locates a cover. It is JSON-serializable and stays valid across sessions. */
export interface ArtworkRef {
  /**
   * Identifies the image within one server and stays the same across sessions. Tracks of one album
   * share their album's key.
   */
  cacheKey: string;
  source: { type: 'nowPlaying' } | LibraryArtworkSource;
}
