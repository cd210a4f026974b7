import type { StoreApi } from 'zustand/vanilla';

import type { MediaItem } from '@/player/library';

import type { QueueContents, QueueRow } from './queue-contents';
import { applyEdit, type QueueEdit } from './queue-edits';

/** The size of the first read and of each increase. Undo restores only rows that were read. */
export const ROW_LIMIT_STEP = 1000;

export interface QueueState {
  /** As the player last listed them. Null before the first read. */
  contents: QueueContents | null;
  /** Edits that the player has not confirmed yet, oldest first. */
  pendingEdits: QueueEdit[];
  /** The error of the last background read, or null. */
  error: unknown;
  rowLimit: number;
  /** The latest one that this phone started. The status of a stream has no item id. */
  lastStation: MediaItem | null;
}

export type QueueStateStore = StoreApi<QueueState>;

export const INITIAL_QUEUE_STATE: QueueState = {
  contents: null,
  pendingEdits: [],
  error: null,
  rowLimit: ROW_LIMIT_STEP,
  lastStation: null,
};

// Selectors run several times for one state.
const displayedContentsByState = new WeakMap<QueueState, QueueContents>();

export function getDisplayedContents(state: QueueState): QueueContents | null {
  if (!state.contents) return null;
  const contents =
    displayedContentsByState.get(state) ?? state.pendingEdits.reduce(applyEdit, state.contents);
  displayedContentsByState.set(state, contents);
  return contents;
}

export function getDisplayedRows(store: QueueStateStore): QueueRow[] {
  return getDisplayedContents(store.getState())?.rows ?? [];
}
