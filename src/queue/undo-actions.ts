import differenceBy from 'lodash/differenceBy';

import { i18n } from '@/i18n/i18n';
import { describeError } from '@/notices/describe-error';
import type { Notice } from '@/notices/notices';
import { hasErrorCode } from '@/player/player-error';

import type { QueueAccess } from './queue-access';
import type { QueueRow } from './queue-contents';
import type { QueueContext } from './queue-context';
import type { QueueEdit } from './queue-edits';
import { restoreSnapshot } from './queue-snapshot';
import { insertRows } from './row-commands';
import type { RemovalStep, ReplacementStep, UndoStep } from './undo-stack';

/** `isComplete` tells whether `expectedRows` is all that the step had lost. */
function describeRestore(access: QueueAccess, expectedRows: QueueRow[], isComplete: boolean) {
  const { rows, nowPlaying } = access.contents;
  const missingRows = differenceBy(expectedRows, rows, 'itemId');
  const count = missingRows.filter(({ itemId }) => itemId !== nowPlaying.itemId).length;
  if (count > 0 && access.contents.isComplete) return i18n.t('queue.restored.except', { count });
  return i18n.t(isComplete ? 'queue.restored.all' : 'queue.restored.listed');
}

function listLatestFirst({ removals }: RemovalStep) {
  return [...removals].reverse();
}

async function undoRemovals(access: QueueAccess, step: RemovalStep) {
  await access.readContents();
  for (const removal of listLatestFirst(step)) await insertRows(access, removal);
  const removedRows = step.removals.flatMap(({ rows }) => rows);
  const isComplete = !step.removals.some(({ includesUnlisted }) => includesUnlisted);
  return describeRestore(access, removedRows, isComplete);
}

async function undoReplacement(access: QueueAccess, step: ReplacementStep, canPlayNext: boolean) {
  const { snapshot } = step;
  await restoreSnapshot(access, snapshot, canPlayNext);
  // The rows get their earlier keys back, which the steps below this one refer to.
  await access.readContents(snapshot.rows);
  return describeRestore(access, snapshot.rows, snapshot.isComplete);
}

/** Withdraws `notice` once `step` can no longer be undone. */
function showStepNotice({ notices, undoStack }: QueueContext, step: UndoStep, notice: Notice) {
  notices.showNotice(notice);
  const unsubscribe = undoStack.store.subscribe(() => {
    if (undoStack.hasStep(step)) return;
    unsubscribe();
    notices.dismissNotice(notice);
  });
}

export async function undoStep(context: QueueContext, step: UndoStep): Promise<void> {
  const { session, notices, tasks, undoStack } = context;
  const canPlayNext = session.store.getState().capabilities?.queue.canPlayNext ?? false;
  const removals = step.type === 'removal' ? listLatestFirst(step) : [];
  const edits = removals.map((removal): QueueEdit => ({ ...removal, type: 'insert' }));

  async function revertStep(access: QueueAccess) {
    if (!undoStack.hasStep(step)) return;
    const message = await (step.type === 'removal'
      ? undoRemovals(access, step)
      : undoReplacement(access, step, canPlayNext));
    undoStack.removeStep(step);
    notices.showNotice({ message });
  }

  if (step.type === 'replacement') notices.showNotice({ message: i18n.t('queue.restoring') });
  try {
    await undoStack.keepMergeable(step, tasks.runTask(revertStep, edits));
  } catch (error) {
    if (hasErrorCode(error, 'cancelled')) return;
    const action = { label: i18n.t('common.retry'), onPress: () => undoStep(context, step) };
    showStepNotice(context, step, { message: describeError(error), action });
  }
}

/** Shows `message`, with Undo while `step` can be undone. */
export function showUndoNotice(context: QueueContext, message: string, step?: UndoStep): void {
  if (!step || !context.undoStack.hasStep(step)) return context.notices.showNotice({ message });
  const action = { label: i18n.t('common.undo'), onPress: () => undoStep(context, step) };
  showStepNotice(context, step, { message, action });
}

export function showUndoError(context: QueueContext, error: unknown, step?: UndoStep): void {
  if (!hasErrorCode(error, 'cancelled')) showUndoNotice(context, describeError(error), step);
}
