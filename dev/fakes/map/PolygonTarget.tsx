import { Pressable } from 'react-native';

import type { MapPolygon } from '@/services/device/map/types';

import { projectCoordinates, type Camera } from './camera';

interface PolygonTargetProps {
  camera: Camera;
  polygon: MapPolygon;
  onPress?: (id: string) => void;
}

/** The pressable area of a polygon: its bounding box, which is exact for a grid cell. */
export function PolygonTarget({ camera, polygon, onPress }: PolygonTargetProps) {
  const points = polygon.coordinates.map((vertex) => projectCoordinates(camera, vertex));
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  const left = Math.min(...xValues);
  const top = Math.min(...yValues);
  const width = Math.max(...xValues) - left;
  const height = Math.max(...yValues) - top;

  return (
    <Pressable
      testID={`map-polygon-${polygon.id}`}
      tabIndex={-1}
      style={{ position: 'absolute', left, top, width, height }}
      onPress={() => onPress?.(polygon.id)}
    />
  );
}
