import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { VerticalGradient } from '@/components/vertical-gradient';
import { useTheme } from '@/theme/theme-provider';

import { CoverImage, type CoverProps } from './cover-image';
import { getEasedStops } from './eased-stops';

const STATUS_BAR_SCRIM_OPACITY = 0.66;
/** In status bar heights. The scrim is still near its full opacity behind the bar's icons. */
const STATUS_BAR_SCRIM_SCALE = 4;

export interface HeroArtworkProps extends CoverProps {
  width: number;
  /** Includes the top inset, which the artwork runs under. */
  height: number;
  /** The bottom part that fades into the page. Text may overlap its last tenth. */
  fadeHeight?: number;
  /** Reduces the cover to a wash of its colours, as a backdrop on a wide screen. */
  isBlurred?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A full-bleed cover for the top of a screen. */
export function HeroArtwork({ fadeHeight, style, ...imageProps }: HeroArtworkProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { width, height } = imageProps;
  const backgroundColor = colors.surfaceContainerHighest;

  return (
    <View aria-hidden style={[styles.hero, { width, height, backgroundColor }, style]}>
      {width > 0 && <CoverImage hasTransition {...imageProps} />}
      {/* In the page colour, against which the theme's status bar icons are readable. */}
      <VerticalGradient
        stops={getEasedStops(colors.background, STATUS_BAR_SCRIM_OPACITY, 0)}
        style={[styles.topScrim, { height: insets.top * STATUS_BAR_SCRIM_SCALE }]}
      />
      <VerticalGradient
        stops={getEasedStops(colors.background, 0, 1)}
        style={[styles.bottomFade, { height: fadeHeight ?? height / 2 }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { overflow: 'hidden', pointerEvents: 'none' },
  topScrim: { position: 'absolute', top: 0, left: 0, right: 0 },
  // The overhang hides the row of image pixels that rounding can leave uncovered.
  bottomFade: { position: 'absolute', bottom: -1, left: 0, right: 0 },
});
