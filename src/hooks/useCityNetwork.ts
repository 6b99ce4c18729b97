import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { AppError } from '@/lib/errors';
import { queryKeys } from '@/lib/queryKeys';
import { getStopList, type StopList } from '@/services/api/transit';
import type { City } from '@/services/api/types';

import { useCities } from './useCities';
import { useCurrentCity } from './useCurrentCity';
import { useRuntime } from './useRuntime';

const STALE_TIME_MS = 10 * 60_000;

export interface CityNetwork extends StopList {
  city: City;
}

export interface CityNetworkQuery {
  data: CityNetwork | undefined;
  error: AppError | null;
  refetch(): unknown;
}

/** The stops and routes of `cityId`, by default her current city. They are saved on the phone. */
export function useCityNetwork(cityId?: string): CityNetworkQuery {
  const { api, queryClient } = useRuntime();
  const citiesQuery = useCities();
  const currentCity = useCurrentCity();
  const city = cityId ? citiesQuery.data?.find(({ id }) => id === cityId) : currentCity;
  const queryKey = queryKeys.stops(city?.id ?? '');
  const stopsQuery = useQuery({
    queryKey,
    queryFn: city
      ? ({ signal }) => getStopList(api, city.id, queryClient.getQueryData(queryKey), signal)
      : skipToken,
    staleTime: STALE_TIME_MS,
  });

  const stopList = stopsQuery.data?.data;
  const data = useMemo(() => city && stopList && { city, ...stopList }, [city, stopList]);
  const { error, refetch } = city ? stopsQuery : citiesQuery;
  return { data, error, refetch };
}
