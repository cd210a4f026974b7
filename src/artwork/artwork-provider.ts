import noop from 'lodash/noop';
import { useCallback, useSyncExternalStore } from 'react';

import { createRequiredContext } from '@/context/create-required-context';
import type { ArtworkRef } from '@/player/artwork-ref';

import type { ArtworkService } from './artwork';
import type { ArtworkUri } from './artwork-index';

export const [ArtworkProvider, useArtworkService] =
  createRequiredContext<ArtworkService>('Artwork');

/** Holds no state of its own, so a recycled row never shows the previous row's cover. */
export function useArtworkUri(artwork: ArtworkRef | null, sizePx: number): ArtworkUri {
  const service = useArtworkService();
  // A new function would drop the queued request and make it again.
  const subscribe = useCallback(
    (listener: () => void) =>
      artwork && sizePx > 0 ? service.subscribeToArtwork(artwork, sizePx, listener) : noop,
    [service, artwork, sizePx],
  );
  return useSyncExternalStore(subscribe, () => artwork && service.getArtworkUri(artwork, sizePx));
}
