import { useLayoutEffect, useRef, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { createStore } from 'zustand/vanilla';

import { playImpactHaptic } from '@/components/haptics';
import { useQueue } from '@/queue/queue-provider';

import { createDropMove, listDropSlots } from './drag-geometry';
import type { QueueItem } from './queue-layout';
import type { RowDrag, RowDragState } from './row-drag-provider';
import type { DragMotion } from './use-drag-motion';

/** The result keeps its identity when `items` changes, so no cell renders again for it. */
export function useRowDragController(items: QueueItem[], motion: DragMotion): RowDrag {
  const queue = useQueue();
  const [store] = useState(() =>
    createStore<RowDragState>(() => ({ overlayRow: null, drag: null })),
  );
  const [scrollGesture] = useState(() => Gesture.Native());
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
      overlayRow: item.row,
      drag: { items: currentItems, item, targetIndex: item.index },
    });
  }

  function endDrag(isCompleted: boolean) {
    const { drag, overlayRow } = store.getState();
    if (!drag || !overlayRow) return;
    const slot = (isCompleted ? motion.findTargetSlot() : undefined) ?? drag.item;
    if (slot.index !== drag.item.index) {
      playImpactHaptic();
      void queue.moveRows(createDropMove(drag.items, overlayRow, slot.index));
    }
    store.setState({ drag: null });
    motion.settleInSlot(slot, () => {
      if (!store.getState().drag) store.setState({ overlayRow: null });
    });
  }

  return { store, scrollGesture, translationY: motion.translationY, startDrag, endDrag };
}
