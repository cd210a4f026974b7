'use no memo';

import { TextWidget, type TextWidgetStyle } from 'react-native-android-widget';

import type { ColorRole } from '@/theme/palette';

import type { WidgetProps } from './widget-props';

/** The file name of the font that the widget plugin copies into the Android project. */
const HEADING_FONT = 'SpaceGrotesk_600SemiBold';

const VARIANTS = {
  headline: { role: 'onSurface', style: { fontFamily: HEADING_FONT, fontSize: 22 } },
  title: { role: 'onSurface', style: { fontFamily: HEADING_FONT, fontSize: 15 } },
  body: { role: 'onSurfaceVariant', style: { fontSize: 14 } },
  caption: { role: 'onSurfaceVariant', style: { fontSize: 12 } },
  overline: { role: 'primary', style: { fontSize: 12, fontWeight: '700' } },
} satisfies Record<string, { role: ColorRole; style: TextWidgetStyle }>;

interface WidgetTextProps extends Pick<WidgetProps, 'getColor'> {
  variant: keyof typeof VARIANTS;
  text: string;
  maxLines?: number;
}

export function WidgetText({ variant, text, maxLines = 1, getColor }: WidgetTextProps) {
  const { role, style } = VARIANTS[variant];
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      style={{ ...style, color: getColor(role) }}
    />
  );
}
