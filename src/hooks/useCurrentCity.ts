import type { Coordinates } from '@/lib/geo';
import type { City } from '@/services/api/types';

import { useAppSelector } from './useAppSelector';
import { useCities } from './useCities';
import { useUser } from './useUser';

function isInCity({ bounds }: City, { lat, lng }: Coordinates): boolean {
  if (!bounds) return false;
  return (
    lat >= bounds.minLat && lat <= bounds.maxLat && lng >= bounds.minLng && lng <= bounds.maxLng
  );
}

/** The city of her last fix, else her home city, else the first one. It starts no GPS watcher. */
export function useCurrentCity(): City | undefined {
  const { data: cities = [] } = useCities();
  const { data: user } = useUser();
  const homeCity = cities.find((city) => city.id === user?.cityId);
  const candidates = homeCity ? [homeCity, ...cities] : cities;
  return useAppSelector(
    ({ device: { fix } }) => candidates.find((city) => fix && isInCity(city, fix)) ?? candidates[0],
  );
}
