import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useRowDrag } from './row-drag-provider';

/** Below the touch slop of the platforms' scroll views. */
const ACTIVATION_DISTANCE = 4;

interface DragHandleProps {
  rowKey: string;
  isEnabled: boolean;
  onActiveChange(isActive: boolean): void;
  children: ReactNode;
}

/** A vertical drag on `children` moves the row. A tap still reaches them. */
export function DragHandle({ rowKey, isEnabled, onActiveChange, children }: DragHandleProps) {
  const { scrollGesture, activeHandlerTag, translationY, startDrag, endDrag } = useRowDrag();
  const touch = useSharedValue({ rowKey, startY: 0 });

  // The cell moves and is recycled while the list scrolls, so only window coordinates hold.
  const gesture = Gesture.Pan()
    .enabled(isEnabled)
    .maxPointers(1)
    .activeOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .blocksExternalGesture(scrollGesture)
    .onBegin((event) => touch.set({ rowKey, startY: event.absoluteY }))
    .onStart((event) => {
      if (activeHandlerTag.get() !== null) return;
      activeHandlerTag.set(event.handlerTag);
      translationY.set(event.absoluteY - touch.get().startY);
      scheduleOnRN(onActiveChange, true);
      scheduleOnRN(startDrag, touch.get().rowKey);
    })
    .onUpdate((event) => {
      if (activeHandlerTag.get() !== event.handlerTag) return;
      translationY.set(event.absoluteY - touch.get().startY);
    })
    .onEnd((event, isSuccessful) => {
      if (activeHandlerTag.get() !== event.handlerTag) return;
      activeHandlerTag.set(null);
      scheduleOnRN(onActiveChange, false);
      scheduleOnRN(endDrag, isSuccessful);
    });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.handle}>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ handle: { alignSelf: 'stretch', justifyContent: 'center' } });
