import type { rating as english } from '../en/rating';

export const rating: typeof english = {
  arrived: 'آپ منزل پر پہنچ گئیں',
  title: 'سفر کی ریٹنگ دیں',
  skip: 'ابھی نہیں',
  paid: '{{name}} کو نقد ادائیگی',
  unpaid: '{{name}} کے مطابق کرایہ ادا نہیں ہوا',
  unnamedCaptain: 'آپ کی کپتان',
  question: '{{name}} کے ساتھ سفر کیسا رہا؟',
  starsRequired: 'ریٹنگ کے لیے کسی ستارے کو دبائیں۔',
  comment: 'اپنی رائے لکھیں',
  send: 'ریٹنگ بھیجیں',
  thanks: 'ریٹنگ دینے کا شکریہ۔',
  tags: {
    felt_safe: 'محفوظ سفر',
    clean_vehicle: 'صاف گاڑی',
    on_time: 'وقت پر',
    polite: 'خوش اخلاق',
    careful_driving: 'محتاط ڈرائیونگ',
    late: 'دیر سے آئیں',
    rude: 'برا رویہ',
    unsafe_driving: 'خطرناک ڈرائیونگ',
    unclean_vehicle: 'گندی گاڑی',
    asked_for_more: 'زیادہ پیسے مانگے',
  },
};
