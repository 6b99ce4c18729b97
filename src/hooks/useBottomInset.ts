import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export function useIsTabScreen(): boolean {
  return useContext(BottomTabBarHeightContext) !== undefined;
}

/** The space that a screen leaves for the home indicator; on a tab screen the tab bar leaves it. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  return useIsTabScreen() ? 0 : insets.bottom;
}
