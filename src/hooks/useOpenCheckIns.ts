import type { UseQueryResult } from '@tanstack/react-query';

import type { OpenCheckIns } from '@/services/api/types';

import { useAccountQuery } from './useAccountQuery';
import { useQueuedWrites } from './useQueuedWrites';
import { useRuntime } from './useRuntime';
import { useUnlinkedUserIds } from './useUnlinkedUserIds';

/** Her own trip check-in, null once she has ended it, and those that she watches. */
export function useOpenCheckIns(): UseQueryResult<OpenCheckIns> {
  const { queries } = useRuntime();
  const isEndWaiting =
    useQueuedWrites('arriveCheckIn', 'cancelCheckIn', 'stopAllShares').length > 0;
  const unlinkedUserIds = useUnlinkedUserIds();
  return useAccountQuery({
    ...queries.openCheckIns,
    select: ({ own, watched }: OpenCheckIns) => ({
      own: isEndWaiting ? null : own,
      watched: watched.filter(({ riderId }) => !unlinkedUserIds.includes(riderId)),
    }),
  });
}
