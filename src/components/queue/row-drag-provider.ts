import type { NativeGesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import type { StoreApi } from 'zustand/vanilla';

import { createRequiredContext } from '@/context/create-required-context';
import type { QueueRow } from '@/queue/queue-contents';

import type { QueueItem } from './queue-layout';

export interface RowDragState {
  /** The row in the overlay. It stays there after the drop, until it has reached its slot. */
  overlayRow: QueueRow | null;
  /** `items` stay displayed until the drop, so a track change moves no row under the finger. */
  drag: { items: QueueItem[]; item: QueueItem; targetIndex: number } | null;
}

/** A drag belongs to the list, since the cell in which it began is recycled as the list scrolls. */
export interface RowDrag {
  store: StoreApi<RowDragState>;
  scrollGesture: NativeGesture;
  /** The finger's travel in the window since the drag began. */
  translationY: SharedValue<number>;
  startDrag(rowKey: string): void;
  /** `isCompleted` is false when the system cancelled the gesture. */
  endDrag(isCompleted: boolean): void;
}

export const [RowDragProvider, useRowDrag] = createRequiredContext<RowDrag>('RowDrag');
