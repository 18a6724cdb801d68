import { useTranslation } from 'react-i18next';

import type { Report } from '../../api/types';
import { formatDay } from '../../utils/dates';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { Pill } from '../Pill';
import { Text } from '../Text';
import { CATEGORY_APPEARANCES, getReportTitle } from './reportLabels';
import { ReportStatusPill } from './ReportStatusPill';

export function ReportCard({ report, onPress }: { report: Report; onPress: () => void }) {
  const { t } = useTranslation();

  return (
    <Card onPress={onPress}>
      <ListRow
        flush
        {...CATEGORY_APPEARANCES[report.category]}
        title={getReportTitle(report)}
        subtitle={`${report.reference} · ${formatDay(report.createdAt)}`}
        trailing={
          report.hasUnreadReply ? (
            <Pill tone="action" label={t('reports.newReply')} />
          ) : (
            <ReportStatusPill status={report.status} />
          )
        }
      />
      <Text variant="secondary" color="textSecondary" numberOfLines={2}>
        {report.source === 'form'
          ? report.description
          : t(`reports.sourceDetails.${report.source}`)}
      </Text>
    </Card>
  );
}
