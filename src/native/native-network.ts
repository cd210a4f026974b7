import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { createEmitter } from '@/async/emitter';
import type { Network, NetworkType } from '@/device/network';

const KNOWN_TYPES: NetworkType[] = ['wifi', 'ethernet', 'cellular', 'vpn', 'none'];

function toNetworkType(state: NetInfoState): NetworkType {
  return KNOWN_TYPES.find((type) => type === state.type) ?? 'unknown';
}

/** Leaves out signal strength and link speed, whose changes netinfo also reports. */
function getNetworkKey({ type, details }: NetInfoState): string {
  return `${type} ${details && 'ipAddress' in details ? details.ipAddress : ''}`;
}

export function createNativeNetwork(): Network {
  const changes = createEmitter<NetworkType>();
  let currentType: NetworkType = 'unknown';
  let currentKey = '';

  // By default netinfo polls a Google address. This comes first because it drops all listeners.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener((state) => {
    if (getNetworkKey(state) === currentKey) return;
    currentKey = getNetworkKey(state);
    currentType = toNetworkType(state);
    changes.emit(currentType);
  });

  return { getType: () => currentType, subscribe: changes.subscribe };
}
