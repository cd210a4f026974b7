import countBy from 'lodash/countBy';
import sortBy from 'lodash/sortBy';

import { createArtworkRef, getArtworkOwner } from '@/dacp/artwork-refs';
import type { Collection, CollectionRef, CollectionType } from '@/player/library';
import { PlayerError } from '@/player/player-error';
import { getSortKey } from '@/text/sort-key';

import type { Container } from './catalog';
import { formatNameId } from './collection-ids';
import { getRowOrigin, type LibraryScope } from './list-plans';

function getCollectionId({ persistentId, name }: Container): string {
  return persistentId ?? formatNameId(name);
}

export async function resolveContainer(
  { store, database }: LibraryScope,
  collection: CollectionRef,
): Promise<Container> {
  const { catalog, profile } = store;
  const containers = await (profile.crashesOnMissingPlaylist
    ? catalog.reloadContainers(database)
    : catalog.getContainers(database));
  const container = containers.find((candidate) => getCollectionId(candidate) === collection.id);
  if (!container) throw new PlayerError('notFound', `The ${collection.type} no longer exists`);
  return container;
}

function getCollectionType(
  scope: LibraryScope,
  container: Container,
  isFolder: boolean,
): CollectionType {
  if (scope.database.kind === 'radio') return 'radioGenre';
  if (container.role === 'mix') return 'mix';
  if (isFolder) return 'playlistFolder';
  return container.isSmart ? 'smartPlaylist' : 'playlist';
}

async function listContainers(
  scope: LibraryScope,
  isListed: (container: Container) => boolean,
): Promise<Collection[]> {
  const containers = await scope.store.catalog.getContainers(scope.database);
  const childCounts = countBy(containers, 'parentId');
  const { session, libraryId } = getRowOrigin(scope);

  const collections = containers.filter(isListed).map((container) => {
    const { id, persistentId, name, role } = container;
    const childCount = childCounts[id] ?? null;
    const owner = getArtworkOwner('container', persistentId);
    const artwork = { type: 'container' as const, libraryId, id: String(id), owner, names: [name] };
    return {
      type: getCollectionType(scope, container, childCount !== null),
      libraryId,
      id: getCollectionId(container),
      name,
      subtitle: container.description,
      itemCount: childCount === null ? container.itemCount : null,
      childCount,
      artwork: role === 'mix' ? createArtworkRef(session, artwork) : null,
    };
  });
  return sortBy(collections, ({ name }) => getSortKey(name));
}

/** Lists the playlists in the folder `parentId`, where 0 is the top level, or else in any folder. */
export function listPlaylists(scope: LibraryScope, parentId?: number): Promise<Collection[]> {
  return listContainers(
    scope,
    (container) =>
      container.role === 'playlist' && (parentId === undefined || container.parentId === parentId),
  );
}

export function listMixes(scope: LibraryScope): Promise<Collection[]> {
  return listContainers(scope, ({ role }) => role === 'mix');
}

export async function listRadioGenres({ store }: LibraryScope): Promise<Collection[]> {
  const database = (await store.catalog.getDatabases()).find(({ kind }) => kind === 'radio');
  return database ? listPlaylists({ store, database }) : [];
}
