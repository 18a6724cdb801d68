import type { UseQueryResult } from '@tanstack/react-query';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from './Banner';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { SkeletonCards } from './Skeleton';

type QueryState = Pick<UseQueryResult, 'error' | 'isPaused' | 'isFetching'> & {
  refetch: () => unknown;
};

type QueryViewProps<Data> = {
  query: QueryState & { data: Data | undefined };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
};

/** Renders the data of `query`, or its loading, offline or error state while it has none. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>) {
  if (query.data === undefined) {
    return <QueryPlaceholder query={query} skeleton={skeleton} />;
  }
  return (
    <>
      <StaleDataBanner query={query} />
      {children(query.data)}
    </>
  );
}

type QueryPlaceholderProps = { query: QueryState; skeleton?: ReactNode };

export function QueryPlaceholder({ query, skeleton = <SkeletonCards /> }: QueryPlaceholderProps) {
  const { t } = useTranslation();

  if (query.isPaused) {
    return (
      <EmptyState
        icon={WifiOff}
        tone="pending"
        title={t('common.offlineTitle')}
        message={t('common.offlineMessage')}
      />
    );
  }
  if (query.error) {
    return <ErrorState error={query.error} onRetry={query.refetch} isRetrying={query.isFetching} />;
  }
  return skeleton;
}

export function StaleDataBanner({ query }: { query: QueryState }) {
  const { t } = useTranslation();

  if (query.isPaused) {
    return <Banner icon={WifiOff} message={t('common.offlineStale')} />;
  }
  if (query.error) {
    return (
      <Banner
        message={t('common.refreshFailed')}
        action={{ label: t('common.retry'), onPress: query.refetch }}
      />
    );
  }
  return null;
}
