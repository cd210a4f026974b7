import type { PlayerState } from '@dev/fake-player/engine/player-state';
import {
  enqueueLast,
  enqueueNext,
  removeAtPosition,
  replaceQueue,
} from '@dev/fake-player/engine/queue-commands';

import { createCueResponse } from './cue-routes';
import { readInteger } from './parameters';
import { selectQueueEntries, type AddMode } from './queue-selection';
import {
  createFailure,
  NO_CONTENT,
  ProtocolViolation,
  type RouteHandler,
  type Routes,
} from './responses';

const ADD_MODES: Record<number, AddMode> = {
  0: 'append',
  1: 'play',
  2: 'shuffle',
  3: 'next',
  5: 'append',
};

/** Positions are relative to the current track, so a stopped OwnTone cannot resolve them. */
function acceptsPositions({ profile, queue }: PlayerState): boolean {
  return profile.family !== 'owntone' || queue.getCurrent() !== null;
}

const addEntries: RouteHandler = (state, request) => {
  const { profile, queue, transport } = state;
  const isOwntone = profile.family === 'owntone';
  const mode = ADD_MODES[readInteger(request, 'mode')];
  if (!mode) throw new ProtocolViolation('Unknown add mode');
  const { entries, firstEntry } = selectQueueEntries(state, request, mode);
  const failure = createFailure(state, 'cacr', 'Invalid request');

  if (mode === 'play' || mode === 'shuffle') {
    // OwnTone clears the queue before it looks at the query.
    if (entries.length === 0 && !isOwntone) return failure;
    if (mode === 'shuffle') queue.setShuffled(true);
    const hasStarted = replaceQueue(state, entries, mode === 'play' ? firstEntry : undefined);
    return hasStarted ? NO_CONTENT : failure;
  }
  // An empty playlist is no error, unlike a query without a match.
  if (entries.length === 0 && !request.params.has('query-modifier')) return failure;
  if (mode === 'next' && !acceptsPositions(state)) return failure;
  if (mode === 'next') enqueueNext(state, entries);
  else enqueueLast(state, entries);
  if (isOwntone) transport.play();
  return NO_CONTENT;
};

const jumpToEntry: RouteHandler = (state, request) => {
  const { profile, queue, transport } = state;
  const index = readInteger(request, 'index');
  const isFromHistory = request.params.get('mode') === '-1';
  const findPlayedEntry = () => transport.getPlayedEntries().at(-1 - index);

  if (profile.family === 'owntone') {
    const upcomingEntry = queue.getEntryAt(queue.getCurrent() ? index : index + 1);
    // It stops first, which makes the current track index 0 of the history. It then finds only
    // entries that are still queued.
    transport.stop();
    const entry = isFromHistory ? findPlayedEntry() : upcomingEntry;
    const queuedEntry = queue.getEntries().find((candidate) => candidate === entry);
    return createCueResponse(state, transport.startEntry(queuedEntry));
  }
  if (!isFromHistory && index >= 0) {
    return createCueResponse(state, transport.startEntry(queue.getEntryAt(index)));
  }
  const entry = isFromHistory ? findPlayedEntry() : transport.getPlayedEntries().at(index);
  if (!entry) return createCueResponse(state, false);
  enqueueNext(state, [entry]);
  return createCueResponse(state, transport.startEntry(queue.getEntryAt(1)));
};

const removeEntry: RouteHandler = (state, { params }) => {
  // Only the first number of a list is read.
  const position = Number.parseInt(params.get('items') ?? '', 10);
  if (!(position >= 1)) throw new ProtocolViolation('Parameter items must be a position above 0');
  if (acceptsPositions(state)) removeAtPosition(state, position);
  return NO_CONTENT;
};

const moveEntry: RouteHandler = (state, { params }) => {
  const { profile, queue } = state;
  const pairPattern = /^'edit-param\.move-pair:(-?\d+),(-?\d+)'$/;
  const [, fromPosition, afterPosition] = pairPattern.exec(params.get('edit-params') ?? '') ?? [];
  if (!fromPosition) throw new ProtocolViolation('Parameter edit-params is malformed');
  if (profile.family !== 'owntone' && (Number(fromPosition) < 1 || Number(afterPosition) < 0)) {
    throw new ProtocolViolation('Only OwnTone is known to move entries outside Up Next');
  }
  if (acceptsPositions(state)) {
    const leavesGap = profile.family === 'owntone';
    queue.move(Number(fromPosition), Number(afterPosition), { leavesGap });
  }
  return NO_CONTENT;
};

/** `mode` is the section's key as hex ASCII. */
const clearSection: RouteHandler = (state, { params }) => {
  const { profile, queue, transport } = state;
  const sectionKey = Buffer.from(params.get('mode')?.slice(2) ?? '', 'hex').toString();
  if (!['hist', 'main', 'subm'].includes(sectionKey)) {
    throw new ProtocolViolation(`Unknown section key "${sectionKey}"`);
  }
  if (sectionKey === 'hist') {
    transport.forgetPlayedEntries();
  } else if (profile.family === 'owntone') {
    queue.removeWhere((entry) => entry !== queue.getCurrent());
  } else {
    const upcoming = queue.getUpcoming();
    const mainCount = queue.countUserAdded() || upcoming.length;
    const section = new Set(
      sectionKey === 'main' ? upcoming.slice(0, mainCount) : upcoming.slice(mainCount),
    );
    queue.removeWhere((entry) => section.has(entry));
  }
  return createCueResponse(state);
};

const EDIT_COMMANDS: Record<string, RouteHandler> = {
  add: addEntries,
  playnow: jumpToEntry,
  remove: removeEntry,
  move: moveEntry,
  clear: clearSection,
};

const editQueue: RouteHandler = (state, request, pathIds) => {
  const runCommand = EDIT_COMMANDS[request.params.get('command') ?? ''];
  if (!runCommand) throw new ProtocolViolation('Unknown playqueue-edit command');
  return runCommand(state, request, pathIds);
};

export const QUEUE_EDIT_ROUTES: Routes = { '/ctrl-int/1/playqueue-edit': editQueue };
