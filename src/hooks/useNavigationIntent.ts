import { useCallback } from 'react';

import { navigationHandled, type NavigationIntent } from '@/store/navigationSlice';

import { useAppSelector } from './useAppSelector';
import { useRuntime } from './useRuntime';

export function useNavigationIntent(): { intent: NavigationIntent | null; clearIntent(): void } {
  const { store } = useRuntime();
  const intent = useAppSelector((state) => state.navigation.intent);
  const clearIntent = useCallback(() => void store.dispatch(navigationHandled()), [store]);
  return { intent, clearIntent };
}
