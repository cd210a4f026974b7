import range from 'lodash/range';
import sumBy from 'lodash/sumBy';

import { PAGE_SIZE } from '@/player/library';

/** A list is a sequence of blocks, and a block is drawn as lines of `columnCount` rows. */
export interface BlockLayout {
  rowCount: number;
  columnCount: number;
}

export interface RowAddress {
  blockIndex: number;
  rowIndex: number;
}

/** A scroll position that stays valid when the column count changes. */
export interface ListPosition extends RowAddress {
  /** How far the row's line is scrolled above the top edge. */
  scrollOffset: number;
}

export interface PageAddress {
  blockIndex: number;
  pageIndex: number;
}

export const TOP_POSITION: ListPosition = { blockIndex: 0, rowIndex: 0, scrollOffset: 0 };

/** A page is requested this many rows before it scrolls into view. */
const PREFETCH_ROW_COUNT = 60;

function countBlockLines({ rowCount, columnCount }: BlockLayout): number {
  return Math.ceil(rowCount / columnCount);
}

export function countLines(blocks: BlockLayout[]): number {
  return sumBy(blocks, countBlockLines);
}

/** The first row of a line. Undefined past the end of the list. */
export function findLineStart(blocks: BlockLayout[], lineIndex: number): RowAddress | undefined {
  let indexInBlock = lineIndex;
  for (const [blockIndex, block] of blocks.entries()) {
    const lineCount = countBlockLines(block);
    if (indexInBlock < lineCount) return { blockIndex, rowIndex: indexInBlock * block.columnCount };
    indexInBlock -= lineCount;
  }
  return undefined;
}

/** The line that holds a row, or the last line if the list has become shorter. */
export function getLineIndex(blocks: BlockLayout[], { blockIndex, rowIndex }: RowAddress): number {
  const indexInBlock = Math.floor(rowIndex / (blocks[blockIndex]?.columnCount ?? 1));
  const lineIndex = countLines(blocks.slice(0, blockIndex)) + indexInBlock;
  return Math.max(0, Math.min(lineIndex, countLines(blocks) - 1));
}

export function getPageIndex(rowIndex: number): number {
  return Math.floor(rowIndex / PAGE_SIZE);
}

/** The pages of the rows from `first` to `last`, and of the rows that scroll into view next. */
export function listNearbyPages(
  blocks: BlockLayout[],
  { first, last, isScrollingUp }: { first: RowAddress; last: RowAddress; isScrollingUp: boolean },
): PageAddress[] {
  return blocks.flatMap(({ rowCount }, blockIndex) => {
    if (blockIndex < first.blockIndex || blockIndex > last.blockIndex) return [];
    const firstRowIndex = blockIndex === first.blockIndex ? first.rowIndex : 0;
    const lastRowIndex = blockIndex === last.blockIndex ? last.rowIndex : rowCount;
    const startIndex = Math.max(0, firstRowIndex - (isScrollingUp ? PREFETCH_ROW_COUNT : 0));
    const endIndex = Math.min(rowCount - 1, lastRowIndex + PREFETCH_ROW_COUNT);
    const pageIndexes = range(getPageIndex(startIndex), getPageIndex(endIndex) + 1);
    return pageIndexes.map((pageIndex) => ({ blockIndex, pageIndex }));
  });
}
