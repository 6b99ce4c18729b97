import type { QueryClient } from '@tanstack/react-query';

import { queryKeys } from '@/lib/queryKeys';
import type {
  IncomingAlert,
  IncomingShare,
  LocationPoint,
  OutgoingShare,
} from '@/services/api/types';

import { refreshQueries, updateQueryData } from './queryClient';

function updateIncomingAlerts(
  queryClient: QueryClient,
  update: (alert: IncomingAlert) => IncomingAlert | null,
): void {
  for (const [queryKey] of queryClient.getQueriesData({ queryKey: queryKeys.incomingAlerts })) {
    updateQueryData<IncomingAlert[] | IncomingAlert | null>(queryClient, queryKey, (data) =>
      Array.isArray(data) ? data.flatMap((alert) => update(alert) ?? []) : data && update(data),
    );
  }
}

export function storeIncomingAlert(queryClient: QueryClient, alert: IncomingAlert): void {
  updateQueryData(queryClient, queryKeys.incomingAlert(alert.id), () => alert);
  updateQueryData<IncomingAlert[]>(queryClient, queryKeys.openAlerts, (alerts = []) => {
    const otherAlerts = alerts.filter(({ id }) => id !== alert.id);
    return alert.status === 'resolved' ? otherAlerts : [alert, ...otherAlerts];
  });
}

/** Moves the user's incoming share and open alert to `point`, unless they have a newer one. */
export function storePoint(queryClient: QueryClient, userId: string, point: LocationPoint): void {
  const isNewerThan = (current: LocationPoint | null): boolean =>
    !current || Date.parse(point.recordedAt) > Date.parse(current.recordedAt);

  updateQueryData<IncomingShare[]>(queryClient, queryKeys.incomingShares, (shares) =>
    shares?.map((share) =>
      share.sharerId === userId && isNewerThan(share.point) ? { ...share, point } : share,
    ),
  );
  updateIncomingAlerts(queryClient, (alert) =>
    alert.riderId === userId && alert.status !== 'resolved' && isNewerThan(alert.location)
      ? { ...alert, location: point }
      : alert,
  );
}

export function dropIncomingShare(queryClient: QueryClient, sharerId: string): void {
  updateQueryData<IncomingShare[]>(queryClient, queryKeys.incomingShares, (shares) =>
    shares?.filter((share) => share.sharerId !== sharerId),
  );
}

/** Ends everything between her and a user whom she blocked or removed. */
export function dropUserLocations(queryClient: QueryClient, userId: string): void {
  dropIncomingShare(queryClient, userId);
  updateIncomingAlerts(queryClient, (alert) => (alert.riderId === userId ? null : alert));
  updateQueryData<OutgoingShare[]>(queryClient, queryKeys.outgoingShares, (shares) =>
    shares?.filter((share) => share.viewerId !== userId),
  );
  refreshQueries(queryClient, queryKeys.openCheckIns);
}
