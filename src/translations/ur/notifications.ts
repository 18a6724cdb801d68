import type { notifications as english } from '../en/notifications';

export const notifications: typeof english = {
  channelName: 'سفر اور پیغامات',
  amount: 'کرایہ: {{amount, ltr}}۔',
  kinds: {
    request: { title: 'سفر کی نئی درخواست', body: 'آپ کے قریب ایک مسافر کو کپتان چاہیے۔' },
    offer: { title: 'ایک کپتان نے جواب دیا', body: 'وقت ختم ہونے سے پہلے ان کی پیشکش دیکھ لیں۔' },
    match: { title: 'آپ کی پیشکش قبول ہو گئی', body: 'اب پک اپ کی طرف روانہ ہوں۔' },
    arrival: { title: 'آپ کی کپتان پہنچ گئی ہیں', body: 'نمبر پلیٹ اور سفر کا کوڈ ملا لیں۔' },
    message: { title: 'نیا پیغام', body: 'آپ کے سفر کے بارے میں پیغام آیا ہے۔' },
    trip_cancelled: { title: 'آپ کا سفر منسوخ ہو گیا', body: 'تفصیل کے لیے سہیلی کھولیں۔' },
    report_reply: { title: 'سہیلی سپورٹ نے جواب دیا', body: 'جواب پڑھنے کے لیے رپورٹ کھولیں۔' },
    application_reviewed: {
      title: 'آپ کی درخواست دیکھ لی گئی',
      body: 'نتیجہ جاننے کے لیے سہیلی کھولیں۔',
    },
    sos: { title: 'ہنگامی الرٹ', body: 'ایک خاتون کو فوری مدد چاہیے۔ رپورٹ کھولیں۔' },
  },
};
