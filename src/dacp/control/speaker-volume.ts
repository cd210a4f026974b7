import clamp from 'lodash/clamp';

import type { PlayerProfile } from '@/dacp/player-profile';
import type { PathParameters } from '@/dacp/query-language';
import type { DmapNode } from '@/dmap/dmap-node';
import type { Speaker, SpeakerListing } from '@/player/speaker';

const COMPUTER_SPEAKER_ID = '0';

export function clampVolume(volume: number): number {
  return clamp(Math.round(volume), 0, 100);
}

/** Rounding up inverts the rounding down of a player that stores absolute levels. */
function roundForPlayer(value: number, { control }: PlayerProfile): number {
  return clampVolume(control.storesAbsoluteVolumes ? Math.ceil(value) : value);
}

/**
 * The nearest percentage that cannot end a whole level above `volume`, given that `masterVolume` is
 * rounded and the player's own may be half a level higher.
 */
function getPercentage(volume: number, masterVolume: number): number {
  if (volume >= masterVolume) return volume > 0 ? 100 : 0;
  const maxPercentage = Math.ceil((100 * (volume + 0.5)) / (masterVolume + 0.5)) - 1;
  return clampVolume(Math.min((100 * volume) / masterVolume, maxPercentage));
}

/**
 * The volume behind `reported` on a player that stores a single-precision fraction and rounds it
 * up. Where two volumes read the same, the last one set is the likelier, then a multiple of 5.
 */
export function invertRoundingUp(reported: number, lastSetVolume: number | undefined): number {
  if (lastSetVolume === reported - 1) return lastSetVolume;
  const candidates = [reported, reported - 1].filter(
    (volume) => Math.ceil(Math.fround(volume / 100) * 100) === reported,
  );
  return (
    candidates.find((volume) => volume === lastSetVolume || volume % 5 === 0) ??
    candidates[0] ??
    reported
  );
}

export function readSpeakers(
  reply: DmapNode,
  masterVolume: number,
  profile: PlayerProfile,
): Speaker[] {
  // Rhythmbox sends an empty row, and the fields of its one speaker beside it.
  const rows = reply.findChild('minm') ? [reply] : reply.getChildren('mdcl');
  const activeCount = rows.filter((row) => row.getFlag('caia')).length;
  return rows.map((row) => {
    const id = row.getId('msma') ?? COMPUTER_SPEAKER_ID;
    const isComputer = id === COMPUTER_SPEAKER_ID;
    const active = row.getFlag('caia');
    // Players with one speaker put the master volume in `cmvo`, and not a percentage of it.
    const percentage = active && activeCount === 1 ? 100 : row.getSignedNumber('cmvo');
    return {
      id,
      name: row.getText('minm'),
      active,
      volume: roundForPlayer((masterVolume * percentage) / 100, profile),
      relativeVolume: Math.max(0, percentage),
      isTvBox: !isComputer && row.getFlag('caiv'),
      isComputer,
      needsPassword: !isComputer && row.getFlag('cahp'),
    };
  });
}

/**
 * The `setproperty` requests that move `speaker` to `volume`. The master volume is the level of the
 * loudest active speaker, and the others are percentages of it. No step moves another speaker, or
 * lifts this one above the higher of its old and new level.
 */
export function planSpeakerVolume(
  speaker: Speaker,
  volume: number,
  { speakers, masterVolume }: SpeakerListing,
  profile: PlayerProfile,
): PathParameters[] {
  const setAbsolute = (level: number) => ({
    'dmcp.volume': level,
    'include-speaker-id': speaker.id,
  });
  const setRelativeTo = (level: number) => ({
    'speaker-id': speaker.id,
    'dmcp.volume': getPercentage(volume, level),
  });

  if (profile.control.storesAbsoluteVolumes) return [setAbsolute(volume)];
  if (!speaker.active) return [setRelativeTo(masterVolume)];

  const others = speakers.filter(({ id, active }) => active && id !== speaker.id);
  const loudestOther = Math.max(0, ...others.map((other) => other.volume));
  if (volume >= loudestOther) return [setAbsolute(volume)];
  if (loudestOther >= masterVolume) return [setRelativeTo(loudestOther)];
  return [setAbsolute(loudestOther), setRelativeTo(loudestOther)];
}
