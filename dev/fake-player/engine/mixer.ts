import { hashToId } from '@dev/fake-player/library/track';
import type { ChangeKind, Profile } from '@dev/fake-player/profiles/profile';

export type SpeakerFailure = 'refuses' | 'needsPassword';

export interface FakeSpeaker {
  /** Unsigned decimal. The computer's is "0". */
  id: string;
  name: string;
  isActive: boolean;
  /** Absolute, 0 to 100. */
  level: number;
  isTvBox: boolean;
  /** Why it cannot be activated. */
  failure: SpeakerFailure | null;
}

export type PartialSpeaker = Pick<FakeSpeaker, 'name'> & Partial<FakeSpeaker>;

interface MixerChannel extends FakeSpeaker {
  /** The level as a percentage of the master volume. It survives a master volume of 0. */
  relativeLevel: number;
}

export const DEFAULT_SPEAKERS: PartialSpeaker[] = [
  { name: 'Computer', isActive: true, level: 50 },
  { name: 'Living Room', level: 40 },
  { name: 'Kitchen', level: 30 },
  { name: 'Bedroom', level: 20 },
  { name: 'Den TV', level: 35, isTvBox: true },
];

function createChannel(speaker: PartialSpeaker, index: number): MixerChannel {
  const id = index === 0 ? '0' : String(hashToId(speaker.name) >> 16n);
  const defaults = { id, isActive: false, level: 50, isTvBox: false, failure: null };
  return { ...defaults, ...speaker, relativeLevel: 100 };
}

export type Mixer = ReturnType<typeof createMixer>;

/** Speakers and volume. The master volume is the level of the loudest active speaker. */
export function createMixer(
  profile: Profile,
  speakers: PartialSpeaker[],
  emitChange: (kind: ChangeKind) => void,
) {
  // OwnTone stores absolute levels as integers, truncating single-precision results, and leaves
  // inactive speakers alone. Elsewhere every speaker follows the master and never exceeds it.
  const isOwntone = profile.family === 'owntone';
  const quantize = (value: number) => (isOwntone ? Math.trunc(Math.fround(value)) : value);

  const speakerCount = profile.control.hasMultipleSpeakers ? speakers.length : 1;
  let channels = speakers.slice(0, speakerCount).map(createChannel);
  let masterVolume = 0;
  const levelLog: FakeSpeaker[][] = [];

  function getSpeakers(): FakeSpeaker[] {
    return channels.map(({ relativeLevel, ...speaker }) => ({
      ...speaker,
      level: Math.round(speaker.level),
    }));
  }

  function deriveMasterVolume() {
    const active = channels.filter((channel) => channel.isActive);
    masterVolume = Math.max(
      0,
      ...(active.length > 0 ? active : channels).map(({ level }) => level),
    );
    for (const channel of channels) {
      if (!isOwntone) channel.level = Math.min(channel.level, masterVolume);
      const ratio = channel.level === masterVolume ? 1 : channel.level / masterVolume;
      channel.relativeLevel = quantize(Math.fround(ratio) * 100);
    }
  }

  function commitChange(kind: ChangeKind) {
    deriveMasterVolume();
    levelLog.push(getSpeakers());
    emitChange(kind);
  }

  function updateSpeaker(id: string, changes: Partial<FakeSpeaker>) {
    channels = channels.map((channel) =>
      channel.id === id ? { ...channel, ...changes } : channel,
    );
    commitChange('level' in changes ? 'volume' : 'speakers');
  }

  deriveMasterVolume();
  levelLog.push(getSpeakers());

  return {
    /** The state of all speakers at the start and after every change. */
    levelLog,
    getSpeakers,
    updateSpeaker,
    getChannels: (): readonly MixerChannel[] => channels,
    getMasterVolume: () => Math.round(masterVolume),

    setMasterVolume(volume: number) {
      if (volume === masterVolume) return;
      masterVolume = volume;
      for (const channel of channels) {
        if (isOwntone && !channel.isActive) continue;
        channel.level = quantize((channel.relativeLevel * volume) / 100);
      }
      levelLog.push(getSpeakers());
      emitChange('volume');
    },

    setRelativeLevel(id: string, percentage: number) {
      updateSpeaker(id, { level: quantize((percentage * masterVolume) / 100) });
    },

    /** Returns the failure of a speaker that could not be activated. The others still are. */
    selectSpeakers(ids: string[], isStopped: boolean): SpeakerFailure | null {
      for (const channel of channels) {
        channel.isActive = ids.includes(channel.id) && channel.failure === null;
        if (channel.isActive && !isStopped) channel.level = Math.min(channel.level, masterVolume);
      }
      commitChange('speakers');
      return channels.find(({ id, failure }) => failure && ids.includes(id))?.failure ?? null;
    },

    addSpeaker(speaker: PartialSpeaker) {
      channels = [...channels, createChannel(speaker, channels.length)];
      commitChange('speakers');
    },

    removeSpeaker(id: string) {
      channels = channels.filter((channel) => channel.id !== id);
      commitChange('speakers');
    },
  };
}
