import { Dimensions } from 'react-native';

/** Call it before rendering. jest.setup.js resets the font scale to 1 for each test. */
export function setFontScale(fontScale: number) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
}
