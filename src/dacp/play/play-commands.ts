import type { Container, Database } from '@/dacp/library/catalog';
import type { LibraryScope } from '@/dacp/library/list-plans';
import {
  type Clause,
  formatHexId,
  formatPath,
  formatQuery,
  formatSpec,
  type PathParameters,
} from '@/dacp/query-language';
import type { PlayMode } from '@/player/play-request';

const QUEUE_EDIT_MODES: Record<PlayMode, number> = { append: 0, play: 1, shuffle: 2, next: 3 };

/** Tracks that one query selects, in the order that the player gives them. */
export interface Selection {
  clauses: Clause[];
  sort?: string;
}

/** The commands that carry out one play request. */
export interface PlayScript {
  /** They replace the queue and start playback. */
  startCommands: string[];
  addCommands: string[];
  /** The commands rely on an index or on their own order, which shuffle would scramble. */
  needsShuffleOff: boolean;
}

function getSourceParameter({ kind, persistentId }: Database): PathParameters {
  return kind === 'shared' && persistentId ? { srcdatabase: formatHexId(persistentId, 16) } : {};
}

export function buildQueueEditScript(
  database: Database,
  parameters: PathParameters,
  mode: PlayMode,
): PlayScript {
  const command = formatPath('playqueue-edit', {
    command: 'add',
    ...parameters,
    mode: QUEUE_EDIT_MODES[mode],
    'clear-previous': mode === 'play' ? 1 : undefined,
    ...getSourceParameter(database),
  });
  return toScript(command, mode);
}

export function buildPlayspecScript(
  database: Database,
  container: Container,
  parameters: PathParameters,
): PlayScript {
  // The radio database answers only to its session ids.
  const isRadio = database.kind === 'radio';
  const command = formatPath('playspec', {
    'database-spec': formatSpec(isRadio ? { id: database.id } : database),
    'container-spec': formatSpec(isRadio ? { id: container.id } : container),
    ...parameters,
  });
  return toScript(command, 'play');
}

function buildCueCommand(
  { database }: LibraryScope,
  { clauses, sort }: Selection,
  action: PathParameters,
): string {
  const parameterOrder = { command: '', query: formatQuery(clauses), index: '', sort };
  return formatPath('cue', { ...parameterOrder, ...action, ...getSourceParameter(database) });
}

/**
 * Replaces the queue. Rhythmbox ignores `clear-first`, and Music needs the separate clear too. A
 * shuffled start would crash Rhythmbox for lack of an index, but it is only ever cued by id.
 */
export function buildCueScript(
  scope: LibraryScope,
  selection: Selection,
  startIndex: number | 'shuffled',
): PlayScript {
  const start = startIndex === 'shuffled' ? { 'dacp.shufflestate': 1 } : { index: startIndex };
  const playCommand = buildCueCommand(scope, selection, {
    command: 'play',
    ...start,
    'clear-first': 1,
  });
  const startCommands = ['cue?command=clear', playCommand];
  return { startCommands, addCommands: [], needsShuffleOff: startIndex !== 'shuffled' };
}

export function buildSelectionScript(
  scope: LibraryScope,
  selection: Selection,
  mode: PlayMode,
): PlayScript {
  const { startCommand, shuffleCommand, addCommand } = scope.store.requester.profile.queue;
  const commands = {
    play: startCommand,
    shuffle: shuffleCommand,
    next: addCommand,
    append: addCommand,
  };
  const { clauses, sort } = selection;
  switch (commands[mode]) {
    case 'queueEdit':
      return buildQueueEditScript(scope.database, { query: formatQuery(clauses), sort }, mode);
    case 'cue':
      return buildCueScript(scope, selection, mode === 'shuffle' ? 'shuffled' : 0);
    case 'cueAdd':
      return toScript(buildCueCommand(scope, selection, { command: 'add' }), mode);
    case 'cuePastEnd':
      return toScript(buildCueCommand(scope, selection, { command: 'play', index: 1 }), mode);
  }
}

function toScript(command: string, mode: PlayMode): PlayScript {
  const [startCommands, addCommands] = isReplacement(mode) ? [[command], []] : [[], [command]];
  return { startCommands, addCommands, needsShuffleOff: false };
}

export function isReplacement(mode: PlayMode): mode is 'play' | 'shuffle' {
  return mode === 'play' || mode === 'shuffle';
}
