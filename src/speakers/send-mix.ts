import sortBy from 'lodash/sortBy';
import xor from 'lodash/xor';

import type { SpeakerClient } from '@/player/player-client';
import { hasErrorCode } from '@/player/player-error';
import type { Speaker, SpeakerListing } from '@/player/speaker';

import {
  findSpeaker,
  getActiveIds,
  getActiveSpeakers,
  getScaledLevel,
  isSameLevel,
  type Levels,
  type Mix,
} from './mix';
import type { SpeakerFailure } from './speaker-failure';
import { getCap, type VolumeCaps } from './volume-caps';

/** A reported `relativeVolume` is rounded, so the player's own differs by up to this much. */
const RELATIVE_VOLUME_ERROR = 0.5;

export interface MixTransition {
  /** What the player reported just now. */
  listing: SpeakerListing;
  /** `listing` after `reconcileMix`. */
  current: Mix;
  target: Mix;
  caps: VolumeCaps;
}

export interface SendResult {
  /** What the player reported after the last request. */
  listing: SpeakerListing;
  failures: SpeakerFailure[];
}

function getLevelChange(before: Levels, { id, volume }: Speaker): number {
  return volume - (findSpeaker(before, id)?.volume ?? volume);
}

/** Whether the player's own balance leads to `target` with one master volume request. */
function canScaleToTarget({ listing, current, target, caps }: MixTransition): boolean {
  const { masterVolume } = target;
  if (masterVolume === current.masterVolume) return false;
  // Rounding down would take a little off the quieter speakers with every change.
  if (listing.hasAbsoluteLevels && masterVolume > 0) return false;
  return getActiveSpeakers(target).every(({ id, volume, relativeVolume }) => {
    const [known, reported] = [findSpeaker(current, id), findSpeaker(listing, id)];
    if (!known || !reported) return false;
    const possibleLevels = [-RELATIVE_VOLUME_ERROR, RELATIVE_VOLUME_ERROR].map((error) => {
      const percentage = Math.min(100, reported.relativeVolume + error);
      return getScaledLevel({ ...reported, relativeVolume: percentage }, masterVolume);
    });
    return (
      known.relativeVolume === relativeVolume &&
      possibleLevels.every((level) => isSameLevel(level, volume) && level <= getCap(caps, id))
    );
  });
}

/**
 * Takes the player from `current` to `target`, one command at a time: lowers, switches speakers,
 * then raises. A speaker whose level is the same in both gets no request.
 */
export async function sendMix(
  client: SpeakerClient,
  transition: MixTransition,
): Promise<SendResult> {
  const { current, target, caps } = transition;
  const wasActive = ({ id }: Speaker) => findSpeaker(current, id)?.active;
  const joiningSpeakers = getActiveSpeakers(target).filter((speaker) => !wasActive(speaker));
  let { listing } = transition;

  function isActive({ id }: Speaker) {
    return findSpeaker(listing, id)?.active;
  }

  function hasMissedCap({ id, volume }: Speaker) {
    const cap = getCap(caps, id);
    return volume <= cap && (findSpeaker(listing, id)?.volume ?? 0) > cap;
  }

  async function sendLevels(speakers: Speaker[]) {
    for (const { id, volume } of speakers) {
      if (!findSpeaker(listing, id)) continue;
      await client.setSpeakerVolume(id, volume, listing);
      listing = await client.getSpeakers();
    }
  }

  async function sendSelection(): Promise<SpeakerFailure[]> {
    // Always sent: the level that OwnTone reports for an inactive speaker can be far too low.
    await sendLevels(joiningSpeakers);
    const refusal = await client.setActiveSpeakers(getActiveIds(target)).catch((error: unknown) => {
      if (hasErrorCode(error, 'speakerNeedsPassword', 'requestFailed')) return error;
      throw error;
    });
    listing = await client.getSpeakers();
    const failedSpeakers = getActiveSpeakers(target).filter((speaker) => !isActive(speaker));
    if (refusal && failedSpeakers.length === 0) throw refusal;

    if (getActiveIds(listing).length === 0 && getActiveIds(current).length > 0) {
      await client.setActiveSpeakers(getActiveIds(current));
      listing = await client.getSpeakers();
    }
    const isPasswordError = refusal?.code === 'speakerNeedsPassword' && failedSpeakers.length === 1;
    return failedSpeakers.map(({ id, name, needsPassword }) => ({
      id,
      name,
      reason: needsPassword || isPasswordError ? 'needsPassword' : 'refused',
    }));
  }

  const isSelectionChanged = xor(getActiveIds(current), getActiveIds(target)).length > 0;
  if (!isSelectionChanged && canScaleToTarget(transition)) {
    await client.setMasterVolume(target.masterVolume);
    return { listing: await client.getSpeakers(), failures: [] };
  }

  const loweredSpeakers = target.speakers.filter(
    (speaker) => wasActive(speaker) && getLevelChange(current, speaker) < 0,
  );
  await sendLevels(sortBy(loweredSpeakers, 'volume'));
  // A level is sent as a percentage of a rounded level, so it can end one above the cap.
  await sendLevels(loweredSpeakers.filter(hasMissedCap));
  const failures = isSelectionChanged ? await sendSelection() : [];
  const raisedSpeakers = getActiveSpeakers(target).filter(
    (speaker) =>
      isActive(speaker) && getLevelChange(wasActive(speaker) ? current : listing, speaker) > 0,
  );
  await sendLevels(sortBy(raisedSpeakers, 'volume').reverse());
  return { listing, failures };
}
