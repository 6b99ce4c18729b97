import { queryOptions, useQueries, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Runtime } from '@/app/runtime';
import { isScheduleExpired } from '@/lib/isScheduleExpired';
import { queryKeys } from '@/lib/queryKeys';
import type { Revalidated } from '@/services/api/client';
import { getRouteSchedule, type RouteSchedule } from '@/services/api/transit';

import { useRuntime } from './useRuntime';

const STALE_TIME_MS = 60 * 60_000;
const EXPIRED_RETRY_INTERVAL_MS = 15_000;

export type SavedSchedule = Revalidated<RouteSchedule>;

function createScheduleOptions(runtime: Runtime, cityId: string, routeId: string) {
  const { api, clock, queryClient } = runtime;
  const queryKey = queryKeys.schedule(cityId, routeId);
  const isExpired = (saved: SavedSchedule | undefined): boolean =>
    saved !== undefined && isScheduleExpired(saved.data, clock.getServerNow());

  return queryOptions({
    queryKey,
    queryFn: ({ signal }) =>
      getRouteSchedule(api, { cityId, routeId }, queryClient.getQueryData(queryKey), signal),
    staleTime: ({ state }) => (isExpired(state.data) ? 0 : STALE_TIME_MS),
    refetchInterval: ({ state }) => isExpired(state.data) && EXPIRED_RETRY_INTERVAL_MS,
  });
}

/** Today's departures of a route. Offline, the saved copy may be that of an earlier day. */
export function useRouteSchedule(cityId: string, routeId: string): UseQueryResult<SavedSchedule> {
  return useQuery(createScheduleOptions(useRuntime(), cityId, routeId));
}

/** Downloads the schedules of `routeIds` ahead of time, so that they are there offline. */
export function useSchedulePrefetch(cityId: string, routeIds: string[]): void {
  const runtime = useRuntime();
  useQueries({ queries: routeIds.map((id) => createScheduleOptions(runtime, cityId, id)) });
}

/** Returns a reader of the schedules on the phone. It fetches nothing and causes no render. */
export function useSavedScheduleReader(
  cityId: string,
): (routeId: string) => RouteSchedule | undefined {
  const { queryClient } = useRuntime();
  return (routeId) =>
    queryClient.getQueryData<SavedSchedule>(queryKeys.schedule(cityId, routeId))?.data;
}
