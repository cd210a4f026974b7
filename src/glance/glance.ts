import { createEmitter } from '@/async/emitter';
import type { Unsubscribe } from '@/device/unsubscribe';

import { startAudioFocusControl } from './audio-focus';
import { createCallPause } from './call-pause';
import type { AndroidGlanceContext, GlanceDependencies } from './glance-dependencies';
import { createGlancePermissions, type GlancePermissions } from './glance-permissions';
import { trackPlayerPresence } from './player-presence';
import { registerCommandHandlers } from './surface-commands';
import { createSurfaceUpdater } from './surface-updater';
import { startVolumeKeyControl } from './volume-key-control';

/** The controls outside Divan's screens. They follow the stores, so screens need little of this. */
export interface Glance {
  /** Null on iOS, which has only the volume keys. */
  permissions: GlancePermissions | null;
  /** Calls `listener` for each key press that steps the player's volume. */
  subscribeToVolumeKeys(listener: () => void): Unsubscribe;
  dispose(): void;
}

function startAndroidSurfaces(context: AndroidGlanceContext) {
  const permissions = createGlancePermissions(context);
  const callPause = createCallPause(context);
  const updater = createSurfaceUpdater(context, permissions, callPause);
  const stopAudioFocusControl = startAudioFocusControl(context, updater, callPause);
  registerCommandHandlers(context, updater);

  return {
    permissions,
    dispose() {
      stopAudioFocusControl();
      updater.dispose();
      callPause.dispose();
      permissions.dispose();
    },
  };
}

export function createGlance(dependencies: GlanceDependencies): Glance {
  const { android } = dependencies.device.glance;
  const presence = trackPlayerPresence(dependencies.session.store);
  const context = { ...dependencies, presence: presence.store };
  const volumeKeySteps = createEmitter();
  const stopVolumeKeyControl = startVolumeKeyControl(context, volumeKeySteps.emit);
  const surfaces = android && startAndroidSurfaces({ ...context, android });

  return {
    permissions: surfaces?.permissions ?? null,
    subscribeToVolumeKeys: volumeKeySteps.subscribe,
    dispose() {
      surfaces?.dispose();
      stopVolumeKeyControl();
      presence.dispose();
    },
  };
}
