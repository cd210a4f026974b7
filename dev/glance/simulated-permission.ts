import type { Permission } from '@/device/glance/permission';

import type { PermissionName, SimulatedGlanceStore } from './simulated-glance-state';

export function createSimulatedPermission(
  store: SimulatedGlanceStore,
  name: PermissionName,
  isForeground: () => boolean,
): Permission {
  return {
    isGranted: async () => store.getState()[name],
    async request() {
      if (!isForeground()) throw new Error('A permission was requested with no activity');
      const { refusesPrompts, promptCount, [name]: isGranted } = store.getState();
      if (!isGranted) store.setState({ [name]: !refusesPrompts, promptCount: promptCount + 1 });
      return store.getState()[name];
    },
  };
}
