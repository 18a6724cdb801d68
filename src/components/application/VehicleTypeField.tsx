import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Schemas } from '../../api/types';
import { spacing } from '../../themes';
import { VEHICLE_TYPES } from '../../utils/vehicleTypes';
import { Card } from '../Card';
import { Row } from '../Row';
import { Text } from '../Text';
import { VehicleArtwork } from '../VehicleArtwork';

type VehicleTypeFieldProps = {
  value: Schemas['VehicleType'];
  onChange: (type: Schemas['VehicleType']) => void;
};

export function VehicleTypeField({ value, onChange }: VehicleTypeFieldProps) {
  const { t } = useTranslation();

  return (
    <Row role="radiogroup" aria-label={t('onboarding.vehicle.type')} gap={spacing.md}>
      {VEHICLE_TYPES.map((type) => (
        <Card
          key={type}
          selected={type === value}
          onPress={() => onChange(type)}
          style={styles.option}
        >
          <VehicleArtwork type={type} width={100} />
          <Text variant="cardTitle">{t(`common.vehicle.${type}`)}</Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: { flex: 1, alignItems: 'center', gap: spacing.sm },
});
