import ShieldCheck from 'lucide-react-native/icons/shield-check';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { useRebookTripMutation } from '../../api/activeTrip';
import { getErrorMessage } from '../../api/errorMessage';
import type { Trip } from '../../api/types';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { FieldError } from '../../components/FieldError';
import { Outcome } from '../../components/Outcome';
import { TripRouteSummary } from '../../components/rides/TripRouteSummary';
import { TripTimeline } from '../../components/rides/TripTimeline';
import { Screen } from '../../components/Screen';
import { SosButton } from '../../components/sos/SosButton';
import { isSafetyReason } from '../../components/trip/cancelReasons';
import { StageSyncBanner } from '../../components/trip/StageSyncBanner';
import { useStageAnnouncement } from '../../components/trip/useStageAnnouncement';
import { dismissTripOutcome } from '../../store/followedTripStore';
import { useUser } from '../../store/serverStateStore';
import { getFirstName } from '../../utils/text';
import type { TripRole } from '../../utils/tripStatus';

export function TripCancelledScreen({ trip, role }: { trip: Trip; role: TripRole }) {
  const { t } = useTranslation();
  const rebook = useRebookTripMutation(trip);
  const { cancelledBy = 'reviewer', cancelReason, startedAt } = trip;
  const isOwn = cancelledBy === role;
  const otherActor = cancelledBy === 'reviewer' ? 'support' : 'other';
  const name = getFirstName(trip[role === 'captain' ? 'passenger' : 'captain'].name);
  const phase = startedAt ? 'onTrip' : 'beforeStart';
  const title = t(`trip.cancelled.${phase}.${isOwn ? 'own' : otherActor}`, { name });
  const isSuspended = useUser().suspensionReason !== undefined;
  const canRebook = role === 'passenger' && !startedAt && !isSuspended;

  useStageAnnouncement(trip.status, title);

  const footer = (
    <>
      <FieldError message={rebook.error ? getErrorMessage(rebook.error) : undefined} />
      {canRebook && (
        <Button
          label={t('trip.cancelled.rebook')}
          pending={rebook.isPending}
          onPress={rebook.mutate}
        />
      )}
      <Button
        variant={canRebook ? 'secondary' : 'primary'}
        label={t('common.done')}
        onPress={() => dismissTripOutcome(trip)}
      />
    </>
  );

  return (
    <Screen
      hideBack
      trailing={<SosButton tripId={trip.id} endedAt={trip.endedAt} />}
      footer={footer}
    >
      <Outcome icon={X} tone="failed" title={title} message={t('trip.cancelled.nothingOwed')} />
      {cancelReason === 'no_show' && !isOwn && <Banner message={t('trip.cancelled.noShow')} />}
      {isOwn && (isSafetyReason(cancelReason) || !!startedAt) && (
        <Banner tone="success" icon={ShieldCheck} message={t('trip.reportOpened')} />
      )}
      {role === 'captain' && <StageSyncBanner trip={trip} />}
      <Card>
        <TripRouteSummary trip={trip} />
        <Divider />
        <TripTimeline trip={trip} />
      </Card>
    </Screen>
  );
}
