import type { ExpoConfig } from 'expo/config';

import { version } from '../package.json';

const config: ExpoConfig = {
  name: 'Divan',
  slug: 'divan-preview',
  version,
  scheme: 'divan',
  platforms: ['web'],
  userInterfaceStyle: 'automatic',
  web: { output: 'single', favicon: '../assets/splash-icon.png' },
  experiments: { reactCompiler: true },
};

export default config;
