import {
  formatShareState,
  formatViewers,
  getEndStat,
  getGpsSignal,
  getSharingStatus,
  isPointStale,
} from '@/features/sharing/sharingStatus';
import { getI18n } from '@/i18n/i18n';

const { t } = getI18n('en');
const NOW_MS = new Date(2027, 0, 11, 18, 40).getTime();
const HOUR_MS = 3_600_000;

function createShare(changes = {}) {
  return {
    viewerId: 'Amna',
    expiresAtMs: NOW_MS + HOUR_MS,
    isTripOnly: false,
    isWaiting: false,
    ...changes,
  };
}

it.each([
  [[false], 'live', false, 'live'],
  [[false], 'starting', false, 'starting'],
  [[false], 'stalled', false, 'stalled'],
  [[false], 'live', true, 'stalled'],
  [[true], 'live', false, 'waiting'],
  [[false, true], 'live', false, 'partlyWaiting'],
])(
  'rates shares with isWaiting %j, health %s and isOffline %s as %s',
  (flags, health, isOffline, expected) => {
    const shares = flags.map((isWaiting) => createShare({ isWaiting }));

    expect(getSharingStatus(shares, health, isOffline)).toBe(expected);
  },
);

it.each([
  [300_000, false],
  [300_001, true],
])('rates a point that is %i ms old as stale: %s', (ageMs, expected) => {
  const recordedAt = new Date(NOW_MS - ageMs).toISOString();

  expect(isPointStale({ recordedAt }, NOW_MS)).toBe(expected);
});

it.each([
  ['precise', 50, 0, 'good'],
  ['precise', 51, 0, 'weak'],
  ['precise', 10, 91_000, 'searching'],
  ['servicesOff', 10, 0, 'off'],
])('rates a %s fix within %i m and %i ms old as %s', (availability, accuracyM, ageMs, expected) => {
  const location = { accuracyM, recordedAtMs: NOW_MS - ageMs };

  expect(getGpsSignal(availability, location, NOW_MS)).toBe(expected);
});

it.each([
  [['Amna', 'Hira'], 'Amna and Hira'],
  [['Amna', 'Hira', 'Zoya'], '3 contacts'],
  [['Amna', 'Unknown'], '2 contacts'],
])('words the viewers %j as "%s"', (viewerIds, expected) => {
  const contacts = ['Amna', 'Hira', 'Zoya'].map((name) => ({ userId: name, name }));
  const shares = viewerIds.map((viewerId) => createShare({ viewerId }));

  expect(formatViewers(t, shares, contacts)).toBe(expected);
});

it.each([
  [[1, 1], { label: 'Ends', value: '7:40\u00A0pm' }],
  [[4, 1], { label: 'Last one ends', value: '10:40\u00A0pm' }],
  [[1, null], { label: 'Last one ends', value: 'When I stop' }],
])('shows the latest end of shares that last %j hours', (durationsH, expected) => {
  const shares = durationsH.map((hours) =>
    createShare({ expiresAtMs: hours && NOW_MS + hours * HOUR_MS }),
  );

  expect(getEndStat(t, shares)).toEqual(expected);
});

it.each([
  [{}, 'live', 'Until 7:40\u00A0pm'],
  [{ expiresAtMs: null }, 'live', 'Until I turn it off'],
  [{ isTripOnly: true }, 'live', 'Until my trip ends'],
  [{}, 'waiting', 'Not started yet'],
  [{}, 'stalled', "She can't see updates right now"],
])('words the share %j with status %s as "%s"', (changes, status, expected) => {
  expect(formatShareState(t, createShare(changes), status)).toBe(expected);
});
