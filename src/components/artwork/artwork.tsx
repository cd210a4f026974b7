import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { applyOpacity } from '@/theme/apply-opacity';
import { useTheme } from '@/theme/theme-provider';
import { CORNERS } from '@/theme/tokens';

import { CoverImage, type CoverProps } from './cover-image';

export interface ArtworkProps extends CoverProps {
  /** The width and height. */
  size: number;
  shape?: 'square' | 'round';
  /** Dissolves from one cover to the next. Not for recycled rows. */
  hasTransition?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Artwork({ size, shape = 'square', style, ...coverProps }: ArtworkProps) {
  const { colors } = useTheme();
  const borderRadius = shape === 'round' ? size / 2 : Math.min(CORNERS.artwork, size / 4);
  const backgroundColor = colors.surfaceContainerHighest;
  // Keeps the edge of a white or black cover visible on a page of the same colour.
  const borderColor = applyOpacity(colors.onSurface, 0.12);

  return (
    <View
      aria-hidden
      style={[styles.frame, { width: size, height: size, borderRadius, backgroundColor }, style]}
    >
      <CoverImage width={size} height={size} {...coverProps} />
      <View style={[StyleSheet.absoluteFill, styles.outline, { borderRadius, borderColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  outline: { borderWidth: StyleSheet.hairlineWidth },
});
