import type { UseQueryResult } from '@tanstack/react-query';

import type { IncomingShare } from '@/services/api/types';

import { useAccountQuery } from './useAccountQuery';
import { useRuntime } from './useRuntime';
import { useServerNow } from './useServerNow';
import { useUnlinkedUserIds } from './useUnlinkedUserIds';

const EXPIRY_CHECK_INTERVAL_MS = 5_000;

/** The contacts who share with her now, each with her latest point. */
export function useIncomingShares(): UseQueryResult<IncomingShare[]> {
  const { queries } = useRuntime();
  const unlinkedUserIds = useUnlinkedUserIds();
  const nowMs = useServerNow(EXPIRY_CHECK_INTERVAL_MS);
  const { data: checkIns } = useAccountQuery(queries.openCheckIns);

  function isActive({ sharerId, expiresAt }: IncomingShare): boolean {
    if (unlinkedUserIds.includes(sharerId)) return false;
    const isWatchingTrip = checkIns?.watched.some(({ riderId }) => riderId === sharerId);
    return isWatchingTrip || expiresAt === null || Date.parse(expiresAt) > nowMs;
  }

  return useAccountQuery({
    ...queries.incomingShares,
    select: (shares: IncomingShare[]) => shares.filter(isActive),
  });
}
