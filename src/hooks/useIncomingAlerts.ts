import type { UseQueryResult } from '@tanstack/react-query';

import type { IncomingAlert } from '@/services/api/types';

import { useAccountQuery } from './useAccountQuery';
import { useRuntime } from './useRuntime';
import { useUnlinkedUserIds } from './useUnlinkedUserIds';

/** Her contacts' open alerts. */
export function useIncomingAlerts(): UseQueryResult<IncomingAlert[]> {
  const { queries } = useRuntime();
  const unlinkedUserIds = useUnlinkedUserIds();
  return useAccountQuery({
    ...queries.openAlerts,
    select: (alerts: IncomingAlert[]) =>
      alerts.filter(({ riderId }) => !unlinkedUserIds.includes(riderId)),
  });
}
