import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { createRequiredContext } from '@/context/create-required-context';

import type { Queue } from './queue';
import type { RowListing } from './queue-contents';
import { getDisplayedContents } from './queue-state';

export const [QueueProvider, useQueue] = createRequiredContext<Queue>('Queue');

/** Includes the edits that the player has not confirmed. An unchanged read causes no render. */
export function useDisplayedListing(): RowListing | null {
  const { store } = useQueue();
  const rows = useStore(
    store,
    useShallow((state) => getDisplayedContents(state)?.rows),
  );
  const sections = useStore(store, ({ contents }) => contents?.sections);
  const isComplete = useStore(store, (state) => getDisplayedContents(state)?.isComplete ?? false);
  return rows && sections ? { rows, sections, isComplete } : null;
}

/** The type of the step that `undoLatestStep` would revert. */
export function useUndoStepType() {
  return useStore(useQueue().undoStore, ({ steps }) => steps.at(-1)?.type);
}
