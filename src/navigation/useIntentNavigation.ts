import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';

import { useNavigationIntent } from '@/hooks/useNavigationIntent';
import { useOwnAlert } from '@/hooks/useOwnAlert';
import type { RootStackParamList } from '@/navigation/routes';

/** Opens the screen that an incoming alert or a tapped notification asks for. */
export function useIntentNavigation(
  navigation: NavigationContainerRef<RootStackParamList>,
  isEnabled: boolean,
): void {
  const { intent, clearIntent } = useNavigationIntent();
  // Another screen would cover the Cancel button of her own countdown.
  const isCountingDown = useOwnAlert().countdownDeadlineMs !== null;

  useEffect(() => {
    if (!intent || !isEnabled || isCountingDown) {
      return;
    }
    switch (intent.kind) {
      case 'incomingAlert':
        navigation.navigate('IncomingAlert', { alertId: intent.alertId }, { pop: true });
        break;
      case 'ownAlert':
        navigation.navigate('AlertActive', undefined, { pop: true });
        break;
      case 'contactMap':
        navigation.navigate('ContactMap', { userId: intent.userId });
        break;
      case 'contacts':
        navigation.navigate('Tabs', { screen: 'Contacts' }, { pop: true });
        break;
      case 'home':
        navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
        break;
    }
    clearIntent();
  }, [intent, isEnabled, isCountingDown, navigation, clearIntent]);
}
