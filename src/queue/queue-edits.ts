import differenceBy from 'lodash/differenceBy';
import findLast from 'lodash/findLast';
import intersectionBy from 'lodash/intersectionBy';
import takeWhile from 'lodash/takeWhile';

import { matchInOrder } from './match-sequences';
import { listKeys, type QueueContents, type QueueRow } from './queue-contents';

/** Rows and their destination. It names no position, so it stays valid when the queue changes. */
export interface Insertion {
  rows: QueueRow[];
  /** `rows` follow the last of these that is still queued, or come first if none is. */
  precedingKeys: string[];
}

export type MoveDirection = 'top' | 'up' | 'down' | 'end';

export interface RowSelection {
  rows: Pick<QueueRow, 'key'>[];
  /** Whether it extends to the rows after the end of an incomplete listing. */
  includesUnlisted: boolean;
}

/** Edits are idempotent: `insert` moves the rows that are queued already. */
export type QueueEdit = ({ type: 'insert' } & Insertion) | ({ type: 'remove' } & RowSelection);

export function applyInsertion(rows: QueueRow[], insertion: Insertion): QueueRow[] {
  const otherRows = differenceBy(rows, insertion.rows, 'key');
  const otherKeys = new Set(listKeys(otherRows));
  const anchorKey = findLast(insertion.precedingKeys, (key) => otherKeys.has(key));
  const index = otherRows.findIndex(({ key }) => key === anchorKey) + 1;
  const neighborSections = otherRows
    .slice(Math.max(0, index - 1), index + 1)
    .map(({ section }) => section);
  // The player decides the section. Until it has, the rows must not split one.
  const ownSection = neighborSections.find((section) => section === insertion.rows[0]?.section);
  const section = ownSection ?? neighborSections[0];
  const insertedRows = insertion.rows.map((row) =>
    section === undefined || section === row.section ? row : { ...row, section },
  );
  return [...otherRows.slice(0, index), ...insertedRows, ...otherRows.slice(index)];
}

export function applyEdit(contents: QueueContents, edit: QueueEdit): QueueContents {
  if (edit.type === 'insert') return { ...contents, rows: applyInsertion(contents.rows, edit) };
  return {
    ...contents,
    rows: differenceBy(contents.rows, edit.rows, 'key'),
    isComplete: contents.isComplete || edit.includesUnlisted,
  };
}

/** The insertion that puts `selectedRows` where the first of them is in `rows`. */
export function locateRows(rows: QueueRow[], selectedRows: QueueRow[]): Insertion {
  const selectedKeys = new Set(listKeys(selectedRows));
  const precedingKeys = takeWhile(listKeys(rows), (key) => !selectedKeys.has(key));
  return { rows: selectedRows, precedingKeys };
}

/** The insertion after which the first of `movedRows` has the index `toIndex`. */
export function createMove(rows: QueueRow[], movedRows: QueueRow[], toIndex: number): Insertion {
  const otherRows = differenceBy(rows, movedRows, 'key');
  return { rows: movedRows, precedingKeys: listKeys(otherRows.slice(0, toIndex)) };
}

export function createDirectionalMove(
  rows: QueueRow[],
  row: QueueRow,
  direction: MoveDirection,
): Insertion {
  const index = listKeys(rows).indexOf(row.key);
  const toIndices = { top: 0, up: Math.max(0, index - 1), down: index + 1, end: rows.length };
  return createMove(rows, [row], toIndices[direction]);
}

/**
 * Splits `move` into the fewest moves of one row: a long run passes a short one by moving the
 * short one. Rows that are no longer queued are left out.
 */
export function planRowMoves(rows: QueueRow[], move: Insertion) {
  const queuedRows = intersectionBy(move.rows, rows, 'key');
  const targetRows = applyInsertion(rows, { ...move, rows: queuedRows });
  const matches = matchInOrder(listKeys(rows), listKeys(targetRows));
  const displacedRows = targetRows.filter((_row, index) => !matches.has(index));
  const movedRows = displacedRows.length < queuedRows.length ? displacedRows : queuedRows;
  return movedRows.map((row) => ({
    row,
    precedingKeys: locateRows(targetRows, [row]).precedingKeys,
  }));
}
