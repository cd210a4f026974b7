import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './dev/node/chromium';
import { SCREEN_SIZES } from './dev/preview/screen-sizes';

export default defineConfig({
  testDir: 'e2e',
  testIgnore: '**/players/**',
  globalSetup: './e2e/support/global-setup.ts',
  fullyParallel: true,
  forbidOnly: process.env.CI !== undefined,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: getChromiumLaunchOptions(),
    locale: 'en-US',
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'phone', use: { viewport: SCREEN_SIZES.phone }, grepInvert: /@tablet/ },
    { name: 'tablet', use: { viewport: SCREEN_SIZES.tablet }, grep: /acceptance \d+:|@tablet/ },
  ],
});
