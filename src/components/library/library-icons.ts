import type { FilledIconName } from '@/components/icon';
import type {
  CollectionRef,
  CollectionType,
  LibrarySection,
  MediaItem,
  MediaKind,
} from '@/player/library';

export const CURRENT_TRACK_ICON = 'stats-chart';

export const SECTION_ICONS: Record<LibrarySection, FilledIconName> = {
  songs: 'musical-notes',
  artists: 'person',
  albums: 'disc',
  genres: 'pricetags',
  composers: 'create',
  playlists: 'list-circle',
  mixes: 'sparkles',
  radio: 'globe',
  movies: 'film',
  rentals: 'ticket',
  tvShows: 'tv',
  podcasts: 'mic',
  courses: 'school',
  audiobooks: 'book',
};

export const ROW_ICONS: Record<CollectionType | MediaKind, FilledIconName> = {
  song: SECTION_ICONS.songs,
  album: SECTION_ICONS.songs,
  artist: SECTION_ICONS.artists,
  genre: SECTION_ICONS.genres,
  composer: SECTION_ICONS.artists,
  playlist: SECTION_ICONS.playlists,
  smartPlaylist: 'color-wand',
  playlistFolder: 'folder',
  mix: SECTION_ICONS.mixes,
  radioGenre: SECTION_ICONS.radio,
  station: SECTION_ICONS.radio,
  movie: SECTION_ICONS.movies,
  rental: SECTION_ICONS.rentals,
  tvShow: SECTION_ICONS.tvShows,
  tvSeason: SECTION_ICONS.tvShows,
  tvshow: SECTION_ICONS.tvShows,
  podcast: SECTION_ICONS.podcasts,
  course: SECTION_ICONS.courses,
  audiobook: SECTION_ICONS.audiobooks,
};

export function getRowIcon(row: MediaItem | CollectionRef): FilledIconName {
  return ROW_ICONS[row.type === 'item' ? row.kind : row.type];
}
