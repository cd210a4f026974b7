/*
 * Each command starts from `access.contents`, which the caller has just read. It sends one edit,
 * reads again, and reverts and repeats an edit that hit another row.
 */
import differenceBy from 'lodash/differenceBy';
import isEqual from 'lodash/isEqual';
import maxBy from 'lodash/maxBy';
import without from 'lodash/without';

import type { QueueAccess } from './queue-access';
import { findPosition, listItemIds, type QueueRow, toItemList } from './queue-contents';
import { applyInsertion, createMove, type Insertion, planRowMoves } from './queue-edits';
import { classifyMove, classifyRemoval } from './race-detection';

const MAX_ATTEMPT_COUNT = 3;

/**
 * By ascending severity. `repaired`: applied after a concurrent change had misdirected it.
 * `rowMissing`: the row has left the queue. `conflict`: every attempt failed.
 */
const EDIT_OUTCOMES = ['applied', 'repaired', 'rowMissing', 'conflict'] as const;
export type EditOutcome = (typeof EDIT_OUTCOMES)[number];

export function isApplied(outcome: EditOutcome): boolean {
  return outcome === 'applied' || outcome === 'repaired';
}

/** A missing row counts only when every row was missing. */
export function combineOutcomes(outcomes: EditOutcome[]): EditOutcome {
  const presentOutcomes = without(outcomes, 'rowMissing');
  return maxBy(presentOutcomes, (outcome) => EDIT_OUTCOMES.indexOf(outcome)) ?? 'rowMissing';
}

/** `attemptEdit` resolves to whether the edit has taken effect. */
async function retryEdit(
  access: QueueAccess,
  row: QueueRow,
  attemptEdit: (position: number) => Promise<boolean>,
): Promise<EditOutcome> {
  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex++) {
    const position = findPosition(access.contents.rows, row.key);
    if (position === undefined) return 'rowMissing';
    if (await attemptEdit(position)) return attemptIndex === 0 ? 'applied' : 'repaired';
  }
  return 'conflict';
}

async function revertMove(
  access: QueueAccess,
  afterIds: string[],
  fromPosition: number,
  toPosition: number,
) {
  // A row that was moved past the end is listed last. OwnTone still addresses it by `toPosition`,
  // and a player that clamps the destination addresses it by the last position.
  await access.client.moveEntry(toPosition, fromPosition);
  const lastPosition = afterIds.length - 1;
  if (toPosition > lastPosition && isEqual(listItemIds(await access.fetchContents()), afterIds)) {
    await access.client.moveEntry(lastPosition, fromPosition);
  }
  await access.readContents();
}

function moveRow(access: QueueAccess, row: QueueRow, precedingKeys: string[]) {
  const getTargetRows = () => applyInsertion(access.contents.rows, { rows: [row], precedingKeys });

  return retryEdit(access, row, async (fromPosition) => {
    const targetRows = getTargetRows();
    const toPosition = findPosition(targetRows, row.key) ?? fromPosition;
    if (toPosition === fromPosition) return true;

    const beforeIds = listItemIds(access.contents);
    await access.client.moveEntry(fromPosition, toPosition);
    const after = await access.fetchContents();
    const afterIds = listItemIds(after);
    const result = classifyMove(beforeIds, afterIds, fromPosition, toPosition);
    if (result === 'misapplied') {
      await revertMove(access, afterIds, fromPosition, toPosition);
      return false;
    }
    access.publishContents(after, result === 'applied' ? targetRows : undefined);
    const position = findPosition(access.contents.rows, row.key);
    // A row that was moved to the top may be playing already.
    if (position === undefined) return result === 'applied';
    return position === findPosition(getTargetRows(), row.key);
  });
}

export async function moveRows(access: QueueAccess, move: Insertion): Promise<EditOutcome> {
  const { rows } = access.contents;
  if (!move.rows.some(({ key }) => findPosition(rows, key))) return 'rowMissing';
  const outcomes: EditOutcome[] = [];
  for (const { row, precedingKeys } of planRowMoves(rows, move)) {
    outcomes.push(await moveRow(access, row, precedingKeys));
  }
  return outcomes.length === 0 ? 'applied' : combineOutcomes(outcomes);
}

/** Queues removed rows again, under their keys, ahead of all others. */
export async function prependRows(access: QueueAccess, removedRows: QueueRow[]): Promise<void> {
  const { rows, nowPlaying } = access.contents;
  // `append` sends the earliest rows first and needs no loaded track, but shuffle may reorder it.
  const canAppend =
    rows.length === 0 && (!nowPlaying.shuffle || nowPlaying.playState === 'stopped');
  const mode = canAppend ? 'append' : 'next';
  await access.client.playMedia({ target: toItemList(removedRows), mode });
  await access.readContents([...removedRows, ...rows]);
}

/** Skips the rows that are queued already, so it can be repeated after a failure. */
export async function insertRows(access: QueueAccess, insertion: Insertion): Promise<EditOutcome> {
  const missingRows = differenceBy(insertion.rows, access.contents.rows, 'key');
  if (missingRows.length > 0) await prependRows(access, missingRows);
  return moveRows(access, insertion);
}

export function removeRow(access: QueueAccess, row: QueueRow): Promise<EditOutcome> {
  return retryEdit(access, row, async (position) => {
    const before = access.contents;
    await access.client.removeEntry(position);
    const after = await access.fetchContents();
    const [beforeIds, afterIds] = [listItemIds(before), listItemIds(after)];
    const result = classifyRemoval(beforeIds, afterIds, position, before.isComplete);
    if (result.type === 'ignored') {
      access.publishContents(after);
      return false;
    }
    const removedPosition = result.type === 'misapplied' ? result.removedPosition : position;
    const removedRows = before.rows.slice(removedPosition - 1, removedPosition);
    access.publishContents(after, differenceBy(before.rows, removedRows, 'key'));
    if (result.type === 'applied') return true;
    await insertRows(access, createMove(access.contents.rows, removedRows, position - 1));
    return false;
  });
}

export function jumpToRow(access: QueueAccess, row: QueueRow): Promise<EditOutcome> {
  return retryEdit(access, row, async (position) => {
    const before = access.contents;
    await access.client.jumpToEntry(position);
    const after = await access.fetchContents();
    const loadedItemId = after.nowPlaying.itemId;
    // A player may still report the previous track while it loads the next.
    if (loadedItemId === row.itemId || loadedItemId === before.nowPlaying.itemId) {
      access.publishContents(after, before.rows.slice(position - 1));
      return true;
    }
    access.publishContents(after);
    const followingRows = before.rows.slice(position - 1);
    const loadedIndex = followingRows.findIndex(({ itemId }) => itemId === loadedItemId);
    const isRowSkipped = loadedIndex > 0 && !findPosition(access.contents.rows, row.key);
    if (isRowSkipped) await prependRows(access, followingRows.slice(0, loadedIndex + 1));
    return false;
  });
}
