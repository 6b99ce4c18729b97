import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has the screen reader speak `message` whenever it changes, unless the caller's screen is hidden.
 * iOS has no live regions.
 */
export function useAnnouncement(message: string | null | undefined): void {
  const navigation = useContext(NavigationContext);

  useEffect(() => {
    const isHidden = navigation !== undefined && !navigation.isFocused();
    if (message && !isHidden) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message, navigation]);
}
