import compact from 'lodash/compact';

import type { Capabilities } from '@/player/capabilities';
import type {
  Collection,
  CollectionRef,
  CollectionType,
  LibraryRow,
  MediaItem,
} from '@/player/library';
import type { NowPlaying } from '@/player/now-playing';
import type { ListContext, PlayMode, PlayTarget } from '@/player/play-request';

import { COLLECTION_TRAITS } from './collection-traits';
import type { RowQuery } from './list-queries';

/** The type of the collection whose items `query` lists. */
export function getParentType(query: RowQuery): CollectionType | undefined {
  return query.type === 'items' ? query.collection.type : undefined;
}

/** Every other row opens its detail. A mix has no tracks to show until it starts. */
export function isPlayedOnPress(
  row: LibraryRow,
): row is MediaItem | (Collection & { type: 'mix' }) {
  return row.type === 'item' || row.type === 'mix';
}

/** Players shuffle and queue only songs, and only those that exist before playback starts. */
export function listPlayModes(
  row: MediaItem | CollectionRef,
  capabilities: Capabilities | null,
): PlayMode[] {
  const isMusic =
    row.type === 'item'
      ? row.kind === 'song'
      : row.type !== 'mix' && COLLECTION_TRAITS[row.type].itemUnit === 'songs';
  if (!isMusic || !capabilities) return ['play'];
  return compact<PlayMode>([
    'play',
    row.type !== 'item' && capabilities.canPlayShuffled && 'shuffle',
    capabilities.queue.canPlayNext && 'next',
    capabilities.queue.canAppend && 'append',
  ]);
}

export function getPlayTarget(row: LibraryRow, context?: ListContext): PlayTarget {
  return row.type === 'item'
    ? { type: 'item', item: row, context }
    : { type: 'collection', collection: row };
}

/** Compares tags where the player sends no item id. */
export function isCurrentTrack(item: MediaItem, nowPlaying: NowPlaying | null): boolean {
  if (!nowPlaying || nowPlaying.playState === 'stopped') return false;
  const { itemId, libraryId, title, artist, album } = nowPlaying;
  // A stream's status has no reliable id or kind, and names the station as its title or album.
  if (item.kind === 'station') return [title, album].includes(item.title);
  if (itemId !== null) return itemId === item.id && libraryId === item.libraryId;
  return title === item.title && artist === item.artist && album === item.album;
}

function getDiscNumber(row: LibraryRow | undefined): number {
  return row?.type === 'item' ? row.discNumber : 0;
}

/** The disc that starts at `row`. Null within a disc, and on an album of one disc. */
export function findStartingDisc(
  row: LibraryRow,
  previousRow: LibraryRow | undefined,
  firstPageRows: LibraryRow[],
): number | null {
  const discNumber = getDiscNumber(row);
  if (discNumber === 0) return null;
  const isStart =
    row === firstPageRows[0]
      ? discNumber !== getDiscNumber(firstPageRows.at(-1))
      : previousRow !== undefined && discNumber !== getDiscNumber(previousRow);
  return isStart ? discNumber : null;
}
