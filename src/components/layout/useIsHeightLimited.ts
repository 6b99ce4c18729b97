import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';

/** True when a short screen or large text leaves no room for optional content. */
export function useIsHeightLimited(): boolean {
  const isShortScreen = useIsShortScreen();
  const hasLargeText = useHasLargeText();
  return isShortScreen || hasLargeText;
}
