import clamp from 'lodash/clamp';
import PQueue from 'p-queue';
import { AppState } from 'react-native';
import {
  addVolumeListener,
  enable as enableAudioSession,
  getVolume,
  setVolume,
  showNativeVolumeUI,
} from 'react-native-volume-manager';

import type { VolumeDirection, VolumeKeys } from '@/device/glance/volume-keys';

/** iOS reports volume changes, never presses, so the volume must stay away from 0 and 1. */
const MIN_RESTING_VOLUME = 0.15;
const MAX_RESTING_VOLUME = 0.85;
/** A press moves the volume by 1/16. The tolerance allows for rounding in the reported value. */
const KEY_STEP = 1 / 16;
const TOLERANCE = 0.04;

type RestoreVolume = () => Promise<void>;

async function interceptKeys(
  onPress: (direction: VolumeDirection) => void,
): Promise<RestoreVolume> {
  // Only an active audio session reports changes, and iOS deactivates it when it suspends the app.
  await enableAudioSession();
  const { volume: originalVolume } = await getVolume();
  const restingVolume = clamp(originalVolume, MIN_RESTING_VOLUME, MAX_RESTING_VOLUME);
  let lastVolume = restingVolume;

  // setVolume also hides the system's volume indicator.
  await setVolume(restingVolume);
  const subscription = addVolumeListener(({ volume }) => {
    const change = volume - lastVolume;
    lastVolume = volume;
    const isOwnReset = Math.abs(volume - restingVolume) < TOLERANCE;
    if (isOwnReset || change === 0) return;
    // A larger change comes from a new audio route, such as headphones.
    if (Math.abs(change) < KEY_STEP + TOLERANCE) onPress(change > 0 ? 'up' : 'down');
    void setVolume(restingVolume);
  });

  return async () => {
    subscription.remove();
    await setVolume(originalVolume);
    await showNativeVolumeUI({ enabled: true });
  };
}

export function createIosVolumeKeys(): VolumeKeys {
  // In order, so that a new capture never reads the resting volume as the original one.
  const transitions = new PQueue({ concurrency: 1 });

  return {
    capture(onPress) {
      let restoreVolume: RestoreVolume | undefined;

      function setIntercepting(isIntercepting: boolean) {
        void transitions.add(async () => {
          await restoreVolume?.();
          restoreVolume = isIntercepting ? await interceptKeys(onPress) : undefined;
        });
      }

      // While the app is inactive, Control Center's slider would read as a run of presses.
      setIntercepting(AppState.currentState === 'active');
      const subscription = AppState.addEventListener('change', (state) =>
        setIntercepting(state === 'active'),
      );
      return () => {
        subscription.remove();
        setIntercepting(false);
      };
    },
  };
}
