import { createSchedule } from '../../../../dev/fakes/api/transitFactories';
import { findFocusIndex, getPreviewStartIndex, listDepartures } from '../departures';

const HOUR_S = 3_600;
const WHOLE_DAY = { startIndex: 0, count: 100 };
const toKarachiMs = (localTime) => Date.parse(`2027-01-${localTime}+05:00`);

const SCHEDULE = createSchedule('p1', [], toKarachiMs('11T12:00'));
const STOP = { departureOffsetsS: [7, 18, 19, 24.5].map((hour) => hour * HOUR_S) };

function listStates(localTime) {
  const departures = listDepartures(SCHEDULE, STOP, toKarachiMs(localTime), WHOLE_DAY);
  return departures.map(({ state }) => state);
}

test("times are the city's clock times, also past midnight", () => {
  const departures = listDepartures(SCHEDULE, STOP, toKarachiMs('11T12:00'), WHOLE_DAY);

  expect(departures.map(({ text }) => text)).toEqual([
    '7:00\u00A0am',
    '6:00\u00A0pm',
    '7:00\u00A0pm',
    '12:30\u00A0am',
  ]);
});

test('times follow a change of the clocks during the day', () => {
  const change = { epoch: SCHEDULE.dayStartEpoch + 2 * HOUR_S, utcOffsetS: 6 * HOUR_S };
  const stop = { departureOffsetsS: [1.5 * HOUR_S, 2 * HOUR_S] };

  const departures = listDepartures({ ...SCHEDULE, utcOffsetChange: change }, stop, 0, WHOLE_DAY);

  expect(departures.map(({ text }) => text)).toEqual(['1:30\u00A0am', '3:00\u00A0am']);
});

test('a departure is the next one up to its time', () => {
  expect(listStates('11T18:00:00')).toEqual(['past', 'next', 'later', 'later']);
});

test('a departure is past one second after its time', () => {
  expect(listStates('11T18:00:01')).toEqual(['past', 'past', 'next', 'later']);
});

test('an expired schedule marks no next departure', () => {
  expect(listStates('12T00:10')).toEqual(['past', 'past', 'past', 'later']);
});

test('an expired schedule opens at the current time of day', () => {
  expect(findFocusIndex(SCHEDULE, STOP, toKarachiMs('13T18:30'))).toBe(2);
});

test('after the last departure the last one is in focus', () => {
  const stop = { departureOffsetsS: [7 * HOUR_S, 8 * HOUR_S] };

  expect(findFocusIndex(SCHEDULE, stop, toKarachiMs('11T22:00'))).toBe(1);
});

test.each([
  { focusIndex: 0, total: 50, expectedIndex: 0 },
  { focusIndex: 20, total: 50, expectedIndex: 18 },
  { focusIndex: 49, total: 50, expectedIndex: 42 },
  { focusIndex: 4, total: 5, expectedIndex: 0 },
])(
  'a preview of 8 around $focusIndex of $total starts at $expectedIndex',
  ({ focusIndex, total, expectedIndex }) => {
    expect(getPreviewStartIndex(focusIndex, total, 8)).toBe(expectedIndex);
  },
);
