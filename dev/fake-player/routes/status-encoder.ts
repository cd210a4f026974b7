import type { QueueEntry } from '@dev/fake-player/engine/play-queue';
import type { PlayerState } from '@dev/fake-player/engine/player-state';
import { REPEAT_MODES } from '@dev/fake-player/engine/transport';
import { MEDIA_KIND_CODES, type Track } from '@dev/fake-player/library/track';
import { packIds, type DmapElement } from '@dev/fake-player/wire/dmap-encoder';

const PLAY_STATE_CODES = { stopped: 2, paused: 3, playing: 4 };
const ALLOWED_MODE_MASKS = { caas: 2, caar: 6 };
const OWNTONE_STREAM_ID_BASE = 0xb000_0000;

export function getPlayStateCode({ transport }: PlayerState): number {
  return PLAY_STATE_CODES[transport.isBuffering() ? 'paused' : transport.getState()];
}

/** OwnTone calls everything music in the status and in the queue. */
export function getMediaKindCode({ profile }: PlayerState, track: Track): number {
  return MEDIA_KIND_CODES[profile.family === 'owntone' ? 'song' : track.kind];
}

export function getTimeTags({ profile, transport }: PlayerState, { durationMs }: Track) {
  if (durationMs === 0) {
    if (profile.family === 'apple') return {};
    return { cant: profile.family === 'touchRemote' ? 0xffff_ffff : 0, cast: 0 };
  }
  const resolutionMs = profile.poll.tickIntervalMs ?? 1;
  const positionMs = Math.floor(transport.getPositionMs() / resolutionMs) * resolutionMs;
  return { cant: durationMs - positionMs, cast: durationMs };
}

/** `canp`: the ids of the database, container, container item and item. */
function getNowPlayingIds({ profile, queue }: PlayerState, { track, source }: QueueEntry) {
  switch (profile.family) {
    case 'rhythmbox':
      return [0, 0];
    case 'owntone': {
      const itemId = track.kind === 'station' ? OWNTONE_STREAM_ID_BASE + track.id : track.id;
      return [1, source.containerId, queue.getSequentialIndex(), itemId];
    }
    case 'dacpNet':
      return [source.databaseId, source.containerId, queue.getSequentialIndex(), track.id];
    default: {
      const containerId = profile.control.reportsPlayingContainer ? source.containerId : 0;
      return [source.databaseId, containerId, track.containerItemId, track.id];
    }
  }
}

export function getTrackTags(state: PlayerState, entry: QueueEntry) {
  const { track } = entry;
  const isRhythmbox = state.profile.family === 'rhythmbox';
  return {
    canp: packIds(getNowPlayingIds(state, entry)),
    cann: track.title,
    cana: track.artist,
    canl: track.album,
    cang: isRhythmbox ? '' : track.genre,
    asai: isRhythmbox ? 0 : track.albumId,
    cmmk: isRhythmbox ? undefined : getMediaKindCode(state, track),
  };
}

function getCapabilityTags(state: PlayerState, entry: QueueEntry | null) {
  const { family, library } = state.profile;
  if (family === 'rhythmbox') return entry ? ALLOWED_MODE_MASKS : {};

  const common = {
    ...ALLOWED_MODE_MASKS,
    cafs: 0,
    cafe: 0,
    cavs: state.isVisualizerOn,
    cave: family === 'apple',
  };
  if (family === 'owntone') {
    const trackTags = entry && { casa: 1, astm: entry.track.durationMs, casc: 1, caks: 6 };
    return { ...common, ...trackTags, casu: 1, ceQu: 0 };
  }
  if (!entry) return common;
  const isInMainDatabase = entry.source.databaseId === library.mainDatabaseId;
  return {
    ...common,
    casc: entry.track.durationMs > 0,
    casu: isInMainDatabase,
    ceGS: library.hasGenius && isInMainDatabase && entry.track.kind === 'song',
  };
}

export function encodeStatus(state: PlayerState): DmapElement[] {
  const entry = state.queue.getCurrent();
  return Object.entries({
    cmsr: state.statusRevision.getNumber(),
    caps: getPlayStateCode(state),
    cash: state.queue.isShuffled(),
    carp: REPEAT_MODES.indexOf(state.transport.getRepeatMode()),
    cavc: 1,
    ...getCapabilityTags(state, entry),
    ...(entry && { ...getTrackTags(state, entry), ...getTimeTags(state, entry.track) }),
  });
}
