import Inbox from 'lucide-react-native/icons/inbox';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { useReportsQuery } from '../../api/reports';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { PaginatedList } from '../../components/PaginatedList';
import { QueuedReportCard } from '../../components/reports/QueuedReportCard';
import { ReportCard } from '../../components/reports/ReportCard';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { useOutboxItems } from '../../realtime/outbox';

export function MyReportsScreen({ navigation }: ScreenProps<'MyReports'>) {
  const { t } = useTranslation();
  const reportsQuery = useReportsQuery();
  const queuedItems = useOutboxItems('report');
  const openForm = () => navigation.navigate('ReportForm');

  return (
    <Screen
      title={t('reports.myReports')}
      scroll={false}
      trailing={<IconButton icon={Plus} label={t('reports.list.create')} onPress={openForm} />}
    >
      <PaginatedList
        query={reportsQuery}
        header={queuedItems.map((item) => (
          <QueuedReportCard key={item.id} item={item} onEdit={openForm} />
        ))}
        renderItem={({ item }) => (
          <ReportCard
            report={item}
            onPress={() => navigation.navigate('ReportThread', { reportId: item.id })}
          />
        )}
        emptyState={
          queuedItems.length === 0 && (
            <EmptyState
              icon={Inbox}
              title={t('reports.list.emptyTitle')}
              message={t('reports.list.emptyMessage')}
              action={{ label: t('reports.reportProblem'), onPress: openForm }}
            />
          )
        }
      />
    </Screen>
  );
}
