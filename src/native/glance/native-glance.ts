import { createURL } from 'expo-linking';

import type { GlanceDevice } from '@/device/glance/glance-device';
import type { System } from '@/device/system';
import { createAndroidWidgets } from '@/native/widgets/android-widgets';

import { createAndroidMediaControls } from './android-media-controls';
import { createAndroidNotification } from './android-notification';
import { createAndroidPhoneCalls } from './android-phone-calls';
import { createAndroidVolumeKeys } from './android-volume-keys';
import { createIosVolumeKeys } from './ios-volume-keys';

export function createNativeGlance(platform: System['platform']): GlanceDevice {
  if (platform === 'ios') return { volumeKeys: createIosVolumeKeys(), android: null };

  const tapUrl = createURL('now-playing');
  const { mediaSession, foregroundService, waitForServiceStop } =
    createAndroidMediaControls(tapUrl);
  return {
    volumeKeys: createAndroidVolumeKeys(),
    android: {
      mediaSession,
      foregroundService,
      notification: createAndroidNotification({ tapUrl, waitForServiceStop }),
      widgets: createAndroidWidgets(tapUrl),
      phoneCalls: createAndroidPhoneCalls(),
    },
  };
}
