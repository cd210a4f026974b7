import type { ArtworkRef } from './artwork-ref';

export const PAGE_SIZE = 200;

export const LIBRARY_SECTIONS = [
  'songs',
  'artists',
  'albums',
  'genres',
  'composers',
  'playlists',
  'mixes',
  'radio',
  'movies',
  'rentals',
  'tvShows',
  'podcasts',
  'courses',
  'audiobooks',
] as const;
export type LibrarySection = (typeof LIBRARY_SECTIONS)[number];

export const LIST_ORDERS = ['name', 'dateAdded'] as const;
export type ListOrder = (typeof LIST_ORDERS)[number];

/** The other sections ignore the order `dateAdded`. */
export const DATED_SECTIONS: readonly LibrarySection[] = [
  'songs',
  'albums',
  'movies',
  'rentals',
  'podcasts',
  'courses',
  'audiobooks',
];

export const MEDIA_KINDS = [
  'song',
  'movie',
  'rental',
  'tvshow',
  'podcast',
  'course',
  'audiobook',
  'station',
] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];

export interface Library {
  id: number;
  /** Stable across sessions, unlike `id`. */
  persistentId: string;
  name: string;
  isShared: boolean;
}

/** 64-bit ids are strings. Text is empty and numbers are 0 where the player sent nothing. */
export interface MediaItem {
  type: 'item';
  libraryId: number;
  id: string;
  persistentId: string;
  /** Tells apart two occurrences of one track in a playlist. */
  containerItemId: string | null;
  kind: MediaKind;
  title: string;
  artist: string;
  album: string;
  albumArtist: string;
  genre: string;
  composer: string;
  description: string;
  albumId: string | null;
  artistId: string | null;
  durationMs: number;
  /** 0 to 100. */
  rating: number;
  /** Milliseconds since 1970. */
  dateAdded: number | null;
  discNumber: number;
  /** The episode number for a TV episode. */
  trackNumber: number;
  year: number;
  /** Null for kinds and players that do not track it. */
  hasBeenPlayed: boolean | null;
  canSeedMix: boolean;
  artwork: ArtworkRef | null;
}

export const COLLECTION_TYPES = [
  'album',
  'artist',
  'genre',
  'composer',
  'playlist',
  'smartPlaylist',
  'playlistFolder',
  'mix',
  'radioGenre',
  'tvShow',
  'tvSeason',
  'podcast',
  'course',
  'audiobook',
] as const;
export type CollectionType = (typeof COLLECTION_TYPES)[number];

/** All that is needed to list or play a collection. Its four fields travel as route parameters. */
export interface CollectionRef {
  type: CollectionType;
  libraryId: number;
  /** Opaque outside the client, and stable across sessions where the player allows. */
  id: string;
  /** For a `tvSeason`, its number in digits, where `0` stands for episodes without a season. */
  name: string;
}

export interface Collection extends CollectionRef {
  /** The album artist or author, a season's show, or a mix's sample artists. */
  subtitle: string;
  /** Tracks or episodes. Null where the player does not count them. */
  itemCount: number | null;
  /** Albums of an artist, seasons of a show or playlists of a folder. */
  childCount: number | null;
  artwork: ArtworkRef | null;
}

export type LibraryRow = MediaItem | Collection;

export type ListQuery =
  /** `dateAdded` lists the newest first; a section without dates ignores it. */
  | { type: 'section'; libraryId: number; section: LibrarySection; order: ListOrder }
  /** The tracks, episodes or stations of a collection, in playing order. */
  | { type: 'items'; collection: CollectionRef }
  /** The albums of an artist, the seasons of a show or the playlists of a folder. */
  | { type: 'children'; collection: CollectionRef };

export interface Page {
  /** `rows[i]` is the list's row `offset + i`. */
  offset: number;
  rows: LibraryRow[];
  totalCount: number;
}

export const SEARCH_GROUPS = [
  'songs',
  'artists',
  'albums',
  'playlists',
  'movies',
  'tvShows',
  'podcasts',
  'courses',
  'audiobooks',
] as const satisfies readonly LibrarySection[];
export type SearchGroup = (typeof SEARCH_GROUPS)[number];

export interface SearchQuery {
  type: 'search';
  libraryId: number;
  group: SearchGroup;
  /** As the user typed it. */
  text: string;
}

/** The collections that a track belongs to. Null where it has none or the player cannot list it. */
export interface RelatedCollections {
  artist: CollectionRef | null;
  album: CollectionRef | null;
}
