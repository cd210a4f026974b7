import { SPACING } from '@/theme/tokens';

const MIN_SPLIT_WIDTH = 560;
const MIN_REGULAR_STACKED_HEIGHT = 720;
const MIN_REGULAR_SPLIT_HEIGHT = 500;
const MIN_PREVIEW_SPLIT_HEIGHT = 690;
const MIN_PREVIEW_STACKED_HEIGHT = 1100;
/** Five stars between two buttons. */
const MIN_CONTROLS_WIDTH = 360;
const MAX_COVER_SIZE = 560;
export const MAX_CONTROLS_WIDTH = 600;

export interface NowPlayingLayout {
  /** `stacked` has the cover above the controls, and `split` beside them. */
  arrangement: 'stacked' | 'split';
  isCompact: boolean;
  hasQueuePreview: boolean;
}

/** Takes the window's size without its insets, so that the banner never changes the layout. */
export function getNowPlayingLayout(width: number, height: number): NowPlayingLayout {
  const isSplit = width > height && width >= MIN_SPLIT_WIDTH;
  return {
    arrangement: isSplit ? 'split' : 'stacked',
    isCompact: height < (isSplit ? MIN_REGULAR_SPLIT_HEIGHT : MIN_REGULAR_STACKED_HEIGHT),
    hasQueuePreview: height >= (isSplit ? MIN_PREVIEW_SPLIT_HEIGHT : MIN_PREVIEW_STACKED_HEIGHT),
  };
}

/** The largest cover that leaves the controls their room in a `split` area of this size. */
export function getSplitCoverSize(width: number, height: number): number {
  const remainingWidth = width - MIN_CONTROLS_WIDTH - SPACING.lg;
  const size = Math.min(0.44 * width, remainingWidth, height - 2 * SPACING.lg, MAX_COVER_SIZE);
  return Math.max(0, Math.floor(size));
}
