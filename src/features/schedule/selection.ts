import type {
  RouteSchedule,
  ScheduleDirection,
  ScheduleStop,
  StopList,
} from '@/services/api/transit';

/** A route of the stop, else of the city. One whose schedule is saved also opens offline. */
export function findInitialRouteId(
  { routes, stops }: StopList,
  stopId: string | undefined,
  getSavedSchedule: (routeId: string) => RouteSchedule | undefined,
): string {
  const routeIds = stops.find(({ id }) => id === stopId)?.routeIds ?? routes.map(({ id }) => id);
  return routeIds.find((routeId) => getSavedSchedule(routeId)) ?? routeIds[0] ?? '';
}

/** The direction that she picked, else that of the next bus at her stop, else the first. */
export function findDirection(
  { directions }: RouteSchedule,
  hints: { directionId?: string; stopId?: string; destination?: string },
): ScheduleDirection | undefined {
  const directionsAtStop = directions.filter(({ stops }) =>
    stops.some(({ stopId }) => stopId === hints.stopId),
  );
  return (
    directions.find(({ id }) => id === hints.directionId) ??
    directionsAtStop.find(({ destination }) => destination === hints.destination) ??
    directionsAtStop[0] ??
    directions[0]
  );
}

/** The stops in the order of the route, with the stop `stopId` moved to the front. */
export function listStopsFrom(
  { stops }: ScheduleDirection,
  stopId: string | undefined,
): ScheduleStop[] {
  return [
    ...stops.filter((stop) => stop.stopId === stopId),
    ...stops.filter((stop) => stop.stopId !== stopId),
  ];
}
