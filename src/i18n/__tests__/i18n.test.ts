import { getScript, isolateText } from '@/i18n/bidi';
import { createI18n, getI18n } from '@/i18n/i18n';

afterEach(() => jest.restoreAllMocks());

it('picks plural forms without Intl.PluralRules, as on Hermes', () => {
  jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('Intl.PluralRules is not a constructor');
  });
  const { t } = createI18n('en');

  expect([1, 2].map((count) => t('common.age.days', { count }))).toEqual([
    '1\u00A0day ago',
    '2\u00A0days ago',
  ]);
});

it('isolates an interpolated number in Urdu', () => {
  const text = getI18n('ur').t('auth.code.sentTo', { phone: '+92 300 5550101' });

  expect(text).toContain('\u2066+92 300 5550101\u2069');
});

it('isolates an Urdu phrase that starts with a Latin name as right-to-left', () => {
  expect(isolateText('Amna اور Hira')).toBe('\u2067Amna اور Hira\u2069');
});

it.each(['<b>Sana</b>', '$t(common.back)', '{{name}}'])('keeps the name "%s" as text', (name) => {
  expect(getI18n('en').t('contacts.actions.remove.title', { name })).toBe(`Remove ${name}?`);
});

it.each([
  ['0300 5550101', 'rtl', 'latin'],
  ['اردو', 'ltr', 'arabic'],
  ['Amna کو ہٹا دیں؟', 'rtl', 'arabic'],
  ['Remove آمنہ?', 'ltr', 'latin'],
])('getScript sets "%s" in %s layout in the %s typeface', (text, direction, expected) => {
  expect(getScript(text, direction)).toBe(expected);
});
