import MessagesSquare from 'lucide-react-native/icons/messages-square';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import Route from 'lucide-react-native/icons/route';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useEndTripMutation } from '../../api/reviewReports';
import type { Schemas, Trip } from '../../api/types';
import { formatDateTime } from '../../utils/dates';
import { formatTripReference } from '../../utils/format';
import { Card, ListCard } from '../Card';
import { Divider } from '../Divider';
import { EmptyState } from '../EmptyState';
import { ListRow } from '../ListRow';
import { Pill } from '../Pill';
import { Plate } from '../Plate';
import { TripFare } from '../rides/TripFare';
import { getTripStatusLabel } from '../rides/tripLabels';
import { TripRouteSummary } from '../rides/TripRouteSummary';
import { TripTimeline } from '../rides/TripTimeline';
import { Row } from '../Row';
import { SectionLabel } from '../SectionLabel';
import { Text } from '../Text';
import { CaseChatSheet } from './CaseChatSheet';
import { CaseMap } from './CaseMap';
import { ReasonDialog } from './ReasonDialog';

export function CaseTrip({ reviewCase }: { reviewCase: Schemas['ReviewCase'] }) {
  const { t } = useTranslation();
  const { trip, pings, summary } = reviewCase;

  if (!trip) {
    return (
      <EmptyState
        icon={Route}
        tone="neutral"
        title={t('review.trip.noneTitle')}
        message={t('review.trip.noneMessage')}
      />
    );
  }
  return (
    <>
      <CaseMap reviewCase={reviewCase} />
      <Text variant="secondary" color="textSecondary">
        {t(pings.length > 1 ? 'review.trip.mapLegend' : 'review.trip.noPings')}
      </Text>
      <TripFacts trip={trip} />
      <TripActions reportId={summary.report.id} trip={trip} />
      <SectionLabel label={t('rides.detail.timeline')} />
      <Card>
        <TripTimeline trip={trip} />
        {trip.cancelReason && (
          <Text variant="secondary" color="textSecondary">
            {t('review.trip.reason', { reason: t(`trip.cancel.reasons.${trip.cancelReason}`) })}
          </Text>
        )}
      </Card>
    </>
  );
}

function TripFacts({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const { vehicle } = trip.captain;

  return (
    <Card>
      <ListRow
        flush
        title={formatDateTime(trip.createdAt)}
        subtitle={t('rides.detail.reference', { reference: formatTripReference(trip.id) })}
        trailing={<Pill {...getTripStatusLabel(trip)} />}
      />
      <TripRouteSummary trip={trip} />
      <Divider />
      <ListRow
        flush
        title={t('trip.vehicle', vehicle)}
        trailing={!!vehicle.plate && <Plate plate={vehicle.plate} />}
      />
      <Row spread>
        <Text variant="label" color={trip.cashCollected === false ? 'dangerText' : 'text'}>
          {t(trip.cashCollected === false ? 'rides.detail.unpaid' : 'rides.detail.fare')}
        </Text>
        <TripFare trip={trip} />
      </Row>
    </Card>
  );
}

function TripActions({ reportId, trip }: { reportId: string; trip: Trip }) {
  const { t } = useTranslation();
  const [overlay, setOverlay] = useState<'chat' | 'endTrip'>();
  const endTrip = useEndTripMutation(reportId);
  const closeOverlay = () => setOverlay(undefined);

  return (
    <>
      <ListCard>
        <ListRow
          icon={MessagesSquare}
          title={t('review.chat.action')}
          subtitle={t('review.chat.notice')}
          onPress={() => setOverlay('chat')}
        />
        {!trip.endedAt && (
          <ListRow
            icon={OctagonX}
            tone="failed"
            title={t('review.endTrip.action')}
            titleColor="dangerText"
            subtitle={t('review.endTrip.hint')}
            onPress={() => setOverlay('endTrip')}
          />
        )}
      </ListCard>
      {overlay === 'chat' && (
        <CaseChatSheet reportId={reportId} trip={trip} onClose={closeOverlay} />
      )}
      <ReasonDialog
        visible={overlay === 'endTrip'}
        destructive
        icon={OctagonX}
        title={t('review.endTrip.title')}
        message={t('review.endTrip.message')}
        confirmLabel={t('review.endTrip.confirm')}
        onSubmit={(reason) => endTrip.mutateAsync(reason)}
        onClose={closeOverlay}
      />
    </>
  );
}
