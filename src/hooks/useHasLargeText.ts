import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.4;

/** True when the system font scale leaves no room for side-by-side or pinned content. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
