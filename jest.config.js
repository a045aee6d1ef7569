const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@gorhom',
  '@react-navigation',
  '@shopify/flash-list',
  'immer',
  'react-error-boundary',
  'react-redux',
  'uuid',
];

function createProject(platform, testPattern) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: {
      defaultPlatform: platform,
      platforms: ['android', 'ios', 'native'],
    },
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: [`<rootDir>/src/**/${testPattern}`],
    resolver: 'react-native-reanimated/jest/resolver',
    transformIgnorePatterns: [
      `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
    ],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  };
}

module.exports = {
  // Tests without JSX render nothing, so one platform covers them.
  projects: [
    createProject('ios', '*.test.{ts,tsx}'),
    createProject('android', '*.test.tsx'),
  ],
  // The first test of a file also compiles the modules that React Native loads lazily.
  testTimeout: 90_000,
};
