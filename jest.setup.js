const failOnConsole = require('jest-fail-on-console');
const { Dimensions } = require('react-native');

failOnConsole();

// The preset's window has a font scale of 2, which selects the large-text layouts.
beforeEach(() => Dimensions.set({ window: { width: 390, height: 844, scale: 2, fontScale: 1 } }));

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// An icon whose font is not loaded yet sets state after the test has ended.
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  isLoaded: () => true,
  useFonts: jest.fn(() => [true, null]),
}));
