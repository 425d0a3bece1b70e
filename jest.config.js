const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@gorhom',
  '@notifee',
  '@rnmapbox',
  '@shopify',
  'gifted-charts-core',
  'nativewind',
  'standard-navigation',
];

const sharedConfig = {
  roots: ['<rootDir>/src'],
  setupFiles: ['<rootDir>/src/testing/mockNativeModules.tsx'],
  setupFilesAfterEnv: ['<rootDir>/src/testing/resetAppState.ts'],
  transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  clearMocks: true,
};

module.exports = {
  // The first screen test of a cold run transforms the whole app.
  testTimeout: 180_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'ios',
      preset: 'jest-expo/ios',
      testMatch: ['**/*.test.ts?(x)'],
    },
    {
      ...sharedConfig,
      displayName: 'android',
      preset: 'jest-expo/android',
      testMatch: ['**/adapters/**/*.test.ts?(x)'],
    },
  ],
};
