import type { FlashListRef } from '@shopify/flash-list';
import type { LayoutChangeEvent } from 'react-native';
import {
  clamp,
  scrollTo,
  useAnimatedRef,
  useScrollOffset,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { type DropSlot, findNearestSlot, getEdgeScrollSpeed } from './drag-geometry';
import type { QueueItem } from './queue-layout';
import { ROW_ANIMATION_MS } from './queue-metrics';

/** A dropped frame must not make the list leap. */
const MAX_FRAME_DURATION_MS = 34;

export type DragMotion = ReturnType<typeof useDragMotion>;

/** The UI thread's share of a drag: the overlay's position, edge scrolling and the nearest slot. */
export function useDragMotion() {
  const listRef = useAnimatedRef<FlashListRef<QueueItem>>();
  const scrollOffset = useScrollOffset(listRef);
  const viewportHeight = useSharedValue(0);
  const contentHeight = useSharedValue(0);
  const translationY = useSharedValue(0);
  const overlayTop = useSharedValue(0);
  const origin = useSharedValue<{ top: number; height: number; slots: DropSlot[] } | null>(null);

  function scrollBy(distance: number) {
    'worklet';
    const maxOffset = Math.max(0, contentHeight.get() - viewportHeight.get());
    const offset = clamp(scrollOffset.get() + distance, 0, maxOffset);
    if (offset === scrollOffset.get()) return;
    scrollOffset.set(offset);
    scrollTo(listRef, 0, offset, false);
  }

  /** Returns the slot under the overlay, or undefined between drags. */
  function findTargetSlot() {
    'worklet';
    const start = origin.get();
    if (!start) return undefined;
    const top = clamp(start.top + translationY.get(), 0, viewportHeight.get() - start.height);
    return findNearestSlot(start.slots, top + scrollOffset.get());
  }

  function advanceFrame(frameDurationMs: number) {
    'worklet';
    const start = origin.get();
    if (!start) return;
    const top = start.top + translationY.get();
    const maxTop = viewportHeight.get() - start.height;
    const speed = getEdgeScrollSpeed(top, maxTop, translationY.get());
    overlayTop.set(clamp(top, 0, maxTop));
    scrollBy(speed * Math.min(frameDurationMs, MAX_FRAME_DURATION_MS));
  }

  function startMotion(item: QueueItem, slots: DropSlot[]) {
    const top = item.top - scrollOffset.get();
    overlayTop.set(top);
    origin.set({ top, height: item.height, slots });
  }

  function settleInSlot(slot: DropSlot, onSettled: () => void) {
    origin.set(null);
    overlayTop.set(
      withTiming(slot.top - scrollOffset.get(), { duration: ROW_ANIMATION_MS }, () => {
        'worklet';
        scheduleOnRN(onSettled);
      }),
    );
  }

  return {
    translationY,
    overlayTop,
    findTargetSlot,
    advanceFrame,
    startMotion,
    settleInSlot,
    listRef,
    onViewportLayout: (event: LayoutChangeEvent) =>
      viewportHeight.set(event.nativeEvent.layout.height),
    onContentSizeChange: (_width: number, height: number) => contentHeight.set(height),
  };
}
