import Flag from 'lucide-react-native/icons/flag';
import Inbox from 'lucide-react-native/icons/inbox';
import { useTranslation } from 'react-i18next';

import { flattenPages } from '../../api/pagination';
import { useReportsQuery } from '../../api/reports';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useServerState } from '../../store/serverStateStore';
import { ListCard } from '../Card';
import { ListRow } from '../ListRow';
import { Pill } from '../Pill';
import { getReportTitle } from '../reports/reportLabels';

export function ReportLinks() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasUnreadReply = useServerState((state) => state.unreadReportCount > 0);
  const reports = flattenPages(useReportsQuery().data);
  const report = reports.find((candidate) => candidate.hasUnreadReply) ?? reports[0];

  return (
    <ListCard>
      <ListRow
        icon={Flag}
        tone="accent"
        title={t('reports.reportProblem')}
        subtitle={t('help.reportDetail')}
        onPress={() => navigation.navigate('ReportForm')}
      />
      <ListRow
        icon={Inbox}
        title={t('reports.myReports')}
        subtitle={
          report ? `${report.reference} · ${getReportTitle(report)}` : t('help.myReportsDetail')
        }
        trailing={
          hasUnreadReply ? <Pill tone="success" label={t('reports.newReply')} /> : undefined
        }
        onPress={() => navigation.navigate('MyReports')}
      />
    </ListCard>
  );
}
