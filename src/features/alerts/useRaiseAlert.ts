import { useNavigation } from '@react-navigation/native';

import { useOwnAlert } from '@/hooks/useOwnAlert';
import { useToast } from '@/hooks/useToast';

/** Alert Confirm moves on to Alert Active at once when the countdown is off or an alert is open. */
export function useRaiseAlert(): () => void {
  const navigation = useNavigation();
  const { startAlert } = useOwnAlert();
  const { dismissToast } = useToast();

  return () => {
    startAlert();
    // An earlier "Nothing was sent" must not show over this alert.
    dismissToast();
    navigation.navigate('AlertConfirm', { isPractice: false });
  };
}
