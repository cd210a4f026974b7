import type { QueueRow } from '@/queue/queue-contents';
import type { Insertion } from '@/queue/queue-edits';

import type { QueueItem } from './queue-layout';

const EDGE_ZONE_HEIGHT = 80;
/** In dp per ms, at the viewport's edge. */
const EDGE_SCROLL_SPEED = 0.7;
/** The speed keeps rising until the row is this many zone heights into the zone. */
const MAX_ZONE_DEPTH = 1.6;

/** A destination of a dragged row: its index among the items, and its `top`, after the drop. */
export interface DropSlot {
  index: number;
  top: number;
}

export function listDropSlots(items: QueueItem[], draggedItem: QueueItem): DropSlot[] {
  const firstRowIndex = items.findIndex(({ type }) => type === 'row');
  return items.slice(firstRowIndex).map(({ index, top, height }) => ({
    index,
    top: index > draggedItem.index ? top + height - draggedItem.height : top,
  }));
}

/** `slots` ascend by `top`. */
export function findNearestSlot(slots: DropSlot[], top: number): DropSlot | undefined {
  'worklet';
  return slots.find((slot, slotIndex) => {
    const nextSlot = slots[slotIndex + 1];
    return !nextSlot || top <= (slot.top + nextSlot.top) / 2;
  });
}

/** How far the item at `index` shifts to open a gap at `targetIndex`. */
export function getItemShift(index: number, draggedItem: QueueItem, targetIndex: number): number {
  if (index > draggedItem.index && index <= targetIndex) return -draggedItem.height;
  if (index < draggedItem.index && index >= targetIndex) return draggedItem.height;
  return 0;
}

/**
 * In dp per ms, negative upwards. `top` is relative to the viewport, where it can reach `maxTop`.
 * A row that is picked up inside a zone scrolls only once `translationY` points to that edge.
 */
export function getEdgeScrollSpeed(top: number, maxTop: number, translationY: number): number {
  'worklet';
  const zoneHeight = Math.max(1, Math.min(EDGE_ZONE_HEIGHT, maxTop / 3));
  const edgeDistance = translationY < 0 ? top : maxTop - top;
  const depth = Math.min(1 - edgeDistance / zoneHeight, MAX_ZONE_DEPTH);
  return depth > 0 ? Math.sign(translationY) * EDGE_SCROLL_SPEED * depth ** 2 : 0;
}

export function createDropMove(items: QueueItem[], row: QueueRow, targetIndex: number): Insertion {
  const precedingItems = items.filter(({ key }) => key !== row.key).slice(0, targetIndex);
  const precedingKeys = precedingItems.filter(({ type }) => type === 'row').map(({ key }) => key);
  return { rows: [row], precedingKeys };
}
