import { formatCityTime } from '../cityTime';

const WINTER_OFFSET_S = -5 * 3_600;
const SUMMER_OFFSET_S = -4 * 3_600;
/** New York's clocks go from 2:00 am to 3:00 am. */
const CHANGE = {
  epoch: Date.parse('2027-03-14T07:00:00Z') / 1000,
  previousUtcOffsetS: WINTER_OFFSET_S,
  utcOffsetS: SUMMER_OFFSET_S,
};

describe.each([
  ['before', WINTER_OFFSET_S],
  ['after', SUMMER_OFFSET_S],
])('a city fetched %s its clocks change', (_, utcOffsetS) => {
  test.each([
    ['2027-03-14T06:59:59Z', '1:59\u00A0am'],
    ['2027-03-14T07:00:00Z', '3:00\u00A0am'],
  ])('formats %s as %s', (instant, expected) => {
    expect(formatCityTime(instant, { utcOffsetS, utcOffsetChange: CHANGE })).toBe(expected);
  });
});

test.each([null, undefined])('a change of %s leaves the current offset', (utcOffsetChange) => {
  const city = { utcOffsetS: WINTER_OFFSET_S, utcOffsetChange };

  expect(formatCityTime('2027-03-14T07:00:00Z', city)).toBe('2:00\u00A0am');
});

test("without a city it uses the phone's clock", () => {
  expect(formatCityTime(new Date(2027, 0, 11, 18, 42).getTime(), undefined)).toBe('6:42\u00A0pm');
});
