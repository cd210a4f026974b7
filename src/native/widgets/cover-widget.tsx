'use no memo';

import { FlexWidget, OverlapWidget } from 'react-native-android-widget';

import { SPACING, TOUCH_TARGET_SIZE } from '@/theme/tokens';

import { WidgetArtwork } from './widget-artwork';
import { WidgetContainer } from './widget-container';
import { WidgetControls } from './widget-controls';
import type { WidgetProps } from './widget-props';
import { WidgetText } from './widget-text';

/** Two lines of text, the buttons and their padding. */
const FOOTER_HEIGHT_DP = 98;

/** The artwork runs full bleed and fades into the container above the text. */
export function CoverWidget(props: WidgetProps) {
  const { content, getColor, widthDp, heightDp } = props;
  const artworkHeightDp = Math.max(1, heightDp - FOOTER_HEIGHT_DP);
  const background = getColor('surfaceContainer');

  return (
    <WidgetContainer {...props} style={{ paddingBottom: SPACING.sm }}>
      <FlexWidget style={{ flex: 1, height: 0 }}>
        <OverlapWidget>
          <WidgetArtwork {...props} heightDp={artworkHeightDp} cornerDp={0} />
          <FlexWidget
            style={{
              width: widthDp,
              height: artworkHeightDp / 3,
              marginTop: (artworkHeightDp * 2) / 3,
              backgroundGradient: {
                from: `${background}00`,
                to: background,
                orientation: 'TOP_BOTTOM',
              },
            }}
          />
        </OverlapWidget>
      </FlexWidget>
      <FlexWidget
        style={{ alignItems: 'center', paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm }}
      >
        <WidgetText variant="title" text={content.title} getColor={getColor} />
        <WidgetText variant="caption" text={content.subtitle} getColor={getColor} />
      </FlexWidget>
      <WidgetControls {...props} buttonSizeDp={Math.min(TOUCH_TARGET_SIZE, widthDp / 3)} />
    </WidgetContainer>
  );
}
