import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePermission } from '../../hooks/usePermission';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { usePlatform } from '../../services/PlatformContext';
import { useUser } from '../../store/serverStateStore';
import { spacing } from '../../themes';
import { formatMoney } from '../../utils/format';
import { getFirstName } from '../../utils/text';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { SheetHeader } from '../SheetHeader';
import { VehicleArtwork } from '../VehicleArtwork';
import type { OnlineBlocker } from './onlineBlocker';
import type { Availability } from './useAvailability';

/** What an offline captain can do next: go online, or resolve what prevents it. */
export function OfflineStatus({ availability }: { availability: Availability }) {
  const { t } = useTranslation();
  const name = getFirstName(useUser().name);
  const { captain, blocker, minimumBalance, isPending, goOnline } = availability;
  const artwork = (
    <View style={styles.artwork}>
      <VehicleArtwork type={captain?.vehicleType ?? 'car'} width={84} />
    </View>
  );

  if (!blocker) {
    return (
      <>
        <SheetHeader
          title={t('captain.ready.title', { name })}
          subtitle={t('captain.ready.message')}
          trailing={artwork}
        />
        <Button label={t('captain.ready.action')} pending={isPending} onPress={goOnline} />
      </>
    );
  }
  return (
    <>
      <SheetHeader
        title={t(`captain.blockers.${blocker}.title`)}
        subtitle={t(`captain.blockers.${blocker}.message`, {
          minimum: formatMoney(minimumBalance),
        })}
        trailing={artwork}
      />
      {blocker === 'rejected' && !!captain?.rejectReason && (
        <Banner tone="failed" message={captain.rejectReason} />
      )}
      <BlockerButton blocker={blocker} />
    </>
  );
}

export function BlockerButton({ blocker }: { blocker: OnlineBlocker }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { location, links } = usePlatform();
  const permission = usePermission(location);
  const openOnboarding = () => navigation.navigate('Onboarding');
  const actions: Record<OnlineBlocker, () => void> = {
    noApplication: openOnboarding,
    pending: openOnboarding,
    rejected: openOnboarding,
    locked: () => navigation.navigate('TripHistory'),
    locationDenied: permission.request,
    locationDisabled: links.openSettings,
    lowBalance: () => navigation.navigate('Topup'),
  };

  return (
    <Button
      variant={blocker === 'pending' || blocker === 'locked' ? 'secondary' : 'primary'}
      label={t(`captain.blockers.${blocker}.action`)}
      onPress={actions[blocker]}
    />
  );
}

const styles = StyleSheet.create({
  artwork: { alignSelf: 'flex-start', paddingTop: spacing.xs },
});
