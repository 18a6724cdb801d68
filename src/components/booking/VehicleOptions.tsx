import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../api/types';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { spacing } from '../../themes';
import { formatMoney } from '../../utils/format';
import { VEHICLE_TYPES } from '../../utils/vehicleTypes';
import { Card } from '../Card';
import { Money } from '../Money';
import { Text } from '../Text';
import { VehicleArtwork } from '../VehicleArtwork';

type VehicleOptionsProps = {
  fares: Schemas['Fares'];
  value: Schemas['VehicleType'];
  onChange: (type: Schemas['VehicleType']) => void;
};

export function VehicleOptions({ fares, value, onChange }: VehicleOptionsProps) {
  const { t } = useTranslation();
  // Side by side, the options leave room for her offer without scrolling.
  const isCompact = useIsShortWindow();

  return (
    <View
      role="radiogroup"
      aria-label={t('booking.fare.vehicleType')}
      style={[styles.options, isCompact && styles.compactOptions]}
    >
      {VEHICLE_TYPES.map((type) => {
        const name = t(`common.vehicle.${type}`);
        const seats = t(`booking.fare.seats.${type}`);
        const fare = (
          <Money
            amount={fares[type]}
            variant={isCompact ? 'figureSmall' : 'figure'}
            color={type === value ? 'price' : 'text'}
          />
        );
        return (
          <Card
            key={type}
            selected={type === value}
            accessibilityLabel={`${name}, ${formatMoney(fares[type])}, ${seats}`}
            onPress={() => type !== value && onChange(type)}
            style={[styles.option, isCompact && styles.compactOption]}
          >
            <VehicleArtwork type={type} width={isCompact ? 52 : undefined} />
            <View style={!isCompact && styles.texts}>
              <Text variant="cardTitle">{name}</Text>
              {isCompact ? (
                fare
              ) : (
                <Text variant="secondary" color="textSecondary">
                  {seats}
                </Text>
              )}
            </View>
            {!isCompact && fare}
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
  option: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.sm },
  compactOptions: { flexDirection: 'row', flexWrap: 'wrap' },
  compactOption: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  texts: { flex: 1 },
});
