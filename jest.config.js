const TRANSFORMED_PACKAGES = [
  '@expo',
  '@gorhom',
  '@noble',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@shopify/flash-list',
  'expo',
  'immer',
  'react-native',
  'react-redux',
  'standard-navigation',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    roots: ['<rootDir>/test'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setupJest.js'],
    moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src/index.ts' },
    transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
  };
}

module.exports = {
  // The first screen test of a run also waits for Babel to transform React Native.
  testTimeout: 120000,
  projects: [
    createProject('ios', ['<rootDir>/test/**/*.test.js']),
    createProject('android', ['<rootDir>/test/services/**/*.test.js']),
  ],
};
