import { Circle, Polygon, Polyline } from 'react-native-svg';

import type { Coordinates } from '@/lib/geo';
import {
  CIRCLE_STROKE_WIDTH,
  getCircleColors,
  POLYGON_STROKE_WIDTH,
  POLYLINE_WIDTH,
} from '@/services/device/map/overlayStyle';
import type { MapViewProps } from '@/services/device/map/types';

import { projectCoordinates, projectDistance, type Camera } from './camera';

type ShapesProps = Pick<MapViewProps, 'polygons' | 'circles' | 'polylines'> & { camera: Camera };

export function Shapes({ camera, polygons = [], circles = [], polylines = [] }: ShapesProps) {
  function formatPoints(coordinates: Coordinates[]): string {
    return coordinates
      .map((vertex) => projectCoordinates(camera, vertex))
      .map(({ x, y }) => `${x},${y}`)
      .join(' ');
  }

  const outlinedLastPolygons = [
    ...polygons.filter(({ strokeColor }) => !strokeColor),
    ...polygons.filter(({ strokeColor }) => strokeColor),
  ];

  return (
    <>
      {outlinedLastPolygons.map(({ id, coordinates, fillColor, strokeColor }) => (
        <Polygon
          key={id}
          points={formatPoints(coordinates)}
          fill={fillColor}
          stroke={strokeColor}
          strokeWidth={POLYGON_STROKE_WIDTH}
          strokeLinejoin="round"
        />
      ))}
      {circles.map(({ id, center, radiusM, color }) => {
        const { x, y } = projectCoordinates(camera, center);
        const { fillColor, strokeColor } = getCircleColors(color);
        return (
          <Circle
            key={id}
            testID={`map-circle-${id}`}
            cx={x}
            cy={y}
            r={projectDistance(camera, radiusM, center.lat)}
            fill={fillColor}
            stroke={strokeColor}
            strokeWidth={CIRCLE_STROKE_WIDTH}
          />
        );
      })}
      {polylines.map(({ id, coordinates, color }) => (
        <Polyline
          key={id}
          testID={`map-polyline-${id}`}
          points={formatPoints(coordinates)}
          fill="none"
          stroke={color}
          strokeWidth={POLYLINE_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </>
  );
}
