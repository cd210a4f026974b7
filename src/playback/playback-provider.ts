import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { createRequiredContext } from '@/context/create-required-context';
import { getTrackKey, type NowPlaying } from '@/player/now-playing';

import type { Playback, PlaybackState } from './playback';
import { hasLoadedTrack } from './playback-rules';

/** The status without the position and play state, whose changes must not render a whole screen. */
export interface LoadedTrack extends Omit<NowPlaying, 'elapsedMs' | 'isBuffering' | 'playState'> {
  /** From `getTrackKey`. */
  key: string;
}

export const [PlaybackProvider, usePlayback] = createRequiredContext<Playback>('Playback');

/** Re-renders only when the selected value changes. `selector` must not build a new object. */
export function usePlaybackState<Value>(selector: (state: PlaybackState) => Value): Value {
  return useStore(usePlayback().store, selector);
}

function selectLoadedTrack({ nowPlaying }: PlaybackState): LoadedTrack | null {
  if (!hasLoadedTrack(nowPlaying)) return null;
  const { elapsedMs, isBuffering, playState, ...track } = nowPlaying;
  return { ...track, key: getTrackKey(nowPlaying) };
}

/** Null while the player is stopped or has not answered. */
export function useLoadedTrack(): LoadedTrack | null {
  return usePlaybackState(useShallow(selectLoadedTrack));
}
