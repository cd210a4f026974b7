import minBy from 'lodash/minBy';

import type { Speaker, SpeakerListing } from '@/player/speaker';

import { FLOAT_TOLERANCE, getActiveSpeakers, MAX_VOLUME } from './mix';

/** A cap of 0 would hold the master volume, and so every other speaker, at 0. */
export const MIN_CAP = 5;

/** The highest level that Divan may set, by speaker id. */
export type VolumeCaps = Record<string, number>;

export function getCap(caps: VolumeCaps, speakerId: string): number {
  return caps[speakerId] ?? MAX_VOLUME;
}

export interface MasterLimit {
  volume: number;
  /** The first speaker to reach its cap, or null when none does. */
  speaker: Speaker | null;
}

/** The highest master volume that keeps the balance and exceeds no cap. */
export function getMasterLimit(
  listing: Pick<SpeakerListing, 'speakers'>,
  caps: VolumeCaps,
): MasterLimit {
  const limits = getActiveSpeakers(listing).map((speaker) => ({
    speaker,
    volume: Math.floor((100 * getCap(caps, speaker.id)) / speaker.relativeVolume + FLOAT_TOLERANCE),
  }));
  const lowest = minBy(limits, 'volume');
  return lowest && lowest.volume < MAX_VOLUME ? lowest : { volume: MAX_VOLUME, speaker: null };
}
