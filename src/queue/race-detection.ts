/*
 * A command names a position, and positions can shift between the read and the command. These
 * functions compare the item ids read `before` and `after` a command, both indexed by position,
 * and select the explanation that requires the fewest other changes.
 */
import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';

import { listUnmatchedIndices, matchInAnyOrder, matchInOrder } from './match-sequences';

/** Bounds the comparisons when a concurrent change has removed most of the queue. */
const MAX_CANDIDATE_COUNT = 8;

export type RemovalResult =
  /** `ignored`: the row is still queued, and no known row is missing in its place. */
  { type: 'applied' | 'ignored' } | { type: 'misapplied'; removedPosition: number };

export type MoveResult = 'applied' | 'ignored' | 'misapplied';

/** How many ids of `expected` are missing or out of order in `actual`. */
function countDifferences(expected: string[], actual: string[]): number {
  return expected.length - matchInOrder(expected, actual).size;
}

function removeAt(ids: string[], position: number): string[] {
  return ids.filter((_id, index) => index !== position);
}

function insertAt(ids: string[], position: number, insertedIds: string[]): string[] {
  return [...ids.slice(0, position), ...insertedIds, ...ids.slice(position)];
}

function moveId(ids: string[], fromPosition: number, toPosition: number): string[] {
  const movedIds = ids.slice(fromPosition, fromPosition + 1);
  return insertAt(removeAt(ids, fromPosition), toPosition, movedIds);
}

/** The missing row that most likely had `position` when the command arrived. */
function findRemovedRow(before: string[], after: string[], position: number) {
  const missingPositions = listUnmatchedIndices(before, matchInAnyOrder(before, after)).filter(
    (candidate) => candidate > 0 && candidate !== position,
  );
  const candidates = sortBy(missingPositions, (candidate) => Math.abs(candidate - position))
    .slice(0, MAX_CANDIDATE_COUNT)
    .map((candidate) => {
      const reverted = insertAt(after, position, before.slice(candidate, candidate + 1));
      return { position: candidate, differenceCount: countDifferences(before, reverted) };
    });
  return minBy(candidates, 'differenceCount');
}

/** `isComplete` tells whether `before` reaches the end of the queue. */
export function classifyRemoval(
  before: string[],
  after: string[],
  position: number,
  isComplete: boolean,
): RemovalResult {
  const expected = removeAt(before, position);
  const startsAsExpected = expected.every((id, index) => after[index] === id);
  const isUnchanged = before.every((id, index) => after[index] === id);
  // In an incomplete listing, a duplicate can follow in the place of the removed row.
  if (startsAsExpected && !(isUnchanged && isComplete)) return { type: 'applied' };

  // Two remotes that remove the same row look like two that remove adjacent rows: one difference
  // explains either. A minimum of 2 selects the former, which never loses a track.
  const appliedCount = Math.max(countDifferences(expected, after), 2);
  // A player ignores a position past the end.
  const ignoredCount = position >= after.length ? countDifferences(before, after) : Infinity;
  const removedRow = position <= after.length ? findRemovedRow(before, after, position) : undefined;
  if (removedRow && removedRow.differenceCount < Math.min(appliedCount, ignoredCount)) {
    return { type: 'misapplied', removedPosition: removedRow.position };
  }
  const isStillQueued = [...matchInAnyOrder(before, after).values()].includes(position);
  return { type: isStillQueued ? 'ignored' : 'applied' };
}

export function classifyMove(
  before: string[],
  after: string[],
  fromPosition: number,
  toPosition: number,
): MoveResult {
  const appliedCount = countDifferences(moveId(before, fromPosition, toPosition), after);
  const ignoredCount = countDifferences(before, after);
  const reverted = moveId(after, Math.min(toPosition, after.length - 1), fromPosition);
  const misappliedCount =
    fromPosition < after.length ? countDifferences(before, reverted) : Infinity;
  if (appliedCount <= Math.min(ignoredCount, misappliedCount)) return 'applied';
  return misappliedCount <= ignoredCount ? 'misapplied' : 'ignored';
}
