import { createEntries } from '@dev/fake-player/engine/play-queue';
import type { PlayerState } from '@dev/fake-player/engine/player-state';
import { replaceQueue } from '@dev/fake-player/engine/queue-commands';

import { NO_CONTENT, PlayerCrash, SERVER_ERROR, type RouteHandler, type Routes } from './responses';

/** A command that returns false has failed, which only OwnTone reports. */
function createCommandHandler(runCommand: (state: PlayerState) => boolean | void): RouteHandler {
  return (state) => {
    const hasFailed = runCommand(state) === false;
    return hasFailed && state.profile.family === 'owntone' ? SERVER_ERROR : NO_CONTENT;
  };
}

/** With an empty queue, a desktop player starts the list that its window shows. */
function startPlayback(state: PlayerState): boolean {
  const { transport, catalog, profile } = state;
  if (transport.play()) return true;
  if (profile.family === 'owntone') return false;
  return replaceQueue(state, createEntries(catalog.getSongs(), catalog.getMainDatabase()));
}

function togglePlayback(state: PlayerState): boolean | void {
  const { transport, profile, isPairingPageOpen } = state;
  if (profile.family === 'rhythmbox' && isPairingPageOpen && transport.getState() === 'stopped') {
    throw new PlayerCrash('playpause while stopped on the pairing page');
  }
  return transport.isAudible() ? transport.pause() : startPlayback(state);
}

function pausePlayback(state: PlayerState): boolean | void {
  return state.profile.control.pauseToggles ? togglePlayback(state) : state.transport.pause();
}

export const TRANSPORT_ROUTES: Routes = {
  '/ctrl-int/1/playpause': createCommandHandler(togglePlayback),
  '/ctrl-int/1/play': createCommandHandler(startPlayback),
  '/ctrl-int/1/pause': createCommandHandler(pausePlayback),
  '/ctrl-int/1/stop': createCommandHandler(({ transport }) => transport.stop()),
  '/ctrl-int/1/nextitem': createCommandHandler(({ transport }) => transport.skipToNext()),
  '/ctrl-int/1/previtem': createCommandHandler(({ transport }) => transport.skipToPrevious()),
};
