import * as v from 'valibot';

import { type Library, LIBRARY_SECTIONS, type LibrarySection } from '@/player/library';
import type { LibraryClient } from '@/player/player-client';
import { PlayerError } from '@/player/player-error';

/** What one server offers for browsing. */
export interface LibraryCatalog {
  serverId: string;
  libraries: Library[];
  selectedLibrary: Library;
  /** The sections of `selectedLibrary`. */
  sections: LibrarySection[];
}

const librarySchema = v.object({
  id: v.number(),
  persistentId: v.string(),
  name: v.string(),
  isShared: v.boolean(),
});

export const catalogSchema: v.GenericSchema<unknown, LibraryCatalog> = v.object({
  serverId: v.string(),
  libraries: v.array(librarySchema),
  selectedLibrary: librarySchema,
  sections: v.array(v.picklist(LIBRARY_SECTIONS)),
});

/** Selects the main library when the player lists none with `selectedPersistentId`. */
export async function fetchCatalog(
  client: LibraryClient,
  serverId: string,
  selectedPersistentId: string | undefined,
): Promise<LibraryCatalog> {
  const libraries = await client.getLibraries();
  const selectedLibrary =
    libraries.find(({ persistentId }) => persistentId === selectedPersistentId) ?? libraries[0];
  if (!selectedLibrary) throw new PlayerError('notFound', 'The player lists no library');
  const sections = await client.getSections(selectedLibrary.id);
  return { serverId, libraries, selectedLibrary, sections };
}
