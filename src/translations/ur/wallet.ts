import type { wallet as english } from '../en/wallet';

export const wallet: typeof english = {
  title: 'والٹ',
  balance: 'بیلنس',
  keepMinimum: 'آن لائن ہونے کے لیے کم از کم {{amount, ltr}} رکھیں۔',
  belowMinimum: 'آن لائن ہونے کے لیے مزید {{amount, ltr}} چاہییں۔',
  topUp: 'رقم ڈالیں',
  providers: { jazzcash: 'جاز کیش', easypaisa: 'ایزی پیسہ' },
  types: { topup: 'ٹاپ اپ', commission: 'کمیشن', bonus: 'بونس', adjustment: 'درستی' },
  statuses: { pending: 'انتظار میں', failed: 'ناکام' },
  providerTopup: '{{provider}} سے ٹاپ اپ',
  trip: 'سفر {{reference, ltr}}',
  unpaidDetail: '{{amount, ltr}} · {{reason}}',
  approveOnPhone: 'اپنے فون پر منظور کریں',
  noApplication: {
    title: 'پہلے درخواست بھیجیں',
    message: 'کپتان بننے کی درخواست بھیجتے ہی آپ کا والٹ کھل جائے گا۔',
  },
  empty: {
    title: 'ابھی یہاں کچھ نہیں',
    message: 'آپ کی ڈالی ہوئی رقم، سفروں کا کمیشن اور بونس یہاں نظر آئیں گے۔',
  },
  topup: {
    title: 'والٹ میں رقم ڈالیں',
    balance: 'آپ کا بیلنس {{amount, ltr}} ہے',
    offline: 'آپ آف لائن ہیں۔ رقم ڈالنے کے لیے انٹرنیٹ آن کریں۔',
    amount: 'رقم',
    amountHint: '{{minimum, ltr}} سے {{maximum, ltr}} تک۔',
    presets: 'عام رقمیں',
    provider: 'ادائیگی کا ذریعہ',
    phone: '{{provider}} نمبر',
    phoneHint: 'ادائیگی کی درخواست اسی نمبر پر جائے گی۔',
    cnic: 'شناختی کارڈ کے آخری 6 ہندسے',
    cnicHint: 'جس کے نام یہ جاز کیش اکاؤنٹ ہے۔ ہم یہ ہندسے محفوظ نہیں کرتے۔',
    cnicInvalid: 'جس کے نام اکاؤنٹ ہے، اس کے شناختی کارڈ کے آخری 6 ہندسے لکھیں۔',
    submit: '{{amount, ltr}} ڈالیں',
  },
  receipt: {
    pending: {
      title: 'اپنے فون پر منظور کریں',
      message:
        '{{provider}} کی درخواست کھولیں اور وہیں اپنا پن کوڈ لکھیں۔ {{provider}} کی تصدیق ملتے ہی رقم شامل ہو جائے گی۔',
    },
    success: { title: 'رقم شامل ہو گئی', message: '{{provider}} نے ادائیگی کی تصدیق کر دی ہے۔' },
    time: 'وقت',
    reference: 'حوالہ نمبر',
    balance: 'موجودہ بیلنس',
    leave: 'بعد میں دیکھیں',
    report: 'مسئلہ بتائیں',
    reportDraft:
      'میرا {{amount, ltr}} کا ٹاپ اپ ناکام ہو گیا۔ اس کا حوالہ نمبر {{reference, ltr}} ہے۔',
  },
  failures: {
    insufficient_funds: {
      title: 'بیلنس کم ہے',
      message: 'اپنے {{provider}} اکاؤنٹ میں رقم ڈلوائیں، یا کم رقم سے کوشش کریں۔',
    },
    account_not_found: {
      title: 'اکاؤنٹ نہیں ملا',
      message: 'اس نمبر پر {{provider}} کا کوئی چالو اکاؤنٹ نہیں۔ تفصیل دیکھ کر دوبارہ کوشش کریں۔',
    },
    limit_exceeded: {
      title: 'حد سے زیادہ رقم',
      message: 'یہ رقم اس وقت آپ کے {{provider}} اکاؤنٹ کی حد سے زیادہ ہے۔ کم رقم سے کوشش کریں۔',
    },
    wrong_pin: {
      title: 'پن کوڈ غلط ہے',
      message:
        '{{provider}} نے پن کوڈ قبول نہیں کیا۔ یہ بند ہو گیا ہو تو {{provider}} سے نیا بنوائیں۔',
    },
    cancelled: {
      title: 'ادائیگی منسوخ ہو گئی',
      message: 'درخواست فون پر رد کر دی گئی۔ کوئی رقم نہیں کٹی۔',
    },
    expired: {
      title: 'وقت پر تصدیق نہیں ہوئی',
      message:
        'اگر آپ کے {{provider}} اکاؤنٹ سے رقم کٹ گئی ہے تو دوبارہ ادا نہ کریں۔ ہم دیکھتے رہیں گے اور {{provider}} کی تصدیق پر رقم شامل کر دیں گے۔',
    },
    amount_mismatch: {
      title: 'رقم میں فرق ہے',
      message:
        '{{provider}} نے مختلف رقم بتائی ہے۔ ہمیں بتائیں، ہم آپ کی ادا کی ہوئی رقم شامل کر دیں گے۔',
    },
    provider_error: {
      title: 'ادائیگی نہیں ہو سکی',
      message: '{{provider}} یہ ادائیگی مکمل نہیں کر سکا۔ چند منٹ بعد دوبارہ کوشش کریں۔',
    },
  },
};
