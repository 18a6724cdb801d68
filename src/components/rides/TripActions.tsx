import Headset from 'lucide-react-native/icons/headset';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';

import type { Trip } from '../../api/types';
import { useSupportActions } from '../../hooks/useSupportActions';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { formatTripReference } from '../../utils/format';
import { ListCard } from '../Card';
import { ListRow } from '../ListRow';

export function TripActions({ trip, isCaptain }: { trip: Trip; isCaptain: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { messageSupport } = useSupportActions();
  const params = { tripId: trip.id };
  const canRate = !isCaptain && trip.status === 'completed' && !trip.rating;

  return (
    <ListCard>
      {canRate && (
        <ListRow
          icon={Star}
          tone="pending"
          title={t('rides.detail.rate')}
          onPress={() => navigation.navigate('Rate', params)}
        />
      )}
      <ListRow
        icon={MessageCircle}
        title={t('rides.detail.chat')}
        onPress={() => navigation.navigate('Chat', params)}
      />
      <ListRow
        icon={Headset}
        tone="success"
        title={t('rides.detail.whatsapp')}
        subtitle={t('rides.detail.reference', { reference: formatTripReference(trip.id) })}
        onPress={() => messageSupport(params)}
      />
    </ListCard>
  );
}
