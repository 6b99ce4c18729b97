import type {
  Arrival,
  Route,
  RouteSchedule,
  Stop,
  TripDetail,
  TripStop,
} from '@/services/api/transit';

import { KARACHI } from './factories';

const SECONDS_PER_DAY = 86_400;
const HEADWAY_S = 1_200;
const FIRST_DEPARTURE_S = 6 * 3_600;
const DEPARTURE_COUNT = 48;
const STOP_INTERVAL_S = 300;

export const P1: Route = { id: 'p1', shortName: 'P1', longName: 'Malir to Tower', color: null };
export const P2: Route = { ...P1, id: 'p2', shortName: 'P2', longName: 'Korangi to Tower' };

export function createStop(overrides: Partial<Stop> = {}): Stop {
  return {
    id: 'nursery',
    name: 'Nursery',
    nameTranslations: {},
    lat: 24.8626,
    lng: 67.0636,
    routeIds: [P1.id],
    destination: 'Tower',
    destinationTranslations: {},
    bearingDeg: 270,
    ...overrides,
  };
}

/** 210 m from the fake phone's default position. */
export const NURSERY = createStop({ nameTranslations: { ur: 'نرسری' } });
export const FTC = createStop({ id: 'ftc', name: 'FTC', lat: 24.8586, lng: 67.0526 });
export const SADDAR = createStop({ id: 'saddar', name: 'Saddar', lat: 24.8556, lng: 67.0246 });

/** A scheduled P1 bus. */
export function createArrival(etaMs: number, overrides: Partial<Arrival> = {}): Arrival {
  const etaEpoch = Math.floor(etaMs / 1000);
  return {
    tripId: `trip-${etaEpoch}`,
    tripStartEpoch: etaEpoch,
    stopSequence: 1,
    routeId: P1.id,
    routeShortName: P1.shortName,
    destination: 'Tower',
    destinationTranslations: {},
    etaEpoch,
    scheduledEpoch: etaEpoch,
    source: 'scheduled',
    observedEpoch: null,
    vehicleId: null,
    vehiclePosition: null,
    ...overrides,
  };
}

export function createLiveArrival(
  etaMs: number,
  observedAtMs: number,
  overrides: Partial<Arrival> = {},
): Arrival {
  const observedEpoch = Math.floor(observedAtMs / 1000);
  return createArrival(etaMs, {
    source: 'realtime',
    observedEpoch,
    vehicleId: 'bus-7',
    vehiclePosition: { lat: 24.868, lng: 67.08, observedEpoch },
    ...overrides,
  });
}

/** A P1 run that reaches the first of `stops` at `startEpoch`, and one more every 5 minutes. */
export function createTripDetail(stops: Stop[], startEpoch: number): TripDetail {
  const toTripStop = ({ id, name, nameTranslations, lat, lng }: Stop, index: number): TripStop => ({
    stopSequence: index + 1,
    stopId: id,
    name,
    nameTranslations,
    lat,
    lng,
    scheduledEpoch: startEpoch + index * STOP_INTERVAL_S,
    expectedEpoch: startEpoch + index * STOP_INTERVAL_S,
    isRealtime: false,
    isServed: true,
  });
  return {
    routeId: P1.id,
    routeShortName: P1.shortName,
    destination: 'Tower',
    destinationTranslations: {},
    vehicleLabel: null,
    vehiclePosition: null,
    stops: stops.map(toTripStop),
    path: stops.map(({ lat, lng }) => ({ lat, lng })),
  };
}

/** Karachi's day at `nowMs`: every 20 minutes from 6:00 am, to Tower and back to Malir. */
export function createSchedule(routeId: string, stops: Stop[], nowMs: number): RouteSchedule {
  const { utcOffsetS } = KARACHI;
  const dayIndex = Math.floor((nowMs / 1000 + utcOffsetS) / SECONDS_PER_DAY);
  const dayStartEpoch = dayIndex * SECONDS_PER_DAY - utcOffsetS;
  const scheduleStops = stops.map(({ id, name, nameTranslations }, stopIndex) => ({
    stopId: id,
    name,
    nameTranslations,
    departureOffsetsS: Array.from(
      { length: DEPARTURE_COUNT },
      (_, index) => FIRST_DEPARTURE_S + index * HEADWAY_S + (stopIndex + 1) * STOP_INTERVAL_S,
    ),
  }));
  const returnStops = scheduleStops.map((stop) => ({ ...stop, stopId: `${stop.stopId}-return` }));
  const directions = [
    { id: '0', destination: 'Tower', destinationTranslations: {}, stops: scheduleStops },
    { id: '1', destination: 'Malir', destinationTranslations: {}, stops: returnStops.reverse() },
  ];
  return {
    routeId,
    serviceDate: new Date(dayIndex * SECONDS_PER_DAY * 1000).toISOString().slice(0, 10),
    dayStartEpoch,
    dayEndEpoch: dayStartEpoch + SECONDS_PER_DAY,
    utcOffsetS,
    utcOffsetChange: null,
    directions: stops.length > 0 ? directions : [],
  };
}
