import type { review as english } from '../en/review';

export const review: typeof english = {
  deletedAccount: 'حذف شدہ اکاؤنٹ',
  suspended: 'معطل',
  reason: {
    label: 'وجہ',
    required: 'وجہ لکھیں۔',
    erased: 'وجہ اب محفوظ نہیں ہے۔',
  },
  suspend: {
    action: 'اکاؤنٹ معطل کریں',
    label: '{{name}} کو معطل کریں',
    title: 'کیا {{name}} کو معطل کر دیں؟',
    message:
      'وہ نہ سواری بک کر سکیں گی نہ چلا سکیں گی، البتہ جاری سفر مکمل ہوگا۔ یہ وجہ وہ خود پڑھیں گی، اس لیے شکایت کرنے والی کا ذکر نہ کریں۔',
    done: '{{name}} معطل ہو گئی ہیں۔',
  },
  reinstate: {
    action: 'اکاؤنٹ بحال کریں',
    label: '{{name}} کو بحال کریں',
    title: 'کیا {{name}} کو بحال کر دیں؟',
    message: 'وہ فوراً سہیلی دوبارہ استعمال کر سکیں گی۔ یہ وجہ صرف جائزہ کار پڑھتی ہیں۔',
    done: '{{name}} سہیلی دوبارہ استعمال کر سکتی ہیں۔',
  },
  audit: {
    title: 'کارروائی کا ریکارڈ',
    empty: 'اس پر ابھی کوئی کارروائی نہیں ہوئی۔',
    showAll: 'تمام {{total}} دکھائیں',
    byline: '{{name}} · {{time}}',
    actions: {
      take_report: 'رپورٹ سنبھالی',
      take_over_report: '{{name}} سے رپورٹ لی',
      answer_report: 'جواب دیا',
      close_report: 'جواب دے کر رپورٹ بند کی',
      view_chat: 'سفر کی چیٹ پڑھی',
      call_user: '{{name}} کو کال کی',
      end_trip: 'سفر ختم کیا',
      suspend_user: '{{name}} کو معطل کیا',
      reinstate_user: '{{name}} کو بحال کیا',
      adjust_wallet: '{{name}} کے والٹ میں درستی کی',
      view_cnic: 'شناختی کارڈ نمبر دیکھا',
      approve_captain: 'درخواست منظور کی',
      reject_captain: 'درخواست مسترد کی',
      create_bonus: 'بونس بنایا',
      update_bonus: 'بونس میں ترمیم کی',
    },
  },
};
