import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../api/ApiError';
import { getErrorMessage } from '../../api/errorMessage';
import type { useRouteQuery } from '../../api/routes';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { radius } from '../../themes';
import { Banner } from '../Banner';
import { Skeleton } from '../Skeleton';

/** Shows a skeleton while the fares load, or explains why there are none. */
export function RoutePlaceholder({ query }: { query: ReturnType<typeof useRouteQuery> }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  if (query.isPaused) {
    // The screen's offline banner gives the reason.
    return null;
  }
  if (!query.error || query.isFetching) {
    return (
      <>
        <Skeleton height={64} borderRadius={radius.card} />
        <Skeleton height={64} borderRadius={radius.card} />
        <Skeleton height={120} borderRadius={radius.card} />
      </>
    );
  }
  const { error } = query;
  const isRefused = hasErrorCode(
    error,
    'ROUTE_TOO_SHORT',
    'ROUTE_TOO_LONG',
    'POINT_OUTSIDE_PAKISTAN',
  );
  const target = isRefused && error.detail.field === 'pickup' ? 'pickup' : 'dropoff';
  const action = isRefused
    ? { label: t('places.change'), onPress: () => navigation.navigate('PlaceSearch', { target }) }
    : { label: t('common.retry'), onPress: query.refetch };

  return <Banner tone="failed" message={getErrorMessage(error)} action={action} />;
}
