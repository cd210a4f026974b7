import type { PlayerState } from '@dev/fake-player/engine/player-state';
import { REPEAT_MODES } from '@dev/fake-player/engine/transport';
import type { DmapElement } from '@dev/fake-player/wire/dmap-encoder';
import type { HttpRequest } from '@dev/fake-player/wire/http-messages';

import { findBySpec, readInteger } from './parameters';
import {
  createDmapResponse,
  NO_CONTENT,
  ProtocolViolation,
  type RouteHandler,
  type Routes,
} from './responses';
import { getReportedVolume, setVolume } from './speaker-routes';
import { getPlayStateCode, getTimeTags, getTrackTags } from './status-encoder';

interface WritableProperty {
  maxValue: number;
  setValue(state: PlayerState, value: number, request: HttpRequest): void;
}

function setRating(state: PlayerState, rating: number, request: HttpRequest) {
  const { profile, catalog, queue } = state;
  const specName = ['item-spec', 'song-spec'].find((name) => request.params.has(name));
  if (!specName) throw new ProtocolViolation('Missing parameter item-spec', NO_CONTENT);
  const track = profile.control.ratesOnlyCurrentTrack
    ? queue.getCurrent()?.track
    : findBySpec(state, request, specName, catalog.getMainDatabase().list.tracks);
  if (track && rating >= profile.control.minRating) catalog.setRating(track, rating);
}

function setVisualizer(state: PlayerState, value: number) {
  state.isVisualizerOn = value === 1;
  state.changes.emit('visualizer');
}

const WRITABLE_PROPERTIES: Record<string, WritableProperty> = {
  'dmcp.volume': { maxValue: 100, setValue: setVolume },
  'dacp.userrating': { maxValue: 100, setValue: setRating },
  'dacp.visualizer': { maxValue: 1, setValue: setVisualizer },
  'dacp.playingtime': {
    maxValue: 2 ** 31 - 1,
    setValue: ({ transport }, positionMs) => transport.seek(positionMs),
  },
  'dacp.shufflestate': {
    maxValue: 1,
    setValue: ({ queue }, value) => queue.setShuffled(value === 1),
  },
  'dacp.repeatstate': {
    maxValue: 2,
    setValue: ({ transport }, value) => transport.setRepeatMode(REPEAT_MODES[value] ?? 'off'),
  },
};

const setProperty: RouteHandler = (state, request) => {
  const entry = Object.entries(WRITABLE_PROPERTIES).find(([name]) => request.params.has(name));
  if (!entry) throw new ProtocolViolation('Unknown property', NO_CONTENT);
  const [name, { maxValue, setValue }] = entry;
  const value =
    state.profile.family === 'touchRemote'
      ? readInteger(request, name)
      : Number.parseInt(request.params.get(name) ?? '', 10);
  if (!(value >= 0 && value <= maxValue)) {
    throw new ProtocolViolation(`${name} must be 0 to ${maxValue}, got ${value}`, NO_CONTENT);
  }
  if (!state.profile.control.ignoredProperties.includes(name)) setValue(state, value, request);
  return NO_CONTENT;
};

/** Properties that the player does not know are left out. */
function encodeProperty(state: PlayerState, name: string): DmapElement[] {
  const entry = state.queue.getCurrent();
  if (state.profile.control.ignoredProperties.includes(name)) return [];
  switch (name) {
    case 'dmcp.volume':
      return [['cmvo', getReportedVolume(state)]];
    case 'dacp.playerstate':
      return [['caps', getPlayStateCode(state)]];
    case 'dacp.playingtime':
      return entry ? Object.entries(getTimeTags(state, entry.track)) : [];
    case 'dacp.nowplaying':
      return entry ? Object.entries(getTrackTags(state, entry)) : [];
    default:
      return [];
  }
}

const getProperties: RouteHandler = (state, { params }) => {
  const names = params.get('properties')?.split(',');
  if (!names) throw new ProtocolViolation('Missing parameter properties');
  const elements = names.flatMap((name) => encodeProperty(state, name));
  return createDmapResponse(state, 'cmgt', elements);
};

export const PROPERTY_ROUTES: Routes = {
  '/ctrl-int/1/getproperty': getProperties,
  '/ctrl-int/1/setproperty': setProperty,
};
