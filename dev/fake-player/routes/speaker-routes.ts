import type { PlayerState } from '@dev/fake-player/engine/player-state';
import type { DmapElement } from '@dev/fake-player/wire/dmap-encoder';
import type { HttpRequest } from '@dev/fake-player/wire/http-messages';

import {
  createDmapResponse,
  NO_CONTENT,
  ProtocolViolation,
  recordViolation,
  SERVER_ERROR,
  type RouteHandler,
  type Routes,
} from './responses';

/** What OwnTone reports for an inactive speaker when it divides by a master volume of 0. */
const INFINITE_LEVEL = 2 ** 31;

/** Rhythmbox stores the volume as a single-precision fraction, and rounds up when it reports it. */
export function getReportedVolume({ profile, mixer }: PlayerState): number {
  const volume = mixer.getMasterVolume();
  return profile.family === 'rhythmbox' ? Math.ceil(Math.fround(volume / 100) * 100) : volume;
}

function readSpeakerId(state: PlayerState, request: HttpRequest, name: string): string | null {
  const id = request.params.get(name);
  if (id === null || /^\d+$/.test(id)) return id;
  recordViolation(state, request, `Parameter ${name} is not decimal, and is read as 0`);
  return '0';
}

export function setVolume(state: PlayerState, volume: number, request: HttpRequest) {
  const { mixer, profile } = state;
  const relativeId = readSpeakerId(state, request, 'speaker-id');
  const absoluteId = readSpeakerId(state, request, 'include-speaker-id');
  if (!profile.control.hasMultipleSpeakers) mixer.setMasterVolume(volume);
  else if (relativeId !== null) mixer.setRelativeLevel(relativeId, volume);
  else if (absoluteId !== null) mixer.updateSpeaker(absoluteId, { level: volume });
  else mixer.setMasterVolume(volume);
}

const listSpeakers: RouteHandler = (state) => {
  const { family, control } = state.profile;
  if (family === 'rhythmbox') {
    const speaker = { caia: 1, cahp: 1, caiv: 1, minm: 'Computer', msma: 0 };
    const tags = { mdcl: [], ...speaker, cmvo: getReportedVolume(state) };
    return createDmapResponse(state, 'casp', Object.entries(tags));
  }
  const rows = state.mixer.getChannels().map((channel): DmapElement => {
    const showsVideo = family === 'apple' && (channel.isTvBox || channel.id === '0');
    const level = control.hasMultipleSpeakers ? channel.relativeLevel : channel.level;
    const tags = {
      caia: channel.isActive || undefined,
      cahp: channel.failure === 'needsPassword' || undefined,
      caiv: showsVideo || undefined,
      minm: channel.name,
      msma: BigInt(channel.id),
      cmvo: Number.isFinite(level) ? Math.round(level) : INFINITE_LEVEL,
    };
    return ['mdcl', Object.entries(tags)];
  });
  return createDmapResponse(state, 'casp', rows);
};

const setSpeakers: RouteHandler = ({ mixer, transport, profile }, { params }) => {
  const hexIds = (params.get('speaker-id') ?? '').split(',');
  if (!hexIds.every((id) => /^0x[\da-f]+$/i.test(id))) {
    throw new ProtocolViolation('Parameter speaker-id must list at least one hex id', NO_CONTENT);
  }
  const ids = hexIds.map((id) => String(BigInt(id)));
  const failure = mixer.selectSpeakers(ids, transport.getState() === 'stopped');
  if (failure === 'needsPassword') return { status: profile.control.speakerPasswordStatus };
  return failure ? SERVER_ERROR : NO_CONTENT;
};

export const SPEAKER_ROUTES: Routes = {
  '/ctrl-int/1/getspeakers': listSpeakers,
  '/ctrl-int/1/setspeakers': setSpeakers,
};
