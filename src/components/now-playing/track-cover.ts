import type { CoverProps } from '@/components/artwork/cover-image';
import { ROW_ICONS } from '@/components/library/library-icons';
import type { LoadedTrack } from '@/playback/playback-provider';

export function getTrackCover(track: LoadedTrack | null): CoverProps {
  if (!track) return { artwork: null, seed: '' };
  return { artwork: track.artwork, seed: track.album || track.title, icon: ROW_ICONS[track.kind] };
}
