import type { bonuses as english } from '../en/bonuses';

export const bonuses: typeof english = {
  title: 'بونس',
  create: 'نیا بونس',
  edit: 'بونس میں ترمیم',
  target_one: '{{count}} سفر، {{period}}',
  target_other: '{{count}} سفر، {{period}}',
  phases: { upcoming: 'آنے والا', active: 'جاری', ended: 'ختم' },
  notPaid: 'ابھی کسی کو نہیں ملا',
  paidCount_one: '{{count}} کپتان کو ملا',
  paidCount_other: '{{count}} کپتانوں کو ملا',
  empty: {
    title: 'ابھی کوئی بونس نہیں',
    message: 'سفروں کی تعداد اور انعام طے کریں۔ ہدف پورا کرنے والی ہر کپتان کو رقم مل جائے گی۔',
  },
  form: {
    payoutNote:
      'جو کپتان ہدف پورا کر چکی ہیں انہیں محفوظ کرتے ہی رقم مل جائے گی۔ دیا ہوا انعام واپس نہیں لیا جاتا۔',
    title: 'نام جو کپتان کو نظر آئے گا',
    titlePlaceholder: 'ہفتہ وار بونس',
    titleBlank: 'بونس کا نام لکھیں۔',
    target: 'کتنے سفر مکمل کرنے ہیں',
    targetInvalid: 'سفروں کی تعداد 1 سے 1,000 تک لکھیں۔',
    reward: 'انعام',
    rewardInvalid: 'انعام 1 سے 25,000 روپے تک لکھیں۔',
    period: 'کن دنوں کے سفر گنے جائیں',
    presets: {
      thisWeek: 'یہ ہفتہ',
      nextWeek: 'اگلا ہفتہ',
      thisMonth: 'یہ مہینہ',
      nextMonth: 'اگلا مہینہ',
    },
    firstDay: 'پہلا دن',
    lastDay: 'آخری دن',
    dayEarlier: '{{label}}: ایک دن پہلے',
    dayLater: '{{label}}: ایک دن بعد',
    save: 'بونس محفوظ کریں',
  },
};
