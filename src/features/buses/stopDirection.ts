import type { Stop } from '@/services/api/transit';

const COMPASS_POINTS = ['north', 'east', 'south', 'west'] as const;

export interface StopDirection {
  /** Set when a stop of the same name has the same destination too, as on a loop. */
  heading: (typeof COMPASS_POINTS)[number] | null;
}

/** What tells `stop` from the others of its name. Null when the name is unique. */
export function getStopDirection(stop: Stop, stops: Stop[]): StopDirection | null {
  const sameNamedStops = stops.filter(({ id, name }) => name === stop.name && id !== stop.id);
  if (sameNamedStops.length === 0) return null;
  if (sameNamedStops.every(({ destination }) => destination !== stop.destination)) {
    return { heading: null };
  }
  const pointIndex = Math.round(stop.bearingDeg / 90) % COMPASS_POINTS.length;
  return { heading: COMPASS_POINTS[pointIndex] ?? null };
}
