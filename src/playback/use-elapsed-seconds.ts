import noop from 'lodash/noop';
import { useCallback, useSyncExternalStore } from 'react';

import { getElapsedMs } from '@/player/now-playing';

import type { Playback } from './playback';
import { usePlayback } from './playback-provider';

function readElapsedMs(store: Playback['store']): number {
  const { nowPlaying, receivedAtMs } = store.getState();
  return nowPlaying ? getElapsedMs(nowPlaying, receivedAtMs, Date.now()) : 0;
}

/** Calls `listener` on each status and, while playing, as each whole second of the track begins. */
function subscribeToElapsedTime(store: Playback['store'], listener: () => void) {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleTick() {
    clearTimeout(timer);
    const { nowPlaying } = store.getState();
    if (nowPlaying?.playState !== 'playing' || nowPlaying.isBuffering) return;
    timer = setTimeout(handleChange, 1000 - (readElapsedMs(store) % 1000));
  }

  function handleChange() {
    scheduleTick();
    listener();
  }

  scheduleTick();
  const unsubscribe = store.subscribe(handleChange);
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}

/** Re-renders once a second while playing, and never while `isVisible` is false. */
export function useElapsedSeconds(isVisible: boolean): number {
  const { store } = usePlayback();
  const subscribe = useCallback(
    (listener: () => void) => (isVisible ? subscribeToElapsedTime(store, listener) : noop),
    [store, isVisible],
  );
  return useSyncExternalStore(subscribe, () => Math.floor(readElapsedMs(store) / 1000));
}
