import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AndroidGlanceContext } from './glance-dependencies';

export type GuardedSetting = 'notification' | 'pauseOnCall';

export interface GlancePermissions {
  store: StoreApi<{ hasNotificationPermission: boolean }>;
  /** Resolves once the settings are loaded and the permissions have been read. Never rejects. */
  ready: Promise<void>;
  /** Requests the permission that `setting` needs. Sets the setting, and resolves, to the answer. */
  enableSetting(setting: GuardedSetting): Promise<boolean>;
  dispose(): void;
}

export function createGlancePermissions(context: AndroidGlanceContext): GlancePermissions {
  const { android, device, notices, settings } = context;
  const permissions = {
    notification: android.notification.permission,
    pauseOnCall: android.phoneCalls.permission,
  };
  // True until it has been read, so that no prompt flashes at launch.
  const store = createStore(() => ({ hasNotificationPermission: true }));

  /** The user, or Android after months without use, can revoke a permission outside the app. */
  async function readPermissions() {
    try {
      store.setState({ hasNotificationPermission: await permissions.notification.isGranted() });
      if (settings.store.getState().pauseOnCall && !(await permissions.pauseOnCall.isGranted())) {
        settings.setSetting('pauseOnCall', false);
      }
    } catch (error) {
      notices.showError(error);
    }
  }

  return {
    store,
    ready: context.ready.then(readPermissions),
    async enableSetting(setting) {
      const isGranted = await permissions[setting].request().catch(() => false);
      await readPermissions();
      settings.setSetting(setting, isGranted);
      return isGranted;
    },
    dispose: device.lifecycle.subscribe((isForeground) => {
      if (isForeground) void readPermissions();
    }),
  };
}
