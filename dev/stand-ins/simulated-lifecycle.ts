import { createEmitter } from '@/async/emitter';
import type { Lifecycle } from '@/device/lifecycle';

export interface SimulatedLifecycle extends Lifecycle {
  setForeground(isForeground: boolean): void;
  getListenerCount(): number;
}

export function createSimulatedLifecycle(): SimulatedLifecycle {
  const changes = createEmitter<boolean>();
  let isInForeground = true;
  return {
    isForeground: () => isInForeground,
    subscribe: changes.subscribe,
    getListenerCount: changes.getListenerCount,
    setForeground(isForeground) {
      isInForeground = isForeground;
      changes.emit(isForeground);
    },
  };
}
