import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';

const MAX_PINNED_HEIGHT_RATIO = 0.4;

interface FooterPlacement {
  isPinned: boolean;
  /** The footer's `onLayout`. Its height must be the same in both placements. */
  measureFooter: (event: LayoutChangeEvent) => void;
}

/** A footer is pinned, unless with large text it would crowd out the content. */
export function useFooterPlacement(): FooterPlacement {
  const hasLargeText = useHasLargeText();
  const isShortScreen = useIsShortScreen();
  const maxPinnedHeight = useWindowDimensions().height * MAX_PINNED_HEIGHT_RATIO;
  const [footerHeight, setFooterHeight] = useState(0);

  return {
    isPinned: !hasLargeText || (!isShortScreen && footerHeight <= maxPinnedHeight),
    measureFooter: ({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height),
  };
}
