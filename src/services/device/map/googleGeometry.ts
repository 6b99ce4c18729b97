import type { LatLng, Region } from 'react-native-maps';

import type { Coordinates } from '@/lib/geo';

import type { MapBounds } from './types';

export function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

export function toRegion({ south, west, north, east }: MapBounds): Region {
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

export function toBounds({
  latitude,
  longitude,
  latitudeDelta,
  longitudeDelta,
}: Region): MapBounds {
  return {
    south: latitude - latitudeDelta / 2,
    west: longitude - longitudeDelta / 2,
    north: latitude + latitudeDelta / 2,
    east: longitude + longitudeDelta / 2,
  };
}
