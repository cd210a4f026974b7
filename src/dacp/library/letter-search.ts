import clamp from 'lodash/clamp';
import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';
import sum from 'lodash/sum';

import { MIN_DEEP_PAGE_ROWS, type RowRange } from './list-request';

/** A request for this many names takes about as long as two short probes. */
const WINDOW_ROWS = 4000;
/** From within this many rows of a known name, a window is likely to hold the letter. */
const MAX_WINDOWED_DISTANCE = 6000;
/**
 * Each round keeps a larger share of the remaining rows between its probe and either end. That
 * bounds the number of rounds where the estimates are poor.
 */
const MARGIN_PER_ROUND = 0.08;
const MAX_MARGIN = 0.25;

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
 * Finds the first row at or after `letter` in a list that offers no index. Each round reads a
 * short range of names around an interpolated estimate, or a long one once that is near a known row.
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

  for (let roundIndex = 0; ; roundIndex++) {
    const reached = samples.filter(({ rank }) => rank >= targetRank);
    const after = minBy(reached, 'index') ?? { index: totalCount, rank: sum(LETTER_SHARES) };
    const earlier = samples.filter(({ index }) => index < after.index);
    const before = maxBy(earlier, 'index') ?? { index: -1, rank: 0 };
    const offset = before.index + 1;
    const rowCount = after.index - offset;
    if (rowCount === 0) return after.index;

    const estimate = (targetRank - before.rank) / (after.rank - before.rank || 1);
    const margin = Math.min(MAX_MARGIN, MARGIN_PER_ROUND * roundIndex);
    const center = Math.round(rowCount * clamp(estimate, margin, 1 - margin));
    const isNear = Math.min(center, rowCount - center) <= MAX_WINDOWED_DISTANCE;
    const limit = Math.min(rowCount, isNear ? WINDOW_ROWS : MIN_DEEP_PAGE_ROWS);
    const start = clamp(center - Math.floor(limit / 2), 0, rowCount - limit);
    await sampleRange({ offset: offset + start, limit });
  }
}
