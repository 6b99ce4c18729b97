import {
  createArrival,
  createLiveArrival,
  createSchedule,
  createStop,
  NURSERY,
  P1,
  P2,
} from '../../../../dev/fakes/api/transitFactories';
import {
  getArrivalsForecast,
  getMinutesUntil,
  getSavedScheduleForecast,
  isLive,
} from '../arrivals';

const NOW_MS = Date.parse('2027-01-11T18:00:00+05:00');
const MINUTE_MS = 60_000;
const inMinutes = (minutes) => NOW_MS + minutes * MINUTE_MS;

function getForecast(arrivals, nowMs) {
  const result = { computedEpoch: NOW_MS / 1000, hasServiceToday: true, arrivals };
  return getArrivalsForecast(result, nowMs);
}

function createLiveBus({ etaMinutes, scheduledMinutes }) {
  const scheduledEpoch = inMinutes(scheduledMinutes) / 1000;
  return createLiveArrival(inMinutes(etaMinutes), NOW_MS, { scheduledEpoch });
}

test.each([
  [-20_000, 0],
  [59_999, 0],
  [60_000, 1],
  [60_001, 2],
  [360_000, 6],
])('%i ms ahead counts as %i minutes', (remainingMs, expectedMinutes) => {
  expect(getMinutesUntil(NOW_MS + remainingMs, NOW_MS)).toBe(expectedMinutes);
});

describe('arrivals from the server', () => {
  test('a prediction stays live for 2 minutes', () => {
    const [bus] = getForecast(
      [createLiveBus({ etaMinutes: 9, scheduledMinutes: 5 })],
      inMinutes(2),
    ).buses;

    expect([isLive(bus), bus.etaMs]).toEqual([true, inMinutes(9)]);
  });

  test('an older prediction gives way to the scheduled time, without a position', () => {
    const arrival = createLiveBus({ etaMinutes: 9, scheduledMinutes: 5 });

    const [bus] = getForecast([arrival], inMinutes(2) + 1).buses;

    expect(bus).toMatchObject({ etaMs: inMinutes(5), observedAtMs: null, position: null });
  });

  test('buses are reordered when they fall back to the schedule', () => {
    const lateBus = createLiveBus({ etaMinutes: 12, scheduledMinutes: 5 });

    const { buses } = getForecast([createArrival(inMinutes(8)), lateBus], inMinutes(3));

    expect(buses.map(({ etaMs }) => etaMs)).toEqual([inMinutes(5), inMinutes(8)]);
  });

  test('a late bus stays listed after its scheduled time', () => {
    const arrival = createLiveBus({ etaMinutes: 4, scheduledMinutes: -10 });

    expect(getForecast([arrival], NOW_MS).buses).toHaveLength(1);
  });

  test('an early bus that has left does not return at its scheduled time', () => {
    const arrival = createLiveBus({ etaMinutes: 1, scheduledMinutes: 6 });

    const { buses } = getForecast([arrival, createArrival(inMinutes(20))], inMinutes(3));

    expect(buses.map(({ etaMs }) => etaMs)).toEqual([inMinutes(20)]);
  });

  test('a bus at the stop stays listed until the next refresh', () => {
    const arrival = createLiveBus({ etaMinutes: 0, scheduledMinutes: 0 });

    expect(getForecast([arrival], NOW_MS + 15_000).buses).toHaveLength(1);
  });

  test('a scheduled bus leaves the list at its time', () => {
    expect(getForecast([createArrival(inMinutes(1))], inMinutes(1) + 1).buses).toEqual([]);
  });

  test('an old list that has run out does not claim that the last bus has left', () => {
    expect(getForecast([createArrival(inMinutes(5))], inMinutes(6))).toBeNull();
  });
});

describe('arrivals from saved schedules', () => {
  const schedule = createSchedule(P1.id, [NURSERY], NOW_MS);
  const getSchedule = (routeId) => (routeId === P1.id ? schedule : undefined);
  const getSavedForecast = (stop, nowMs) =>
    getSavedScheduleForecast(stop, [P1, P2], getSchedule, nowMs);

  test('they start at the next departure and are never live', () => {
    const [bus] = getSavedForecast(NURSERY, NOW_MS).buses;

    expect([bus.etaMs, isLive(bus)]).toEqual([inMinutes(5), false]);
  });

  test('there are none unless every route of the stop is saved', () => {
    expect(getSavedForecast(createStop({ routeIds: [P1.id, P2.id] }), NOW_MS)).toBeNull();
  });

  test("yesterday's schedule gives none", () => {
    expect(getSavedForecast(NURSERY, inMinutes(6 * 60))).toBeNull();
  });

  test('after the last departure the day has had service', () => {
    expect(getSavedForecast(NURSERY, inMinutes(5 * 60))).toEqual({
      buses: [],
      hasServiceToday: true,
    });
  });
});
