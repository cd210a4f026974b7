import { type ReactNode, useLayoutEffect, useRef } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { useTheme } from '@/theme/theme-provider';

import { getItemShift } from './drag-geometry';
import type { QueueItem } from './queue-layout';
import { queueStyles, ROW_ANIMATION_MS } from './queue-metrics';
import { useRowDrag } from './row-drag-provider';

/**
 * Slides an item whose `top` has changed from where it was. A recycled cell does not slide, and
 * neither does one that `shift` had already moved there.
 */
function useRelocationStyle({ key, top }: QueueItem, shift: number, isVisible: boolean) {
  const offset = useSharedValue(0);
  const previous = useRef({ key, top, shift });

  useLayoutEffect(() => {
    const before = previous.current;
    previous.current = { key, top, shift };
    const distance = before.top + before.shift - top;
    if (before.key !== key || before.top === top || distance === 0 || !isVisible) return;
    offset.set(distance);
    offset.set(withTiming(0, { duration: ROW_ANIMATION_MS }));
  }, [key, top, shift, isVisible, offset]);

  return useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
}

/** Sizes one item, and moves it out of the way of a dragged row. */
export function QueueCell({ item, children }: { item: QueueItem; children: ReactNode }) {
  const { motionScale } = useTheme();
  const { store } = useRowDrag();
  const isVisible = useStore(store, ({ drag }) => drag?.item.key !== item.key);
  const isShiftAnimated = useStore(
    store,
    ({ drag }) =>
      drag !== null && item.index >= drag.minTargetIndex && item.index <= drag.maxTargetIndex,
  );
  const shift = useStore(store, ({ drag }) =>
    drag ? getItemShift(item.index, drag.item, drag.targetIndex) : 0,
  );
  const relocationStyle = useRelocationStyle(item, shift, isVisible);

  // As a prop, the shift ends in the same commit that reorders the items. A shared value would
  // end a frame earlier or later, and the rows would flicker on the drop.
  const shiftStyle = {
    opacity: isVisible ? 1 : 0,
    transform: [{ translateY: shift }],
    transitionProperty: 'transform' as const,
    transitionDuration: isShiftAnimated ? ROW_ANIMATION_MS * motionScale : 0,
  };

  return (
    <Animated.View style={[queueStyles.column, { height: item.height }, shiftStyle]}>
      <Animated.View
        style={[queueStyles.fill, item.type !== 'section' && queueStyles.rowCell, relocationStyle]}
      >
        {children}
      </Animated.View>
    </Animated.View>
  );
}
