'use no memo';

import type { ReactNode } from 'react';
import { FlexWidget, type FlexWidgetStyle } from 'react-native-android-widget';

import { CORNERS } from '@/theme/tokens';

import type { WidgetProps } from './widget-props';

interface WidgetContainerProps extends WidgetProps {
  style: FlexWidgetStyle;
  children: ReactNode;
}

/** The tonal root of every widget. A tap outside the buttons opens `tapUrl`. */
export function WidgetContainer({
  content,
  getColor,
  widthDp,
  heightDp,
  tapUrl,
  style,
  children,
}: WidgetContainerProps) {
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: tapUrl }}
      accessibilityLabel={`${content.title}, ${content.subtitle}`}
      style={{
        width: widthDp,
        height: heightDp,
        alignItems: 'center',
        overflow: 'hidden',
        borderRadius: CORNERS.sheet,
        backgroundColor: getColor('surfaceContainer'),
        ...style,
      }}
    >
      {children}
    </FlexWidget>
  );
}
