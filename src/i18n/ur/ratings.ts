import type { ratings as english } from '@/i18n/en/ratings';
import type { Translation } from '@/i18n/translation';

export const ratings: Translation<typeof english> = {
  title: 'حفاظتی ریٹنگ',
  subtitle: 'مسافروں کو کون سا علاقہ کیسا لگا',
  rateHere: 'یہاں کی ریٹنگ دیں',
  waiting_one: 'آپ کی ریٹنگ ابھی بھیجی جانی باقی ہے۔',
  waiting_other: 'آپ کی {{count}} ریٹنگز ابھی بھیجی جانی باقی ہیں۔',
  scores: {
    veryUnsafe: 'بہت غیر محفوظ',
    unsafe: 'غیر محفوظ',
    okay: 'ٹھیک',
    safe: 'محفوظ',
    verySafe: 'بہت محفوظ',
  },
  tags: {
    crowded: 'رش ہے',
    poorly_lit: 'روشنی کم ہے',
    harassment_seen: 'ہراسانی دیکھی',
    security_present: 'سیکیورٹی موجود ہے',
    well_lit: 'روشنی اچھی ہے',
  },
  map: { label: 'ریٹنگ والے علاقوں کا نقشہ', recenter: 'میری جگہ دکھائیں' },
  legend: {
    unsafe: 'غیر محفوظ',
    safe: 'محفوظ',
    label: 'ریٹنگ ایک سے پانچ تک ہے۔ ایک بہت غیر محفوظ اور پانچ بہت محفوظ',
  },
  hints: {
    empty: {
      title: 'یہاں ابھی کوئی ریٹنگ نہیں',
      message: 'سب سے پہلے آپ بتائیں کہ یہ جگہ کیسی ہے۔',
    },
    tapArea: {
      title: 'کسی علاقے پر ٹیپ کریں',
      message: 'دیکھیں کہ مسافروں کو وہ جگہ کتنی محفوظ لگی۔',
    },
    zoomIn: {
      title: 'زوم کے لیے خانہ چنیں',
      message: 'اتنی دور سے ہر خانہ کئی علاقوں کی اوسط دکھاتا ہے۔',
    },
  },
  area: {
    nearStop: '{{name}} اسٹاپ کے قریب',
    unnamed: 'قریب کوئی بس اسٹاپ نہیں',
    notEnough: 'ابھی ریٹنگز کم ہیں',
    threshold: 'تین مسافروں کی ریٹنگ کے بعد اوسط نظر آئے گی۔',
    count_one: '{{count}} ریٹنگ',
    count_other: '{{count}} ریٹنگز',
    countAndDate: '{{countText}} · آخری {{- date}} کو',
    tagCount: '{{tag}} · {{total}}',
    averageLabel: 'پانچ میں سے {{average}}، {{meaning}}',
  },
  list: {
    title: 'قریبی علاقے',
    here: 'آپ یہاں ہیں',
    directions: {
      north: '{{distance}} شمال',
      northEast: '{{distance}} شمال مشرق',
      east: '{{distance}} مشرق',
      southEast: '{{distance}} جنوب مشرق',
      south: '{{distance}} جنوب',
      southWest: '{{distance}} جنوب مغرب',
      west: '{{distance}} مغرب',
      northWest: '{{distance}} شمال مغرب',
    },
  },
  badge: { average: 'حفاظت {{average}}', label: 'اس اسٹاپ کے آس پاس حفاظت: {{rating}}' },
  form: {
    mapLabel: 'اس علاقے کا نقشہ جس کی آپ ریٹنگ دے رہی ہیں',
    scoreQuestion: 'آپ یہاں خود کو کتنا محفوظ سمجھتی ہیں؟',
    scoreLabel: '{{score}}، {{meaning}}',
    scoreRequired: 'ایک سے پانچ تک کوئی نمبر چنیں۔',
    tagsQuestion: 'آپ نے یہاں کیا دیکھا؟',
    tagsLimit: 'زیادہ سے زیادہ {{limit}}',
    replaces: 'یہ اس علاقے کی آپ کی پچھلی ریٹنگ کی جگہ لے گی۔',
    sendsLater: 'رابطہ بحال ہوتے ہی آپ کی ریٹنگ بھیج دی جائے گی۔',
    privacy: 'کسی کو پتا نہیں چلتا کہ ریٹنگ کس نے دی۔',
    send: 'ریٹنگ بھیجیں',
    sent: 'شکریہ۔ آپ کی ریٹنگ مل گئی۔',
    locationReason: 'آپ صرف اسی جگہ کی ریٹنگ دے سکتی ہیں جہاں آپ موجود ہیں۔',
  },
  problems: {
    locating: {
      title: 'آپ کی لوکیشن ڈھونڈ رہے ہیں',
      message: 'لوکیشن ملتے ہی آپ ریٹنگ بھیج سکیں گی۔',
    },
    coarse: {
      title: 'آپ کی لوکیشن ابھی پوری طرح درست نہیں',
      message:
        'ریٹنگ کے لیے لوکیشن {{meters}} میٹر تک درست ہونی چاہیے۔ کھلی جگہ یا کھڑکی کے پاس جلدی ملتی ہے۔',
    },
    stale: {
      title: 'آپ کی لوکیشن تازہ کر رہے ہیں',
      message:
        'آپ کی آخری لوکیشن ایک منٹ سے زیادہ پرانی ہے۔ کھلی جگہ یا کھڑکی کے پاس جلدی ملتی ہے۔',
    },
  },
};
