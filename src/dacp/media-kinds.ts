import { MEDIA_KINDS, type MediaKind } from '@/player/library';

/** The codes are bit masks, but a query must name each combination. */
export const MEDIA_KIND_CODES: Record<MediaKind, number[]> = {
  song: [1, 32],
  movie: [2],
  podcast: [4, 36, 6, 7],
  audiobook: [8],
  tvshow: [64],
  course: [2097152, 2097154, 2097156, 2097158],
  // Only the container that lists them tells these two apart.
  rental: [],
  station: [],
};

export function getMediaKind(code: number): MediaKind {
  return MEDIA_KINDS.find((kind) => MEDIA_KIND_CODES[kind].includes(code)) ?? 'song';
}
