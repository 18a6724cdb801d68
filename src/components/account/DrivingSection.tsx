import CarFront from 'lucide-react-native/icons/car-front';
import Route from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useApplicationDraftStore } from '../../store/applicationDraftStore';
import { useServerState, useUser } from '../../store/serverStateStore';
import { CaptainStatusPill } from '../application/CaptainStatusPill';
import { ListCard } from '../Card';
import { ListRow } from '../ListRow';
import { SectionLabel } from '../SectionLabel';
import { VehicleArtwork } from '../VehicleArtwork';

/** Her captain application and trips, or the invitation to apply. */
export function DrivingSection() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { activeRole } = useUser();
  const status = useServerState((state) => state.captain?.status);
  const hasDraft = useApplicationDraftStore((draft) => draft.isStarted);
  const openOnboarding = () => navigation.navigate('Onboarding');

  if (!status) {
    return (
      <ListCard>
        <ListRow
          leading={<VehicleArtwork type="car" width={76} />}
          title={t(hasDraft ? 'onboarding.intro.resume' : 'account.driving.apply')}
          subtitle={t(hasDraft ? 'account.driving.resumeDetail' : 'account.driving.applyDetail')}
          onPress={openOnboarding}
        />
      </ListCard>
    );
  }
  return (
    <>
      <SectionLabel label={t('account.driving.title')} />
      <ListCard>
        <ListRow
          icon={CarFront}
          tone="success"
          title={t('onboarding.title')}
          subtitle={t(`account.driving.details.${status}`)}
          trailing={<CaptainStatusPill status={status} />}
          onPress={openOnboarding}
        />
        {activeRole === 'captain' && (
          <ListRow
            icon={Route}
            tone="accent"
            title={t('account.driving.trips')}
            onPress={() => navigation.navigate('TripHistory')}
          />
        )}
      </ListCard>
    </>
  );
}
