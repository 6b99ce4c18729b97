import type { Coordinates } from '@/lib/geo';
import { isScheduleExpired } from '@/lib/isScheduleExpired';
import type { Arrival, Route, RouteSchedule, Stop, StopArrivals } from '@/services/api/transit';

const MAX_DATA_AGE_MS = 120_000;
/** Covers the time between two refreshes, so that a bus at the stop stays "Due" until it leaves. */
const DUE_GRACE_MS = 30_000;
const MINUTE_MS = 60_000;
const MAX_SAVED_ARRIVAL_COUNT = 10;

/** An arrival as it stands at one moment. Times are on the server's clock. */
export interface UpcomingBus extends Pick<
  Arrival,
  'routeId' | 'routeShortName' | 'destination' | 'destinationTranslations'
> {
  key: string;
  etaMs: number;
  /** The time of the realtime data behind `etaMs`. Null when `etaMs` is the scheduled time. */
  observedAtMs: number | null;
  position: Coordinates | null;
  /** Null when it comes from a saved schedule, which names no trips. */
  run: Pick<Arrival, 'tripId' | 'tripStartEpoch' | 'stopSequence'> | null;
}

export interface StopForecast {
  /** In order of arrival. */
  buses: UpcomingBus[];
  /** Tells why `buses` is empty: the last one has left, or none runs today. */
  hasServiceToday: boolean;
}

export function isLive(bus: UpcomingBus): boolean {
  return bus.observedAtMs !== null;
}

/** Whole minutes, rounded up. Zero stands for "Due", which is anything under one minute. */
export function getMinutesUntil(etaMs: number, nowMs: number): number {
  const remainingMs = etaMs - nowMs;
  return remainingMs < MINUTE_MS ? 0 : Math.ceil(remainingMs / MINUTE_MS);
}

function isFresh(epoch: number, nowMs: number): boolean {
  return nowMs - epoch * 1000 <= MAX_DATA_AGE_MS;
}

function sortByEta(buses: UpcomingBus[]): UpcomingBus[] {
  return buses.sort((first, second) => first.etaMs - second.etaMs);
}

function isStillExpected({ etaEpoch }: Arrival, nowMs: number): boolean {
  return etaEpoch * 1000 + DUE_GRACE_MS >= nowMs;
}

/** Returns null for a bus that has left, by its last prediction or by the time that it shows. */
function toUpcomingBus(arrival: Arrival, nowMs: number): UpcomingBus | null {
  const { tripId, tripStartEpoch, stopSequence, observedEpoch, vehiclePosition } = arrival;
  const hasFreshData = observedEpoch !== null && isFresh(observedEpoch, nowMs);
  const predictedMs = arrival.etaEpoch * 1000;
  const scheduledMs = arrival.scheduledEpoch * 1000;
  if (!isStillExpected(arrival, nowMs) || (!hasFreshData && scheduledMs < nowMs)) return null;

  return {
    key: `${tripId}/${tripStartEpoch}/${stopSequence}`,
    routeId: arrival.routeId,
    routeShortName: arrival.routeShortName,
    destination: arrival.destination,
    destinationTranslations: arrival.destinationTranslations,
    etaMs: hasFreshData ? predictedMs : scheduledMs,
    observedAtMs: hasFreshData ? observedEpoch * 1000 : null,
    position:
      vehiclePosition && isFresh(vehiclePosition.observedEpoch, nowMs) ? vehiclePosition : null,
    run: { tripId, tripStartEpoch, stopSequence },
  };
}

/** Returns null when `result` is too old to say whether another bus comes. */
export function getArrivalsForecast(result: StopArrivals, nowMs: number): StopForecast | null {
  const buses = sortByEta(result.arrivals.flatMap((item) => toUpcomingBus(item, nowMs) ?? []));
  if (buses.length === 0 && !isFresh(result.computedEpoch, nowMs)) return null;
  return { buses, hasServiceToday: result.hasServiceToday };
}

/** Whether a bus was last predicted for later than now, even if it has no time left to show. */
export function hasExpectedBus(result: StopArrivals | undefined, nowMs: number): boolean {
  return result?.arrivals.some((arrival) => isStillExpected(arrival, nowMs)) ?? false;
}

/** Returns null unless today's schedule is saved for every route, since any may come first. */
export function getSavedScheduleForecast(
  stop: Stop,
  routes: Route[],
  getSchedule: (routeId: string) => RouteSchedule | undefined,
  nowMs: number,
): StopForecast | null {
  const buses: UpcomingBus[] = [];
  let hasServiceToday = false;

  for (const route of routes.filter(({ id }) => stop.routeIds.includes(id))) {
    const schedule = getSchedule(route.id);
    if (!schedule || isScheduleExpired(schedule, nowMs)) return null;

    for (const { id, destination, destinationTranslations, stops } of schedule.directions) {
      const offsetsS = stops.find(({ stopId }) => stopId === stop.id)?.departureOffsetsS ?? [];
      hasServiceToday ||= offsetsS.length > 0;
      const departuresMs = offsetsS
        .map((offsetS) => (schedule.dayStartEpoch + offsetS) * 1000)
        .filter((departureMs) => departureMs >= nowMs);
      for (const etaMs of departuresMs.slice(0, MAX_SAVED_ARRIVAL_COUNT)) {
        buses.push({
          key: `${route.id}/${id}/${etaMs}`,
          routeId: route.id,
          routeShortName: route.shortName,
          destination,
          destinationTranslations,
          etaMs,
          observedAtMs: null,
          position: null,
          run: null,
        });
      }
    }
  }
  return { buses: sortByEta(buses).slice(0, MAX_SAVED_ARRIVAL_COUNT), hasServiceToday };
}
