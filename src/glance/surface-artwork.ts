import isEqual from 'lodash/isEqual';

import type { ArtworkService } from '@/artwork/artwork';
import type { Unsubscribe } from '@/device/unsubscribe';
import type { ArtworkRef } from '@/player/artwork-ref';
import type { NowPlaying } from '@/player/now-playing';

const ARTWORK_SIZE_PX = 640;

/** Keeps the cover of one track loaded, and calls `onLoad` after each attempt. */
export function createSurfaceArtwork(service: ArtworkService, onLoad: () => void) {
  let currentArtwork: ArtworkRef | null = null;
  let unsubscribe: Unsubscribe | null = null;

  return {
    getUri(track: NowPlaying | null): string | null {
      return (track?.artwork && service.getArtworkUri(track.artwork, ARTWORK_SIZE_PX)) ?? null;
    },
    setTrack(track: NowPlaying | null) {
      const artwork = track?.artwork ?? null;
      if (isEqual(artwork, currentArtwork)) return;
      unsubscribe?.();
      currentArtwork = artwork;
      unsubscribe = artwork && service.subscribeToArtwork(artwork, ARTWORK_SIZE_PX, onLoad);
    },
    async waitForLoad() {
      if (currentArtwork) await service.loadArtworkUri(currentArtwork, ARTWORK_SIZE_PX);
    },
  };
}
