import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Report } from '../../api/types';
import { spacing } from '../../themes';
import { formatTimestamp } from '../../utils/dates';
import { Card } from '../Card';
import { Row } from '../Row';
import { StageProgress } from '../StageProgress';
import { Text } from '../Text';

const STATUSES = ['open', 'in_review', 'closed'] as const;

export function ReportTimeline({ report }: { report: Report }) {
  const { t } = useTranslation();
  const step = STATUSES.indexOf(report.status) + 1;
  const times = { open: report.createdAt, in_review: report.takenAt, closed: report.closedAt };

  return (
    <Card>
      <StageProgress step={step} total={STATUSES.length} />
      <Row gap={spacing.xs} style={styles.stages}>
        {STATUSES.map((status, index) => {
          const time = index < step ? times[status] : undefined;
          return (
            <View key={status} style={styles.stage}>
              <Text variant="secondaryBold" color={index < step ? 'text' : 'textSecondary'}>
                {t(`reports.statuses.${status}`)}
              </Text>
              {!!time && (
                <Text variant="secondary" color="textSecondary">
                  {formatTimestamp(time)}
                </Text>
              )}
            </View>
          );
        })}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  stages: { alignItems: 'flex-start' },
  stage: { flex: 1 },
});
