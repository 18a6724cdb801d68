import type { reviewCaptains as english } from '../en/reviewCaptains';

export const reviewCaptains: typeof english = {
  filter: 'کون سی کپتان دکھائیں',
  queues: { pending: 'زیرِ جائزہ', flagged: 'کم ریٹنگ', approved: 'منظور', suspended: 'معطل' },
  empty: {
    pending: { title: 'کوئی درخواست باقی نہیں', message: 'نئی درخواستیں آتے ہی یہاں نظر آئیں گی۔' },
    flagged: {
      title: 'کسی کی ریٹنگ کم نہیں',
      message: 'جس کپتان کی 14 دن کی ریٹنگ 3.5 سے کم ہو جائے، وہ یہاں نظر آتی ہیں۔',
    },
    approved: {
      title: 'ابھی کوئی کپتان منظور نہیں',
      message: 'جنہیں آپ منظور کریں گی، وہ یہاں نظر آئیں گی۔',
    },
    suspended: { title: 'کوئی کپتان معطل نہیں', message: 'معطل کپتان بحال ہونے تک یہاں رہتی ہیں۔' },
  },
  recentRating: '14 دن میں {{rating}}',
  noRatings: 'ابھی کوئی ریٹنگ نہیں',
  ratings: { recent: 'پچھلے 14 دن', overall: 'مجموعی', count: 'ریٹنگز' },
  flaggedMessage: 'پچھلے 14 دن میں ان کی ریٹنگ 3.5 سے کم ہے۔',
  oddCnic: {
    title: 'شناختی کارڈ کا آخری ہندسہ طاق ہے',
    message: 'یہ عموماً مرد کی نشانی ہے۔ یہ ثبوت نہیں، اس لیے تصویریں غور سے دیکھیں۔',
  },
  compareHint: 'دیکھ لیں کہ دونوں میں ایک ہی خاتون ہیں۔ بڑا کرنے کے لیے تصویر دبائیں۔',
  enlarge: { photo: 'پروفائل تصویر بڑی کریں', selfie: 'سیلفی بڑی کریں' },
  photosFailed: 'ایک تصویر لوڈ نہیں ہوئی۔',
  approve: {
    action: 'منظور کریں',
    title: 'کیا {{name}} کو منظور کر دیں؟',
    message: 'وہ آن لائن ہو کر مسافروں کو لے جا سکیں گی۔',
    confirm: 'کپتان منظور کریں',
    done: '{{name}} منظور ہو گئی ہیں۔',
  },
  reject: {
    action: 'نامنظور کریں',
    title: 'یہ درخواست نامنظور کر دیں؟',
    message: 'وہ آپ کی لکھی ہوئی وجہ پڑھیں گی، اس لیے بتائیں کہ کیا درست کرنا ہے۔',
    confirm: 'درخواست نامنظور کریں',
    done: '{{name}} کی درخواست نامنظور ہو گئی۔',
  },
};
