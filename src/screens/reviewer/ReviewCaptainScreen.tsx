import Flag from 'lucide-react-native/icons/flag';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { useReviewApplicationQuery } from '../../api/reviewCaptains';
import type { Schemas } from '../../api/types';
import { DetailsCard, VehicleCard } from '../../components/application/ApplicationCards';
import { CaptainStatusPill } from '../../components/application/CaptainStatusPill';
import { RejectionBanner } from '../../components/application/RejectionBanner';
import { Banner } from '../../components/Banner';
import { QueryView } from '../../components/QueryView';
import { ApplicationDecision } from '../../components/review/ApplicationDecision';
import { AuditTrail } from '../../components/review/AuditTrail';
import { CaptainRatingsCard } from '../../components/review/CaptainRatingsCard';
import { PhotoComparison } from '../../components/review/PhotoComparison';
import { SuspensionControl } from '../../components/review/SuspensionControl';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { formatDateTime } from '../../utils/dates';

export function ReviewCaptainScreen({ navigation, route }: ScreenProps<'ReviewCaptain'>) {
  const { t } = useTranslation();
  const { captainId } = route.params;
  const query = useReviewApplicationQuery(captainId);
  const application = query.data?.application;

  return (
    <Screen
      title={application?.name ?? t('onboarding.title')}
      subtitle={application && formatDateTime(application.submittedAt)}
      trailing={application && <CaptainStatusPill status={application.status} />}
      onRefresh={query.refetch}
      footer={
        application?.status === 'pending' && (
          <ApplicationDecision
            captainId={captainId}
            application={application}
            onDecided={() => navigation.isFocused() && navigation.goBack()}
            onOutdated={query.refetch}
          />
        )
      }
    >
      <QueryView query={query}>
        {(review) => <ApplicationReview review={review} onChanged={query.refetch} />}
      </QueryView>
    </Screen>
  );
}

type ApplicationReviewProps = { review: Schemas['ReviewApplication']; onChanged: () => unknown };

function ApplicationReview({ review, onChanged }: ApplicationReviewProps) {
  const { t } = useTranslation();
  const { application, summary } = review;

  return (
    <>
      {summary.isFlagged && (
        <Banner tone="failed" icon={Flag} message={t('reviewCaptains.flaggedMessage')} />
      )}
      {/[13579]$/.test(application.cnic) && (
        <Banner
          icon={TriangleAlert}
          title={t('reviewCaptains.oddCnic.title')}
          message={t('reviewCaptains.oddCnic.message')}
        />
      )}
      <RejectionBanner reason={application.rejectReason} />
      <CaptainRatingsCard summary={summary} />
      <PhotoComparison key={application.submittedAt} application={application} />
      <DetailsCard details={application} />
      <VehicleCard vehicle={application.vehicle} />
      <SuspensionControl
        userId={summary.captain.id}
        name={application.name}
        suspensionReason={review.suspensionReason}
        onChanged={onChanged}
      />
      <AuditTrail entries={review.auditEntries} />
    </>
  );
}
