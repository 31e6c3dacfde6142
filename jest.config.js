const sharedOptions = {
  roots: ['<rootDir>/tests'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|standard-navigation|immer|react-redux|@reduxjs|@noble))',
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

module.exports = {
  // The first screen test transforms React Native, which takes most of a minute with a cold cache.
  testTimeout: 120000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/tests/{lib,store,services,scenarios,dev,project}/**/*.test.ts'],
    },
    {
      ...sharedOptions,
      displayName: 'android',
      preset: 'jest-expo/android',
      setupFiles: ['<rootDir>/tests/support/setupAndroid.ts'],
      setupFilesAfterEnv: ['<rootDir>/tests/support/failOnConsoleError.ts'],
      testMatch: ['<rootDir>/tests/{screens,acceptance,adapters}/**/*.test.{ts,tsx}'],
    },
  ],
};
