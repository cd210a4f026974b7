import clamp from 'lodash/clamp';

import { SPACING } from '@/theme/tokens';

export const CELL_GAP = SPACING.sm;
const MIN_CARD_WIDTH = 164;
const MIN_LIST_PANE_WIDTH = 340;
const MAX_LIST_PANE_WIDTH = 520;
const LIST_PANE_FRACTION = 0.42;
/** A fraction of the font size, with slack for lines that break early. */
const AVERAGE_CHARACTER_WIDTH = 0.56;
const MIN_TITLE_LENGTH = 28;

export function getColumnCount(contentWidth: number): number {
  return Math.max(2, Math.floor((contentWidth + CELL_GAP) / (MIN_CARD_WIDTH + CELL_GAP)));
}

export function getCellWidth(contentWidth: number, columnCount: number): number {
  return (contentWidth - CELL_GAP * (columnCount - 1)) / columnCount;
}

/** The width of the list while a detail is open beside it. */
export function getListPaneWidth(screenWidth: number): number {
  const width = clamp(screenWidth * LIST_PANE_FRACTION, MIN_LIST_PANE_WIDTH, MAX_LIST_PANE_WIDTH);
  return Math.round(Math.min(width, screenWidth / 2));
}

/** About how many characters fit on two lines of `textWidth`. */
export function getMaxTitleLength(textWidth: number, fontSize: number): number {
  const lineLength = textWidth / (fontSize * AVERAGE_CHARACTER_WIDTH);
  return Math.max(MIN_TITLE_LENGTH, Math.floor(2 * lineLength));
}
