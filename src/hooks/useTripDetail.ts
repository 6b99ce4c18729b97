import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { queryKeys } from '@/lib/queryKeys';
import { getTripDetail, type TripDetail, type TripQuery } from '@/services/api/transit';

import { useRuntime } from './useRuntime';

const REFRESH_INTERVAL_MS = 30_000;

/** The path and stops of one run. Its times are kept current only with `isRefreshed`. */
export function useTripDetail(
  cityId: string,
  run: Omit<TripQuery, 'cityId'> | null | undefined,
  { isRefreshed = false } = {},
): UseQueryResult<TripDetail> {
  const { api } = useRuntime();
  const query = run && { cityId, tripId: run.tripId, tripStartEpoch: run.tripStartEpoch };
  return useQuery({
    queryKey: queryKeys.trip(cityId, run?.tripId ?? null, run?.tripStartEpoch ?? null),
    queryFn: query ? ({ signal }) => getTripDetail(api, query, signal) : skipToken,
    staleTime: isRefreshed ? 0 : Infinity,
    refetchInterval: isRefreshed && REFRESH_INTERVAL_MS,
  });
}
