import random from 'lodash/random';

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
  trackCount: number;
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

/** `cue?command=play` crashes Rhythmbox without an index. */
function buildCueCommand(
  { database }: LibraryScope,
  { clauses, sort }: Selection,
  action: { command: 'add' } | { command: 'play'; index: number; 'clear-first'?: 1 },
): string {
  const parameterOrder = { command: '', query: formatQuery(clauses), index: '', sort };
  return formatPath('cue', { ...parameterOrder, ...action, ...getSourceParameter(database) });
}

/** Replaces the queue. Rhythmbox ignores `clear-first`, and Music needs the separate clear too. */
export function buildCueScript(
  scope: LibraryScope,
  selection: Selection,
  index: number,
): PlayScript {
  const playCommand = buildCueCommand(scope, selection, {
    command: 'play',
    index,
    'clear-first': 1,
  });
  return {
    startCommands: ['cue?command=clear', playCommand],
    addCommands: [],
    needsShuffleOff: true,
  };
}

export function buildSelectionScript(
  scope: LibraryScope,
  selection: Selection,
  mode: PlayMode,
): PlayScript {
  const { startCommand, addCommand } = scope.store.requester.profile.queue;
  const { clauses, sort, trackCount } = selection;
  switch (isReplacement(mode) ? startCommand : addCommand) {
    case 'queueEdit':
      return buildQueueEditScript(scope.database, { query: formatQuery(clauses), sort }, mode);
    case 'cue':
      return buildCueScript(scope, selection, mode === 'shuffle' ? random(trackCount - 1) : 0);
    case 'cueAdd':
      return toScript(buildCueCommand(scope, selection, { command: 'add' }), mode);
    case 'cuePastEnd':
      return toScript(
        buildCueCommand(scope, selection, { command: 'play', index: trackCount }),
        mode,
      );
  }
}

function toScript(command: string, mode: PlayMode): PlayScript {
  const [startCommands, addCommands] = isReplacement(mode) ? [[command], []] : [[], [command]];
  return { startCommands, addCommands, needsShuffleOff: false };
}

export function isReplacement(mode: PlayMode): mode is 'play' | 'shuffle' {
  return mode === 'play' || mode === 'shuffle';
}
