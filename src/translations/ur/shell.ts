import type { shell as english } from '../en/shell';

export const shell: typeof english = {
  tabs: {
    Home: 'ہوم',
    MyRides: 'میرے سفر',
    Wallet: 'والٹ',
    Performance: 'کارکردگی',
    Help: 'مدد',
    Reports: 'رپورٹیں',
    Captains: 'کپتان',
    Bonuses: 'بونس',
    Profile: 'پروفائل',
  },
  unreadTab: '{{tab}}، {{unread}} نئے',
  openProfile: 'اپنی پروفائل کھولیں',
  signOut: {
    action: 'سائن آؤٹ',
    title: 'سہیلی سے سائن آؤٹ کریں؟',
    message: 'دوبارہ سائن اِن کے لیے آپ کو نیا کوڈ چاہیے ہوگا۔',
    unsent_one: '{{count}} پیغام، رپورٹ یا سفر کی اطلاع ابھی نہیں گئی۔ یہ ضائع ہو جائے گی۔',
    unsent_other:
      '{{count}} پیغامات، رپورٹیں یا سفر کی اطلاعات ابھی نہیں گئیں۔ یہ ضائع ہو جائیں گی۔',
  },
  crash: {
    title: 'کوئی خرابی ہو گئی',
    message: 'آپ کا سفر اور پیغامات محفوظ ہیں۔ اگر آپ خطرے میں ہیں تو پولیس کو 15 پر کال کریں۔',
  },
};
