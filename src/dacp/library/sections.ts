import { LIBRARY_SECTIONS, type LibrarySection } from '@/player/library';

import type { ContainerRole } from './catalog';
import type { LibraryScope } from './list-plans';

async function hasRadio({ store: { catalog, requester }, database }: LibraryScope) {
  const canPlayStations = ['stations', 'media'].includes(requester.profile.queue.playspecScope);
  if (database.kind !== 'main' || !canPlayStations) return false;
  // OwnTone lists a radio database even when it has no station.
  if ((await catalog.getMusicStreams(database))?.totalCount === 0) return false;
  return (await catalog.getDatabases()).some(({ kind }) => kind === 'radio');
}

export async function listSections(scope: LibraryScope): Promise<LibrarySection[]> {
  const [containers, isRadioAvailable] = await Promise.all([
    scope.store.catalog.getContainers(scope.database),
    hasRadio(scope),
  ]);
  const hasItems = (role: ContainerRole) =>
    containers.some((container) => container.role === role && container.itemCount !== 0);
  const { library, queue } = scope.store.requester.profile;

  const isAvailable: Record<LibrarySection, boolean> = {
    songs: true,
    artists: true,
    albums: true,
    genres: true,
    composers: library.hasComposers,
    playlists: true,
    mixes: queue.playspecScope === 'media' && containers.some(({ role }) => role === 'mix'),
    radio: isRadioAvailable,
    movies: hasItems('movie'),
    rentals: hasItems('rental'),
    tvShows: hasItems('tvshow'),
    podcasts: hasItems('podcast'),
    courses: hasItems('course'),
    audiobooks: hasItems('audiobook'),
  };
  return LIBRARY_SECTIONS.filter((section) => isAvailable[section]);
}
