'use no memo';

import clamp from 'lodash/clamp';
import { FlexWidget } from 'react-native-android-widget';

import { CORNERS, SPACING, TOUCH_TARGET_SIZE } from '@/theme/tokens';

import { WidgetArtwork } from './widget-artwork';
import { WidgetContainer } from './widget-container';
import { WidgetControls } from './widget-controls';
import type { WidgetProps } from './widget-props';
import { WidgetText } from './widget-text';

/** Below this width the title gets the artwork's space. */
const MIN_WIDTH_WITH_ARTWORK_DP = 310;

export function BarWidget(props: WidgetProps) {
  const { content, getColor, widthDp, heightDp } = props;
  const artworkDp = clamp(heightDp - 2 * SPACING.md, 36, 56);

  return (
    <WidgetContainer {...props} style={{ flexDirection: 'row', paddingHorizontal: SPACING.md }}>
      {widthDp >= MIN_WIDTH_WITH_ARTWORK_DP && (
        <WidgetArtwork
          {...props}
          widthDp={artworkDp}
          heightDp={artworkDp}
          cornerDp={CORNERS.artwork}
        />
      )}
      <FlexWidget style={{ flex: 1, width: 0, paddingLeft: SPACING.md }}>
        <WidgetText variant="title" text={content.title} getColor={getColor} />
        <WidgetText variant="caption" text={content.subtitle} getColor={getColor} />
      </FlexWidget>
      <WidgetControls {...props} buttonSizeDp={TOUCH_TARGET_SIZE} />
    </WidgetContainer>
  );
}
