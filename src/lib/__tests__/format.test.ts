import { getI18n } from '@/i18n/i18n';
import { AppError } from '@/lib/errors';
import {
  formatAge,
  formatDate,
  formatDistance,
  formatInitial,
  formatList,
  formatTime,
} from '@/lib/format';
import { formatError } from '@/lib/formatError';

const { t } = getI18n('en');
const KARACHI_OFFSET_S = 5 * 3600;
const NOW_MS = Date.parse('2027-01-11T13:00:00Z');

describe('formatTime', () => {
  it.each([
    ['2027-01-11T13:05:00Z', KARACHI_OFFSET_S, '6:05\u00A0pm'],
    ['2027-01-11T19:00:00Z', KARACHI_OFFSET_S, '12:00\u00A0am'],
    ['2027-01-11T07:00:00Z', KARACHI_OFFSET_S, '12:00\u00A0pm'],
    ['2027-01-11T01:00:00Z', -3.5 * 3600, '9:30\u00A0pm'],
  ])('formats %s at offset %d as %s', (instant, utcOffsetS, expected) => {
    expect(formatTime(instant, utcOffsetS)).toBe(expected);
  });

  it("defaults to the phone's offset", () => {
    expect(formatTime(new Date(2027, 0, 11, 18, 42).getTime())).toBe('6:42\u00A0pm');
  });
});

it('formatDate takes the date at the offset', () => {
  expect(formatDate(t, '2026-12-31T20:00:00Z', KARACHI_OFFSET_S)).toBe('1\u00A0Jan');
});

it.each([
  [-30, 'just now'],
  [8, '8\u00A0s ago'],
  [60, '1\u00A0min ago'],
  [3599, '59\u00A0min ago'],
  [7200, '2\u00A0h ago'],
  [86_400, '1\u00A0day ago'],
])('formatAge formats an age of %d s as "%s"', (ageS, expected) => {
  expect(formatAge(t, NOW_MS - ageS * 1000, NOW_MS)).toBe(expected);
});

it.each([
  [12.4, '12\u00A0m'],
  [213, '210\u00A0m'],
  [996, '1\u00A0km'],
  [1440, '1.4\u00A0km'],
])('formatDistance formats %d m as "%s"', (distanceM, expected) => {
  expect(formatDistance(t, distanceM)).toBe(expected);
});

it.each([
  [[], ''],
  [['Amna'], 'Amna'],
  [['Amna', 'Hira', 'Sana'], 'Amna, Hira and Sana'],
])('formatList formats %j as "%s"', (items, expected) => {
  expect(formatList(t, items)).toBe(expected);
});

it.each([
  [' amna', 'A'],
  ['حرا', 'ح'],
  ['🌸 Sana', '🌸'],
])('formatInitial formats "%s" as "%s"', (name, expected) => {
  expect(formatInitial(name)).toBe(expected);
});

describe('formatError', () => {
  it.each([
    [20, 'Try again in 1\u00A0min.'],
    [5400, 'Try again in 2\u00A0hours.'],
  ])('words a retry delay of %d s', (retryAfterS, expected) => {
    expect(formatError(t, new AppError('rate_limited', { retryAfterS }))).toContain(expected);
  });

  it('hides the message of an unexpected error', () => {
    expect(formatError(t, new TypeError('x is undefined'))).toBe(
      'Something went wrong. Try again.',
    );
  });
});
