import Flag from 'lucide-react-native/icons/flag';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';

import { useConfig } from '../../api/config';
import type { Trip } from '../../api/types';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Money } from '../../components/Money';
import { Screen } from '../../components/Screen';
import { SosButton } from '../../components/sos/SosButton';
import { CompletedTripHeader } from '../../components/trip/CompletedTripHeader';
import { StageSyncBanner } from '../../components/trip/StageSyncBanner';
import { useStageAnnouncement } from '../../components/trip/useStageAnnouncement';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { dismissTripOutcome } from '../../store/followedTripStore';
import { useServerState } from '../../store/serverStateStore';
import { formatMoney } from '../../utils/format';

export function CaptainSummaryScreen({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const isUnpaid = trip.cashCollected === false;
  const title = t('trip.summary.title');

  useStageAnnouncement(trip.status, title);

  return (
    <Screen
      hideBack
      gradient
      trailing={<SosButton tripId={trip.id} endedAt={trip.endedAt} />}
      footer={<Button label={t('common.done')} onPress={() => dismissTripOutcome(trip)} />}
    >
      <CompletedTripHeader
        trip={trip}
        title={title}
        amountLabel={t(isUnpaid ? 'trip.summary.unpaid' : 'trip.summary.earned')}
        amount={isUnpaid ? trip.fare : trip.fare - trip.commission}
      />
      <ListCard>
        <ListRow
          title={t('trip.summary.fare')}
          subtitle={t(isUnpaid ? 'rides.detail.unpaid' : 'rides.detail.paidInCash')}
          trailing={<Money amount={trip.fare} color="text" />}
        />
        <ListRow
          title={t('trip.summary.commission')}
          subtitle={t('trip.summary.commissionHint')}
          trailing={<Money amount={-trip.commission} color="text" />}
        />
      </ListCard>
      <StageSyncBanner trip={trip} />
      {isUnpaid && <Banner tone="neutral" icon={Flag} message={t('trip.summary.unpaidNotice')} />}
      <WalletFigures />
    </Screen>
  );
}

/** Renders nothing until the server has the completion, since the figures do not include it. */
function WalletFigures() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const captain = useServerState((state) => (state.trip ? undefined : state.captain));
  const minimumBalance = useConfig()?.minimumBalance;

  if (!captain) {
    return null;
  }
  return (
    <>
      {minimumBalance !== undefined && captain.balance < minimumBalance && (
        <Banner
          icon={Wallet}
          message={t('trip.summary.lowBalance', { minimum: formatMoney(minimumBalance) })}
          action={{ label: t('trip.summary.topUp'), onPress: () => navigation.navigate('Topup') }}
        />
      )}
      <ListCard>
        <ListRow
          title={t('trip.summary.today')}
          trailing={<Money amount={captain.todayEarnings} />}
        />
        <ListRow
          title={t('trip.summary.balance')}
          trailing={<Money amount={captain.balance} color="text" />}
        />
      </ListCard>
    </>
  );
}
