import type { ArrivalsQuery } from '@/hooks/useArrivals';
import { useSavedScheduleReader } from '@/hooks/useSchedules';
import type { Route, Stop } from '@/services/api/transit';

import {
  getArrivalsForecast,
  getSavedScheduleForecast,
  hasExpectedBus,
  type StopForecast,
} from './arrivals';

/** Returns a reader of a stop's next buses: from the server, else from the saved schedules. */
export function useForecastReader(
  cityId: string,
  routes: Route[],
  { arrivalsByStopId, isLoading }: ArrivalsQuery,
): (stop: Stop, nowMs: number) => StopForecast | null {
  const getSchedule = useSavedScheduleReader(cityId);
  return (stop, nowMs) => {
    const result = arrivalsByStopId?.get(stop.id);
    // A scheduled time that a live one replaces a moment later could send her off too late.
    const forecast =
      (result && getArrivalsForecast(result, nowMs)) ??
      (isLoading ? null : getSavedScheduleForecast(stop, routes, getSchedule, nowMs));
    // A late last bus is past its scheduled time, but "no more buses" would be wrong.
    return forecast?.buses.length === 0 && hasExpectedBus(result, nowMs) ? null : forecast;
  };
}
