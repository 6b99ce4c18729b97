import type { Coordinates } from '@/lib/geo';

import type { MapBounds } from './types';

const METERS_PER_DEGREE = 111_320;
const DEFAULT_MIN_SPAN_M = 400;

/** Points between the fitted bounds and the edge of the padded map, so that markers show whole. */
export const FIT_MARGIN = { horizontal: 68, vertical: 28 };

/** The vertical margin, reduced on a short map to leave the bounds a third of `visibleHeight`. */
export function getVerticalFitMargin(visibleHeight: number): number {
  return Math.min(FIT_MARGIN.vertical, Math.floor(visibleHeight / 3));
}

function getRange(values: number[], minSpan: number): [number, number] {
  const min = Math.min(...values);
  const max = Math.max(...values);
  const extension = Math.max(0, minSpan - (max - min)) / 2;
  return [min - extension, max + extension];
}

/** Returns the bounds of `coordinates`, at least `minSpanM` on a side, or null if there are none. */
export function getFitBounds(
  coordinates: Coordinates[],
  minSpanM = DEFAULT_MIN_SPAN_M,
): MapBounds | null {
  if (coordinates.length === 0) return null;

  const minLatSpan = minSpanM / METERS_PER_DEGREE;
  const [south, north] = getRange(
    coordinates.map(({ lat }) => lat),
    minLatSpan,
  );
  const [west, east] = getRange(
    coordinates.map(({ lng }) => lng),
    minLatSpan / Math.cos((north * Math.PI) / 180),
  );
  return { south, west, north, east };
}
