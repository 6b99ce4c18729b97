import type { buses as english } from '@/i18n/en/buses';
import type { Translation } from '@/i18n/translation';

export const buses: Translation<typeof english> = {
  title: 'بسیں',
  subtitle: '{{city}} میں پنک بس کے اسٹاپ',
  nearbyStops: 'میرے قریب کے اسٹاپ',
  recentStops: 'حالیہ اسٹاپ',
  schedules: 'آج کے شیڈول',
  toDestination: '{{destination}} کی طرف',
  routeToDestination: '{{route}}، {{destination}} کی طرف',
  routeNames: '{{names}}',
  heading: { north: 'شمالی رخ', east: 'مشرقی رخ', south: 'جنوبی رخ', west: 'مغربی رخ' },
  eta: { due: 'آ رہی ہے', minutes: '{{count}} منٹ', live: 'لائیو', scheduled: 'شیڈول سے' },
  timesUnavailable: 'وقت معلوم نہیں',
  connection: {
    offline: 'آپ آف لائن ہیں۔ بسوں کے اوقات اپ ڈیٹ نہیں ہو رہے۔',
    unreachable: 'گل راہ سے رابطہ نہیں ہو رہا۔ بسوں کے اوقات اپ ڈیٹ نہیں ہو رہے۔',
  },
  search: {
    label: 'اسٹاپ تلاش کریں',
    resultCount_one: '{{count}} اسٹاپ ملا',
    resultCount_other: '{{count}} اسٹاپ ملے',
    noResults: 'کوئی اسٹاپ نہیں ملا',
    noResultsHint: 'ہجے دیکھ لیں، یا نام کا کچھ حصہ یا روٹ نمبر لکھیں۔',
    truncated:
      '{{total}} میں سے {{shown}} اسٹاپ دکھائے گئے ہیں۔ اپنا اسٹاپ ڈھونڈنے کے لیے مزید لکھیں۔',
  },
  locating: {
    title: 'آپ کی لوکیشن ڈھونڈی جا رہی ہے',
    message: 'عمارت کے اندر زیادہ وقت لگ سکتا ہے۔ تب تک آپ اسٹاپ تلاش کر سکتی ہیں۔',
  },
  locationReason: 'قریب کے اسٹاپ دکھانے کے لیے یہ ضروری ہے۔',
  approximateReason: 'ہو سکتا ہے یہ سب سے قریب کے اسٹاپ نہ ہوں۔',
  noStopsNearby: { title: '2 کلومیٹر کے اندر کوئی اسٹاپ نہیں', message: 'نام سے اسٹاپ تلاش کریں۔' },
  noTimetable: {
    title: '{{city}} میں ابھی کوئی بس اسٹاپ نہیں',
    message: 'الرٹ اور لوکیشن شیئرنگ یہاں بھی کام کرتے ہیں۔',
  },
  notFound: {
    title: 'یہ اب ٹائم ٹیبل میں نہیں ہے',
    message: 'ٹائم ٹیبل بدل گیا ہے۔ واپس جا کر دوبارہ چنیں۔',
  },
  noService: {
    title: 'آج کوئی بس شیڈول نہیں',
    short: 'آج بس نہیں',
    message: 'یہاں انتظار نہ کریں۔ آج یہاں کوئی بس نہیں رکے گی۔',
  },
  noMoreBuses: {
    title: 'آج مزید کوئی بس نہیں',
    short: 'آج مزید بس نہیں',
    message: 'آخری بس کا وقت گزر چکا ہے۔ ہو سکتا ہے وہ لیٹ ہو۔',
  },
  map: {
    recenter: 'نقشہ واپس درمیان میں لائیں',
    stopLabel: '{{stop}} اور سب سے قریب بس کا نقشہ',
    bus: 'بس {{route}}',
    pill: '{{route}} · {{eta}}',
    busWithEta: 'بس {{route}}، {{eta}}',
  },
  stop: {
    title: 'بس اسٹاپ',
    schedule: 'شیڈول',
    updated: '{{age}} اپ ڈیٹ ہوا',
    noLiveData: 'شیڈول کے مطابق، لائیو نہیں',
  },
  schedule: {
    title: 'آج کا شیڈول',
    savedTitle: 'محفوظ شیڈول',
    cityTime: '{{city}} کا وقت',
    route: 'روٹ',
    direction: 'سمت',
    toDestination: '{{destination}} کی طرف',
    yourStop: 'آپ کا اسٹاپ',
    allDay: 'پورا دن',
    allDayAt: '{{stop}}، تمام اوقات',
    tryAnotherRoute: 'یہ روٹ نہیں چل رہا۔ کوئی اور روٹ دیکھیں۔',
    savedOffline: 'آف لائن۔ آج {{time}} پر محفوظ ہوا',
    savedNotRefreshed: 'اپ ڈیٹ نہیں ہو سکا۔ آج {{time}} پر محفوظ ہوا',
    expiredTitle: 'یہ {{date}} کا شیڈول ہے',
    expiredMessage: 'آج کے اوقات مختلف ہو سکتے ہیں۔ {{date}} کو {{time}} پر محفوظ ہوا۔',
  },
  departure: { past: '{{time}}، جا چکی', next: '{{time}}، اگلی بس', later: '{{time}}' },
};
