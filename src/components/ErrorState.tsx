import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

type ErrorStateProps = { error: unknown; onRetry: () => void; isRetrying?: boolean };

export function ErrorState({ onRetry, isRetrying }: ErrorStateProps) {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon={CloudAlert}
      tone="failed"
      title={t('common.loadFailed')}
      message={t('common.offlineMessage')}
      action={{ label: t('common.retry'), onPress: onRetry, pending: isRetrying }}
    />
  );
}
