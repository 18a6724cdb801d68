import type { Trip } from '../../api/types';
import { i18n } from '../../translations';

export function getChatButtonLabel({ unreadMessageCount }: Trip): string {
  return unreadMessageCount > 0
    ? i18n.t('chat.openUnread', { unread: unreadMessageCount })
    : i18n.t('chat.open');
}
