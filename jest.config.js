const expoPreset = require('jest-expo/jest-preset');

const ESM_PACKAGES = '@noble|p-queue|p-timeout|@pchmn|@material|@shopify';

const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@dev/(.*)$': '<rootDir>/dev/$1',
};

module.exports = {
  testTimeout: 30_000,
  // A worker's heap grows with each file, since V8 is slow to collect a finished file's modules.
  workerIdleMemoryLimit: '700MB',
  projects: [
    {
      // Everything below the screens, on real sockets.
      displayName: 'logic',
      testEnvironment: 'node',
      roots: ['<rootDir>/src', '<rootDir>/dev'],
      testMatch: ['**/__tests__/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/src/native/'],
      setupFiles: [
        '<rootDir>/dev/testing/install-phone-globals.ts',
        '<rootDir>/dev/testing/seed-math-random.ts',
      ],
      moduleNameMapper,
      transform: {
        '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', engine: 'hermes' } }],
      },
      transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES}))`],
    },
    {
      // Components, hooks and the real adapters, which import React Native.
      displayName: 'native',
      preset: 'jest-expo',
      roots: ['<rootDir>/src'],
      testMatch: ['**/__tests__/**/*.test.tsx', '**/src/native/**/__tests__/*.test.ts'],
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFiles: ['react-native-gesture-handler/jestSetup.js'],
      moduleNameMapper,
      transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
        pattern.replace('(?!(', `(?!(${ESM_PACKAGES}|`),
      ),
    },
  ],
};
