import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { playImpactHaptic, playSelectionHaptic } from '@/components/haptics';
import { Icon } from '@/components/icon';
import { useQueue } from '@/queue/queue-provider';
import { useTheme } from '@/theme/theme-provider';
import { CORNERS, MAX_CONTENT_WIDTH } from '@/theme/tokens';

import { ROW_ANIMATION_MS } from './queue-metrics';

const PANEL_WIDTH = 72;
const REMOVE_DISTANCE = 96;
/** In dp per second. A fling needs only half of `REMOVE_DISTANCE`. */
const FLING_VELOCITY = 800;
const TIMING = { duration: ROW_ANIMATION_MS };

interface SwipeToRemoveProps {
  rowKey: string;
  isEnabled: boolean;
  onActiveChange(isActive: boolean): void;
  children: ReactNode;
}

export function SwipeToRemove({ rowKey, isEnabled, onActiveChange, children }: SwipeToRemoveProps) {
  const { colors } = useTheme();
  const queue = useQueue();
  // The cell may display another row by the time the swipe ends.
  const swipedKey = useSharedValue('');
  const distance = useSharedValue(0);
  const rowStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: swipedKey.get() === rowKey ? -distance.get() : 0 }],
  }));
  const panelStyle = useAnimatedStyle(() => ({ opacity: distance.get() > 0 ? 1 : 0 }));

  async function removeRow(key: string) {
    await queue.removeRow(key);
    if (swipedKey.get() === key) distance.set(0);
  }

  const gesture = Gesture.Pan()
    .enabled(isEnabled)
    .activeOffsetX(-12)
    .failOffsetY([-10, 10])
    .onStart(() => {
      swipedKey.set(rowKey);
      distance.set(0);
      scheduleOnRN(onActiveChange, true);
    })
    .onUpdate((event) => {
      const newDistance = Math.max(0, -event.translationX);
      const wasPastThreshold = distance.get() >= REMOVE_DISTANCE;
      const isPastThreshold = newDistance >= REMOVE_DISTANCE;
      distance.set(newDistance);
      if (isPastThreshold !== wasPastThreshold) scheduleOnRN(playSelectionHaptic);
    })
    .onEnd((event, isSuccessful) => {
      scheduleOnRN(onActiveChange, false);
      const threshold = -event.velocityX > FLING_VELOCITY ? REMOVE_DISTANCE / 2 : REMOVE_DISTANCE;
      if (!isSuccessful || distance.get() < threshold) return distance.set(withTiming(0, TIMING));
      const key = swipedKey.get();
      scheduleOnRN(playImpactHaptic);
      distance.set(withTiming(MAX_CONTENT_WIDTH, TIMING, () => scheduleOnRN(removeRow, key)));
    });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={styles.container}>
        <Animated.View style={[styles.panel, { backgroundColor: colors.error }, panelStyle]}>
          <View style={styles.panelIcon}>
            <Icon name="trash" color="onError" />
          </View>
        </Animated.View>
        <Animated.View style={[styles.row, { backgroundColor: colors.surfaceContainer }, rowStyle]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, borderRadius: CORNERS.container, overflow: 'hidden' },
  panel: { position: 'absolute', inset: 0, alignItems: 'flex-end', justifyContent: 'center' },
  // Opaque, since a pressed row is translucent and would show the panel.
  row: { flex: 1, borderRadius: CORNERS.container },
  panelIcon: { alignItems: 'center', width: PANEL_WIDTH },
});
