import { countLines, findLineStart, getLineIndex, listNearbyPages } from '../list-lines';

const HERO = { rowCount: 1, columnCount: 1 };
const ARTIST_BLOCKS = [HERO, { rowCount: 7, columnCount: 3 }, { rowCount: 500, columnCount: 1 }];

function listSongPages(firstRowIndex, { isScrollingUp = false, rowCount = 100_000 } = {}) {
  const first = { blockIndex: 0, rowIndex: firstRowIndex };
  const last = { blockIndex: 0, rowIndex: firstRowIndex + 9 };
  const pages = listNearbyPages([{ rowCount, columnCount: 1 }], { first, last, isScrollingUp });
  return pages.map(({ pageIndex }) => pageIndex);
}

describe('lines', () => {
  it('counts a partly filled line of cards as a line', () => {
    expect(countLines(ARTIST_BLOCKS)).toBe(1 + 3 + 500);
  });

  it.each([
    [0, { blockIndex: 0, rowIndex: 0 }],
    [3, { blockIndex: 1, rowIndex: 6 }],
    [4, { blockIndex: 2, rowIndex: 0 }],
    [503, { blockIndex: 2, rowIndex: 499 }],
    [504, undefined],
  ])('starts line %d at %j', (lineIndex, expected) => {
    expect(findLineStart(ARTIST_BLOCKS, lineIndex)).toEqual(expected);
  });

  it('finds the line of a card in a middle column', () => {
    expect(getLineIndex(ARTIST_BLOCKS, { blockIndex: 1, rowIndex: 4 })).toBe(2);
  });

  it('falls back to the last line for a row that no longer exists', () => {
    expect(getLineIndex(ARTIST_BLOCKS, { blockIndex: 2, rowIndex: 9000 })).toBe(503);
  });
});

describe('listNearbyPages', () => {
  it('needs one page for the first rows', () => {
    expect(listSongPages(0)).toEqual([0]);
  });

  it('adds the next page before it scrolls into view', () => {
    expect(listSongPages(150)).toEqual([0, 1]);
  });

  it('leaves out the previous page after a jump', () => {
    expect(listSongPages(80_000)).toEqual([400]);
  });

  it('adds the previous page while scrolling up', () => {
    expect(listSongPages(80_000, { isScrollingUp: true })).toEqual([399, 400]);
  });

  it('adds no page past the end', () => {
    expect(listSongPages(190, { rowCount: 200 })).toEqual([0]);
  });
});
