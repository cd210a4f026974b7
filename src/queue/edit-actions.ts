import { i18n } from '@/i18n/i18n';

import { quoteName } from './describe-play-request';
import { replaceQueue } from './play-actions';
import type { QueueAccess } from './queue-access';
import type { QueueRow } from './queue-contents';
import type { QueueContext } from './queue-context';
import type { Insertion, RowSelection } from './queue-edits';
import { getDisplayedRows } from './queue-state';
import { type RemovalListener, removeAllRows, removeRows } from './remove-rows';
import { type EditOutcome, moveRows } from './row-commands';
import { showUndoError, showUndoNotice } from './undo-actions';
import type { RemovalStep } from './undo-stack';

interface RemovalCommand {
  selection: RowSelection;
  removeSelection(access: QueueAccess, onRemoved: RemovalListener): Promise<EditOutcome>;
  /** `removedRows` includes those of the earlier removals that the same Undo restores. */
  describeSuccess(removedRows: QueueRow[]): string;
}

async function runRemoval(context: QueueContext, command: RemovalCommand): Promise<void> {
  const { tasks, undoStack } = context;
  let recordedStep: RemovalStep | undefined;

  async function removeAndRecord(access: QueueAccess) {
    await access.readContents();
    return command.removeSelection(access, (removal) => {
      if (removal.rows.length === 0 || access.isCancelled) return;
      recordedStep = undoStack.recordRemoval(removal);
    });
  }

  /** A failure's notice replaces the previous removal's, so it takes over that one's Undo. */
  function getUndoStep() {
    const step = recordedStep ?? undoStack.getMergeableStep();
    return step?.type === 'removal' ? step : undefined;
  }

  try {
    const outcome = await tasks.runTask(removeAndRecord, [
      { type: 'remove', ...command.selection },
    ]);
    const removedRows = recordedStep?.removals.flatMap(({ rows }) => rows) ?? [];
    const message =
      outcome === 'applied'
        ? command.describeSuccess(removedRows)
        : i18n.t(`queue.outcome.${outcome}`);
    showUndoNotice(context, message, getUndoStep());
  } catch (error) {
    showUndoError(context, error, getUndoStep());
  }
}

export function removeSelection(context: QueueContext, selection: RowSelection): Promise<void> {
  return runRemoval(context, {
    selection,
    removeSelection: (access, onRemoved) => removeRows(access, selection, onRemoved),
    describeSuccess: (rows) =>
      rows.length === 1 && rows[0]
        ? i18n.t('queue.removedTrack', { name: quoteName(rows[0].title) })
        : i18n.t('queue.removedTracks', { count: rows.length }),
  });
}

export function clearQueue(context: QueueContext): Promise<void> {
  const message = i18n.t('queue.cleared');
  // Clearing a play queue unloads the playing track too.
  if (context.session.store.getState().capabilities?.queue.listing !== 'upNext') {
    return replaceQueue(context, (client) => client.clearQueue(), message);
  }
  return runRemoval(context, {
    selection: { rows: getDisplayedRows(context.store), includesUnlisted: true },
    removeSelection: removeAllRows,
    describeSuccess: () => message,
  });
}

export async function applyMove({ notices, tasks }: QueueContext, move: Insertion): Promise<void> {
  async function readAndMove(access: QueueAccess) {
    await access.readContents();
    return moveRows(access, move);
  }

  try {
    const outcome = await tasks.runTask(readAndMove, [{ type: 'insert', ...move }]);
    if (outcome !== 'applied') notices.showNotice({ message: i18n.t(`queue.outcome.${outcome}`) });
  } catch (error) {
    notices.showError(error);
  }
}
