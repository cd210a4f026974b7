import type { MediaItem, MediaKind, RelatedCollections } from '@/player/library';

const KINDS_BY_RELATION: Record<keyof RelatedCollections, MediaKind[]> = {
  artist: ['song'],
  album: ['song', 'podcast', 'course', 'audiobook'],
};

/** Whether to offer "Go to artist" or "Go to album" for `track`. It needs no request. */
export function hasRelatedCollection(
  track: Pick<MediaItem, 'kind' | 'artist' | 'album'>,
  relation: keyof RelatedCollections,
): boolean {
  return track[relation] !== '' && KINDS_BY_RELATION[relation].includes(track.kind);
}
