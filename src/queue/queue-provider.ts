import { useStore } from 'zustand';

import { createRequiredContext } from '@/context/create-required-context';

import type { Queue } from './queue';
import { getDisplayedContents } from './queue-state';

export const [QueueProvider, useQueue] = createRequiredContext<Queue>('Queue');

/** `contents` includes the edits that the player has not confirmed yet. */
export function useQueueContents() {
  const state = useStore(useQueue().store);
  return { contents: getDisplayedContents(state), error: state.error };
}

/** The type of the step that `undoLatestStep` would revert. */
export function useUndoStepType() {
  return useStore(useQueue().undoStore, ({ steps }) => steps.at(-1)?.type);
}
