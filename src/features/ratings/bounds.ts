import type { Coordinates } from '@/lib/geo';
import type { MapBounds } from '@/services/device/map/types';

export function getCenter({ south, west, north, east }: MapBounds): Coordinates {
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}

/** `insetRatio` moves each side inward by that share of the width or height. */
export function getCorners({ south, west, north, east }: MapBounds, insetRatio = 0): Coordinates[] {
  const latInset = (north - south) * insetRatio;
  const lngInset = (east - west) * insetRatio;
  return [
    { lat: south + latInset, lng: west + lngInset },
    { lat: north - latInset, lng: west + lngInset },
    { lat: north - latInset, lng: east - lngInset },
    { lat: south + latInset, lng: east - lngInset },
  ];
}

export function containsPoint(bounds: MapBounds, { lat, lng }: Coordinates): boolean {
  return lat >= bounds.south && lat < bounds.north && lng >= bounds.west && lng < bounds.east;
}

export function areOverlapping(first: MapBounds, second: MapBounds): boolean {
  return (
    first.south < second.north &&
    second.south < first.north &&
    first.west < second.east &&
    second.west < first.east
  );
}

export function findAreaAt<Area extends { bounds: MapBounds }>(
  areas: Area[],
  point: Coordinates | null,
): Area | undefined {
  return point ? areas.find((area) => containsPoint(area.bounds, point)) : undefined;
}
