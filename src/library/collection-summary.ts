import type { TFunction } from 'i18next';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';

import type { ArtworkRef } from '@/player/artwork-ref';
import type { CollectionRef, CollectionType, ListQuery, MediaItem, Page } from '@/player/library';

import { COLLECTION_TRAITS } from './collection-traits';
import { formatRunningTime, joinFacts } from './row-text';

export const TYPES_WITH_CREATOR: CollectionType[] = [
  'album',
  'tvSeason',
  'podcast',
  'course',
  'audiobook',
];

export interface CollectionSummary {
  /** The artist, author or show that every item shares, or else empty. */
  creator: string;
  /** Year, count and running time. */
  facts: string;
  artwork: ArtworkRef | null;
  firstItem: MediaItem | undefined;
}

/** The list whose first page `summarizeCollection` needs. */
export function getSummaryQuery(collection: CollectionRef): ListQuery {
  return { type: collection.type === 'playlistFolder' ? 'children' : 'items', collection };
}

function findSharedValue<Value>(values: Value[]): Value | undefined {
  return uniq(values).length === 1 ? values[0] : undefined;
}

/** Gives the running time only when the first page holds every item, since no player reports it. */
export function summarizeCollection(
  t: TFunction,
  { type }: CollectionRef,
  { rows, totalCount }: Page,
): CollectionSummary {
  const items = rows.filter((row) => row.type === 'item');
  const unit = type === 'playlistFolder' ? 'playlists' : COLLECTION_TRAITS[type].itemUnit;
  const creator = findSharedValue(items.map((item) => item.albumArtist || item.artist));
  const hasRunningTime = type !== 'radioGenre' && items.length === totalCount;
  return {
    creator: (TYPES_WITH_CREATOR.includes(type) && creator) || '',
    facts: joinFacts([
      type === 'album' && findSharedValue(items.map(({ year }) => year)),
      t(`library.counts.${unit}`, { count: totalCount }),
      hasRunningTime && formatRunningTime(t, sumBy(items, 'durationMs')),
    ]),
    artwork: items.find(({ artwork }) => artwork)?.artwork ?? null,
    firstItem: items[0],
  };
}
