import type { QueryClient } from '@tanstack/react-query';

import { queryKeys } from '@/lib/queryKeys';
import type { OpenCheckIns, WatchedCheckIn } from '@/services/api/types';

export interface CheckInEvent extends Pick<WatchedCheckIn, 'riderId' | 'status'> {
  checkInId: string;
}

export interface EndedCheckIn extends WatchedCheckIn {
  /** On the server's clock. */
  endedAtMs: number;
}

/** The server lists only open trips, so the outcome of a watched one is kept from its last event. */
export function storeCheckInOutcome(
  queryClient: QueryClient,
  { checkInId, riderId, status }: CheckInEvent,
  nowMs: number,
): void {
  const checkIn = queryClient
    .getQueryData<OpenCheckIns>(queryKeys.openCheckIns)
    ?.watched.find(({ id }) => id === checkInId);
  const hasEnded = status === 'arrived' || status === 'cancelled';

  queryClient.setQueryData<EndedCheckIn[]>(queryKeys.endedCheckIns, (endedCheckIns = []) => [
    ...endedCheckIns.filter((ended) => ended.riderId !== riderId),
    ...(checkIn && hasEnded ? [{ ...checkIn, status, endedAtMs: nowMs }] : []),
  ]);
}
