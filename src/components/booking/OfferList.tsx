import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { useAcceptOfferMutation } from '../../api/offerReplies';
import type { Offer } from '../../api/types';
import { usePlatform } from '../../services/PlatformContext';
import { getServerState } from '../../store/serverStateStore';
import { colors } from '../../themes';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { showErrorToast } from '../Toast';
import { OfferCard } from './OfferCard';

export function OfferList({ offers, offeredFare }: { offers: Offer[]; offeredFare: number }) {
  const { t } = useTranslation();
  const { device } = usePlatform();
  const accept = useAcceptOfferMutation();

  async function acceptOffer({ id }: Offer) {
    try {
      await accept.mutateAsync(id);
    } catch (error) {
      // A lost response fails the call although the trip exists.
      if (!getServerState()?.trip) {
        showErrorToast(error);
        return;
      }
    }
    device.playHaptic('success');
  }

  if (offers.length === 0) {
    return (
      <Card>
        <ListRow
          flush
          leading={<ActivityIndicator aria-hidden color={colors.action} size="large" />}
          title={t('booking.offers.waitingCardTitle')}
          subtitle={t('booking.offers.waitingCardMessage')}
        />
      </Card>
    );
  }
  return offers.map((offer) => (
    <Animated.View key={offer.id} entering={FadeInDown}>
      <OfferCard
        offer={offer}
        offeredFare={offeredFare}
        acceptingId={accept.isPending ? accept.variables : undefined}
        onAccept={() => acceptOffer(offer)}
      />
    </Animated.View>
  ));
}
