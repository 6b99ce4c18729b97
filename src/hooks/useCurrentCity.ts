import { findNearestCity } from '@/lib/findNearestCity';
import type { City } from '@/services/api/types';

import { useAppSelector } from './useAppSelector';
import { useCities } from './useCities';
import { useUser } from './useUser';

/** The city near her last fix, else her home city, else the first. It starts no GPS watcher. */
export function useCurrentCity(): City | undefined {
  const { data: cities = [] } = useCities();
  const { data: user } = useUser();
  const homeCity = cities.find((city) => city.id === user?.cityId);
  const candidates = homeCity ? [homeCity, ...cities] : cities;
  return useAppSelector(
    ({ device: { fix } }) => (fix && findNearestCity(candidates, fix)) ?? candidates[0],
  );
}
