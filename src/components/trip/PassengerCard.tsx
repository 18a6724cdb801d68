import Headset from 'lucide-react-native/icons/headset';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Trip } from '../../api/types';
import { useSupportActions } from '../../hooks/useSupportActions';
import { formatMoney } from '../../utils/format';
import { getFirstName } from '../../utils/text';
import { Avatar } from '../Avatar';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';
import { Row } from '../Row';
import { Text } from '../Text';
import { getChatButtonLabel } from './chatButtonLabel';
import { TripCode } from './TripCode';

/** The captain's view of her passenger. The note and the code matter only until the trip starts. */
export function PassengerCard({ trip, onOpenChat }: { trip: Trip; onOpenChat: () => void }) {
  const { t } = useTranslation();
  const { callHelpline } = useSupportActions();
  const isBeforeStart = trip.status !== 'on_trip';

  return (
    <Card>
      <ListRow
        flush
        leading={<Avatar name={trip.passenger.name} />}
        title={getFirstName(trip.passenger.name)}
        subtitle={t('trip.captain.collect', { amount: formatMoney(trip.fare) })}
        trailing={
          <Row>
            <IconButton
              icon={MessageCircle}
              label={getChatButtonLabel(trip)}
              badgeCount={trip.unreadMessageCount}
              onPress={onOpenChat}
            />
            <IconButton icon={Headset} label={t('trip.callSupport')} onPress={callHelpline} />
          </Row>
        }
      />
      {isBeforeStart && !!trip.code && (
        <TripCode
          code={trip.code}
          title={t('trip.captain.codeTitle')}
          hint={t('trip.captain.codeHint')}
        />
      )}
      {isBeforeStart && !!trip.pickupNote && (
        <Row>
          <Icon icon={StickyNote} size={18} color="textSecondary" />
          <Text
            variant="secondaryBold"
            aria-label={t('trip.captain.pickupNote', { note: trip.pickupNote })}
            style={styles.note}
          >
            {trip.pickupNote}
          </Text>
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  note: { flex: 1 },
});
