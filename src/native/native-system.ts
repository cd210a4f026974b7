import Constants from 'expo-constants';
import { getRandomValues } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { Appearance, Linking, Platform, Share } from 'react-native';

import type { System } from '@/device/system';

export function createNativeSystem(): System {
  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    // Platform.Version is a number on Android and a string such as "18.4" on iOS.
    osVersion: Number.parseInt(String(Platform.Version), 10),
    deviceName: Constants.deviceName || 'Divan',
    getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
    // expo-crypto's getRandomBytes can fall back to Math.random in a development build.
    getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
    setColorScheme: (scheme) =>
      Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme),
    async shareText(text) {
      await Share.share({ message: text });
    },
    openAppSettings: () => Linking.openSettings(),
  };
}
