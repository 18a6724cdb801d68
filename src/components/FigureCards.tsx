import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../themes';
import { Card } from './Card';
import { Text } from './Text';

type FigureCardsProps = { figures: { label: string; value: string | undefined }[] };

/** A row of up to three figures. One without a value shows a dash. */
export function FigureCards({ figures }: FigureCardsProps) {
  const { t } = useTranslation();

  return (
    <View style={styles.figures}>
      {figures.map(({ label, value }) => (
        <Card key={label} style={styles.figure}>
          <View
            accessible
            role="group"
            aria-label={`${label}: ${value ?? t('performance.noData')}`}
          >
            <Text variant="figureMedium">{value ?? '–'}</Text>
            <Text variant="secondary" color="textSecondary">
              {label}
            </Text>
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  figure: { flexGrow: 1, minWidth: '30%' },
});
