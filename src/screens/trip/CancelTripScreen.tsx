import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCancelTripMutation } from '../../api/activeTrip';
import { getErrorMessage } from '../../api/errorMessage';
import type { Trip } from '../../api/types';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { Checkbox } from '../../components/Checkbox';
import { FieldError } from '../../components/FieldError';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { CANCEL_REASONS, type CancelReason } from '../../components/trip/cancelReasons';
import { useFollowedTrip } from '../../components/trip/useFollowedTrip';
import { useNoShowWait } from '../../components/trip/useNoShowWait';
import type { ScreenProps } from '../../navigation/routes';
import { useUser } from '../../store/serverStateStore';
import { getTripRole } from '../../utils/tripStatus';

export function CancelTripScreen({ route }: ScreenProps<'CancelTrip'>) {
  const trip = useFollowedTrip();

  return trip ? <CancelForm trip={trip} initialReason={route.params?.reason} /> : null;
}

function CancelForm({ trip, initialReason }: { trip: Trip; initialReason?: CancelReason }) {
  const { t } = useTranslation();
  const role = getTripRole(trip, useUser().id);
  const cancelTrip = useCancelTripMutation(trip);
  const canReportNoShow = useNoShowWait(trip) === 0;
  const [chosenReason, setChosenReason] = useState(initialReason);

  const phase = trip.status === 'on_trip' ? 'onTrip' : 'beforeStart';
  const { safety, [phase]: phaseReasons } = CANCEL_REASONS[role];
  const ordinary = phaseReasons.filter((option) => option !== 'no_show' || canReportNoShow);
  // The trip can start while this screen is open, which changes the list.
  const reason = [...ordinary, ...safety].find((option) => option === chosenReason);

  const renderReason = (option: CancelReason) => (
    <Checkbox
      key={option}
      role="radio"
      label={t(`trip.cancel.reasons.${option}`)}
      checked={option === reason}
      onChange={() => setChosenReason(option)}
    />
  );
  const footer = (
    <>
      <FieldError message={cancelTrip.error ? getErrorMessage(cancelTrip.error) : undefined} />
      <Button
        variant="danger"
        label={t(`trip.cancel.${phase}.confirm`)}
        disabled={!reason}
        pending={cancelTrip.isPending}
        onPress={() => reason && cancelTrip.mutate(reason)}
      />
    </>
  );

  return (
    <Screen
      title={t(`trip.cancel.${phase}.title`)}
      banner={<OfflineBanner fullWidth message={t('trip.cancel.offline')} />}
      footer={footer}
    >
      <Text variant="secondary" color="textSecondary">
        {t(`trip.cancel.${phase}.${role}`)}
      </Text>
      <SectionLabel label={t('trip.cancel.reasonLabel')} />
      <ListCard>{ordinary.map(renderReason)}</ListCard>
      <SectionLabel label={t('trip.cancel.safetyLabel')} />
      <ListCard>{safety.map(renderReason)}</ListCard>
      <Banner tone="success" icon={ShieldCheck} message={t('trip.cancel.safetyNotice')} />
    </Screen>
  );
}
