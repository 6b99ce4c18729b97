import { useMemo } from 'react';

import { useIsHeightLimited } from '@/components/layout/useIsHeightLimited';
import type { StopForecast } from '@/features/buses/arrivals';
import { listNearbyStops } from '@/features/buses/nearbyStops';
import { useForecastReader } from '@/features/buses/useForecastReader';
import { useArrivals } from '@/hooks/useArrivals';
import type { CityNetwork } from '@/hooks/useCityNetwork';
import { useSchedulePrefetch } from '@/hooks/useSchedules';
import { useServerNow } from '@/hooks/useServerNow';
import type { Coordinates } from '@/lib/geo';
import type { Stop } from '@/services/api/transit';

const TICK_INTERVAL_MS = 5_000;
/** More schedules than this could push one that she opened out of the phone's storage. */
const MAX_PREFETCHED_ROUTE_COUNT = 3;

export interface HomeStops {
  /** For the map. */
  nearbyStops: Stop[];
  /** The nearest of them, for the panel. */
  rows: { stop: Stop; forecast: StopForecast | null }[];
  areArrivalsLoading: boolean;
  nowMs: number;
}

export function useHomeStops(
  network: CityNetwork | undefined,
  position: Coordinates | null,
): HomeStops {
  const cityId = network?.city.id ?? '';
  const nowMs = useServerNow(TICK_INTERVAL_MS);
  const rowCount = useIsHeightLimited() ? 1 : 2;
  const nearbyStops = useMemo(
    () => (network && position ? listNearbyStops(network.stops, position) : []),
    [network, position],
  );

  const listedStops = nearbyStops.slice(0, rowCount);
  const stopIds = listedStops.map(({ id }) => id);
  const query = useArrivals(cityId, stopIds);
  const getForecast = useForecastReader(cityId, network?.routes ?? [], query);

  const routeIds = nearbyStops[0]?.routeIds ?? [];
  useSchedulePrefetch(cityId, routeIds.length <= MAX_PREFETCHED_ROUTE_COUNT ? routeIds : []);

  return {
    nearbyStops,
    rows: listedStops.map((stop) => ({ stop, forecast: getForecast(stop, nowMs) })),
    areArrivalsLoading: query.isLoading,
    nowMs,
  };
}
