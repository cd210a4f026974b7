import clamp from 'lodash/clamp';
import { useWindowDimensions } from 'react-native';

import { usePane } from './browse-pane';
import { DETAIL_BAR_HEIGHT } from './detail-bar';

/** A wider pane would crop most of a full-bleed cover, so the cover sits beside the text. */
const WIDE_PANE_MIN_WIDTH = 540;

/** `artworkSize` is the side of the cover in a wide pane, and otherwise its full-bleed height. */
export function useHeroLayout() {
  const { width } = usePane();
  const { height } = useWindowDimensions();
  const isWide = width >= WIDE_PANE_MIN_WIDTH;
  const artworkSize = Math.round(
    isWide ? clamp(height * 0.3, 128, 208) : clamp(height * 0.36, 200, 340),
  );
  const solidBarOffset = isWide ? DETAIL_BAR_HEIGHT / 2 : artworkSize - 1.5 * DETAIL_BAR_HEIGHT;
  return { isWide, artworkSize, solidBarOffset };
}
