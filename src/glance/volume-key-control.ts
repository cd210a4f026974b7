import type { VolumeDirection } from '@/device/glance/volume-keys';
import { combineSubscriptions, type Unsubscribe } from '@/device/unsubscribe';

import type { GlanceContext } from './glance-dependencies';

export const STEP_SIGNS = { up: 1, down: -1 } as const;

/** Takes the volume keys while the app is open and they can reach a player's volume. */
export function startVolumeKeyControl(context: GlanceContext, onStep: () => void): Unsubscribe {
  const { device, presence, settings, session, speakers } = context;
  let releaseKeys: Unsubscribe | undefined;

  function stepVolume(direction: VolumeDirection) {
    void speakers.stepMasterVolume(STEP_SIGNS[direction]);
    onStep();
  }

  function updateCapture() {
    const shouldCapture =
      settings.store.getState().volumeKeys &&
      device.lifecycle.isForeground() &&
      presence.getState() === 'present' &&
      session.store.getState().nowPlaying?.canSetVolume;
    if (shouldCapture) {
      releaseKeys ??= device.glance.volumeKeys.capture(stepVolume);
    } else {
      releaseKeys?.();
      releaseKeys = undefined;
    }
  }

  const sources = [device.lifecycle, presence, settings.store, session.store];
  const unsubscribe = combineSubscriptions(
    sources.map((source) => source.subscribe(updateCapture)),
  );
  return () => {
    unsubscribe();
    releaseKeys?.();
  };
}
