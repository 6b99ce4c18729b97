import type { Arrival, Route as BusRoute, Stop } from '@/services/api/transit';

import { defineRoute, type Route } from './route';
import { createSchedule, createTripDetail, FTC, NURSERY, P1, P2, SADDAR } from './transitFactories';

interface TransitData {
  routes: BusRoute[];
  /** In the order of P1, the only route that runs. */
  stops: Stop[];
  /** By stop id. A stop without an entry has none. */
  arrivals: Record<string, Arrival[]>;
  hasServiceToday: boolean;
}

export function createTransitData(): TransitData {
  return { routes: [P1, P2], stops: [NURSERY, FTC, SADDAR], arrivals: {}, hasServiceToday: true };
}

export const transitRoutes: Route[] = [
  defineRoute('get', '/v1/cities/{cityId}/stops', ({ data: { transit } }) => ({
    routes: transit.routes,
    stops: transit.stops,
  })),
  defineRoute('get', '/v1/cities/{cityId}/schedule', ({ data, query, nowMs }) => {
    const routeId = String(query.routeId);
    const stops = data.transit.stops.filter(({ routeIds }) => routeIds.includes(routeId));
    return createSchedule(routeId, stops, nowMs);
  }),
  defineRoute('post', '/v1/arrivals/query', ({ data: { transit }, body, nowMs }) =>
    body.stopIds
      .filter((stopId) => transit.stops.some(({ id }) => id === stopId))
      .map((stopId) => ({
        cityId: body.cityId,
        stopId,
        computedEpoch: Math.floor(nowMs / 1000),
        hasServiceToday: transit.hasServiceToday,
        arrivals: transit.arrivals[stopId] ?? [],
      })),
  ),
  defineRoute('post', '/v1/trips/query', ({ data, body }) =>
    createTripDetail(data.transit.stops, body.tripStartEpoch),
  ),
];
