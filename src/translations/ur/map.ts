import type { map as english } from '../en/map';

export const map: typeof english = {
  loadFailed: 'نقشہ لوڈ نہیں ہو سکا',
  reload: 'نقشہ دوبارہ لوڈ کریں',
  locate: 'میری لوکیشن استعمال کریں',
  recenter: 'نقشہ درمیان میں لائیں',
};
