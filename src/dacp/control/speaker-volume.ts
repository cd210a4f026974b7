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
    'dmcp.volume': level > 0 ? clampVolume((100 * volume) / level) : 0,
  });

  if (profile.control.storesAbsoluteVolumes) return [setAbsolute(volume)];
  if (!speaker.active) return [setRelativeTo(masterVolume)];

  const others = speakers.filter(({ id, active }) => active && id !== speaker.id);
  const loudestOther = Math.max(0, ...others.map((other) => other.volume));
  if (volume >= loudestOther) return [setAbsolute(volume)];
  if (loudestOther >= masterVolume) return [setRelativeTo(loudestOther)];
  return [setAbsolute(loudestOther), setRelativeTo(loudestOther)];
}
