import differenceBy from 'lodash/differenceBy';
import intersectionBy from 'lodash/intersectionBy';

import type { QueueAccess } from './queue-access';
import type { QueueRow } from './queue-contents';
import { type Insertion, locateRows, type RowSelection } from './queue-edits';
import {
  combineOutcomes,
  type EditOutcome,
  isApplied,
  prependRows,
  removeRow,
} from './row-commands';

/** Above this count, clearing the queue and adding the other rows again takes fewer requests. */
const MAX_SINGLE_REMOVAL_COUNT = 20;

/** Removed rows and where they were. `includesUnlisted` means that unknown rows went with them. */
export type Removal = Insertion & Pick<RowSelection, 'includesUnlisted'>;

/** Called as soon as rows may have been removed, so that a failure leaves them restorable. */
export type RemovalListener = (removal: Removal) => void;

export async function removeAllRows(
  access: QueueAccess,
  onRemoved: RemovalListener,
  keptRows: QueueRow[] = [],
): Promise<EditOutcome> {
  const { rows, isComplete } = access.contents;
  const removedRows = differenceBy(rows, keptRows, 'key');
  onRemoved({ ...locateRows(rows, removedRows), includesUnlisted: !isComplete });
  try {
    await access.client.clearQueue();
    await access.readContents([]);
    if (keptRows.length > 0) await prependRows(access, keptRows);
  } catch (error) {
    onRemoved({ rows: keptRows, precedingKeys: [], includesUnlisted: false });
    throw error;
  }
  return 'applied';
}

async function removeRowsSingly(
  access: QueueAccess,
  selectedRows: QueueRow[],
  onRemoved: RemovalListener,
): Promise<EditOutcome> {
  const { rows } = access.contents;
  const outcomes: EditOutcome[] = [];
  const removedRows: QueueRow[] = [];
  try {
    for (const row of selectedRows) {
      const outcome = await removeRow(access, row);
      outcomes.push(outcome);
      if (isApplied(outcome)) removedRows.push(row);
    }
  } finally {
    onRemoved({ ...locateRows(rows, removedRows), includesUnlisted: false });
  }
  return combineOutcomes(outcomes);
}

/** Removes one row, or the adjacent rows of a section. */
export async function removeRows(
  access: QueueAccess,
  selection: RowSelection,
  onRemoved: RemovalListener,
): Promise<EditOutcome> {
  const { rows, isComplete } = access.contents;
  const selectedRows = intersectionBy(rows, selection.rows, 'key');
  if (selectedRows.length === 0) return 'rowMissing';
  if (selection.includesUnlisted) {
    const precedingCount = locateRows(rows, selectedRows).precedingKeys.length;
    return removeAllRows(access, onRemoved, rows.slice(0, precedingCount));
  }
  if (isComplete && selectedRows.length > MAX_SINGLE_REMOVAL_COUNT) {
    return removeAllRows(access, onRemoved, differenceBy(rows, selectedRows, 'key'));
  }
  return removeRowsSingly(access, selectedRows, onRemoved);
}
