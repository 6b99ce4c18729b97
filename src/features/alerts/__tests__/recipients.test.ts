import {
  formatAudience,
  formatRecipientStatus,
  listRecipients,
} from '@/features/alerts/recipients';
import { getI18n } from '@/i18n/i18n';

import { createDelivery } from '../../../../dev/fakes/api/factories';

const { t } = getI18n('en');

it.each([
  ['queued', null, 'Sending'],
  ['delivered', 'push', 'Sent'],
  ['delivered', 'sms', 'Sent by text'],
  ['failed', null, 'Trying again'],
  ['acknowledged', 'push', 'Seen 6:42\u00A0pm'],
])('words a %s delivery by %s as "%s"', (state, channel, expected) => {
  const updatedAt = new Date(2027, 0, 11, 18, 42).toISOString();

  const [recipient] = listRecipients([createDelivery({ state, channel, updatedAt })]);

  expect(formatRecipientStatus(t, recipient)).toBe(expected);
});

it.each([
  [[], 'Karachi', 'the Karachi rescue desk'],
  [['Amna'], 'Karachi', 'Amna and the Karachi rescue desk'],
  [['Amna', 'Hira', 'Zoya', 'Noor'], 'Karachi', '4 contacts and the Karachi rescue desk'],
  [undefined, undefined, 'your contacts and the rescue desk'],
])('words the contacts %j in %s as "%s"', (names, cityName, expected) => {
  expect(
    formatAudience(
      t,
      names?.map((name) => ({ name })),
      cityName,
    ),
  ).toBe(expected);
});
