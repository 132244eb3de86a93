const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// A layer may import only from the layers listed after it.
const LAYERS = [
  ['src/navigation'],
  ['src/screens'],
  ['src/components'],
  ['src/contexts'],
  ['src/lib/stores'],
  ['src/lib/sync'],
  ['src/lib/storage', 'src/lib/firebase'],
  ['src/lib/report'],
  ['src/lib/audit'],
];

const importZones = [
  ...LAYERS.slice(1).map((target, index) => ({
    target,
    from: LAYERS.slice(0, index + 1).flat(),
  })),
  { target: LAYERS.flat(), from: 'src/lib/device' },
  { target: 'src/components/ui', from: ['src/lib', 'src/contexts'] },
  { target: ['src', 'App.jsx', 'index.js'], from: ['dev', 'test', 'bench'] },
];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'test-results/']),
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/lib/firebase/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-imports': [
        'error',
        {
          // The package's barrel file adds megabytes to the bundle.
          paths: ['lucide-react-native', 'date-fns'],
          patterns: [{ regex: '^firebase/' }],
        },
      ],
    },
  },
  {
    files: ['*.config.js', 'plugins/**', 'dev/**', 'bench/**', 'docs/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['test/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    files: ['bench/**'],
    languageOptions: { globals: { probe: 'readonly' } },
    // The peers are installed by `npm run bench:peers`, not with the app.
    rules: { 'import/no-unresolved': 'off' },
  },
]);
