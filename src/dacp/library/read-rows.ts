import { createArtworkRef, getArtworkOwner } from '@/dacp/artwork-refs';
import type { Session } from '@/dacp/connection/authenticator';
import { getMediaKind } from '@/dacp/media-kinds';
import { FIELDS } from '@/dacp/query-language';
import type { DmapNode } from '@/dmap/dmap-node';
import type { Collection, CollectionType, MediaItem, MediaKind } from '@/player/library';

import { formatNameId } from './collection-ids';

export const RATING_FIELD = 'daap.songuserrating';

export const SONG_META = [
  FIELDS.name,
  FIELDS.id,
  FIELDS.persistentId,
  FIELDS.containerItemId,
  FIELDS.artist,
  FIELDS.albumArtist,
  FIELDS.album,
  FIELDS.albumId,
  FIELDS.artistId,
  FIELDS.genre,
  FIELDS.composer,
  FIELDS.dateAdded,
  RATING_FIELD,
  'daap.songtime',
  'daap.songtracknumber',
  'daap.songdiscnumber',
  'daap.songyear',
  'com.apple.itunes.can-be-genius-seed',
];

/** For lists that can hold more than songs. */
export const MEDIA_META = [
  ...SONG_META,
  FIELDS.dataKind,
  FIELDS.mediaKind,
  FIELDS.extendedMediaKind,
  'daap.songdescription',
  'daap.songdatereleased',
  'daap.songhasbeenplayed',
  'daap.songuserplaycount',
  'com.apple.itunes.series-name',
  'com.apple.itunes.season-num',
  'com.apple.itunes.episode-sort',
];

export const GROUP_META = [
  FIELDS.name,
  FIELDS.id,
  FIELDS.persistentId,
  FIELDS.artist,
  FIELDS.albumArtist,
  FIELDS.artistId,
  'dmap.itemcount',
  'daap.groupalbumcount',
];

export interface RowOrigin {
  session: Session;
  libraryId: number;
}

export function readRating(row: DmapNode, { profile }: Session): number {
  const rating = row.getNumber('asur');
  if (rating <= profile.control.minRating) return 0;
  return Math.min(100, rating * profile.control.ratingFactor);
}

/** `listedKind` is the kind of every row in the list, where that is known. */
export function readItem(row: DmapNode, origin: RowOrigin, listedKind?: MediaKind): MediaItem {
  const { session, libraryId } = origin;
  const kind = listedKind ?? getMediaKind(row.getNumber('aeMk') || row.getNumber('aeMK'));
  const id = String(row.getNumber('miid'));
  const persistentId = row.getId('mper');
  const albumId = row.getId('asai');
  const title = row.getText('minm');
  const artist = row.getText('asar');
  const album = row.getText('asal');
  const owner = getArtworkOwner('album', albumId) ?? getArtworkOwner('item', persistentId);
  const hasPlayedState = kind !== 'song' && kind !== 'station';
  const names = [title, artist, album];

  return {
    type: 'item',
    libraryId,
    id,
    persistentId: persistentId ?? id,
    containerItemId: row.findChild('mcti') ? String(row.getNumber('mcti')) : null,
    kind,
    title,
    artist,
    album,
    albumArtist: row.getText('asaa'),
    genre: row.getText('asgn'),
    composer: row.getText('ascp'),
    description: kind === 'song' ? '' : row.getText('asdt'),
    albumId,
    artistId: row.getId('asri'),
    durationMs: row.getNumber('astm'),
    rating: readRating(row, session),
    dateAdded: row.getNumber('asda') * 1000 || null,
    discNumber: row.getNumber('asdn'),
    trackNumber: (kind === 'tvshow' && row.getNumber('aeES')) || row.getNumber('astn'),
    year: row.getNumber('asyr'),
    hasBeenPlayed: hasPlayedState ? row.getFlag('ashp') || row.getFlag('aspc') : null,
    canSeedMix: row.getFlag('aeGs'),
    artwork:
      kind === 'station'
        ? null
        : createArtworkRef(session, { type: 'item', libraryId, id, owner, names }),
  };
}

/** Reads an artist group, or an album group as an album, podcast, course or audiobook. */
export function readGroup(row: DmapNode, origin: RowOrigin, type: CollectionType): Collection {
  const { session, libraryId } = origin;
  const { artistListing, hasAlbumIds } = session.profile.library;
  const isArtist = type === 'artist';
  const name = row.getText('minm');
  const persistentId = (isArtist && row.getId('asri')) || row.getId('mper');
  const canQueryById = isArtist ? artistListing === 'ids' : hasAlbumIds;
  const subtitle = isArtist ? '' : row.getText('asaa') || row.getText('asar');
  const groupType = isArtist ? 'artist' : 'album';

  return {
    type,
    libraryId,
    id: (canQueryById && persistentId) || formatNameId(name),
    name,
    subtitle,
    itemCount: row.getNumber('mimc') || null,
    childCount: (isArtist && row.getNumber('agac')) || null,
    artwork: createArtworkRef(session, {
      type: groupType,
      libraryId,
      id: String(row.getNumber('miid')),
      owner: getArtworkOwner(groupType, persistentId),
      names: [name, subtitle],
    }),
  };
}

/** A collection of which only the name is known. */
export function createNamedCollection(
  type: CollectionType,
  libraryId: number,
  name: string,
): Collection {
  const id = formatNameId(name);
  return {
    type,
    libraryId,
    id,
    name,
    subtitle: '',
    itemCount: null,
    childCount: null,
    artwork: null,
  };
}
