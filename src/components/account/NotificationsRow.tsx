import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';

import { usePermission } from '../../hooks/usePermission';
import { usePlatform } from '../../services/PlatformContext';
import { ListRow } from '../ListRow';
import { Pill } from '../Pill';

/** Asks for the permission, or opens the system settings, where alone it can be withdrawn. */
export function NotificationsRow() {
  const { t } = useTranslation();
  const { notifications, links } = usePlatform();
  const { status, request } = usePermission(notifications);
  const isOff = status !== null && status !== 'granted';
  const state = isOff ? 'off' : 'on';

  return (
    <ListRow
      icon={isOff ? BellOff : Bell}
      tone="pending"
      title={t('account.notifications.title')}
      subtitle={t(`account.notifications.${state}.detail`)}
      trailing={
        status && (
          <Pill
            tone={isOff ? 'pending' : 'success'}
            label={t(`account.notifications.${state}.label`)}
          />
        )
      }
      onPress={isOff ? request : links.openSettings}
    />
  );
}
