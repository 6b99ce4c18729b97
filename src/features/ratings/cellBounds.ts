import type { Coordinates } from '@/lib/geo';
import type { MapBounds } from '@/services/device/map/types';

const ROW_HEIGHT_DEG = 150 / 111_195;
const ROWS_PER_BAND = 256;

/**
 * The cell at a point, as in the server's ratings/grid.py. The phone draws it without sending her
 * position, also offline; the server alone decides which cell a rating belongs to.
 */
export function getCellBounds({ lat, lng }: Coordinates): MapBounds {
  const rowIndex = Math.floor((lat + 90) / ROW_HEIGHT_DEG);
  const bandMiddleLat =
    (Math.floor(rowIndex / ROWS_PER_BAND) + 0.5) * ROWS_PER_BAND * ROW_HEIGHT_DEG - 90;
  const widthDeg = ROW_HEIGHT_DEG / Math.abs(Math.cos((bandMiddleLat * Math.PI) / 180));
  const south = rowIndex * ROW_HEIGHT_DEG - 90;
  const west = Math.floor(lng / widthDeg) * widthDeg;
  return { south, west, north: south + ROW_HEIGHT_DEG, east: west + widthDeg };
}
