import type { CollectionType } from '@/player/library';

interface CollectionTraits {
  itemUnit: 'songs' | 'episodes' | 'stations' | 'lessons' | 'parts';
  /** Set where the collection holds other collections. */
  childUnit?: 'albums' | 'playlists' | 'seasons';
}

export const COLLECTION_TRAITS: Record<CollectionType, CollectionTraits> = {
  album: { itemUnit: 'songs' },
  artist: { itemUnit: 'songs', childUnit: 'albums' },
  genre: { itemUnit: 'songs' },
  composer: { itemUnit: 'songs' },
  playlist: { itemUnit: 'songs' },
  smartPlaylist: { itemUnit: 'songs' },
  playlistFolder: { itemUnit: 'songs', childUnit: 'playlists' },
  mix: { itemUnit: 'songs' },
  radioGenre: { itemUnit: 'stations' },
  tvShow: { itemUnit: 'episodes', childUnit: 'seasons' },
  tvSeason: { itemUnit: 'episodes' },
  podcast: { itemUnit: 'episodes' },
  course: { itemUnit: 'lessons' },
  audiobook: { itemUnit: 'parts' },
};
