import { skipToken, useQuery, type QueryClient } from '@tanstack/react-query';

import type { AppError } from '@/lib/errors';
import { queryKeys } from '@/lib/queryKeys';
import { listArrivals, type StopArrivals } from '@/services/api/transit';

import { useArrivalsWatch } from './useArrivalsWatch';
import { useIsScreenVisible } from './useIsScreenVisible';
import { useIsSocketConnected } from './useIsSocketConnected';
import { useRuntime } from './useRuntime';

const POLL_INTERVAL_MS = 15_000;
/** A connected socket that delivers nothing must not leave her with aging times. */
const SOCKET_BACKUP_INTERVAL_MS = 60_000;

type ArrivalsByStopId = ReadonlyMap<string, StopArrivals>;

export interface ArrivalsQuery {
  /** The last result for each stop of the city, whichever screen fetched it. */
  arrivalsByStopId: ArrivalsByStopId | undefined;
  isLoading: boolean;
  error: AppError | null;
  refetch(): unknown;
}

/** A slow response never replaces a newer socket update. */
function storeArrivals(queryClient: QueryClient, result: StopArrivals): void {
  queryClient.setQueryData<ArrivalsByStopId>(queryKeys.arrivals(result.cityId), (previous) => {
    const storedEpoch = previous?.get(result.stopId)?.computedEpoch ?? 0;
    if (storedEpoch > result.computedEpoch) return previous;
    return new Map(previous).set(result.stopId, result);
  });
}

/** Fetches the arrivals at up to 10 stops every `intervalMs` while the screen is visible. */
export function useArrivals(
  cityId: string,
  stopIds: string[],
  intervalMs = POLL_INTERVAL_MS,
): ArrivalsQuery {
  const { api, queryClient } = useRuntime();
  const isVisible = useIsScreenVisible();

  const { isLoading, error, refetch } = useQuery({
    // Sorted, so that walking between two stops does not start a new request.
    queryKey: queryKeys.arrivals(cityId, 'request', ...[...stopIds].sort()),
    async queryFn({ signal }) {
      const results = await listArrivals(api, cityId, stopIds, signal);
      for (const result of results) storeArrivals(queryClient, result);
      return results;
    },
    enabled: isVisible && stopIds.length > 0,
    staleTime: 0,
    refetchInterval: intervalMs,
  });
  const { data: arrivalsByStopId } = useQuery<ArrivalsByStopId>({
    queryKey: queryKeys.arrivals(cityId),
    queryFn: skipToken,
  });

  return { arrivalsByStopId, isLoading, error, refetch };
}

/** The arrivals at one stop, from the socket, or by polling while the socket is down. */
export function useWatchedArrivals(cityId: string, stopId: string): ArrivalsQuery {
  const { queryClient } = useRuntime();
  useArrivalsWatch<StopArrivals>(cityId, stopId, useIsScreenVisible(), (result) =>
    storeArrivals(queryClient, result),
  );
  const intervalMs = useIsSocketConnected() ? SOCKET_BACKUP_INTERVAL_MS : POLL_INTERVAL_MS;
  return useArrivals(cityId, [stopId], intervalMs);
}
