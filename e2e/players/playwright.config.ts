import { defineConfig } from '@playwright/test';

import { SCREEN_SIZES } from '@dev/preview/screen-sizes';

import baseConfig from '../../playwright.config';

export default defineConfig({
  globalSetup: '../support/global-setup.ts',
  // There is one Rhythmbox.
  workers: 1,
  timeout: 120_000,
  expect: baseConfig.expect,
  reporter: baseConfig.reporter,
  use: { ...baseConfig.use, viewport: SCREEN_SIZES.phone },
});
