import type { NativeGesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import type { StoreApi } from 'zustand/vanilla';

import { createRequiredContext } from '@/context/create-required-context';

import type { QueueItem, RowItem } from './queue-layout';

interface ActiveDrag {
  /** They stay displayed until the drop, so a track change moves no row under the finger. */
  items: QueueItem[];
  item: QueueItem & RowItem;
  targetIndex: number;
  /** The range of `targetIndex` so far. Cells outside it take no part in the drag. */
  minTargetIndex: number;
  maxTargetIndex: number;
}

export interface RowDragState {
  /** It lasts until the released row has reached its slot. */
  drag: ActiveDrag | null;
}

/** A drag belongs to the list, since the cell in which it began is recycled as the list scrolls. */
export interface RowDrag {
  store: StoreApi<RowDragState>;
  scrollGesture: NativeGesture;
  /** The tag of the gesture that is dragging. A second finger on another handle is ignored. */
  activeHandlerTag: SharedValue<number | null>;
  /** The finger's travel in the window since the drag began. */
  translationY: SharedValue<number>;
  startDrag(rowKey: string): void;
  setTargetIndex(targetIndex: number): void;
  /** `isSuccessful` is false when the system cancelled the gesture. */
  endDrag(isSuccessful: boolean): void;
}

export const [RowDragProvider, useRowDrag] = createRequiredContext<RowDrag>('RowDrag');
