const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// Highest layer first. A directory may import from its own layer and from the layers after it.
const LAYERS = [
  ['app'],
  ['components'],
  ['glance'],
  ['playback', 'library', 'search', 'queue', 'speakers', 'artwork', 'diagnostics'],
  ['session', 'pairing'],
  ['servers', 'settings'],
  ['storage', 'notices', 'navigation'],
  ['dacp'],
  ['dmap', 'http'],
  ['player'],
  ['device'],
  ['theme', 'i18n', 'text'],
  ['context', 'async'],
];

const toSourcePath = (directory) => `./src/${directory}`;

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer.map(toSourcePath),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map(toSourcePath),
  message: 'Imports must not point to a higher layer. See docs/architecture.md.',
}));

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'android', 'ios', 'playwright-report', 'test-results'] },
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@{,dev}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: ['builtin'],
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
        },
      ],
      // TypeScript checks both, and these rules parse every imported package to do it again.
      'import/namespace': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: ['**/__tests__/**'],
    rules: {
      'no-console': 'error',
      'import/no-nodejs-modules': ['error', { allow: ['buffer'] }],
      // These exist in the browser preview or under Node, and not under Hermes.
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'Buffer', 'crypto'],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'toSpliced', 'throwIfAborted', 'withResolvers'].map((property) => ({
          property,
        })),
        ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy' })),
        { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
      ],
      'import/no-extraneous-dependencies': ['error', { devDependencies: false }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: './src', from: './dev', message: 'The app must not import dev tooling.' },
            {
              target: ['./src/!(native)/**', './src/*.*'],
              from: './src/native',
              message: 'Only index.ts imports the real adapters.',
            },
          ],
        },
      ],
    },
  },
]);
