// These packages ship ES modules or uncompiled source.
const COMPILED_PACKAGES = [
  'p-limit',
  'p-timeout',
  'yocto-queue',
  '(jest-)?react-native.*',
  '@react-native.*',
  'expo.*',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  'firebase',
  '@firebase',
];

const sharedConfig = {
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `/node_modules/(?!(${COMPILED_PACKAGES.join('|')})/)`,
  ],
  setupFilesAfterEnv: ['<rootDir>/test/support/install-fetch.js'],
  modulePathIgnorePatterns: ['<rootDir>/bench/peers'],
};

module.exports = {
  testTimeout: 60000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      transform: { '\\.m?js$': 'babel-jest' },
      testMatch: ['<rootDir>/test/{unit,rules,integration}/**/*.test.js'],
    },
    ...['ios', 'android'].map(platform => ({
      ...sharedConfig,
      displayName: platform,
      preset: `jest-expo/${platform}`,
      setupFiles: ['<rootDir>/test/native/support/setup.js'],
      testMatch: ['<rootDir>/test/native/*.test.js'],
    })),
  ],
};
