import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { usePhotoSource } from '../../api/photos';
import { useTripQuery } from '../../api/trips';
import type { Trip } from '../../api/types';
import { Avatar } from '../../components/Avatar';
import { Banner } from '../../components/Banner';
import { ChatComposer } from '../../components/chat/ChatComposer';
import { MessageList } from '../../components/chat/MessageList';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryPlaceholder } from '../../components/QueryView';
import { getOtherPartyName } from '../../components/rides/tripLabels';
import { Screen } from '../../components/Screen';
import { useFollowedTrip } from '../../components/trip/useFollowedTrip';
import type { ScreenProps } from '../../navigation/routes';
import { useUser } from '../../store/serverStateStore';
import { getTripRole, isTripEnded } from '../../utils/tripStatus';

export function ChatScreen({ route }: ScreenProps<'Chat'>) {
  const { t } = useTranslation();
  const { tripId } = route.params;
  const followedTrip = useFollowedTrip();
  const tripQuery = useTripQuery(tripId);
  const trip = followedTrip?.id === tripId ? followedTrip : tripQuery.data;

  return trip ? (
    <TripChat trip={trip} />
  ) : (
    <Screen title={t('chat.open')}>
      <QueryPlaceholder query={tripQuery} />
    </Screen>
  );
}

function TripChat({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const user = useUser();
  const role = getTripRole(trip, user.id);
  const name = getOtherPartyName(trip, user.id);
  const photo = usePhotoSource(role === 'passenger' ? trip.captain.photoUrl : undefined);
  const { vehicle } = trip.captain;
  const isEnded = isTripEnded(trip.status);

  return (
    <Screen
      scroll={false}
      leading={<Avatar name={name} photo={photo} />}
      title={name}
      subtitle={
        role === 'passenger'
          ? [t('trip.vehicle', vehicle).trim(), vehicle.plate].filter(Boolean).join(' · ')
          : t('chat.passenger')
      }
      banner={<OfflineBanner fullWidth message={isEnded ? undefined : t('chat.offline')} />}
      footer={
        isEnded ? (
          <Banner tone="neutral" icon={Lock} message={t('chat.readOnly')} />
        ) : (
          <ChatComposer trip={trip} role={role} />
        )
      }
    >
      <MessageList trip={trip} />
    </Screen>
  );
}
