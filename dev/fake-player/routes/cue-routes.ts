import { createEntries, type QueueEntry } from '@dev/fake-player/engine/play-queue';
import type { PlayerState } from '@dev/fake-player/engine/player-state';
import { startQueue } from '@dev/fake-player/engine/queue-commands';
import { MATCH_ALL } from '@dev/fake-player/library/query-parser';
import { HASH_TABLE_ORDER } from '@dev/fake-player/library/sorting';
import type { HttpRequest, HttpResponse } from '@dev/fake-player/wire/http-messages';

import { readInteger, readQuery, readSortOrder, readSourceDatabase } from './parameters';
import {
  createDmapResponse,
  createFailure,
  NO_CONTENT,
  PlayerCrash,
  ProtocolViolation,
  type RouteHandler,
  type Routes,
} from './responses';

export function createCueResponse(state: PlayerState, hasSucceeded = true): HttpResponse {
  if (!hasSucceeded) return createFailure(state, 'cacr', 'Playback failed to start');
  return createDmapResponse(state, 'cacr', [['miid', state.queue.getCurrent()?.track.id ?? 0]]);
}

function selectEntries(state: PlayerState, request: HttpRequest): QueueEntry[] {
  const { family } = state.profile;
  const query = readQuery(state, request);
  // Unlike a list request, a command with an invalid query selects nothing on OwnTone.
  if (query === MATCH_ALL) return [];
  const database = readSourceDatabase(state, request);
  const defaultOrder = family === 'apple' ? 'album' : null;
  const order =
    family === 'rhythmbox' ? HASH_TABLE_ORDER : readSortOrder(state, request, defaultOrder);
  return createEntries(database.list.select(query, order), database);
}

/** Appends the matches, and plays the one at `index` if there is one. */
function playCueOnRhythmbox(state: PlayerState, request: HttpRequest): HttpResponse {
  if (!request.params.has('index')) throw new PlayerCrash('Missing parameter index');
  const index = readInteger(request, 'index');
  const entries = selectEntries(state, request);
  state.queue.append(entries);
  state.transport.startEntry(entries[index]);
  return createDmapResponse(state, 'cacr', [['miid', index]]);
}

/** `index` counts in the whole queue, which still has its old entries without `clear-first`. */
function playCue(state: PlayerState, request: HttpRequest): HttpResponse {
  const { profile, catalog, queue, transport } = state;
  const { params } = request;
  if (!params.has('query') && profile.family === 'apple') return { status: 501 };
  const index = params.has('index') ? readInteger(request, 'index') : null;
  const entries = selectEntries(state, request);

  if (params.get('clear-first') === '1') transport.stopAndClearQueue();
  if (params.has('query') && entries.length === 0) return createCueResponse(state, false);
  queue.append(entries);
  if (params.has('dacp.shufflestate')) queue.setShuffled(params.get('dacp.shufflestate') === '1');

  if (profile.family === 'owntone') {
    if (!params.has('query')) transport.stop();
    else if (queue.isShuffled()) queue.reshuffle();
    if (transport.isAudible()) return createCueResponse(state);
    // With shuffle on, `index` counts in the shuffled order.
    return createCueResponse(state, transport.startEntry(queue.getEntries()[index ?? 0]));
  }
  const entry = index === null ? undefined : queue.getSequentialEntries()[index];
  if (index !== null && !entry) return createCueResponse(state, false);
  if (profile.control.cueShufflesLibrary && queue.isShuffled()) {
    queue.append(createEntries(catalog.getSongs(), catalog.getMainDatabase()));
  }
  transport.stop();
  return createCueResponse(state, startQueue(state, entry));
}

const runCueCommand: RouteHandler = (state, request) => {
  const { family } = state.profile;
  switch (request.params.get('command')) {
    case 'play':
      return family === 'rhythmbox' ? playCueOnRhythmbox(state, request) : playCue(state, request);
    case 'clear':
      state.transport.stopAndClearQueue();
      return family === 'rhythmbox' ? NO_CONTENT : createCueResponse(state);
    case 'add':
      if (family === 'owntone') return createFailure(state, 'cacr', 'Unknown command in cue');
      if (family !== 'rhythmbox') state.queue.append(selectEntries(state, request));
      return NO_CONTENT;
    default:
      throw new ProtocolViolation('Unknown cue command');
  }
};

export const CUE_ROUTES: Routes = { '/ctrl-int/1/cue': runCueCommand };
