import type { LucideIcon } from 'lucide-react-native';
import Headset from 'lucide-react-native/icons/headset';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Radio from 'lucide-react-native/icons/radio';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useRevokeSharesMutation, useShareTripMutation } from '../../api/activeTrip';
import type { Trip } from '../../api/types';
import { useSupportActions } from '../../hooks/useSupportActions';
import { usePlatform } from '../../services/PlatformContext';
import { colors, radius, spacing } from '../../themes';
import { Banner } from '../Banner';
import { CountBadge } from '../CountBadge';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { Text } from '../Text';
import { showErrorToast, showToast } from '../Toast';
import { Touchable } from '../Touchable';
import { getChatButtonLabel } from './chatButtonLabel';

export function PassengerActions({ trip, onOpenChat }: { trip: Trip; onOpenChat: () => void }) {
  const { t } = useTranslation();
  const { links } = usePlatform();
  const { callHelpline } = useSupportActions();
  const share = useShareTripMutation(trip);
  const revoke = useRevokeSharesMutation(trip);

  function shareTrip() {
    const { name, vehicle } = trip.captain;
    share
      .mutateAsync()
      .then(({ url }) => links.shareText(t('trip.share.text', { name, plate: vehicle.plate, url })))
      .catch(showErrorToast);
  }

  function stopSharing() {
    revoke.mutateAsync().then(() => showToast(t('trip.share.stopped')), showErrorToast);
  }

  return (
    <>
      <Row style={styles.tiles}>
        <ActionTile
          icon={MessageCircle}
          label={t('chat.open')}
          accessibilityLabel={getChatButtonLabel(trip)}
          badgeCount={trip.unreadMessageCount}
          onPress={onOpenChat}
        />
        <ActionTile
          icon={Share2}
          label={t('trip.share.action')}
          pending={share.isPending || revoke.isPending}
          onPress={shareTrip}
        />
        <ActionTile icon={Headset} label={t('trip.callSupport')} onPress={callHelpline} />
      </Row>
      {trip.isShared && (
        <Banner
          tone="success"
          icon={Radio}
          message={t('trip.share.active')}
          action={{ label: t('trip.share.stop'), onPress: stopSharing }}
        />
      )}
    </>
  );
}

type ActionTileProps = {
  icon: LucideIcon;
  label: string;
  accessibilityLabel?: string;
  badgeCount?: number;
  pending?: boolean;
  onPress: () => void;
};

function ActionTile({ icon, label, badgeCount = 0, pending, onPress, ...props }: ActionTileProps) {
  return (
    <Touchable
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={pending}
      disabled={pending}
      onPress={() => onPress()}
      style={styles.tile}
    >
      {pending ? (
        <ActivityIndicator color={colors.action} style={styles.spinner} />
      ) : (
        <Icon icon={icon} size={22} color="action" />
      )}
      <Text variant="secondaryBold" centered>
        {label}
      </Text>
      <CountBadge count={badgeCount} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: 11,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  spinner: { height: 22 },
});
