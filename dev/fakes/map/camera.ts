import type { Coordinates } from '@/lib/geo';
import { FIT_MARGIN, getVerticalFitMargin } from '@/services/device/map/fit';
import type { MapBounds, MapPadding } from '@/services/device/map/types';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Camera {
  /** The Web Mercator position of the map's top left corner. */
  origin: Point;
  /** Screen points per Web Mercator meter. */
  scale: number;
}

const EARTH_RADIUS_M = 6_378_137;
const RADIANS_PER_DEGREE = Math.PI / 180;
const MIN_SCALE = 0.0005;
const MAX_SCALE = 8;

function clampScale(scale: number): number {
  return Math.min(MAX_SCALE, Math.max(MIN_SCALE, scale));
}

/** Like screen coordinates, `y` grows southward. */
function toMercator({ lat, lng }: Coordinates): Point {
  return {
    x: EARTH_RADIUS_M * lng * RADIANS_PER_DEGREE,
    y: -EARTH_RADIUS_M * Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)),
  };
}

function fromMercator({ x, y }: Point): Coordinates {
  return {
    lat: Math.atan(Math.sinh(-y / EARTH_RADIUS_M)) / RADIANS_PER_DEGREE,
    lng: x / EARTH_RADIUS_M / RADIANS_PER_DEGREE,
  };
}

export function projectCoordinates({ origin, scale }: Camera, coordinates: Coordinates): Point {
  const { x, y } = toMercator(coordinates);
  return { x: (x - origin.x) * scale, y: (y - origin.y) * scale };
}

export function projectDistance({ scale }: Camera, distanceM: number, lat: number): number {
  return (distanceM * scale) / Math.cos(lat * RADIANS_PER_DEGREE);
}

export function getVisibleBounds({ origin, scale }: Camera, { width, height }: Size): MapBounds {
  const northWest = fromMercator(origin);
  const southEast = fromMercator({ x: origin.x + width / scale, y: origin.y + height / scale });
  return { north: northWest.lat, west: northWest.lng, south: southEast.lat, east: southEast.lng };
}

export function fitCamera(
  bounds: MapBounds,
  { width, height }: Size,
  { top = 0, bottom = 0 }: MapPadding,
): Camera {
  const northWest = toMercator({ lat: bounds.north, lng: bounds.west });
  const southEast = toMercator({ lat: bounds.south, lng: bounds.east });
  const visibleHeight = height - top - bottom;
  const scale = clampScale(
    Math.min(
      (width - 2 * FIT_MARGIN.horizontal) / (southEast.x - northWest.x),
      (visibleHeight - 2 * getVerticalFitMargin(visibleHeight)) / (southEast.y - northWest.y),
    ),
  );
  const origin = {
    x: (northWest.x + southEast.x) / 2 - width / 2 / scale,
    y: (northWest.y + southEast.y) / 2 - (top + visibleHeight / 2) / scale,
  };
  return { origin, scale };
}

export function panCamera({ origin, scale }: Camera, offset: Point): Camera {
  return { origin: { x: origin.x - offset.x / scale, y: origin.y - offset.y / scale }, scale };
}

/** Multiplies the scale by `factor` and keeps the screen point `focus` fixed. */
export function zoomCamera(camera: Camera, factor: number, focus: Point): Camera {
  const { origin } = panCamera(camera, { x: -focus.x, y: -focus.y });
  return panCamera({ origin, scale: clampScale(camera.scale * factor) }, focus);
}
