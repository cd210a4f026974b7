import { Text, type TextProps } from 'react-native';

import type { ColorRole } from '@/theme/palette';
import { useTheme } from '@/theme/theme-provider';
import { TEXT_STYLES, type TextVariant } from '@/theme/typography';

/** Headings are large already, so they follow the system's text size only part of the way. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.1,
  pageTitle: 1.3,
  headline: 1.5,
};

export interface ThemedTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
}

export function ThemedText({
  variant = 'body',
  color = 'onSurface',
  style,
  ...textProps
}: ThemedTextProps) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      // Without `textAlign`, a right-to-left title would sit at the far edge of its row.
      style={[TEXT_STYLES[variant], { color: colors[color], textAlign: 'left' }, style]}
      {...textProps}
    />
  );
}
