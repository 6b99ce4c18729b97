import { formatGreeting } from '@/features/sharing/greeting';
import { getI18n } from '@/i18n/i18n';

const { t } = getI18n('en');

it.each([
  [3, 'Good evening'],
  [4, 'Good morning'],
  [12, 'Good afternoon'],
  [17, 'Good evening'],
])('greets her at hour %i with "%s"', (hour, expected) => {
  expect(formatGreeting(t, hour)).toBe(expected);
});

it('uses her first name', () => {
  expect(formatGreeting(t, 18, 'Sana Siddiqui')).toBe('Good evening, Sana');
});
