import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../api/types';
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

  return (
    <View role="radiogroup" aria-label={t('booking.fare.vehicleType')} style={styles.options}>
      {VEHICLE_TYPES.map((type) => {
        const name = t(`common.vehicle.${type}`);
        const seats = t(`booking.fare.seats.${type}`);
        return (
          <Card
            key={type}
            selected={type === value}
            accessibilityLabel={`${name}, ${formatMoney(fares[type])}, ${seats}`}
            onPress={() => type !== value && onChange(type)}
            style={styles.option}
          >
            <VehicleArtwork type={type} />
            <View style={styles.texts}>
              <Text variant="cardTitle">{name}</Text>
              <Text variant="secondary" color="textSecondary">
                {seats}
              </Text>
            </View>
            <Money amount={fares[type]} color={type === value ? 'price' : 'text'} />
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
  option: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.sm },
  texts: { flex: 1 },
});
