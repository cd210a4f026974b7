import clamp from 'lodash/clamp';
import isEqual from 'lodash/isEqual';

import type { Speaker, SpeakerListing } from '@/player/speaker';

export const MAX_VOLUME = 100;
/** Players report a level as a whole percentage of the master volume, so it can be off by one. */
const ROUNDING_TOLERANCE = 1;
/** Added before rounding, so that 59.999999 counts as 60. */
export const FLOAT_TOLERANCE = 1e-6;

export type Levels = Pick<SpeakerListing, 'masterVolume' | 'speakers'>;

/**
 * Levels whose `relativeVolume` values are exact. They hold the balance that players lose to
 * rounding at a low master volume, or flatten at 0.
 */
export interface Mix extends Levels {
  /** The master volume before Divan muted it. */
  unmuteVolume: number | null;
}

export function getActiveSpeakers({ speakers }: Pick<Levels, 'speakers'>): Speaker[] {
  return speakers.filter(({ active }) => active);
}

export function getActiveIds(levels: Pick<Levels, 'speakers'>): string[] {
  return getActiveSpeakers(levels).map(({ id }) => id);
}

export function findSpeaker({ speakers }: Levels, speakerId: string): Speaker | undefined {
  return speakers.find(({ id }) => id === speakerId);
}

export function isSameLevel(first: number, second: number): boolean {
  return Math.abs(first - second) <= ROUNDING_TOLERANCE;
}

export function clampLevel(level: number, maxLevel: number): number {
  return clamp(Math.round(level), 0, maxLevel);
}

export function getScaledLevel({ relativeVolume }: Speaker, masterVolume: number): number {
  return Math.round((relativeVolume * masterVolume) / 100 + FLOAT_TOLERANCE);
}

function getActiveMaximum(speakers: Speaker[], field: 'volume' | 'relativeVolume'): number {
  return Math.max(0, ...getActiveSpeakers({ speakers }).map((speaker) => speaker[field]));
}

/** Rescales the balance so that the loudest active speaker is at 100% and none is above it. */
function normalizeBalance(mix: Mix): Mix {
  const hasActiveSpeaker = getActiveSpeakers(mix).length > 0;
  const peak = hasActiveSpeaker ? getActiveMaximum(mix.speakers, 'relativeVolume') : 100;
  return {
    masterVolume: mix.masterVolume,
    unmuteVolume: Math.round(((mix.unmuteVolume ?? 0) * peak) / 100) || null,
    speakers: mix.speakers.map((speaker) => ({
      ...speaker,
      relativeVolume: speaker.relativeVolume < peak ? (100 * speaker.relativeVolume) / peak : 100,
    })),
  };
}

/** Sets the master volume and keeps the balance. */
export function scaleMix(mix: Mix, masterVolume: number): Mix {
  return {
    masterVolume,
    unmuteVolume: masterVolume === 0 ? mix.unmuteVolume : null,
    speakers: mix.speakers.map((speaker) => ({
      ...speaker,
      volume: getScaledLevel(speaker, masterVolume),
    })),
  };
}

/**
 * Changes speakers and derives the master volume and the balance from the result. An inactive
 * speaker stays at or below the master volume, so that it is never the loudest when it joins.
 */
export function updateSpeakers(
  mix: Mix,
  getUpdate: (speaker: Speaker) => Partial<Pick<Speaker, 'active' | 'volume'>>,
): Mix {
  const updated = mix.speakers.map((speaker) => ({ ...speaker, ...getUpdate(speaker) }));
  if (isEqual(updated, mix.speakers)) return mix;
  const masterVolume = getActiveMaximum(updated, 'volume');
  const speakers = updated.map((speaker) =>
    masterVolume > 0
      ? { ...speaker, relativeVolume: (100 * speaker.volume) / masterVolume }
      : speaker,
  );
  return scaleMix(normalizeBalance({ ...mix, speakers }), masterVolume);
}

/** Adopts `listing`, but keeps each exact `relativeVolume` of `expected` that agrees with it. */
export function reconcileMix(expected: Mix | null, listing: Levels): Mix {
  const { masterVolume } = listing;
  const speakers = listing.speakers.map((speaker) => {
    const known = expected && findSpeaker(expected, speaker.id);
    return known && isSameLevel(getScaledLevel(known, masterVolume), speaker.volume)
      ? { ...speaker, relativeVolume: known.relativeVolume }
      : speaker;
  });
  const unmuteVolume = expected?.unmuteVolume ?? null;
  return scaleMix(normalizeBalance({ masterVolume, speakers, unmuteVolume }), masterVolume);
}

/** Whether any speaker plays louder in `after` than in `before`. */
export function isAnySpeakerLouder(before: Levels, after: Levels): boolean {
  return getActiveSpeakers(after).some(({ id, volume }) => {
    const previous = findSpeaker(before, id);
    return volume > (previous?.active ? previous.volume : 0);
  });
}
