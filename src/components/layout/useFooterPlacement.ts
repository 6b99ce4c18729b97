import { useRef, useState, type RefObject } from 'react';
import { useWindowDimensions, type LayoutChangeEvent, type ScrollView } from 'react-native';

import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';

const MAX_PINNED_HEIGHT_RATIO = 0.4;
/** Pixel rounding makes the same footer's height differ by less than this between placements. */
const MIN_HEIGHT_CHANGE = 1;

interface FooterPlacement {
  isPinned: boolean;
  /** The footer's `onLayout`. */
  measureFooter: (event: LayoutChangeEvent) => void;
  /** For the ScrollView that holds the footer while it is not pinned. */
  scrollViewRef: RefObject<ScrollView | null>;
}

/** A footer is pinned, unless with large text it would crowd out the content. */
export function useFooterPlacement(): FooterPlacement {
  const hasLargeText = useHasLargeText();
  const isShortScreen = useIsShortScreen();
  const maxPinnedHeight = useWindowDimensions().height * MAX_PINNED_HEIGHT_RATIO;
  // 0 until it is measured with large text.
  const [footerHeight, setFooterHeight] = useState(0);
  const scrollViewRef = useRef<ScrollView>(null);
  const isScrollPendingRef = useRef(false);
  const isPinned = !hasLargeText || (!isShortScreen && footerHeight <= maxPinnedHeight);

  function measureFooter({ nativeEvent }: LayoutChangeEvent): void {
    const height = hasLargeText ? nativeEvent.layout.height : 0;
    // When an error unpins the footer that she has just tapped, the view follows it.
    if (isScrollPendingRef.current) scrollViewRef.current?.scrollToEnd({ animated: false });
    isScrollPendingRef.current = isPinned && footerHeight > 0 && height > maxPinnedHeight;
    if (Math.abs(height - footerHeight) >= MIN_HEIGHT_CHANGE) setFooterHeight(height);
  }

  return { isPinned, measureFooter, scrollViewRef };
}
