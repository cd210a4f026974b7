import sortBy from 'lodash/sortBy';

import type { ListOptions } from '@/dacp/connection/requester';
import type { DmapNode } from '@/dmap/dmap-node';
import type { Collection, CollectionRef, MediaItem } from '@/player/library';
import { getSortKey } from '@/text/sort-key';

import { formatNameId, formatSeasonId } from './collection-ids';
import { planCollectionItems, planEpisodes, readSeriesName } from './collection-plans';
import { type LibraryScope, type ListPlan, planItems } from './list-plans';

type CollectionIdentity = Pick<Collection, 'type' | 'id' | 'name' | 'subtitle'>;

/** Groups the items of `plan` into collections, in the order of each one's first item. */
async function groupItems(
  { store, database }: LibraryScope,
  plan: ListPlan<MediaItem>,
  options: ListOptions,
  identifyCollection: (row: DmapNode) => CollectionIdentity,
): Promise<Collection[]> {
  const groups = new Map<string, { collection: Collection; seasons: Set<number> }>();
  const table = await store.loadTable(plan, options);
  await table.forEachRow((row) => {
    const identity = identifyCollection(row);
    const { collection, seasons } = groups.get(identity.id) ?? {
      collection: {
        ...identity,
        libraryId: database.id,
        itemCount: 0,
        childCount: null,
        artwork: plan.readRow(row).artwork,
      },
      seasons: new Set<number>(),
    };
    groups.set(identity.id, { collection, seasons });
    collection.itemCount = (collection.itemCount ?? 0) + 1;
    if (identity.type === 'tvShow') collection.childCount = seasons.add(row.getNumber('aeSU')).size;
  });
  return [...groups.values()].map(({ collection }) => collection);
}

export async function listShows(scope: LibraryScope, options: ListOptions): Promise<Collection[]> {
  const shows = await groupItems(
    scope,
    await planItems(scope, 'tvshow', 'album'),
    options,
    (row) => {
      const name = readSeriesName(row);
      return { type: 'tvShow', id: formatNameId(name), name, subtitle: '' };
    },
  );
  return sortBy(shows, ({ name }) => getSortKey(name));
}

export async function listSeasons(
  scope: LibraryScope,
  show: CollectionRef,
  options: ListOptions,
): Promise<Collection[]> {
  return groupItems(scope, await planEpisodes(scope, show), options, (row) => {
    const seriesName = readSeriesName(row);
    const seasonNumber = row.getNumber('aeSU');
    const id = formatSeasonId(seriesName, seasonNumber);
    return { type: 'tvSeason', id, name: String(seasonNumber), subtitle: seriesName };
  });
}

/** The id of the album that a track's row belongs to. */
export function readAlbumId({ store }: LibraryScope, row: DmapNode): string {
  return (store.profile.hasAlbumIds && row.getId('asai')) || formatNameId(row.getText('asal'));
}

/** Derives the albums from the tracks, so that both lists agree however the name was matched. */
export async function listAlbumsOfArtist(
  scope: LibraryScope,
  artist: CollectionRef,
  options: ListOptions,
): Promise<Collection[]> {
  return groupItems(scope, await planCollectionItems(scope, artist, options), options, (row) => ({
    type: 'album',
    id: readAlbumId(scope, row),
    name: row.getText('asal'),
    subtitle: row.getText('asaa') || row.getText('asar'),
  }));
}
