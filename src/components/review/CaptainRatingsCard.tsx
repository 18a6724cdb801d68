import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Schemas } from '../../api/types';
import { spacing } from '../../themes';
import { formatNumber } from '../../utils/format';
import { Card } from '../Card';
import { Row } from '../Row';
import { Text } from '../Text';

/** Renders nothing for a captain who has never been rated. */
export function CaptainRatingsCard({ summary }: { summary: Schemas['ReviewCaptain'] }) {
  const { t } = useTranslation();
  const { ratingAvg, ratingCount } = summary.captain;
  if (ratingAvg === undefined) {
    return null;
  }
  const figures = [
    { key: 'recent', value: summary.recentRatingAvg?.toFixed(2) ?? '–' },
    { key: 'overall', value: ratingAvg.toFixed(2) },
    { key: 'count', value: formatNumber(ratingCount) },
  ] as const;

  return (
    <Row style={styles.figures}>
      {figures.map(({ key, value }) => (
        <Card key={key} style={styles.figure}>
          <Text variant="figureMedium">{value}</Text>
          <Text variant="secondary" color="textSecondary">
            {t(`reviewCaptains.ratings.${key}`)}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'stretch' },
  figure: { flex: 1, gap: spacing.xs },
});
