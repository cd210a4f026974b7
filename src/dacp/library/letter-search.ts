import clamp from 'lodash/clamp';
import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';
import sum from 'lodash/sum';

import { MIN_DEEP_PAGE_ROWS, type RowRange } from './list-request';

/** Sending and reading two windows of this many names takes as long as another round of probes. */
const WINDOW_ROWS = 1000;
/** Within this many rows, two windows around the estimate are likely to hold the letter. */
const MAX_WINDOWED_ROWS = 5 * WINDOW_ROWS;
/** The first probes stand this share of the remaining rows to either side of the estimate. */
const PROBE_SPREAD = 1 / 12;

/** Roughly the percentage of titles under A to Z and `#`. It only guides the probes. */
const LETTER_SHARES = [
  4, 7, 5, 5, 3, 5, 3, 5, 6, 1, 1, 6, 6, 3, 3, 4, 1, 4, 11, 6, 1, 1, 5, 1, 1, 1, 1,
];
const LETTER_COUNT = 26;

/** A row whose name is known, with that name's `getNameRank`. */
export interface LetterSample {
  index: number;
  rank: number;
}

export interface NameWindow {
  rowCount: number;
  getName(index: number): string;
}

function getLetterNumber(name: string, characterIndex: number): number {
  return name.charCodeAt(characterIndex) - 'a'.charCodeAt(0);
}

/** Grows along the list, about evenly with the row index. `#` sorts last. */
function getNameRank(sortName: string): number {
  const name = sortName.normalize('NFD').toLowerCase();
  const first = getLetterNumber(name, 0);
  if (!(first >= 0 && first < LETTER_COUNT)) return sum(LETTER_SHARES.slice(0, LETTER_COUNT));
  const second = clamp(getLetterNumber(name, 1) || 0, 0, LETTER_COUNT - 1);
  return sum(LETTER_SHARES.slice(0, first)) + ((LETTER_SHARES[first] ?? 0) * second) / LETTER_COUNT;
}

/** The first index from 0 to `count` for which `isReached` holds, given that it then keeps holding. */
export function findFirstIndex(count: number, isReached: (index: number) => boolean): number {
  let [low, high] = [0, count];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (isReached(middle)) high = middle;
    else low = middle + 1;
  }
  return low;
}

/**
 * Finds the first row at or after `letter` in a list that offers no index. Each round reads two
 * short ranges of names around an interpolated estimate, or two long ones once few rows remain.
 * `samples` keeps what was read for later searches of the same list.
 */
export async function searchLetterIndex(
  letter: string,
  list: { totalCount: number; samples: LetterSample[] },
  fetchNames: (range: RowRange) => Promise<NameWindow>,
): Promise<number> {
  const { totalCount, samples } = list;
  const targetRank = getNameRank(letter);

  async function sampleRange(range: RowRange) {
    const { rowCount, getName } = await fetchNames(range);
    // Rows that have been deleted since the list was counted rank as its end.
    const getRank = (index: number) => getNameRank(index < rowCount ? getName(index) : '#');
    const boundary = findFirstIndex(range.limit, (index) => getRank(index) >= targetRank);
    for (const index of [boundary - 1, boundary]) {
      if (index < 0 || index >= range.limit) continue;
      samples.push({ index: range.offset + index, rank: getRank(index) });
    }
  }

  let previousRowCount = Infinity;
  for (;;) {
    const reached = samples.filter(({ rank }) => rank >= targetRank);
    const after = minBy(reached, 'index') ?? { index: totalCount, rank: sum(LETTER_SHARES) };
    const earlier = samples.filter(({ index }) => index < after.index);
    const before = maxBy(earlier, 'index') ?? { index: -1, rank: 0 };
    const offset = before.index + 1;
    const rowCount = after.index - offset;
    if (rowCount === 0) return after.index;

    // Where an estimate failed to halve the rows, thirds bound the number of rounds.
    const isEstimateTrusted = rowCount <= previousRowCount / 2;
    const estimate = (targetRank - before.rank) / (after.rank - before.rank || 1);
    const ranges = isEstimateTrusted
      ? planProbes(offset, rowCount, estimate, PROBE_SPREAD)
      : planProbes(offset, rowCount, 1 / 2, 1 / 6);
    await Promise.all(ranges.map(sampleRange));
    previousRowCount = rowCount;
  }
}

/** `estimate` and `spread` are shares of `rowCount`. */
function planProbes(
  offset: number,
  rowCount: number,
  estimate: number,
  spread: number,
): RowRange[] {
  if (rowCount <= WINDOW_ROWS) return [{ offset, limit: rowCount }];
  const getCenter = (margin: number) =>
    offset + clamp(Math.round(rowCount * estimate), margin, rowCount - margin);

  if (rowCount <= MAX_WINDOWED_ROWS) {
    const limit = Math.min(WINDOW_ROWS, Math.floor(rowCount / 2));
    const center = getCenter(limit);
    return [center - limit, center].map((start) => ({ offset: start, limit }));
  }
  const distance = Math.floor(rowCount * spread);
  const center = getCenter(2 * distance);
  return [center - distance, center + distance].map((start) => ({
    offset: start,
    limit: MIN_DEEP_PAGE_ROWS,
  }));
}
