import fc from 'fast-check';

import { matchInOrder } from '@/queue/match-sequences';
import { inheritKeys, listKeys } from '@/queue/queue-contents';
import {
  applyInsertion,
  createDirectionalMove,
  createMove,
  planRowMoves,
} from '@/queue/queue-edits';
import { createSectionSwap, groupBySection } from '@/queue/queue-sections';
import { createSnapshot } from '@/queue/queue-snapshot';
import { classifyMove, classifyRemoval } from '@/queue/race-detection';
import { getFuzzOptions } from '@dev/testing/fuzz-options';

/** The first letter is the loaded track. A row's key is `keyPrefix` and its position. */
function createContents([loadedId, ...itemIds], keyPrefix = '') {
  return {
    nowPlaying: { itemId: loadedId, libraryId: 1, playState: 'playing' },
    rows: itemIds.map((itemId, index) => ({
      itemId,
      key: `${keyPrefix}${index + 1}`,
      section: 'main',
    })),
    sections: [],
    isComplete: true,
  };
}

const joinIds = (rows) => rows.map(({ itemId }) => itemId).join('');

test('matchInOrder finds a common subsequence of maximal length', () => {
  function getLongestLength(first, second) {
    if (first.length === 0 || second.length === 0) return 0;
    if (first[0] === second[0]) return 1 + getLongestLength(first.slice(1), second.slice(1));
    return Math.max(
      getLongestLength(first.slice(1), second),
      getLongestLength(first, second.slice(1)),
    );
  }
  const idsArbitrary = fc.array(fc.constantFrom(...'ABC'), { maxLength: 8 });

  fc.assert(
    fc.property(idsArbitrary, idsArbitrary, (before, after) => {
      const matches = matchInOrder(before, after);
      const beforeIndices = [...matches.values()];
      expect(before.filter((_id, index) => beforeIndices.includes(index))).toEqual(
        after.filter((_id, index) => matches.has(index)),
      );
      expect(matches.size).toBe(getLongestLength(before, after));
    }),
    getFuzzOptions(300),
  );
});

test.each([
  ['the track ends', 'ABAB', 'BAB', ['2', '3']],
  ['the track ends before its duplicate', 'AAAB', 'AAB', ['2', '3']],
  ['the same tracks are appended', 'XAB', 'XABAB', ['1', '2', 'new3', 'new4']],
  ['the first of two duplicates is removed', 'XABAC', 'XBAC', ['2', '3', '4']],
  ['a row is moved', 'XABC', 'XCAB', ['3', '1', '2']],
  ['the previous track is loaded again', 'BC', 'ABC', ['new1', '1']],
])('inheritKeys follows each row when %s', (_name, before, after, expectedKeys) => {
  const { rows } = inheritKeys(createContents(after, 'new'), createContents(before));
  expect(listKeys(rows)).toEqual(expectedKeys);
});

describe('moves', () => {
  const { rows } = createContents('XABCDE');

  test.each([
    ['top', 'CABDE'],
    ['up', 'ACBDE'],
    ['down', 'ABDCE'],
    ['end', 'ABDEC'],
  ])('direction %s gives %s', (direction, expectedIds) => {
    const move = createDirectionalMove(rows, rows[2], direction);
    expect(joinIds(applyInsertion(rows, move))).toBe(expectedIds);
  });

  test('a row follows the nearest preceding row that is still queued', () => {
    const move = createMove(rows, [rows[4]], 2);
    expect(joinIds(applyInsertion(rows.toSpliced(1, 1), move))).toBe('AECD');
  });

  test('a long run passes a single row by one move', () => {
    const moves = planRowMoves(rows, createMove(rows, rows.slice(0, 4), 1));
    expect(moves).toEqual([{ row: rows[4], precedingKeys: [] }]);
  });

  test('a section cannot pass one whose end is not listed', () => {
    const sectionRows = [rows[0], { ...rows[1], section: 'source' }];
    const sections = groupBySection({ rows: sectionRows, sections: [], isComplete: false });
    expect(createSectionSwap(sections, 0)).toBeUndefined();
  });
});

test.each([
  ['nothing else happens', 'XACDE', { type: 'applied' }],
  ['the track ends afterwards', 'ACDE', { type: 'applied' }],
  ['another row is removed afterwards', 'XACD', { type: 'applied' }],
  ['the queue is cleared afterwards', 'X', { type: 'applied' }],
  ['the track ends first', 'ABDE', { type: 'misapplied', removedPosition: 3 }],
  ['a row is inserted first', 'XNBCDE', { type: 'misapplied', removedPosition: 1 }],
  ['the player does nothing', 'XABCDE', { type: 'ignored' }],
])('classifyRemoval of position 2 when %s', (_name, after, expectedResult) => {
  expect(classifyRemoval([...'XABCDE'], [...after], 2, true)).toEqual(expectedResult);
});

test('classifyRemoval accepts an unchanged incomplete listing of duplicates', () => {
  expect(classifyRemoval([...'XAAA'], [...'XAAA'], 2, false)).toEqual({ type: 'applied' });
});

test.each([
  ['nothing else happens', 'XCABDE', 'applied'],
  ['the track ends afterwards', 'CABDE', 'applied'],
  ['the track ends first', 'ADBCE', 'misapplied'],
  ['the player does nothing', 'XABCDE', 'ignored'],
])('classifyMove from 3 to 1 when %s', (_name, after, expectedResult) => {
  expect(classifyMove([...'XABCDE'], [...after], 3, 1)).toBe(expectedResult);
});

describe('createSnapshot', () => {
  const contents = createContents('XABC');

  test('drops the rows that were played since the read', () => {
    const snapshot = createSnapshot(contents, { ...contents.nowPlaying, itemId: 'B' }, null);
    expect([snapshot.target.items[0].id, joinIds(snapshot.rows)]).toEqual(['B', 'C']);
  });

  test('is incomplete when the rows belong to an earlier queue', () => {
    const snapshot = createSnapshot(contents, { ...contents.nowPlaying, itemId: 'Z' }, null);
    expect(snapshot).toMatchObject({ rows: [], isComplete: false });
  });

  test('loads the first row of a stopped player without playing it', () => {
    const nowPlaying = { itemId: null, libraryId: null, playState: 'stopped' };
    const snapshot = createSnapshot({ ...contents, nowPlaying }, nowPlaying, null);
    expect(snapshot).toMatchObject({
      target: { items: [{ id: 'A' }] },
      isPlaying: false,
      isComplete: true,
    });
  });
});
