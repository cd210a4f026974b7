import { createEntries, type QueueEntry } from '@dev/fake-player/engine/play-queue';
import type { PlayerState } from '@dev/fake-player/engine/player-state';
import { replaceQueue } from '@dev/fake-player/engine/queue-commands';
import type { Track } from '@dev/fake-player/library/track';
import type { HttpResponse } from '@dev/fake-player/wire/http-messages';

import { findBySpec, getReachableContainers } from './parameters';
import { NO_CONTENT, SERVER_ERROR, type RouteHandler, type Routes } from './responses';

function playEntries(state: PlayerState, entries: QueueEntry[], first?: Track): HttpResponse {
  const { profile, queue, transport } = state;
  const firstEntry = entries.find(({ track }) => track === first);
  if (profile.family === 'owntone' && firstEntry) {
    // With shuffle on, whatever is shuffled in front of the first entry is never played.
    transport.stopAndClearQueue();
    queue.append(entries);
    if (queue.isShuffled()) queue.reshuffle();
    return transport.startEntry(firstEntry) ? NO_CONTENT : SERVER_ERROR;
  }
  return replaceQueue(state, entries, firstEntry) ? NO_CONTENT : SERVER_ERROR;
}

const playSpec: RouteHandler = (state, request) => {
  const { family } = state.profile;
  const { params } = request;
  const database = findBySpec(state, request, 'database-spec', state.catalog.getDatabases());
  const containers = database ? getReachableContainers(state, database) : [];
  const container = findBySpec(state, request, 'container-spec', containers);
  if (!database || !container) return SERVER_ERROR;

  if (params.has('item-spec')) {
    const playsSingleItems = family === 'apple' || family === 'owntone';
    const track = findBySpec(state, request, 'item-spec', container.tracks);
    if (!track || !playsSingleItems) return SERVER_ERROR;
    return playEntries(state, createEntries([track], database, container));
  }
  const entries = createEntries(container.tracks, database, container);
  if (params.has('dacp.shufflestate')) {
    state.queue.setShuffled(params.get('dacp.shufflestate') === '1');
    return playEntries(state, entries);
  }
  const track = findBySpec(state, request, 'container-item-spec', container.tracks);
  return track ? playEntries(state, entries, track) : SERVER_ERROR;
};

/** Whether a real player also starts the playlist is unknown, so the fake leaves that to the client. */
const setGeniusSeed: RouteHandler = (state, request) => {
  const seedTrack = findBySpec(state, request, 'item-spec', state.catalog.getSongs());
  if (!seedTrack) return SERVER_ERROR;
  state.catalog.fillGeniusContainer(seedTrack);
  return NO_CONTENT;
};

export const PLAYSPEC_ROUTES: Routes = {
  '/ctrl-int/1/playspec': playSpec,
  '/ctrl-int/1/set-genius-seed': setGeniusSeed,
};
