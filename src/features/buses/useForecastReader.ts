import type { ArrivalsQuery } from '@/hooks/useArrivals';
import { useSavedScheduleReader } from '@/hooks/useSchedules';
import type { Route, Stop } from '@/services/api/transit';

import { getArrivalsForecast, getSavedScheduleForecast, type StopForecast } from './arrivals';

/** Returns a reader of a stop's next buses: from the server, else from the saved schedules. */
export function useForecastReader(
  cityId: string,
  routes: Route[],
  { arrivalsByStopId, isLoading }: ArrivalsQuery,
): (stop: Stop, nowMs: number) => StopForecast | null {
  const getSchedule = useSavedScheduleReader(cityId);
  return (stop, nowMs) => {
    const result = arrivalsByStopId?.get(stop.id);
    const forecast = result && getArrivalsForecast(result, nowMs);
    if (forecast) return forecast;
    // A scheduled time that a live one replaces a moment later could send her off too late.
    return isLoading ? null : getSavedScheduleForecast(stop, routes, getSchedule, nowMs);
  };
}
