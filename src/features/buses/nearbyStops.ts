import { getDistanceM, type Coordinates } from '@/lib/geo';
import type { Stop } from '@/services/api/transit';

const NEARBY_RADIUS_M = 2_000;
const NEARBY_STOP_COUNT = 10;
const WALKING_SPEED_M_PER_MINUTE = 80;

/** The nearest 10 stops within `radiusM`, nearest first. */
export function listNearbyStops(
  stops: Stop[],
  position: Coordinates,
  radiusM = NEARBY_RADIUS_M,
): Stop[] {
  return stops
    .map((stop) => ({ stop, distanceM: getDistanceM(position, stop) }))
    .filter(({ distanceM }) => distanceM <= radiusM)
    .sort((first, second) => first.distanceM - second.distanceM)
    .slice(0, NEARBY_STOP_COUNT)
    .map(({ stop }) => stop);
}

export function getWalkingMinutes(distanceM: number): number {
  return Math.max(1, Math.ceil(distanceM / WALKING_SPEED_M_PER_MINUTE));
}
