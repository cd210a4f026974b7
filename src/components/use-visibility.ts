import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';

import { useDevice } from '@/device/device-provider';

export function useIsForeground(): boolean {
  const { lifecycle } = useDevice();
  return useSyncExternalStore(lifecycle.subscribe, lifecycle.isForeground);
}

/** False while another screen covers this one, or the app is in the background. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  return isFocused && isForeground;
}
