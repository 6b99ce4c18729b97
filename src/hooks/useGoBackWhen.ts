import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Leaves the screen once `isDone`. If she opened Alert meanwhile, it waits until she is back. */
export function useGoBackWhen(isDone: boolean): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isDone && isFocused) {
      navigation.goBack();
    }
  }, [isDone, isFocused, navigation]);
}
