import type { chat as english } from '../en/chat';

export const chat: typeof english = {
  open: 'چیٹ',
  openUnread: 'چیٹ، {{unread}} نئے پیغام',
  passenger: 'آپ کی مسافر',
  message: 'پیغام',
  offline: 'آپ آف لائن ہیں۔ آپ کے پیغام بعد میں بھیج دیے جائیں گے۔',
  readOnly: 'سفر ختم ہو چکا ہے، اس لیے چیٹ بند ہے۔',
  empty: {
    title: 'کوئی پیغام نہیں',
    active: 'انہیں یہاں پیغام لکھیں۔ آپ کا فون نمبر پوشیدہ رہتا ہے۔',
    ended: 'اس سفر میں کسی نے پیغام نہیں لکھا۔',
  },
  quickReplies: {
    here: 'میں یہاں ہوں',
    coming: '2 منٹ میں آ رہی ہوں',
    where: 'آپ کہاں ہیں؟',
    thanks: 'شکریہ',
    onMyWay: 'میں آ رہی ہوں',
    arrived: 'میں پک اپ پر ہوں',
    traffic: 'میں ٹریفک میں ہوں',
  },
};
