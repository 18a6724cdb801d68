import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../api/types';
import { spacing } from '../../themes';
import { Card, ListCard } from '../Card';
import { ListRow } from '../ListRow';
import { SectionLabel } from '../SectionLabel';
import { Text } from '../Text';

const FIGURE_NAMES = ['earnings', 'rating', 'acceptance', 'completion'] as const;

function formatRate(rate: number | undefined) {
  return rate === undefined ? undefined : `${Math.round(rate * 100)}%`;
}

export function WeekFigures({ performance }: { performance: Schemas['Performance'] }) {
  return (
    <View style={styles.figures}>
      <Figure name="rating" value={performance.ratingAvg?.toFixed(1)} />
      <Figure name="acceptance" value={formatRate(performance.acceptanceRate)} />
      <Figure name="completion" value={formatRate(performance.completionRate)} />
    </View>
  );
}

type FigureProps = { name: (typeof FIGURE_NAMES)[number]; value: string | undefined };

function Figure({ name, value }: FigureProps) {
  const { t } = useTranslation();
  const label = t(`performance.figures.${name}.label`);

  return (
    <Card style={styles.figure}>
      <View accessible role="group" aria-label={`${label}: ${value ?? t('performance.noData')}`}>
        <Text variant="figureMedium">{value ?? '–'}</Text>
        <Text variant="secondary" color="textSecondary">
          {label}
        </Text>
      </View>
    </Card>
  );
}

export function FigureExplanations() {
  const { t } = useTranslation();

  return (
    <>
      <SectionLabel label={t('performance.explanations')} />
      <ListCard>
        {FIGURE_NAMES.map((name) => (
          <ListRow
            key={name}
            title={t(`performance.figures.${name}.label`)}
            subtitle={t(`performance.figures.${name}.explanation`)}
          />
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  figure: { flexGrow: 1, minWidth: '30%' },
});
