import type { ListOptions } from '@/dacp/connection/requester';
import { buildIdClause, FIELDS } from '@/dacp/query-language';
import type { CollectionRef, MediaItem, RelatedCollections } from '@/player/library';
import type { NowPlaying } from '@/player/now-playing';
import type { ItemRef } from '@/player/play-request';
import { PlayerError } from '@/player/player-error';

import { formatNameId } from './collection-ids';
import type { LibraryStore } from './library-store';
import { buildItemsRequest, type ListRequest, readItemId } from './list-request';
import { MEDIA_META, RATING_FIELD, readItem, readRating } from './read-rows';

export const URGENT: ListOptions = { isUrgent: true };

/** Asks the database where it can, which needs no containers and is ten times faster on OwnTone. */
export async function buildIdsRequest(
  { catalog, profile }: LibraryStore,
  libraryId: number,
  itemIds: (string | number)[],
): Promise<ListRequest> {
  const container = profile.canQueryDatabase
    ? undefined
    : await catalog.findContainer(await catalog.getDatabase(libraryId), 'base');
  return { ...buildItemsRequest(libraryId, container?.id), clauses: [buildIdClause(itemIds)] };
}

async function fetchItemRow(store: LibraryStore, { libraryId, id }: ItemRef, meta: string[]) {
  const request = { ...(await buildIdsRequest(store, libraryId, [id])), meta };
  const table = await store.fetchTable(request, URGENT);
  const matches = await table.filterRows((row) => readItemId(row) === Number(id));
  return matches.rowCount > 0 ? matches.getRow(0) : undefined;
}

export async function fetchItem(
  store: LibraryStore,
  item: ItemRef,
): Promise<MediaItem | undefined> {
  const row = await fetchItemRow(store, item, MEDIA_META);
  return row && readItem(row, { session: store.requester.session, libraryId: item.libraryId });
}

export async function fetchRating(store: LibraryStore, item: ItemRef): Promise<number> {
  // A shared library has no ratings, and is slow to say so.
  if (store.catalog.isKnownAsShared(item.libraryId)) return 0;
  const row = await fetchItemRow(store, item, [FIELDS.id, RATING_FIELD]);
  if (!row) throw new PlayerError('notFound', `No item has the id ${item.id}`);
  return readRating(row, store.requester.session);
}

type TrackTags = Pick<
  MediaItem,
  'libraryId' | 'kind' | 'artist' | 'albumArtist' | 'artistId' | 'album' | 'albumId'
>;

/** The status lacks the artist id and album artist, which the library row has. */
async function completeTags(
  store: LibraryStore,
  track: NowPlaying,
): Promise<TrackTags | undefined> {
  const { itemId, libraryId } = track;
  if (itemId !== null && libraryId !== null) return fetchItem(store, { libraryId, id: itemId });
  const { id } = await store.catalog.getMainDatabase();
  return { ...track, libraryId: id, albumArtist: '', artistId: null };
}

function getArtistRef({ profile }: LibraryStore, tags: TrackTags): CollectionRef | null {
  const name = (profile.artistListing !== 'browse' && tags.albumArtist) || tags.artist;
  if (tags.kind !== 'song' || name === '') return null;
  const id = (profile.artistListing === 'ids' && tags.artistId) || formatNameId(name);
  return { type: 'artist', libraryId: tags.libraryId, id, name };
}

function getAlbumRef({ profile }: LibraryStore, tags: TrackTags): CollectionRef | null {
  const { kind, libraryId, album, albumId } = tags;
  const isSpoken = kind === 'podcast' || kind === 'course' || kind === 'audiobook';
  if (album === '' || (kind !== 'song' && !isSpoken)) return null;
  const id = (profile.hasAlbumIds && albumId) || formatNameId(album);
  return { type: isSpoken ? kind : 'album', libraryId, id, name: album };
}

export async function findRelatedCollections(
  store: LibraryStore,
  track: MediaItem | NowPlaying,
): Promise<RelatedCollections> {
  const tags = 'playState' in track ? await completeTags(store, track) : track;
  if (!tags) return { artist: null, album: null };
  return { artist: getArtistRef(store, tags), album: getAlbumRef(store, tags) };
}
