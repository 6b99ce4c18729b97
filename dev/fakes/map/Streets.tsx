import { G, Path } from 'react-native-svg';

import { colors } from '@/theme/colors';

import type { Camera, Size } from './camera';

const ROTATION_DEGREES = -14;
const BLOCK_SIZE_M = 90;
const MIN_BLOCK_SIZE_POINTS = 36;
const MAIN_ROAD_INTERVAL = 5;
const PARK_FREQUENCY = 0.045;

interface Street {
  index: number;
  /** Screen points from the map's center, along the rotated axis. */
  offset: number;
}

/** A repeatable value from 0 to 1, so that a place keeps its streets while the camera moves. */
function getNoise(first: number, second: number): number {
  return Math.abs(Math.sin(first * 12.9898 + second * 78.233) * 43_758.5453) % 1;
}

/** Lists the streets within `radius` of `center`. All three lengths are in screen points. */
function listStreets(center: number, radius: number, blockSize: number, seed: number): Street[] {
  const firstIndex = Math.floor((center - radius) / blockSize) - 1;
  const streetCount = Math.ceil((2 * radius) / blockSize) + 3;
  return Array.from({ length: streetCount }, (_, position) => {
    const index = firstIndex + position;
    return { index, offset: (index + 0.45 * getNoise(index, seed)) * blockSize - center };
  });
}

function getParkPath(columns: Street[], rows: Street[]): string {
  let path = '';
  for (const [columnPosition, column] of columns.entries()) {
    for (const [rowPosition, row] of rows.entries()) {
      const nextColumn = columns[columnPosition + 1];
      const nextRow = rows[rowPosition + 1];
      if (nextColumn && nextRow && getNoise(column.index, row.index) < PARK_FREQUENCY) {
        path += `M${column.offset} ${row.offset}H${nextColumn.offset}V${nextRow.offset}H${column.offset}Z`;
      }
    }
  }
  return path;
}

function getRoadPath(columns: Street[], rows: Street[], radius: number): string {
  return [
    ...columns.map(({ offset }) => `M${offset} ${-radius}V${radius}`),
    ...rows.map(({ offset }) => `M${-radius} ${offset}H${radius}`),
  ].join('');
}

function isMainRoad({ index }: Street): boolean {
  return index % MAIN_ROAD_INTERVAL === 0;
}

/** Draws a made-up street grid that is fixed to the ground and thins out when zoomed out. */
export function Streets({ camera: { origin, scale }, size }: { camera: Camera; size: Size }) {
  const zoomOutLevel = Math.ceil(Math.log2(MIN_BLOCK_SIZE_POINTS / (BLOCK_SIZE_M * scale)));
  const blockSize = BLOCK_SIZE_M * scale * 2 ** Math.max(0, zoomOutLevel);
  const radius = Math.hypot(size.width, size.height) / 2;
  const x = origin.x * scale + size.width / 2;
  const y = origin.y * scale + size.height / 2;
  const angle = (ROTATION_DEGREES * Math.PI) / 180;
  const columns = listStreets(x * Math.cos(angle) + y * Math.sin(angle), radius, blockSize, 1);
  const rows = listStreets(y * Math.cos(angle) - x * Math.sin(angle), radius, blockSize, 2);
  const roadWidth = Math.min(8, blockSize / 16);

  return (
    <G transform={`translate(${size.width / 2} ${size.height / 2}) rotate(${ROTATION_DEGREES})`}>
      <Path d={getParkPath(columns, rows)} fill={colors.map.park} />
      <Path
        d={getRoadPath(columns, rows, radius)}
        stroke={colors.map.road}
        strokeWidth={roadWidth}
      />
      <Path
        d={getRoadPath(columns.filter(isMainRoad), rows.filter(isMainRoad), radius)}
        stroke={colors.map.road}
        strokeWidth={roadWidth * 2.4}
      />
    </G>
  );
}
