import { renderCover } from '@dev/fake-player/covers/render-cover';
import type { PlayerState } from '@dev/fake-player/engine/player-state';
import type { Track } from '@dev/fake-player/library/track';
import {
  DMAP_CONTENT_TYPE,
  type HttpRequest,
  type HttpResponse,
} from '@dev/fake-player/wire/http-messages';

import { GROUP_ID_OFFSET } from './group-routes';
import { getDatabase, readInteger } from './parameters';
import {
  NO_CONTENT,
  NOT_FOUND,
  ProtocolViolation,
  type RouteHandler,
  type Routes,
} from './responses';

/** The size of the "original" image. `mw` and `mh` are upper bounds, so it is never enlarged. */
const MAX_COVER_PIXELS = 1200;
const AUDIO_FILE_BYTES = 240_000;

/** Null when `track` has no cover. */
function createArtworkResponse(
  { profile }: PlayerState,
  request: HttpRequest,
  track: Track | undefined,
): HttpResponse | null {
  const size = Math.min(readInteger(request, 'mw'), readInteger(request, 'mh'), MAX_COVER_PIXELS);
  if (size < 1) throw new ProtocolViolation('Parameters mw and mh must be positive');
  if (profile.family === 'rhythmbox') return NOT_FOUND;
  if (!track?.cover) return null;
  const contentType = profile.family === 'dacpNet' ? DMAP_CONTENT_TYPE : 'image/png';
  return { status: 200, contentType, body: renderCover(track.cover, size) };
}

const getNowPlayingArtwork: RouteHandler = (state, request) => {
  const track = state.queue.getCurrent()?.track;
  const fallback = track && state.profile.family !== 'owntone' ? NO_CONTENT : NOT_FOUND;
  return createArtworkResponse(state, request, track) ?? fallback;
};

const getItemArtwork: RouteHandler = (state, request, [databaseId, itemId = 0]) => {
  if (state.profile.family === 'rhythmbox') {
    const body = Buffer.concat([Buffer.from('ID3')], AUDIO_FILE_BYTES);
    throw new ProtocolViolation('Track artwork is the whole audio file', { status: 200, body });
  }
  const track = getDatabase(state, databaseId).list.findById(itemId);
  return createArtworkResponse(state, request, track) ?? NO_CONTENT;
};

const getGroupArtwork: RouteHandler = (state, request, [databaseId, groupId = 0]) => {
  if (groupId >= 2 ** 32) throw new ProtocolViolation('Group artwork takes the miid, not the mper');
  const track = getDatabase(state, databaseId).list.findById(groupId - GROUP_ID_OFFSET);
  return createArtworkResponse(state, request, track) ?? NO_CONTENT;
};

const getContainerArtwork: RouteHandler = (state, request, [databaseId, containerId]) => {
  if (state.profile.family !== 'apple') return { status: state.profile.control.unsupportedStatus };
  const container = getDatabase(state, databaseId).containers.find(({ id }) => id === containerId);
  return createArtworkResponse(state, request, container?.tracks[0]) ?? NO_CONTENT;
};

export const ARTWORK_ROUTES: Routes = {
  '/ctrl-int/1/nowplayingartwork': getNowPlayingArtwork,
  '/databases/:id/items/:id/extra_data/artwork': getItemArtwork,
  '/databases/:id/groups/:id/extra_data/artwork': getGroupArtwork,
  '/databases/:id/containers/:id/extra_data/artwork': getContainerArtwork,
};
