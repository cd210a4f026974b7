import { AppState, type AppStateStatus } from 'react-native';

import type { Lifecycle } from '@/device/lifecycle';

/** On iOS the app is `inactive`, and still visible, under a permission prompt or Control Center. */
function isForegroundState(state: AppStateStatus): boolean {
  return state !== 'background';
}

export const nativeLifecycle: Lifecycle = {
  isForeground: () => isForegroundState(AppState.currentState),
  subscribe(listener) {
    let isForeground = nativeLifecycle.isForeground();
    const subscription = AppState.addEventListener('change', (state) => {
      if (isForegroundState(state) === isForeground) return;
      isForeground = isForegroundState(state);
      listener(isForeground);
    });
    return () => subscription.remove();
  },
};
