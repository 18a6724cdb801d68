import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radius, spacing } from '../themes';
import { Row } from './Row';

type StageProgressProps = {
  /** How many segments are filled, from 1 to `total`. */
  step: number;
  total: number;
};

export function StageProgress({ step, total }: StageProgressProps) {
  const { t } = useTranslation();

  return (
    <Row
      accessible
      role="progressbar"
      aria-label={t('common.stepProgress', { step, total })}
      gap={spacing.xs}
    >
      {Array.from({ length: total }, (_, index) => (
        <View key={index} style={[styles.segment, index < step && styles.filled]} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1, height: 4, borderRadius: radius.full, backgroundColor: colors.track },
  filled: { backgroundColor: colors.action },
});
