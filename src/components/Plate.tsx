import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../themes';
import { Text } from './Text';

export function Plate({ plate }: { plate: string }) {
  const { t } = useTranslation();

  return (
    <View style={styles.plate}>
      <Text variant="figureSmall" aria-label={t('common.plate', { plate })} numberOfLines={1}>
        {plate}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  plate: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: 8,
    borderWidth: 1.5,
    borderColor: colors.text,
    backgroundColor: colors.card,
  },
});
