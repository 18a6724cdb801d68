import { useTranslation } from 'react-i18next';

import type { Report } from '../../api/types';
import { Pill } from '../Pill';
import { STATUS_TONES } from './reportLabels';

export function ReportStatusPill({ status }: { status: Report['status'] }) {
  const { t } = useTranslation();
  return <Pill tone={STATUS_TONES[status]} label={t(`reports.statuses.${status}`)} />;
}
