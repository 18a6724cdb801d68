import { useTranslation } from 'react-i18next';

import type { Report } from '../../api/types';
import { Pill } from '../Pill';
import { STATUS_TONES } from '../reports/reportLabels';
import { isUrgent } from './reviewLabels';

export function CaseStatusPill({ report }: { report: Report }) {
  const { t } = useTranslation();

  return isUrgent(report) && report.status === 'open' ? (
    <Pill tone="urgent" label={t('review.urgent')} />
  ) : (
    <Pill tone={STATUS_TONES[report.status]} label={t(`review.statuses.${report.status}`)} />
  );
}
