import { useCallback } from 'react';

import { refusalDismissed, type RefusedWrite } from '@/store/outboxSlice';

import { useAppSelector } from './useAppSelector';
import { useRuntime } from './useRuntime';

export function useRefusedWrites(): { refusedWrites: RefusedWrite[]; dismiss(id: string): void } {
  const { store } = useRuntime();
  const refusedWrites = useAppSelector((state) => state.outbox.refusedWrites);
  const dismiss = useCallback((id: string) => void store.dispatch(refusalDismissed(id)), [store]);
  return { refusedWrites, dismiss };
}
