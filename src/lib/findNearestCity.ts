import { getDistanceM, type Coordinates } from '@/lib/geo';
import type { City } from '@/services/api/types';

/** The server's limit for the distance to a city's nearest stop. */
const MAX_CITY_DISTANCE_M = 20_000;

/** The distance to the bounding box of the city's stops, which is zero inside it. */
function getCityDistanceM({ bounds }: City, position: Coordinates): number {
  if (!bounds) return Infinity;
  return getDistanceM(position, {
    lat: Math.min(Math.max(position.lat, bounds.minLat), bounds.maxLat),
    lng: Math.min(Math.max(position.lng, bounds.minLng), bounds.maxLng),
  });
}

/** The nearest city within 20 km. Of equally near cities, the earlier one in `cities` wins. */
export function findNearestCity(cities: City[], position: Coordinates): City | undefined {
  const distancesM = cities.map((city) => getCityDistanceM(city, position));
  const minDistanceM = Math.min(...distancesM);
  return minDistanceM <= MAX_CITY_DISTANCE_M ? cities[distancesM.indexOf(minDistanceM)] : undefined;
}
