import { applyOpacity } from '@/theme/colors';

import type { MapMarker } from './types';

export const POLYLINE_WIDTH = 5;
export const POLYGON_STROKE_WIDTH = 2;
export const CIRCLE_STROKE_WIDTH = 1;

export const Z_INDEX_BY_MARKER_KIND: Record<MapMarker['kind'], number> = {
  stop: 1,
  label: 2,
  selectedStop: 3,
  rider: 4,
  bus: 5,
  contact: 6,
};

export function getCircleColors(color: string): { fillColor: string; strokeColor: string } {
  return { fillColor: applyOpacity(color, 0.14), strokeColor: applyOpacity(color, 0.45) };
}
