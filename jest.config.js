const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@sentry/react-native',
  '@reduxjs',
  'react-redux',
  'immer',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.ts?(x)'],
    modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/test-results/'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
    transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`],
  };
}

// `test:app` passes --expose-gc and --logHeapUsage, which collect garbage after each test file.
// Otherwise a worker's heap grows to 2 GB, and freeing it exceeds Jest's 500 ms exit timeout.
module.exports = {
  projects: [createProject('ios'), createProject('android')],
  testTimeout: 30_000,
  collectCoverageFrom: ['src/**/*.{ts,tsx}', '!**/__tests__/**', '!src/services/api/schema.ts'],
  coverageThreshold: { global: { lines: 90 } },
  coverageReporters: ['text-summary', 'html'],
};
