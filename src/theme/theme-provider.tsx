import { type ReactNode, useState } from 'react';
import { StyleSheet, type TextInputProps, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { createRequiredContext } from '@/context/create-required-context';

import { applyOpacity } from './apply-opacity';
import { getPalettes, type Palette } from './palette';
import { CORNERS } from './tokens';

interface Theme {
  colors: Palette;
  isDark: boolean;
  /** Multiplies every animation duration: 0 under reduced motion, otherwise 1. */
  motionScale: number;
  /** The round tonal surface of rows, cards and groups. */
  containerStyle: ViewStyle;
  /** The empty part of a slider or progress line. Translucent, so that it shows on any backdrop. */
  trackColor: string;
  /** The colours of a text field's cursor, selection and keyboard. */
  inputColorProps: TextInputProps;
}

const [ThemeContextProvider, useTheme] = createRequiredContext<Theme>('Theme');
export { useTheme };

export function ThemeProvider({ isDark, children }: { isDark: boolean; children: ReactNode }) {
  const [palettes] = useState(getPalettes);
  const motionScale = useReducedMotion() ? 0 : 1;
  const colors = isDark ? palettes.dark : palettes.light;
  const containerStyle: ViewStyle = {
    backgroundColor: colors.surfaceContainer,
    borderColor: applyOpacity(colors.outlineVariant, 0.5),
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: CORNERS.container,
    // Keeps a child's ripple inside the corners.
    overflow: 'hidden',
  };

  const trackColor = applyOpacity(colors.onSurfaceVariant, 0.28);
  const inputColorProps: TextInputProps = {
    cursorColor: colors.primary,
    selectionColor: applyOpacity(colors.primary, 0.5),
    selectionHandleColor: colors.primary,
    placeholderTextColor: colors.onSurfaceVariant,
    keyboardAppearance: isDark ? 'dark' : 'light',
  };

  return (
    <ThemeContextProvider
      value={{ colors, isDark, motionScale, containerStyle, trackColor, inputColorProps }}
    >
      {children}
    </ThemeContextProvider>
  );
}
