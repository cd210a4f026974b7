import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NavigationButton } from '@/components/navigation-button';
import { ThemedText } from '@/components/themed-text';
import { useTheme } from '@/theme/theme-provider';
import { SPACING, TOUCH_TARGET_SIZE } from '@/theme/tokens';

export const DETAIL_BAR_HEIGHT = TOUCH_TARGET_SIZE + 2 * SPACING.sm;

interface DetailBarProps {
  title: string;
  isSolid: boolean;
  isOverArtwork: boolean;
}

/** A back button that floats on the hero, and becomes a titled bar once the hero has left. */
export function DetailBar({ title, isSolid, isOverArtwork }: DetailBarProps) {
  const { colors, motionScale } = useTheme();
  const insets = useSafeAreaInsets();
  const backdropStyle = {
    paddingTop: insets.top,
    backgroundColor: colors.background,
    opacity: isSolid ? 1 : 0,
    pointerEvents: isSolid ? ('auto' as const) : ('none' as const),
    transitionProperty: 'opacity' as const,
    transitionDuration: 180 * motionScale,
  };

  return (
    <View style={[styles.bar, { height: insets.top + DETAIL_BAR_HEIGHT }]}>
      {/* The hero's heading names the screen for a screen reader. */}
      <Animated.View aria-hidden style={[styles.backdrop, backdropStyle]}>
        <ThemedText variant="headline" numberOfLines={1}>
          {title}
        </ThemedText>
      </Animated.View>
      <View style={styles.backButton}>
        <NavigationButton type="back" tone={isOverArtwork && !isSolid ? 'overlay' : 'tonal'} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', zIndex: 1, top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
  backdrop: {
    flex: 1,
    justifyContent: 'center',
    paddingLeft: SPACING.md + TOUCH_TARGET_SIZE + SPACING.sm,
    paddingRight: SPACING.lg,
  },
  backButton: { position: 'absolute', left: SPACING.md, bottom: SPACING.sm },
});
