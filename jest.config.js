const NODE_TEST_DIRECTORIES = ['<rootDir>/src/core', '<rootDir>/src/db', '<rootDir>/dev'];

const sharedOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@dev/(.*)$': '<rootDir>/dev/$1' },
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setupSuite.js'],
  modulePathIgnorePatterns: ['<rootDir>/dist', '<rootDir>/dev/dist'],
};

/** Screens and device adapters run once with each platform's module resolution and mocks. */
function createPlatformProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/src/**/*.test.ts?(x)'],
    testPathIgnorePatterns: NODE_TEST_DIRECTORIES.map((directory) => `${directory}/`),
    testEnvironment: '<rootDir>/dev/testing/platformEnvironment.js',
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: [
      '@shopify/react-native-skia/jestSetup.js',
      '<rootDir>/dev/testing/mockLibraries.js',
    ],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      'node_modules/(?!(react-native|@react-native|expo|@expo|standard-navigation|@shopify|@gorhom|victory-native|d3-|internmap|lucide-react-native))',
    ],
  };
}

module.exports = {
  // Routes are transformed during the first render, inside that test's timeout.
  testTimeout: 120_000,
  workerIdleMemoryLimit: '2GB',
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testMatch: NODE_TEST_DIRECTORIES.map((directory) => `${directory}/**/*.test.ts`),
      testEnvironment: '<rootDir>/dev/testing/nodeEnvironment.js',
      // Drizzle reads `Object` for each part of a query, and Jest's sandbox makes a global slow to read.
      sandboxInjectedGlobals: ['Object'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
