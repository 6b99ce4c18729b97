import { formatNearestStop, formatPlannedBus } from '@/features/alerts/incomingAlertText';
import { getI18n } from '@/i18n/i18n';

const { t } = getI18n('en');

it("uses the stop's name in her language", () => {
  const stop = { name: 'Nursery', nameTranslations: { ur: 'نرسری' }, distanceM: 120 };

  expect(formatNearestStop(getI18n('ur').t, 'ur', stop)).toContain('نرسری');
});

it.each([
  [14, 'At Nursery stop'],
  [15, '15\u00A0m from Nursery stop'],
])('words a distance of %i m as "%s"', (distanceM, expected) => {
  const stop = { name: 'Nursery', nameTranslations: {}, distanceM };

  expect(formatNearestStop(t, 'en', stop)).toBe(expected);
});

it('names no stop when none is near', () => {
  expect(formatNearestStop(t, 'en', null)).toBe('Her location');
});

it('leaves out an unknown vehicle', () => {
  const bus = { routeShortName: 'P1', headsign: 'Tower', vehicleLabel: null };

  expect(formatPlannedBus(t, 'en', bus)).toBe('P1 to Tower');
});
