import debounce from 'lodash/debounce';
import without from 'lodash/without';
import { createStore } from 'zustand/vanilla';

import type { QueueSnapshot } from './queue-snapshot';
import type { Removal } from './remove-rows';

/** Changes of one type within this time are one step. It outlasts the snackbar. */
const MERGE_WINDOW_MS = 10_000;
/** After this time, Undo would itself discard a queue that the user has come to rely on. */
const EXPIRY_MS = 5 * 60_000;
const MAX_STEP_COUNT = 20;

interface MergeableStep {
  /** A change of the same type joins this step until then. */
  mergeDeadlineMs: number;
}

export interface RemovalStep extends MergeableStep {
  type: 'removal';
  /** Oldest first. */
  removals: Removal[];
}

export interface ReplacementStep extends MergeableStep {
  type: 'replacement';
  /** The queue before the first of the replacements. */
  snapshot: QueueSnapshot;
  replacementCount: number;
}

export type UndoStep = RemovalStep | ReplacementStep;

export class UndoStack {
  /** The latest step comes last. */
  readonly store = createStore<{ steps: UndoStep[] }>(() => ({ steps: [] }));

  private readonly scheduleExpiry = debounce(() => this.clearSteps(), EXPIRY_MS);

  /** The latest step, while a further change would join it. */
  getMergeableStep(): UndoStep | undefined {
    const step = this.store.getState().steps.at(-1);
    return step && Date.now() < step.mergeDeadlineMs ? step : undefined;
  }

  hasStep(step: UndoStep): boolean {
    return this.store.getState().steps.includes(step);
  }

  recordRemoval(removal: Removal): RemovalStep {
    const latest = this.getMergeableStep();
    const step: RemovalStep =
      latest?.type === 'removal' ? latest : { type: 'removal', removals: [], mergeDeadlineMs: 0 };
    step.removals.push(removal);
    this.pushStep(step);
    return step;
  }

  /** Returns undefined when there is no queue to restore. */
  recordReplacement(snapshot: QueueSnapshot | null): ReplacementStep | undefined {
    const latest = this.getMergeableStep();
    const step: ReplacementStep | null =
      latest?.type === 'replacement'
        ? latest
        : snapshot && { type: 'replacement', snapshot, replacementCount: 0, mergeDeadlineMs: 0 };
    if (!step) return undefined;
    step.replacementCount++;
    this.pushStep(step);
    return step;
  }

  /** Reverts `recordReplacement` for a command that has left the queue untouched. */
  discardReplacement(step: ReplacementStep): void {
    step.replacementCount--;
    if (step.replacementCount === 0) this.removeStep(step);
  }

  /** Keeps `step` mergeable while `operation` has the player's queue in an intermediate state. */
  async keepMergeable<Result>(step: UndoStep | undefined, operation: Promise<Result>) {
    if (!step) return operation;
    step.mergeDeadlineMs = Infinity;
    return operation.finally(() => (step.mergeDeadlineMs = Date.now() + MERGE_WINDOW_MS));
  }

  removeStep(step: UndoStep): void {
    this.store.setState(({ steps }) => ({ steps: without(steps, step) }));
  }

  clearSteps(): void {
    this.scheduleExpiry.cancel();
    this.store.setState({ steps: [] });
  }

  private pushStep(step: UndoStep): void {
    step.mergeDeadlineMs = Date.now() + MERGE_WINDOW_MS;
    this.store.setState(({ steps }) => ({
      steps: [...without(steps, step), step].slice(-MAX_STEP_COUNT),
    }));
    this.scheduleExpiry();
  }
}
