import type { TFunction } from 'i18next';
import compact from 'lodash/compact';

import { formatClockTime } from '@/i18n/format-clock-time';
import type {
  Collection,
  CollectionRef,
  CollectionType,
  LibraryRow,
  MediaItem,
} from '@/player/library';

import { COLLECTION_TRAITS } from './collection-traits';

type Fact = string | number | false | null | undefined;

/** Skips empty and zero facts, which stand for tags that the player did not send. */
export function joinFacts(facts: Fact[]): string {
  return compact(facts).join(' · ');
}

export function formatRunningTime(t: TFunction, durationMs: number): string {
  if (durationMs === 0) return '';
  const totalMinutes = Math.max(1, Math.round(durationMs / 60_000));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return t('library.runningTime.minutes', { minutes });
  if (minutes === 0) return t('library.runningTime.hours', { hours });
  return t('library.runningTime.hoursAndMinutes', { hours, minutes });
}

export function getRowTitle(t: TFunction, row: MediaItem | CollectionRef): string {
  switch (row.type) {
    case 'item':
      return row.title || t('common.untitled');
    case 'tvSeason':
      return row.name === '0' ? t('library.noSeason') : t('library.season', { number: row.name });
    case 'album':
      return row.name || t('common.unknownAlbum');
    case 'artist':
      return row.name || t('common.unknownArtist');
    default:
      return row.name || t('common.untitled');
  }
}

function listCollectionFacts(t: TFunction, collection: Collection): Fact[] {
  const { type, subtitle, itemCount, childCount } = collection;
  const { itemUnit, childUnit } = COLLECTION_TRAITS[type];
  if (subtitle && (type === 'album' || type === 'mix')) return [subtitle];
  if (childUnit && childCount) return [t(`library.counts.${childUnit}`, { count: childCount })];
  return [
    type !== 'tvSeason' && subtitle,
    itemCount !== null && t(`library.counts.${itemUnit}`, { count: itemCount }),
  ];
}

function listSongFacts(t: TFunction, song: MediaItem, parentType?: CollectionType): Fact[] {
  const { artist, albumArtist, album, durationMs } = song;
  const duration = durationMs > 0 && formatClockTime(durationMs);
  if (parentType === 'album') return [artist !== albumArtist && artist, duration];
  if (parentType === 'artist') return [album, duration];
  return [artist || t('common.unknownArtist'), album];
}

function listItemFacts(t: TFunction, item: MediaItem, parentType?: CollectionType): Fact[] {
  const { kind, trackNumber, hasBeenPlayed } = item;
  if (kind === 'song') return listSongFacts(t, item, parentType);
  if (kind === 'station') return [item.description || item.genre];

  const playedState =
    hasBeenPlayed !== null && t(hasBeenPlayed ? 'library.played' : 'library.unplayed');
  const runningTime = formatRunningTime(t, item.durationMs);
  if (kind === 'movie' || kind === 'rental') return [item.year, runningTime, playedState];
  const episode = kind === 'tvshow' && trackNumber && t('library.episode', { number: trackNumber });
  return parentType ? [episode, runningTime, playedState] : [item.album, playedState];
}

/** `parentType` is the collection that lists the row, whose facts the caption does not repeat. */
export function getRowCaption(t: TFunction, row: LibraryRow, parentType?: CollectionType): string {
  return joinFacts(
    row.type === 'item' ? listItemFacts(t, row, parentType) : listCollectionFacts(t, row),
  );
}
