import type { LucideIcon } from 'lucide-react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowDownRight from 'lucide-react-native/icons/arrow-down-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpLeft from 'lucide-react-native/icons/arrow-up-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import MoveLeft from 'lucide-react-native/icons/move-left';
import MoveRight from 'lucide-react-native/icons/move-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTripRouteQuery } from '../../api/activeTrip';
import type { Schemas, Trip } from '../../api/types';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useCaptainPosition } from '../../store/captainPositionStore';
import { useServerState } from '../../store/serverStateStore';
import { colors, radius, shadows, spacing } from '../../themes';
import { i18n } from '../../translations';
import { formatDistance } from '../../utils/format';
import { localizeName } from '../../utils/placeNames';
import { getNextStop } from '../../utils/tripStatus';
import { ListCard } from '../Card';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { ModalSheet } from '../ModalSheet';
import { getAddressLabel } from '../rides/tripLabels';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useRemainingRoute } from './useTripProgress';

/** Compass directions, so none of these icons is mirrored in Urdu. */
const DIRECTION_ICONS: Record<Schemas['Direction'], LucideIcon> = {
  north: ArrowUp,
  north_east: ArrowUpRight,
  east: MoveRight,
  south_east: ArrowDownRight,
  south: ArrowDown,
  south_west: ArrowDownLeft,
  west: MoveLeft,
  north_west: ArrowUpLeft,
};

function describeStep({ direction, placeName, placeNameUr }: Schemas['RouteStep']): string {
  const place = localizeName(placeName, placeNameUr);
  const values = { direction: i18n.t(`trip.steps.directions.${direction}`), place };
  return place ? i18n.t('trip.steps.headToward', values) : i18n.t('trip.steps.head', values);
}

/** Returns no steps when they could be out of date or lead to the previous stop. */
function useCurrentSteps(trip: Trip): Schemas['RouteStep'][] {
  const position = useCaptainPosition(trip.id);
  const isOnline = useIsOnline();
  const isStageSynced = useServerState((state) => state.trip?.status === trip.status);
  const query = useTripRouteQuery(trip, isStageSynced ? position : undefined);
  return isOnline && query.isSuccess ? query.data.steps : [];
}

/** The next step, which opens the list of steps. Without steps it names the next stop. */
export function StepsCard({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const [isListOpen, setIsListOpen] = useState(false);
  const steps = useCurrentSteps(trip);
  const remaining = useRemainingRoute(trip);
  const [nextStep] = steps;
  const distanceM = nextStep?.distanceM ?? remaining?.distanceM;
  const stopName = getAddressLabel(getNextStop(trip));

  return (
    <>
      <Touchable disabled={!nextStep} onPress={() => setIsListOpen(true)} style={styles.card}>
        <Icon
          icon={nextStep ? DIRECTION_ICONS[nextStep.direction] : MapPin}
          size={32}
          color="actionSoft"
        />
        <View style={styles.texts}>
          <Text variant="sheetTitle" color="textOnDark">
            {distanceM === undefined ? t('trip.steps.locating') : formatDistance(distanceM)}
          </Text>
          <Text variant="secondary" color="textSecondaryOnDark" numberOfLines={2}>
            {nextStep ? describeStep(nextStep) : t('trip.steps.headTo', { place: stopName })}
          </Text>
        </View>
        {nextStep && <Icon icon={ChevronDown} color="textOnDark" />}
      </Touchable>
      <ModalSheet
        visible={isListOpen}
        onClose={() => setIsListOpen(false)}
        title={t('trip.steps.title')}
        subtitle={t('trip.steps.notice')}
      >
        <ListCard>
          {steps.map((step, index) => (
            <ListRow
              key={index}
              icon={DIRECTION_ICONS[step.direction]}
              tone="success"
              title={describeStep(step)}
              subtitle={formatDistance(step.distanceM)}
            />
          ))}
          <ListRow icon={MapPin} tone="accent" title={stopName} />
        </ListCard>
      </ModalSheet>
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.card,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.card,
    borderRadius: radius.card,
    backgroundColor: colors.dark,
    boxShadow: shadows.floating,
  },
  texts: { flex: 1 },
});
