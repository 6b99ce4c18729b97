import { getDistanceM, type Coordinates } from '@/lib/geo';
import type { AreaSearch } from '@/services/api/ratings';
import type { MapBounds } from '@/services/device/map/types';

import { getCenter } from './bounds';

const MAX_LEVEL = 8;
const STEPS_PER_DEGREE = 100;
// The server searches 1,800 m each way at level 0, and rounding moves the center by up to 560 m.
const MAX_CELL_VIEW_HEIGHT_M = 2_400;
// With more than 11 areas across, their labels touch on a narrow phone.
const MAX_CELL_VIEW_WIDTH_M = 1_650;

/** Rounds the point to about 1 km at level 0, so that a search does not reveal where she is. */
export function createPointSearch({ lat, lng }: Coordinates, level = 0): AreaSearch {
  const stepsPerDegree = STEPS_PER_DEGREE / 2 ** level;
  const roundDegrees = (degrees: number, limit: number): number =>
    Math.max(-limit, Math.min(limit, Math.round(degrees * stepsPerDegree) / stepsPerDegree));
  return { lat: roundDegrees(lat, 90), lng: roundDegrees(lng, 180), level };
}

/** Picks the smallest areas that stay legible and with which one search covers `viewport`. */
export function createViewportSearch(viewport: MapBounds): AreaSearch {
  const center = getCenter(viewport);
  const heightM = 2 * getDistanceM(center, { lat: viewport.north, lng: center.lng });
  const widthM = 2 * getDistanceM(center, { lat: center.lat, lng: viewport.east });
  const scale = Math.max(heightM / MAX_CELL_VIEW_HEIGHT_M, widthM / MAX_CELL_VIEW_WIDTH_M);
  const level = Math.ceil(Math.log2(scale));
  return createPointSearch(center, Math.max(0, Math.min(MAX_LEVEL, level)));
}
