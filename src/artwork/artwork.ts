import debounce from 'lodash/debounce';

import type { Device } from '@/device/device';
import type { Unsubscribe } from '@/device/unsubscribe';
import type { ArtworkRef } from '@/player/artwork-ref';
import { PlayerError } from '@/player/player-error';
import type { Session } from '@/session/session';
import type { SessionState } from '@/session/session-state';

import { ArtworkIndex, type ArtworkUri, getBucketSizePx } from './artwork-index';

/** Covers are fetched only after this long without a new row, so a fling costs no request. */
const LIST_FETCH_DELAY_MS = 60;

/** The covers of the selected server, from memory, the disk cache or the player. */
export interface ArtworkService {
  /** Answers from memory. */
  getArtworkUri(artwork: ArtworkRef, sizePx: number): ArtworkUri;
  /**
   * Loads the cover, again after a reconnect if that fails, and calls `listener` after each attempt.
   * A request that has not been sent is dropped when its last subscriber leaves.
   */
  subscribeToArtwork(artwork: ArtworkRef, sizePx: number, listener: () => void): Unsubscribe;
  /** Makes one attempt. Resolves to null when there is no cover or the attempt fails. */
  loadArtworkUri(artwork: ArtworkRef, sizePx: number): Promise<string | null>;
  /** Forgets a URI that an image view could not load, such as a file that the system evicted. */
  discardArtworkUri(artwork: ArtworkRef, uri: string): void;
  dispose(): void;
}

export interface ArtworkDependencies {
  device: Pick<Device, 'imageCache'>;
  session: Session;
}

interface ArtworkRequest {
  key: string;
  artwork: ArtworkRef;
  sizePx: number;
  listeners: Set<() => void>;
  pendingLoad?: AbortController;
}

function shouldRetryLoads(state: SessionState, previous: SessionState): boolean {
  if (state.state !== 'connected') return false;
  return (
    previous.state !== 'connected' ||
    state.libraryRevision !== previous.libraryRevision ||
    state.nowPlaying?.title !== previous.nowPlaying?.title
  );
}

export function createArtwork({ device, session }: ArtworkDependencies): ArtworkService {
  const requests = new Map<string, ArtworkRequest>();
  let index = new ArtworkIndex();
  const heldListFetches: (() => void)[] = [];
  const releaseListFetches = debounce(() => {
    for (const release of heldListFetches.splice(0)) release();
  }, LIST_FETCH_DELAY_MS);

  function waitForSlowScroll() {
    releaseListFetches();
    return new Promise<void>((resolve) => heldListFetches.push(resolve));
  }

  async function fetchUri({ artwork, sizePx }: ArtworkRequest, signal: AbortSignal) {
    const diskKey = `artwork:${session.store.getState().serverId}:${sizePx}:${artwork.cacheKey}`;
    const cachedUri = await device.imageCache.getUri(diskKey);
    if (cachedUri !== null) return cachedUri;

    if (artwork.source.type !== 'nowPlaying') await waitForSlowScroll();
    if (signal.aborted) throw new PlayerError('cancelled', 'The artwork load was aborted');
    const image = await session.runOperation((client) =>
      client.getArtwork(artwork, sizePx, signal),
    );
    return image && device.imageCache.putImage(diskKey, image);
  }

  async function runLoad(request: ArtworkRequest) {
    const { artwork, sizePx } = request;
    const { libraryRevision } = session.store.getState();
    // A server switch replaces `index`, and a late result must not reach the new one.
    const serverIndex = index;
    const controller = new AbortController();
    request.pendingLoad = controller;
    try {
      const uri = await fetchUri(request, controller.signal);
      if (uri === null) serverIndex.recordNoCover(artwork, libraryRevision);
      else serverIndex.addImage(artwork, sizePx, uri);
    } catch {
      if (!controller.signal.aborted) serverIndex.recordFailure(artwork);
    }
    request.pendingLoad = undefined;

    if (request.listeners.size === 0) requests.delete(request.key);
    else if (controller.signal.aborted && needsLoad(artwork, sizePx)) await runLoad(request);
    else notifyListeners(request);
  }

  function needsLoad(artwork: ArtworkRef, sizePx: number) {
    const { libraryRevision } = session.store.getState();
    return index.needsLoad(artwork, getBucketSizePx(sizePx), libraryRevision);
  }

  function startLoad(request: ArtworkRequest) {
    if (!request.pendingLoad && needsLoad(request.artwork, request.sizePx)) void runLoad(request);
  }

  function notifyListeners({ listeners }: ArtworkRequest) {
    for (const listener of [...listeners]) listener();
  }

  function getArtworkUri(artwork: ArtworkRef, sizePx: number) {
    return index.getUri(artwork, getBucketSizePx(sizePx));
  }

  function subscribeToArtwork(artwork: ArtworkRef, displayedSizePx: number, listener: () => void) {
    const sizePx = getBucketSizePx(displayedSizePx);
    const key = `${artwork.source.type}:${sizePx}:${artwork.cacheKey}`;
    const request = requests.get(key) ?? { key, artwork, sizePx, listeners: new Set() };
    requests.set(key, request);
    request.listeners.add(listener);
    startLoad(request);

    return () => {
      if (!request.listeners.delete(listener) || request.listeners.size > 0) return;
      if (request.pendingLoad) request.pendingLoad.abort();
      else requests.delete(key);
    };
  }

  const unsubscribeFromSession = session.store.subscribe((state, previous) => {
    if (state.serverId !== previous.serverId) {
      index = new ArtworkIndex();
      for (const request of requests.values()) request.pendingLoad?.abort();
      requests.forEach(notifyListeners);
    } else if (shouldRetryLoads(state, previous)) {
      requests.forEach(startLoad);
    }
  });

  return {
    getArtworkUri,
    subscribeToArtwork,
    async loadArtworkUri(artwork, sizePx) {
      if (needsLoad(artwork, sizePx)) {
        await new Promise<void>((resolve) => {
          const unsubscribe = subscribeToArtwork(artwork, sizePx, () => {
            unsubscribe();
            resolve();
          });
        });
      }
      return getArtworkUri(artwork, sizePx) ?? null;
    },
    discardArtworkUri(artwork, uri) {
      index.removeImage(artwork, uri);
      index.recordFailure(artwork);
      requests.forEach(notifyListeners);
    },
    dispose() {
      unsubscribeFromSession();
      releaseListFetches.cancel();
    },
  };
}
