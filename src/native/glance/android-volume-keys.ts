import { type NativeModule, requireNativeModule } from 'expo';

import type { VolumeDirection, VolumeKeys } from '@/device/glance/volume-keys';

/** A held key repeats every 50 ms, which would reach full volume within a second. */
const REPEATS_PER_PRESS = 6;

declare class VolumeKeysModule extends NativeModule<{
  onKeyDown(event: { direction: VolumeDirection; repeatCount: number }): void;
}> {
  setCapturing(isCapturing: boolean): void;
}

/** The only access to modules/volume-keys. */
export function createAndroidVolumeKeys(): VolumeKeys {
  const nativeModule = requireNativeModule<VolumeKeysModule>('DivanVolumeKeys');
  return {
    capture(onPress) {
      const subscription = nativeModule.addListener('onKeyDown', ({ direction, repeatCount }) => {
        if (repeatCount % REPEATS_PER_PRESS === 0) onPress(direction);
      });
      nativeModule.setCapturing(true);
      return () => {
        nativeModule.setCapturing(false);
        subscription.remove();
      };
    },
  };
}
