import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useConfig } from '../../api/config';
import { useCountdown } from '../../hooks/useCountdown';
import { colors, radius, shadows, spacing } from '../../themes';
import { formatCountdown, formatDistance } from '../../utils/format';
import { Card } from '../Card';
import { Text } from '../Text';
import { Toggle } from '../Toggle';
import type { Availability } from './useAvailability';

/** The online toggle, with the reason beside it whenever she cannot go online. */
export function AvailabilityCard({ availability }: { availability: Availability }) {
  const { t } = useTranslation();
  const { captain, blocker, isOnline, isPending, goOnline, goOffline } = availability;
  const matchRadiusM = useConfig()?.matchRadiusM;
  const lockRemainingS = useCountdown(captain?.lockedUntil);
  // With a low balance the toggle stays enabled, because tapping it opens the prompt to top up.
  const isBlocked = !isOnline && blocker !== undefined && blocker !== 'lowBalance';

  function getSubtitle() {
    if (isPending) {
      return t(isOnline ? 'captain.toggle.goingOffline' : 'captain.toggle.goingOnline');
    }
    if (isOnline) {
      return matchRadiusM && t('captain.toggle.radius', { distance: formatDistance(matchRadiusM) });
    }
    return blocker
      ? t(`captain.blockers.${blocker}.reason`, { countdown: formatCountdown(lockRemainingS) })
      : t('captain.toggle.offlineHint');
  }

  return (
    <Card style={styles.card}>
      <View style={[styles.halo, isOnline && styles.onlineHalo]}>
        <View style={[styles.dot, isOnline && styles.onlineDot]} />
      </View>
      <View style={styles.texts}>
        <Text role="heading" variant="cardTitle">
          {t(isOnline ? 'captain.toggle.online' : 'captain.toggle.offline')}
        </Text>
        <Text variant="secondary" color={blocker && !isOnline ? 'pendingText' : 'textSecondary'}>
          {getSubtitle()}
        </Text>
      </View>
      <Toggle
        label={t('captain.toggle.label')}
        value={isOnline}
        disabled={isBlocked || isPending}
        onChange={(online) => (online ? void goOnline() : goOffline())}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    boxShadow: shadows.floating,
  },
  texts: { flex: 1 },
  halo: { padding: spacing.xs, borderRadius: radius.full, backgroundColor: colors.inset },
  onlineHalo: { backgroundColor: colors.successTint },
  dot: {
    width: 10,
    height: 10,
    borderRadius: radius.full,
    backgroundColor: colors.textSecondaryOnDark,
  },
  onlineDot: { backgroundColor: colors.action },
});
