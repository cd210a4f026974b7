import type { Speaker } from '@/player/speaker';

import type { Scene } from './scene';
import type { SpeakerFailure } from './speaker-failure';
import type { VolumeCaps } from './volume-caps';

/** The selected server's state with pending changes applied. Equal values keep their identity. */
export interface SpeakersState {
  /** Null until it is known. 0 is muted. */
  masterVolume: number | null;
  /** The `volume` of an inactive speaker is the level at which it would join, before its cap. */
  speakers: Speaker[];
  caps: VolumeCaps;
  /** Sorted by name. */
  scenes: Scene[];
  failures: SpeakerFailure[];
  /** Why the player could not be read, or null. */
  loadError: unknown;
}

export const EMPTY_SPEAKERS_STATE: SpeakersState = {
  masterVolume: null,
  speakers: [],
  caps: {},
  scenes: [],
  failures: [],
  loadError: null,
};
