import type { home as english } from '@/i18n/en/home';
import type { Translation } from '@/i18n/translation';

export const home: Translation<typeof english> = {
  mapLabel: 'آپ کے آس پاس کے اسٹاپس کا نقشہ',
  yourPosition: 'آپ یہاں ہیں',
  walk: '{{count}}\u00A0منٹ\u00A0پیدل',
  contactRequests_one: 'رابطے کی {{count}} درخواست آئی ہے',
  contactRequests_other: 'رابطے کی {{count}} درخواستیں آئی ہیں',
  sharing_one: '{{name}} اپنی لوکیشن شیئر کر رہی ہیں',
  sharing_other: '{{count}} رابطے اپنی لوکیشن شیئر کر رہے ہیں',
  findStop: 'اپنا اسٹاپ ڈھونڈیں',
  searchByName: 'نام سے تلاش کریں',
};
