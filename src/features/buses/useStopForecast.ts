import { useWatchedArrivals } from '@/hooks/useArrivals';
import type { CityNetwork } from '@/hooks/useCityNetwork';
import { AppError } from '@/lib/errors';
import type { Stop } from '@/services/api/transit';

import type { StopForecast } from './arrivals';
import { useForecastReader } from './useForecastReader';

export interface StopForecastQuery {
  data: StopForecast | undefined;
  error: AppError | null;
  refetch(): unknown;
}

/** One stop's next buses, kept current while the screen is visible. */
export function useStopForecast(
  { city, routes }: CityNetwork,
  stop: Stop,
  nowMs: number,
): StopForecastQuery {
  const query = useWatchedArrivals(city.id, stop.id);
  const getForecast = useForecastReader(city.id, routes, query);
  // The server leaves out a stop that a newer timetable no longer has.
  const isStopUnknown = !query.isLoading && !query.arrivalsByStopId?.has(stop.id);
  return {
    data: getForecast(stop, nowMs) ?? undefined,
    error: query.error ?? (isStopUnknown ? new AppError('not_found') : null),
    refetch: query.refetch,
  };
}
