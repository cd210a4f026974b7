import groupBy from 'lodash/groupBy';
import range from 'lodash/range';
import sortedIndexBy from 'lodash/sortedIndexBy';

/** Maps an index in the later sequence to the index of the same element in the earlier one. */
export type IndexMatches = Map<number, number>;

interface MatchNode {
  beforeIndex: number;
  afterIndex: number;
  previous?: MatchNode;
}

function countEqualPairs(limit: number, isPairEqual: (offset: number) => boolean): number {
  let count = 0;
  while (count < limit && isPairEqual(count)) count++;
  return count;
}

/**
 * Duplicates can make the two ends overlap. A queue grows at its end and shrinks at its start, so
 * the prefix takes precedence in a longer `after` and the suffix in a shorter one.
 */
function measureCommonEnds(before: string[], after: string[]) {
  const limit = Math.min(before.length, after.length);
  const prefixLength = countEqualPairs(limit, (offset) => before[offset] === after[offset]);
  const suffixLength = countEqualPairs(
    limit,
    (offset) => before.at(-1 - offset) === after.at(-1 - offset),
  );
  return after.length >= before.length
    ? { prefixLength, suffixLength: Math.min(suffixLength, limit - prefixLength) }
    : { prefixLength: Math.min(prefixLength, limit - suffixLength), suffixLength };
}

/** A longest common subsequence, by the Hunt–Szymanski algorithm. */
export function matchInOrder(before: string[], after: string[]): IndexMatches {
  const { prefixLength, suffixLength } = measureCommonEnds(before, after);
  const matches: IndexMatches = new Map();
  for (const index of range(prefixLength)) matches.set(index, index);
  for (const offset of range(1, suffixLength + 1)) {
    matches.set(after.length - offset, before.length - offset);
  }

  const descendingIndices = range(prefixLength, before.length - suffixLength).reverse();
  const indicesById = groupBy(descendingIndices, (index) => before[index]);
  // `tails[n]` ends the subsequence of length n + 1 that has the lowest last `beforeIndex`.
  const tails: MatchNode[] = [];
  after.slice(prefixLength, after.length - suffixLength).forEach((id, offset) => {
    for (const beforeIndex of indicesById[id] ?? []) {
      const node: MatchNode = { beforeIndex, afterIndex: prefixLength + offset };
      const length = sortedIndexBy(tails, node, 'beforeIndex');
      tails[length] = { ...node, previous: tails[length - 1] };
    }
  });
  for (let node = tails.at(-1); node; node = node.previous) {
    matches.set(node.afterIndex, node.beforeIndex);
  }
  return matches;
}

export function listUnmatchedIndices(before: string[], matches: IndexMatches): number[] {
  const matchedIndices = new Set(matches.values());
  return range(before.length).filter((index) => !matchedIndices.has(index));
}

/** As `matchInOrder`, and also matches the elements that have moved. */
export function matchInAnyOrder(before: string[], after: string[]): IndexMatches {
  const matches = matchInOrder(before, after);
  const indicesById = groupBy(listUnmatchedIndices(before, matches), (index) => before[index]);
  after.forEach((id, afterIndex) => {
    const beforeIndex = matches.has(afterIndex) ? undefined : indicesById[id]?.shift();
    if (beforeIndex !== undefined) matches.set(afterIndex, beforeIndex);
  });
  return matches;
}
