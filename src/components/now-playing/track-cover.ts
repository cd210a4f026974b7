import type { CoverProps } from '@/components/artwork/cover-image';
import type { IconName } from '@/components/icon';
import type { LoadedTrack } from '@/playback/playback-provider';
import type { MediaKind } from '@/player/library';

const KIND_ICONS: Record<MediaKind, IconName> = {
  song: 'musical-notes',
  movie: 'film',
  rental: 'film',
  tvshow: 'tv',
  podcast: 'mic',
  course: 'school',
  audiobook: 'book',
  station: 'radio',
};

export function getTrackCover(track: LoadedTrack | null): CoverProps {
  if (!track) return { artwork: null, seed: '' };
  return { artwork: track.artwork, seed: track.album || track.title, icon: KIND_ICONS[track.kind] };
}
