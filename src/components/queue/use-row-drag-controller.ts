import { useLayoutEffect, useRef, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { createStore } from 'zustand/vanilla';

import { playImpactHaptic, playSelectionHaptic } from '@/components/haptics';
import { useQueue } from '@/queue/queue-provider';

import { createDropMove, listDropSlots } from './drag-geometry';
import type { QueueItem } from './queue-layout';
import type { RowDrag, RowDragState } from './row-drag-provider';
import type { DragMotion } from './use-drag-motion';

/** The result keeps its identity when `items` changes, so no cell renders again for it. */
export function useRowDragController(items: QueueItem[], motion: DragMotion): RowDrag {
  const queue = useQueue();
  const [store] = useState(() => createStore<RowDragState>(() => ({ drag: null })));
  const [scrollGesture] = useState(() => Gesture.Native());
  const activeHandlerTag = useSharedValue<number | null>(null);
  const latestItems = useRef(items);
  useLayoutEffect(() => {
    latestItems.current = items;
  }, [items]);

  function startDrag(rowKey: string) {
    const currentItems = latestItems.current;
    const item = currentItems.find(({ key }) => key === rowKey);
    if (item?.type !== 'row' || store.getState().drag) return;
    playImpactHaptic();
    motion.startMotion(item, listDropSlots(currentItems, item));
    store.setState({
      drag: {
        items: currentItems,
        item,
        targetIndex: item.index,
        minTargetIndex: item.index,
        maxTargetIndex: item.index,
      },
    });
  }

  function setTargetIndex(targetIndex: number) {
    const { drag } = store.getState();
    if (!drag || drag.targetIndex === targetIndex) return;
    playSelectionHaptic();
    const minTargetIndex = Math.min(drag.minTargetIndex, targetIndex);
    const maxTargetIndex = Math.max(drag.maxTargetIndex, targetIndex);
    store.setState({ drag: { ...drag, targetIndex, minTargetIndex, maxTargetIndex } });
  }

  function endDrag(isSuccessful: boolean) {
    const { drag } = store.getState();
    if (!drag) return;
    const slot = (isSuccessful ? motion.findTargetSlot() : undefined) ?? drag.item;
    playImpactHaptic();
    setTargetIndex(slot.index);
    motion.settleInSlot(slot, () => {
      if (slot.index !== drag.item.index) {
        void queue.moveRows(createDropMove(drag.items, drag.item.row, slot.index));
      }
      store.setState({ drag: null });
    });
  }

  return {
    store,
    scrollGesture,
    activeHandlerTag,
    translationY: motion.translationY,
    startDrag,
    setTargetIndex,
    endDrag,
  };
}
