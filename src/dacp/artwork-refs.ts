import type { ArtworkRef, LibraryArtworkSource } from '@/player/artwork-ref';

import type { Session } from './connection/authenticator';

interface LibraryArtwork extends Omit<LibraryArtworkSource, 'sessionStartedAtMs'> {
  /** Identifies the image where `owner` is null. */
  names: string[];
}

export function formatArtworkKey(owner: LibraryArtworkSource['owner'], names: string[]): string {
  return owner ? `${owner.type}:${owner.persistentId}` : `names:${JSON.stringify(names)}`;
}

/** Null on a player whose covers must not be requested: Rhythmbox sends the whole audio file. */
export function createArtworkRef(
  { profile, startedAtMs }: Session,
  { names, ...source }: LibraryArtwork,
): ArtworkRef | null {
  if (!profile.library.hasListArtwork || source.id === '0') return null;
  return {
    cacheKey: formatArtworkKey(source.owner, names),
    source: { ...source, sessionStartedAtMs: startedAtMs },
  };
}

export function getArtworkOwner(
  type: LibraryArtworkSource['type'],
  persistentId: string | null,
): LibraryArtworkSource['owner'] {
  return persistentId ? { type, persistentId } : null;
}
