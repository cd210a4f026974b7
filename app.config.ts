// Lets this file import other TypeScript files.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { BLOCKED_PERMISSIONS } from './plugins/android-permissions';
import { LANGUAGES } from './src/i18n/languages';
import { SEED_COLOR } from './src/theme/tokens';

/** `APP_VARIANT` selects one. The variants install side by side. */
const VARIANTS = {
  production: { name: 'Divan', appId: 'app.divan.remote', scheme: 'divan' },
  preview: { name: 'Divan Preview', appId: 'app.divan.remote.preview', scheme: 'divan-preview' },
  development: { name: 'Divan Dev', appId: 'app.divan.remote.dev', scheme: 'divan-dev' },
};

function getVariant(variantName: string) {
  const entry = Object.entries(VARIANTS).find(([name]) => name === variantName);
  if (entry) return entry[1];
  const names = Object.keys(VARIANTS).join(', ');
  throw new Error(`APP_VARIANT is "${variantName}"; expected one of ${names}`);
}

const { name, appId, scheme } = getVariant(process.env.APP_VARIANT || 'production');

const config: ExpoConfig = {
  name,
  slug: 'divan',
  version,
  scheme,
  platforms: ['android', 'ios'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  primaryColor: SEED_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    // native-discovery.ts checks the local network permission with the last type.
    infoPlist: {
      NSBonjourServices: ['_touch-able._tcp', '_touch-remote._tcp', '_divan-check._tcp'],
    },
  },
  android: {
    package: appId,
    // A backup would copy the pairing GUIDs off the phone.
    allowBackup: false,
    blockedPermissions: BLOCKED_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: SEED_COLOR,
    },
  },
  plugins: [
    // Mods run in the reverse order of this list, so this one sees what all the others added.
    './plugins/with-no-remote-push.ts',
    'expo-router',
    // Lists Divan under the per-app language settings of both systems.
    ['expo-localization', { supportedLocales: [...LANGUAGES] }],
    // modules/media-controls uses notification channels and audio focus requests from API 26.
    ['expo-build-properties', { android: { minSdkVersion: 26, usesCleartextTraffic: true } }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: SEED_COLOR }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: '#FFF8F6',
        dark: { backgroundColor: '#181210' },
      },
    ],
    './plugins/with-system-strings.ts',
    './plugins/with-widgets.ts',
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
