import type { ApiClient, Revalidated } from './client';
import type { components } from './schema';

type Schemas = components['schemas'];

export type Route = Schemas['RouteRead'];
export type Stop = Schemas['StopRead'];
export type StopList = Schemas['StopList'];
export type Arrival = Schemas['Arrival'];
export type StopArrivals = Schemas['StopArrivals'];
export type TripQuery = Schemas['TripQuery'];
export type TripDetail = Schemas['TripDetail'];
export type TripStop = Schemas['TripStop'];
export type RouteSchedule = Schemas['RouteSchedule'];
export type ScheduleDirection = Schemas['ScheduleDirection'];
export type ScheduleStop = Schemas['ScheduleStop'];

/** The next 3 are shown. The others take their place while the phone is offline. */
const ARRIVAL_COUNT = 10;

export function getStopList(
  api: ApiClient,
  cityId: string,
  previous: Revalidated<StopList> | undefined,
  signal: AbortSignal,
): Promise<Revalidated<StopList>> {
  return api.revalidate('/v1/cities/{cityId}/stops', { path: { cityId }, signal }, previous);
}

export function getRouteSchedule(
  api: ApiClient,
  { cityId, routeId }: { cityId: string; routeId: string },
  previous: Revalidated<RouteSchedule> | undefined,
  signal: AbortSignal,
): Promise<Revalidated<RouteSchedule>> {
  const request = { path: { cityId }, query: { routeId }, signal };
  return api.revalidate('/v1/cities/{cityId}/schedule', request, previous);
}

export function listArrivals(
  api: ApiClient,
  cityId: string,
  stopIds: string[],
  signal: AbortSignal,
): Promise<StopArrivals[]> {
  const body = { cityId, stopIds, limit: ARRIVAL_COUNT };
  return api.request('post', '/v1/arrivals/query', { body, signal });
}

export function getTripDetail(
  api: ApiClient,
  body: TripQuery,
  signal: AbortSignal,
): Promise<TripDetail> {
  return api.request('post', '/v1/trips/query', { body, signal });
}
