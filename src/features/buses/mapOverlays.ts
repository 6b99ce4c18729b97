import type { Coordinates } from '@/lib/geo';
import type { TripDetail } from '@/services/api/transit';
import type { MapMarker, MapPolyline } from '@/services/device/map/types';
import { colors, foregroundColors } from '@/theme/colors';

export const MIN_MAP_SPAN_M = 900;
const MAX_PILL_NAME_LENGTH = 10;

export function createRouteLines(trip: TripDetail | undefined): MapPolyline[] {
  return trip ? [{ id: 'route', coordinates: trip.path, color: colors.brand[500] }] : [];
}

export function createStopMarker(
  stop: Coordinates & { id: string },
  { name, isSelected }: { name?: string; isSelected: boolean },
): MapMarker {
  return {
    id: getStopMarkerId(stop.id),
    kind: isSelected ? 'selectedStop' : 'stop',
    coordinates: { lat: stop.lat, lng: stop.lng },
    accessibilityLabel: name,
  };
}

/** The prefix keeps a feed's ids from colliding with those of the other markers. */
export function getStopMarkerId(stopId: string): string {
  return `stop-${stopId}`;
}

export function createBusMarker(position: Coordinates, text: string, label: string): MapMarker {
  return {
    id: 'bus',
    kind: 'bus',
    coordinates: position,
    text,
    textColor: foregroundColors.inverse,
    backgroundColor: colors.brand[500],
    accessibilityLabel: label,
  };
}

/** A long route name would make the bus's pill cover the map. */
export function shortenRouteName(name: string): string {
  return name.length > MAX_PILL_NAME_LENGTH ? `${name.slice(0, MAX_PILL_NAME_LENGTH - 1)}…` : name;
}
