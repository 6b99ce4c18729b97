import type { contacts as english } from '@/i18n/en/contacts';
import type { Translation } from '@/i18n/translation';

export const contacts: Translation<typeof english> = {
  title: 'رابطے',
  subtitle: 'آپ کے الرٹ انہیں ملتے ہیں',
  emptyTitle: 'کسی بھروسے والی کو شامل کریں',
  emptyMessage: 'انہیں آپ کے الرٹ ملیں گے، اور آپ کی لوکیشن صرف تب دکھے گی جب آپ چاہیں۔',
  addByPhone: 'فون نمبر سے شامل کریں',
  status: { accepted: 'منظور شدہ', pending: 'جواب باقی', blocked: 'بلاک' },
  wantsToConnect: '{{phone}} آپ سے جڑنا چاہتی ہیں',
  endsInDays_one: 'درخواست {{count}} دن میں ختم',
  endsInDays_other: 'درخواست {{count}} دن میں ختم',
  endsInHours_one: 'درخواست {{count}} گھنٹے میں ختم',
  endsInHours_other: 'درخواست {{count}} گھنٹوں میں ختم',
  requestWaiting: 'ابھی نہیں گئی',
  changesWaiting_one: '{{count}} تبدیلی انتظار میں ہے۔ رابطہ بحال ہونے پر لاگو ہو گی۔',
  changesWaiting_other: '{{count}} تبدیلیاں انتظار میں ہیں۔ رابطہ بحال ہونے پر لاگو ہوں گی۔',
  accept: 'قبول کریں',
  decline: 'انکار کریں',
  options: '{{name}} کے لیے آپشنز',
  call: 'انہیں کال کریں',
  actions: {
    remove: {
      label: 'ہٹا دیں',
      title: '{{name}} کو ہٹا دیں؟',
      message:
        'آپ دونوں کو ایک دوسرے کے الرٹ اور لوکیشن ملنا بند ہو جائیں گے۔ آپ انہیں بعد میں دوبارہ شامل کر سکتی ہیں۔',
    },
    block: {
      label: 'بلاک کریں',
      title: '{{name}} کو بلاک کریں؟',
      message:
        'آپ دونوں کو ایک دوسرے کے الرٹ اور لوکیشن ملنا بند ہو جائیں گے، اور ان کی درخواست آپ تک نہیں آئے گی۔ انہیں بتایا نہیں جائے گا۔',
    },
    unblock: {
      label: 'اَن بلاک کریں',
      title: '{{name}} کو اَن بلاک کریں؟',
      message: 'وہ آپ کو دوبارہ درخواست بھیج سکیں گی۔ آپ کے قبول کرنے تک کچھ شیئر نہیں ہو گا۔',
    },
    withdraw: {
      label: 'درخواست واپس لیں',
      title: 'اپنی درخواست واپس لیں؟',
      message: 'وہ اسے قبول نہیں کر سکیں گی۔ آپ بعد میں نئی درخواست بھیج سکتی ہیں۔',
      unsentMessage:
        'ہم اسے بھیجنے کی کوشش روک دیں گے۔ اگر یہ پہلے ہی پہنچ چکی ہے تو آن لائن ہونے پر یہاں دوبارہ نظر آئے گی، اور تب آپ اسے ہٹا سکتی ہیں۔',
    },
  },
  add: {
    title: 'رابطہ شامل کریں',
    phoneLabel: 'ان کا موبائل نمبر',
    acceptTitle: 'وہ گل راہ میں قبول کریں گی',
    acceptMessage: 'ان سے کہیں کہ 7 دن کے اندر اسی نمبر سے سائن اِن کریں۔',
    alertsTitle: 'آپ کو ایک دوسرے کے الرٹ ملیں گے',
    alertsMessage: 'انہیں آپ کی لوکیشن صرف تب دکھے گی جب آپ شیئر کریں یا الرٹ بھیجیں۔',
    submit: 'درخواست بھیجیں',
    sent: 'درخواست بھیج دی گئی',
    queued: 'درخواست محفوظ ہے۔ رابطہ بحال ہوتے ہی چلی جائے گی۔',
  },
};
