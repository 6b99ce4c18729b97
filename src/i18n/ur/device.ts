import type { device as english } from '@/i18n/en/device';
import type { Translation } from '@/i18n/translation';

export const device: Translation<typeof english> = {
  tracking: {
    title: 'گل راہ آپ کی لوکیشن شیئر کر رہی ہے',
    body: 'اسے صرف وہی دیکھ سکتی ہیں جنہیں آپ نے چنا ہے۔',
  },
  channels: { alerts: 'الرٹ', updates: 'رابطے اور سفر' },
};
