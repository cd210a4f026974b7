import { createStore } from 'zustand/vanilla';

import { createEmitter } from '@/async/emitter';
import type { Device } from '@/device/device';
import type { Unsubscribe } from '@/device/unsubscribe';
import type { Notices } from '@/notices/notices';
import type { ItemRef, PlayRequest } from '@/player/play-request';
import type { Session } from '@/session/session';
import type { SessionState } from '@/session/session-state';

import { applyMove, clearQueue, removeSelection } from './edit-actions';
import { playMedia, playRow, startMix } from './play-actions';
import { createPlayedTracks, jumpToPlayedRow, type PlayedTracks } from './played-tracks';
import type { QueueRow } from './queue-contents';
import { createDirectionalMove, type Insertion, type MoveDirection } from './queue-edits';
import { createQueueRefresher } from './queue-refresher';
import type { SectionRows } from './queue-sections';
import {
  getDisplayedRows,
  INITIAL_QUEUE_STATE,
  type QueueStateStore,
  ROW_LIMIT_STEP,
} from './queue-state';
import { QueueTasks } from './queue-tasks';
import { jumpToRow } from './row-commands';
import { undoStep } from './undo-actions';
import { UndoStack } from './undo-stack';

/** Commands never reject: they report success and failure through `notices`. */
export interface Queue {
  store: QueueStateStore;
  undoStore: UndoStack['store'];
  playedTracks: PlayedTracks;
  playMedia(request: PlayRequest): Promise<void>;
  startMix(seed: ItemRef): Promise<void>;
  /** Fires after each Play, mix or jump that has succeeded. */
  subscribeToStarts(listener: () => void): Unsubscribe;
  playRow(row: QueueRow): Promise<void>;
  /** Plays a row of `playedTracks` again. */
  replayRow(row: QueueRow): Promise<void>;
  moveRows(move: Insertion): Promise<void>;
  moveRow(row: QueueRow, direction: MoveDirection): Promise<void>;
  removeRow(key: string): Promise<void>;
  removeSection(section: SectionRows): Promise<void>;
  clearQueue(): Promise<void>;
  undoLatestStep(): Promise<void>;
  /** Keeps `store` current without delay until the returned function is called. */
  observeContents(): Unsubscribe;
  reloadContents(): void;
  loadMoreRows(): void;
  dispose(): void;
}

export interface QueueDependencies {
  device: Device;
  session: Session;
  notices: Notices;
}

/** `restartCount` misses a player whose revision is as high as before its restart. */
function mayHaveRestarted(current: SessionState, previous: SessionState): boolean {
  const isStoppedInNewSession =
    current.libraryRevision !== previous.libraryRevision &&
    current.nowPlaying?.playState === 'stopped';
  return isStoppedInNewSession || current.restartCount !== previous.restartCount;
}

export function createQueue({ device, session, notices }: QueueDependencies): Queue {
  const store = createStore(() => INITIAL_QUEUE_STATE);
  const tasks = new QueueTasks(session, store);
  const undoStack = new UndoStack();
  const playbackStarts = createEmitter();
  const playedTracks = createPlayedTracks(session);
  const unsubscribeFromSession = session.store.subscribe((current, previous) => {
    if (current.serverId !== previous.serverId) resetQueue();
    // A restarted player may have given the recorded item ids to other tracks.
    if (mayHaveRestarted(current, previous)) {
      undoStack.clearSteps();
      store.setState({ lastStation: null });
    }
  });
  const refresher = createQueueRefresher({ lifecycle: device.lifecycle, session, store, tasks });
  const context = { session, notices, store, tasks, refresher, undoStack, playbackStarts };

  function resetQueue() {
    tasks.cancelTasks();
    undoStack.clearSteps();
    playedTracks.resetRows();
    store.setState(INITIAL_QUEUE_STATE);
  }

  return {
    store,
    undoStore: undoStack.store,
    playedTracks,
    playMedia: (request) => playMedia(context, request),
    startMix: (seed) => startMix(context, seed),
    subscribeToStarts: playbackStarts.subscribe,
    playRow: (row) => playRow(context, row, (access) => jumpToRow(access, row)),
    replayRow(row) {
      const displayedRows = playedTracks.store.getState().rows ?? [];
      return playRow(context, row, (access) => jumpToPlayedRow(access, displayedRows, row));
    },
    moveRows: (move) => applyMove(context, move),
    moveRow: (row, direction) =>
      applyMove(context, createDirectionalMove(getDisplayedRows(store), row, direction)),
    removeRow: (key) => removeSelection(context, { rows: [{ key }], includesUnlisted: false }),
    removeSection: ({ rows, isComplete }) =>
      removeSelection(context, { rows, includesUnlisted: !isComplete }),
    clearQueue: () => clearQueue(context),
    async undoLatestStep() {
      const step = undoStack.store.getState().steps.at(-1);
      if (step) await undoStep(context, step);
    },
    observeContents: refresher.observeContents,
    reloadContents() {
      store.setState({ error: null });
      refresher.invalidateContents();
    },
    loadMoreRows() {
      const { contents } = store.getState();
      if (!contents || contents.isComplete) return;
      store.setState({ rowLimit: contents.rows.length + ROW_LIMIT_STEP });
      refresher.invalidateContents();
    },
    dispose() {
      unsubscribeFromSession();
      refresher.dispose();
      resetQueue();
    },
  };
}
