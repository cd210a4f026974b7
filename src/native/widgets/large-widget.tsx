'use no memo';

import clamp from 'lodash/clamp';
import { FlexWidget } from 'react-native-android-widget';

import { CORNERS, SPACING, TOUCH_TARGET_SIZE } from '@/theme/tokens';

import { WidgetArtwork } from './widget-artwork';
import { WidgetContainer } from './widget-container';
import { WidgetControls } from './widget-controls';
import type { WidgetProps } from './widget-props';
import { WidgetText } from './widget-text';

/** From this size there is room for a second title line and larger buttons. */
const TABLET_SIZE = { widthDp: 440, heightDp: 220 };

export function LargeWidget(props: WidgetProps) {
  const { content, getColor, widthDp, heightDp } = props;
  const isTabletSize = widthDp >= TABLET_SIZE.widthDp && heightDp >= TABLET_SIZE.heightDp;
  const buttonSizeDp = isTabletSize ? 64 : TOUCH_TARGET_SIZE;
  const controlsWidthDp = 3 * buttonSizeDp + 2 * SPACING.sm;
  const maxArtworkDp = widthDp - controlsWidthDp - 3 * SPACING.lg;
  const artworkDp = clamp(heightDp - 2 * SPACING.lg, TOUCH_TARGET_SIZE, maxArtworkDp);

  return (
    <WidgetContainer {...props} style={{ flexDirection: 'row', paddingHorizontal: SPACING.lg }}>
      <WidgetArtwork
        {...props}
        widthDp={artworkDp}
        heightDp={artworkDp}
        cornerDp={CORNERS.artwork}
      />
      <FlexWidget style={{ flex: 1, width: 0, paddingLeft: SPACING.lg, flexGap: SPACING.md }}>
        <FlexWidget>
          <WidgetText variant="overline" text={content.overline} getColor={getColor} />
          <WidgetText
            variant="headline"
            text={content.title}
            maxLines={isTabletSize ? 2 : 1}
            getColor={getColor}
          />
          <WidgetText variant="body" text={content.subtitle} getColor={getColor} />
        </FlexWidget>
        <WidgetControls {...props} buttonSizeDp={buttonSizeDp} isSpacious />
      </FlexWidget>
    </WidgetContainer>
  );
}
