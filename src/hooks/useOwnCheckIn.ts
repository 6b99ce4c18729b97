import type { OwnCheckIn } from '@/services/api/types';

import { useAccountQuery } from './useAccountQuery';
import { useQueuedWrites } from './useQueuedWrites';
import { useRuntime } from './useRuntime';

export interface OwnCheckInState {
  /** As the server last confirmed it. Unlike in useOpenCheckIns, it stays while its end waits. */
  checkIn: OwnCheckIn;
  waitingAnswer: 'extension' | 'arrival' | 'cancellation' | null;
}

export function useOwnCheckIn(): OwnCheckInState | null {
  const checkIn = useAccountQuery(useRuntime().queries.openCheckIns).data?.own;
  const kinds = useQueuedWrites(
    'extendCheckIn',
    'arriveCheckIn',
    'cancelCheckIn',
    'stopAllShares',
  ).map(({ kind }) => kind);

  if (!checkIn) return null;
  if (kinds.includes('arriveCheckIn')) return { checkIn, waitingAnswer: 'arrival' };
  if (kinds.some((kind) => kind !== 'extendCheckIn')) {
    return { checkIn, waitingAnswer: 'cancellation' };
  }
  return { checkIn, waitingAnswer: kinds.length > 0 ? 'extension' : null };
}
