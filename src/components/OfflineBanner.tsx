import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../hooks/useIsOnline';
import { Banner } from './Banner';

type OfflineBannerProps = {
  /** Replaces "You are offline" with a sentence that says what this means on the screen. */
  message?: string;
  fullWidth?: boolean;
};

/** Renders nothing while the phone has a network. */
export function OfflineBanner({ message, fullWidth }: OfflineBannerProps) {
  const { t } = useTranslation();

  if (useIsOnline()) {
    return null;
  }
  return (
    <Banner icon={WifiOff} message={message ?? t('common.offlineTitle')} fullWidth={fullWidth} />
  );
}
