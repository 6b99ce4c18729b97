import type { readiness as english } from '@/i18n/en/readiness';
import type { Translation } from '@/i18n/translation';

export const readiness: Translation<typeof english> = {
  title: 'کیا میرے الرٹ تیار ہیں؟',
  ready: 'تیار',
  fixCount: '{{count}} باقی',
  prompt_one: 'اپنے الرٹ تیار کریں: {{count}} کام باقی ہے',
  prompt_other: 'اپنے الرٹ تیار کریں: {{count}} کام باقی ہیں',
  summary: {
    readyTitle: 'آپ کے الرٹ تیار ہیں',
    readyMessage: 'الرٹ آپ کی لوکیشن کے ساتھ آپ کے رابطوں اور ریسکیو ڈیسک کو جاتا ہے۔',
    missingTitle_one: '{{count}} کام باقی ہے',
    missingTitle_other: '{{count}} کام باقی ہیں',
    missingMessage: 'آپ پھر بھی الرٹ بھیج سکتی ہیں۔ وہ ریسکیو ڈیسک کو ہمیشہ جاتا ہے۔',
  },
  contacts: {
    checking: 'آپ کے رابطے دیکھے جا رہے ہیں',
    failed: 'آپ کے رابطے دیکھے نہیں جا سکے',
    missing: 'آپ کے الرٹ کسی رابطے کو نہیں جاتے',
    hint: 'کسی بھروسے والی کو شامل کریں۔ قبول کرنے کے بعد انہیں آپ کے الرٹ ملیں گے۔',
    pendingHint: 'رابطے کی درخواست ابھی قبول ہونا باقی ہے۔',
    seeRequests: 'میرے رابطے دیکھیں',
  },
  location: {
    checking: 'لوکیشن دیکھی جا رہی ہے',
    ready: 'درست لوکیشن آن ہے',
    hint: 'الرٹ یہ نہیں بتا سکے گا کہ آپ ٹھیک کہاں ہیں۔',
  },
  notifications: {
    checking: 'نوٹیفکیشن دیکھے جا رہے ہیں',
    ready: 'نوٹیفکیشن آن ہیں',
    missing: 'نوٹیفکیشن بند ہیں',
    hint: 'کسی رابطے کا الرٹ، یا سفر میں دیر ہونے پر ہمارا سوال آپ سے چھوٹ سکتا ہے۔',
    allow: 'نوٹیفکیشن کی اجازت دیں',
  },
  practice: 'الرٹ کی مشق کریں',
  practiceHint: 'دیکھیں کہ الرٹ کیسا ہوتا ہے۔ کچھ بھیجا نہیں جائے گا۔',
};
