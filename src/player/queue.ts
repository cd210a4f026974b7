import type { ArtworkRef } from './artwork-ref';

export interface QueueEntry {
  /** 0 is the loaded track, 1 the next one, and history is negative. It shifts on a track change. */
  position: number;
  /** The `key` of its section. */
  section: string;
  /** Not unique: a track can be queued twice. */
  itemId: string;
  libraryId: number;
  title: string;
  artist: string;
  album: string;
  durationMs: number;
  artwork: ArtworkRef | null;
}

export interface QueueSection {
  /** Unique within one listing. */
  key: string;
  /** The player's own wording, possibly empty. */
  title: string;
  subtitle: string;
}

export interface QueueListing {
  sections: QueueSection[];
  /** By ascending position, without position 0. */
  entries: QueueEntry[];
  /** False when more entries may exist: `maxEntryCount` was reached, or a stopped player hides them. */
  isComplete: boolean;
}
