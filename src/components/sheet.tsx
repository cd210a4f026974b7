import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useTheme } from '@/theme/theme-provider';
import { CORNERS, SPACING } from '@/theme/tokens';

import { ModalLayer } from './modal-layer';
import { ThemedText } from './themed-text';

const DISMISS_DRAG_DISTANCE = 64;
const SLIDE_IN = {
  from: { transform: [{ translateY: 96 }] },
  to: { transform: [{ translateY: 0 }] },
};

export interface SheetProps {
  title: string;
  caption?: string;
  /** Artwork beside the title. */
  leading?: ReactNode;
  onClose(): void;
  children: ReactNode;
}

/** A bottom sheet. It is open while it is mounted. */
export function Sheet({ title, caption, leading, onClose, children }: SheetProps) {
  const { colors, motionScale } = useTheme();
  const insets = useSafeAreaInsets();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const dragGesture = Gesture.Pan()
    .onUpdate((event) => dragOffset.set(Math.max(0, event.translationY)))
    .onFinalize(() => {
      if (dragOffset.get() > DISMISS_DRAG_DISTANCE) scheduleOnRN(onClose);
      else dragOffset.set(withTiming(0));
    });
  const slideStyle = {
    animationName: SLIDE_IN,
    animationDuration: 200 * motionScale,
    animationTimingFunction: 'ease-out' as const,
  };

  return (
    <ModalLayer label={title} alignment="flex-end" onClose={onClose}>
      <Animated.View style={[styles.frame, slideStyle]}>
        <Animated.View
          style={[styles.panel, { backgroundColor: colors.surfaceContainerHigh }, dragStyle]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <View style={[styles.grip, { backgroundColor: colors.outline }]} />
              <View style={styles.header}>
                {leading}
                <View style={styles.texts}>
                  <ThemedText role="heading" variant="headline" numberOfLines={4}>
                    {title}
                  </ThemedText>
                  {caption ? <ThemedText color="onSurfaceVariant">{caption}</ThemedText> : null}
                </View>
              </View>
            </View>
          </GestureDetector>
          <ScrollView contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.lg }}>
            {children}
          </ScrollView>
        </Animated.View>
      </Animated.View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', maxWidth: 520, maxHeight: '85%' },
  panel: { flexShrink: 1, borderTopLeftRadius: CORNERS.sheet, borderTopRightRadius: CORNERS.sheet },
  grip: { alignSelf: 'center', width: 36, height: 4, marginTop: SPACING.md, borderRadius: 2 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.lg,
  },
  texts: { flex: 1 },
});
