import type { UseQueryResult } from '@tanstack/react-query';

import type { IncomingAlert } from '@/services/api/types';

import { useAccountQuery } from './useAccountQuery';
import { useIncomingAlerts } from './useIncomingAlerts';
import { useRuntime } from './useRuntime';
import { useUnlinkedUserIds } from './useUnlinkedUserIds';

/** One alert, open or resolved. Its data is null when she may not see it. */
export function useIncomingAlert(alertId: string): UseQueryResult<IncomingAlert | null> {
  const { queries } = useRuntime();
  const { data: openAlerts } = useIncomingAlerts();
  const unlinkedUserIds = useUnlinkedUserIds();
  return useAccountQuery({
    ...queries.incomingAlert(alertId),
    initialData: openAlerts?.find(({ id }) => id === alertId),
    select: (alert: IncomingAlert | null) =>
      alert && unlinkedUserIds.includes(alert.riderId) ? null : alert,
  });
}
