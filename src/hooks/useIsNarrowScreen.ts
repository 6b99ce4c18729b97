import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** True when a half-width button has room for only a short label. */
export function useIsNarrowScreen(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH;
}
