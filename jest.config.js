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

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  testTimeout: 30_000,
  collectCoverageFrom: ['src/**/*.{ts,tsx}', '!**/__tests__/**', '!src/services/api/schema.ts'],
  coverageThreshold: { global: { lines: 90 } },
  coverageReporters: ['text-summary', 'html'],
};
