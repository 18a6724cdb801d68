import type { performance as english } from '../en/performance';

export const performance: typeof english = {
  title: 'کارکردگی',
  earlierWeek: 'پچھلا ہفتہ',
  laterWeek: 'اگلا ہفتہ',
  tripCount_one: '{{count}} سفر، کمیشن کے بعد',
  tripCount_other: '{{count}} سفر، کمیشن کے بعد',
  noTrips: 'کوئی مکمل سفر نہیں',
  dayEarnings: '{{day}}، {{amount, ltr}}',
  noData: 'ابھی گننے کو کچھ نہیں',
  trips: 'میرے سفر',
  tripsDetail: 'راستے، کرایے اور کمائی',
  explanations: 'حساب کیسے ہوتا ہے',
  figures: {
    earnings: {
      label: 'کمائی',
      explanation: 'کمیشن نکال کر آپ کے کرایے، اور بونس۔ کسی دن کی کمائی دیکھنے کے لیے اسے دبائیں۔',
    },
    rating: { label: 'ریٹنگ', explanation: 'ہفتے بھر میں مسافروں کے دیے ہوئے ستاروں کی اوسط۔' },
    acceptance: {
      label: 'قبولیت',
      explanation:
        'آپ کی کتنی پیشکشیں مسافروں نے قبول کیں۔ درخواست چھوڑنے سے اس پر کوئی اثر نہیں پڑتا۔',
    },
    completion: {
      label: 'تکمیل',
      explanation:
        'طے ہونے والے سفروں میں سے آپ نے کتنے مکمل کیے۔ مسافر کی منسوخی، ان کا نہ آنا اور حفاظتی منسوخی اس میں شامل نہیں۔',
    },
  },
  bonus: {
    section: 'بونس',
    remaining_one: 'بس {{count}} سفر اور',
    remaining_other: '{{count}} سفر باقی ہیں',
    starts: '{{date}} سے شروع',
    paid: 'آپ کے والٹ میں آ گیا',
    missed: 'یہ بونس ختم ہو چکا ہے',
    none: 'اس ہفتے کوئی بونس نہیں',
    noneDetail: 'بونس ہوگا تو آپ کی پیش رفت یہاں نظر آئے گی۔',
  },
};
