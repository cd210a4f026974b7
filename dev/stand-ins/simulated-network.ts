import { createEmitter } from '@/async/emitter';
import type { Network, NetworkType } from '@/device/network';

export interface SimulatedNetwork extends Network {
  setType(type: NetworkType): void;
  getListenerCount(): number;
}

export function createSimulatedNetwork(initialType: NetworkType = 'wifi'): SimulatedNetwork {
  const changes = createEmitter<NetworkType>();
  let currentType = initialType;
  return {
    getType: () => currentType,
    subscribe: changes.subscribe,
    getListenerCount: changes.getListenerCount,
    setType(type) {
      currentType = type;
      changes.emit(type);
    },
  };
}
