import type { Coordinates } from '@/lib/geo';
import type { MapBounds } from '@/services/device/map/types';

import { containsPoint, getCenter } from './bounds';

/** Of the area's height. A larger offset would push the label over the area's edge. */
const OFFSET_RATIO = 0.3;

/** The center of an area, or in the area that she is in, the half that her dot is not in. */
export function getLabelPosition(
  bounds: MapBounds,
  riderPosition: Coordinates | null,
): Coordinates {
  const center = getCenter(bounds);
  if (!riderPosition || !containsPoint(bounds, riderPosition)) return center;

  const offsetDeg = (bounds.north - bounds.south) * OFFSET_RATIO;
  const isRiderNorth = riderPosition.lat > center.lat;
  return { lat: center.lat + (isRiderNorth ? -offsetDeg : offsetDeg), lng: center.lng };
}
