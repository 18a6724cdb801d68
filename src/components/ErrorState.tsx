import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../api/errorMessage';
import { EmptyState } from './EmptyState';

type ErrorStateProps = { error: unknown; onRetry: () => void; isRetrying?: boolean };

export function ErrorState({ error, onRetry, isRetrying }: ErrorStateProps) {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon={CloudAlert}
      tone="failed"
      title={t('common.loadFailed')}
      message={getErrorMessage(error)}
      action={{ label: t('common.retry'), onPress: onRetry, pending: isRetrying }}
    />
  );
}
