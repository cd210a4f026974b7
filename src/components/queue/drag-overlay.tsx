import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStore } from 'zustand';

import type { QueueRow } from '@/queue/queue-contents';
import { useTheme } from '@/theme/theme-provider';
import { CORNERS } from '@/theme/tokens';

import { queueStyles } from './queue-metrics';
import { useRowDrag } from './row-drag-provider';
import { TrackRow, TrailingIcon } from './track-row';
import type { DragMotion } from './use-drag-motion';

interface DragOverlayProps {
  motion: DragMotion;
  height: number;
}

/** Draws the dragged row above the list, where no recycling can affect it. */
export function DragOverlay(props: DragOverlayProps) {
  const row = useStore(useRowDrag().store, ({ drag }) => drag?.item.row);
  return row && <DraggedRow row={row} {...props} />;
}

function DraggedRow({ row, motion, height }: DragOverlayProps & { row: QueueRow }) {
  const { colors } = useTheme();
  const { setTargetIndex } = useRowDrag();
  const { overlayTop, advanceFrame, findTargetSlot } = motion;
  const reportedIndex = useSharedValue(-1);
  const positionStyle = useAnimatedStyle(() => ({ transform: [{ translateY: overlayTop.get() }] }));

  useFrameCallback(({ timeSincePreviousFrame }) => {
    'worklet';
    advanceFrame(timeSincePreviousFrame ?? 0);
    const slot = findTargetSlot();
    if (!slot || slot.index === reportedIndex.get()) return;
    reportedIndex.set(slot.index);
    scheduleOnRN(setTargetIndex, slot.index);
  });

  return (
    <Animated.View aria-hidden style={[styles.overlay, positionStyle]}>
      <View style={[queueStyles.column, queueStyles.rowCell, { height }]}>
        <View style={styles.shadow}>
          <TrackRow
            track={row}
            disabled
            trailing={<TrailingIcon name="menu-outline" />}
            style={{ backgroundColor: colors.surfaceContainerHighest }}
          />
        </View>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  shadow: {
    flex: 1,
    borderRadius: CORNERS.container,
    boxShadow: '0 2px 6px rgba(0, 0, 0, 0.18), 0 10px 24px rgba(0, 0, 0, 0.18)',
  },
});
