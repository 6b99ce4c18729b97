import { useNavigation } from '@react-navigation/native';

import { useOwnAlert } from '@/hooks/useOwnAlert';

/** Alert Confirm moves on to Alert Active at once when the countdown is off or an alert is open. */
export function useRaiseAlert(): () => void {
  const navigation = useNavigation();
  const { startAlert } = useOwnAlert();

  return () => {
    startAlert();
    navigation.navigate('AlertConfirm', { isPractice: false });
  };
}
