import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';

import type { Trip } from '../../api/types';
import { useIsBefore } from '../../hooks/useCountdown';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useOutboxItems } from '../../realtime/outbox';
import { isLaterStatus } from '../../utils/tripStatus';
import { Banner } from '../Banner';
import { OfflineBanner } from '../OfflineBanner';

/** A stage change that is sent sooner than this shows no banner. */
const PENDING_NOTICE_DELAY_MS = 3000;

/** Tells the captain about stage changes that the server has not received, or has refused. */
export function StageSyncBanner({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const items = useOutboxItems('stage').filter(({ tripId }) => tripId === trip.id);
  const pendingItem = items.find(({ errorCode }) => !errorCode);
  const isRecent = useIsBefore(
    pendingItem && Date.parse(pendingItem.queuedAt) + PENDING_NOTICE_DELAY_MS,
  );
  const refusedItem = items.find(
    ({ errorCode, input }) =>
      errorCode && (trip.status === 'cancelled' || isLaterStatus(input.status, trip.status)),
  );

  if (refusedItem?.errorCode) {
    const { input, errorCode } = refusedItem;
    return (
      <Banner
        tone="failed"
        title={t('trip.sync.refused', { stage: t(`trip.stages.${input.status}`) })}
        message={t(`errors.codes.${errorCode}`)}
      />
    );
  }
  if (isOnline && pendingItem && !isRecent) {
    return <Banner icon={CloudUpload} message={t('trip.sync.pending')} />;
  }
  return <OfflineBanner message={t('trip.sync.offline')} />;
}
