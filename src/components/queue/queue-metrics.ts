import { StyleSheet } from 'react-native';

import { ROW_ARTWORK_SIZE } from '@/components/list-row';
import { MAX_CONTENT_WIDTH, PAGE_GUTTER, SPACING, TOUCH_TARGET_SIZE } from '@/theme/tokens';
import { TEXT_STYLES } from '@/theme/typography';

import type { ItemHeights } from './queue-layout';

export const ROW_ANIMATION_MS = 160;
const ROW_GAP = SPACING.sm;

const LINE_GAP = 2;
/** A row's padding and border. */
const ROW_INSET = SPACING.sm + 1;
/** Lets the last row scroll clear of the snackbar. */
const LIST_BOTTOM_PADDING = 64;

export function getItemHeights(fontScale: number): ItemHeights {
  const { title, caption, overline } = TEXT_STYLES;
  const scaleText = (height: number) => Math.ceil(height * fontScale) + LINE_GAP;
  const rowTextHeight = scaleText(title.lineHeight + caption.lineHeight);
  const sectionTextHeight = scaleText(overline.lineHeight + caption.lineHeight);
  const row = Math.max(ROW_ARTWORK_SIZE, rowTextHeight) + 2 * ROW_INSET + ROW_GAP;
  return {
    row,
    section: Math.max(TOUCH_TARGET_SIZE, sectionTextHeight) + SPACING.md,
    currentTrack: scaleText(overline.lineHeight) + 2 * SPACING.sm + row,
  };
}

export const queueStyles = StyleSheet.create({
  fill: { flex: 1 },
  column: { alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  rowCell: { paddingHorizontal: PAGE_GUTTER, paddingBottom: ROW_GAP },
  listContent: { paddingBottom: LIST_BOTTOM_PADDING },
});
