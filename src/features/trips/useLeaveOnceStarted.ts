import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import type { BackgroundDisclosure } from '@/features/sharing/useBackgroundDisclosure';
import { useOpenCheckIns } from '@/hooks/useOpenCheckIns';

/**
 * Once the server holds her check-in, asks for location access and then goes to Home.
 * Returns whether the server holds it, which a refetch also reveals after a lost response.
 */
export function useLeaveOnceStarted(disclosure: BackgroundDisclosure): boolean {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isStarted = Boolean(useOpenCheckIns().data?.own);
  const [isAccessRequested, setIsAccessRequested] = useState(false);
  const requestAccess = useEffectEvent(disclosure.ensureLocationAccess);

  useEffect(() => {
    if (isStarted) void requestAccess().then(() => setIsAccessRequested(true));
  }, [isStarted]);

  // Leaving while an alert screen is on top would close that screen too.
  const canLeave = isAccessRequested && !disclosure.isVisible && isFocused;
  useEffect(() => {
    if (canLeave) navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
  }, [canLeave, navigation]);

  return isStarted;
}
