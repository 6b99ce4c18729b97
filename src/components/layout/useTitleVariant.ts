import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';

/** For a title between controls. Large text keeps `title`, whose lower `maxScale` makes it smaller. */
export function useTitleVariant(): 'title' | 'heading' {
  const isNarrowScreen = useIsNarrowScreen();
  const hasLargeText = useHasLargeText();
  return isNarrowScreen && !hasLargeText ? 'heading' : 'title';
}
