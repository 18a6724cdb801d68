import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Trip } from '../../api/types';
import { colors, radius, spacing } from '../../themes';
import { formatDuration, roundToMinutes } from '../../utils/format';
import { getStageNumber, STAGE_COUNT } from '../../utils/tripStatus';
import { SheetHeader } from '../SheetHeader';
import { StageProgress } from '../StageProgress';
import { Text } from '../Text';
import { useStageAnnouncement } from './useStageAnnouncement';
import { useRemainingRoute } from './useTripProgress';

type TripHeaderProps = { trip: Trip; title: string; subtitle: string };

/** The stage of an active trip in words, with its ETA and progress. */
export function TripHeader({ trip, title, subtitle }: TripHeaderProps) {
  useStageAnnouncement(trip.status, title);

  return (
    <>
      <SheetHeader
        title={title}
        subtitle={subtitle}
        trailing={trip.status !== 'arrived' && <EtaBadge trip={trip} />}
      />
      <StageProgress step={getStageNumber(trip.status)} total={STAGE_COUNT} />
    </>
  );
}

function EtaBadge({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const remaining = useRemainingRoute(trip);

  if (!remaining) {
    return null;
  }
  return (
    <View
      accessible
      role="timer"
      aria-label={t('trip.eta', { duration: formatDuration(remaining.durationS) })}
      style={styles.eta}
    >
      <Text variant="heading" color="textOnDark">
        {roundToMinutes(remaining.durationS)}
      </Text>
      <Text variant="caption" color="textSecondaryOnDark" style={styles.unit}>
        {t('trip.etaUnit')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  eta: {
    minWidth: 50,
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
    borderRadius: radius.button,
    backgroundColor: colors.dark,
  },
  unit: { marginTop: -3 },
});
