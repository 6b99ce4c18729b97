import { isSamePhone } from '@/lib/isSamePhone';

const E164_PHONE = '+923335550177';

it.each(['0333 5550177', '+92 333 5550177', '0092-333-5550177', '۰۳۳۳۵۵۵۰۱۷۷', '٠٣٣٣٥٥٥٠١٧٧'])(
  'matches %s',
  (typedPhone) => {
    expect(isSamePhone(typedPhone, E164_PHONE)).toBe(true);
  },
);

it.each(['0333 5550178', '0300 5550177', '0000000'])('does not match %s', (typedPhone) => {
  expect(isSamePhone(typedPhone, E164_PHONE)).toBe(false);
});
