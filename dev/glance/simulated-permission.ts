import type { Permission } from '@/device/glance/permission';

import type { PermissionName, SimulatedGlanceStore } from './simulated-glance-state';

export function createSimulatedPermission(
  store: SimulatedGlanceStore,
  name: PermissionName,
  isForeground: () => boolean,
): Permission {
  return {
    isGranted: async () => store.getState()[name] === 'granted',
    async request() {
      if (!isForeground()) throw new Error(`${name} was requested with no activity`);
      const { promptAnswer, promptCount, [name]: status } = store.getState();
      if (status !== 'denied') return status;
      store.setState({ [name]: promptAnswer, promptCount: promptCount + 1 });
      return promptAnswer;
    },
  };
}
