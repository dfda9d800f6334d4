// Packages that publish untranspiled sources or only ES modules.
const TRANSFORMED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@shopify/flash-list',
  '@dr.pogodin',
  '@reduxjs/toolkit',
  'react-redux',
  'immer',
  'uuid',
  'standard-navigation',
];

const sharedConfig = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
    '<rootDir>/dev/jest/setup.js',
  ],
  moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
};

function createProject(platform, testMatch) {
  return {
    ...sharedConfig,
    displayName: platform,
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    testMatch,
  };
}

module.exports = {
  // With a cold cache, the first render of a test file also transforms React Native.
  testTimeout: 60_000,
  projects: [
    createProject('ios', ['**/*.test.ts?(x)']),
    // Only the entry point and the native adapters differ by platform.
    createProject('android', ['**/src/services/native/**/*.test.ts?(x)']),
  ],
};
