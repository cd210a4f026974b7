import { assertSupported } from '@/dacp/connection/exchange';
import type { Requester } from '@/dacp/connection/requester';
import { formatHexId, formatPath } from '@/dacp/query-language';
import type { SpeakerClient } from '@/player/player-client';
import { PlayerError } from '@/player/player-error';

import { clampVolume, invertRoundingUp, planSpeakerVolume, readSpeakers } from './speaker-volume';

export function createSpeakerClient(requester: Requester): SpeakerClient {
  let lastSetVolume: number | undefined;

  async function getMasterVolume() {
    const reply = await requester.readControl('getproperty?properties=dmcp.volume', 'cmgt');
    // OwnTone sends -1 while no speaker is selected.
    const volume = clampVolume(reply.getSignedNumber('cmvo'));
    return requester.profile.control.roundsVolumeUp
      ? invertRoundingUp(volume, lastSetVolume)
      : volume;
  }

  async function setMasterVolume(volume: number) {
    lastSetVolume = clampVolume(volume);
    await requester.sendCommand(`setproperty?dmcp.volume=${lastSetVolume}`);
  }

  return {
    getMasterVolume,
    setMasterVolume,

    async getSpeakers() {
      const [reply, masterVolume] = await Promise.all([
        requester.readControl('getspeakers', 'casp'),
        getMasterVolume(),
      ]);
      return {
        masterVolume,
        speakers: readSpeakers(reply, masterVolume, requester.profile),
        hasAbsoluteLevels: requester.profile.control.storesAbsoluteVolumes,
      };
    },

    async setActiveSpeakers(speakerIds) {
      assertSupported(requester.profile.capabilities.canSelectSpeakers, 'selecting speakers');
      assertSupported(speakerIds.length > 0, 'an empty set of speakers');
      const hexIds = speakerIds.map((id) => formatHexId(id));
      await requester.sendCommand(`setspeakers?speaker-id=${hexIds.join(',')}`);
    },

    async setSpeakerVolume(speakerId, volume, listing) {
      const { profile } = requester;
      const speaker = listing.speakers.find(({ id }) => id === speakerId);
      if (!speaker) throw new PlayerError('notFound', `No speaker has the id ${speakerId}`);
      if (!profile.capabilities.canSelectSpeakers) return setMasterVolume(volume);
      for (const parameters of planSpeakerVolume(speaker, clampVolume(volume), listing, profile)) {
        await requester.sendCommand(formatPath('setproperty', parameters));
      }
    },
  };
}
