import { useIsFocused } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useMarkReportReadMutation, useReportThreadQuery } from '../../api/reports';
import { IconButton } from '../../components/IconButton';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryPlaceholder } from '../../components/QueryView';
import { ReplyComposer } from '../../components/reports/ReplyComposer';
import { ReportConversation } from '../../components/reports/ReportConversation';
import { getReportTitle } from '../../components/reports/reportLabels';
import { ReportStatusPill } from '../../components/reports/ReportStatusPill';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { useSupportActions } from '../../hooks/useSupportActions';
import type { ScreenProps } from '../../navigation/routes';

export function ReportThreadScreen({ route }: ScreenProps<'ReportThread'>) {
  const { t } = useTranslation();
  const { reportId } = route.params;
  const { messageSupport } = useSupportActions();
  const threadQuery = useReportThreadQuery(reportId);
  const { mutate: markRead } = useMarkReportReadMutation(reportId);
  const thread = threadQuery.data;
  const shouldMarkRead = useIsFocused() && thread?.report.hasUnreadReply;
  const replyCount = thread?.replies.length;

  useEffect(() => {
    if (shouldMarkRead) {
      markRead();
    }
  }, [shouldMarkRead, replyCount, markRead]);

  if (!thread) {
    return (
      <Screen title={t('reports.thread.title')}>
        <QueryPlaceholder query={threadQuery} />
      </Screen>
    );
  }
  const { reference, status } = thread.report;

  return (
    <Screen
      title={getReportTitle(thread.report)}
      subtitle={t('reports.thread.reference', { reference })}
      trailing={
        <Row>
          <ReportStatusPill status={status} />
          <IconButton
            icon={MessageCircle}
            label={t('reports.thread.whatsapp')}
            onPress={() => messageSupport({ reportReference: reference })}
          />
        </Row>
      }
      banner={<OfflineBanner fullWidth message={t('common.offlineStale')} />}
      scroll={false}
      footer={<ReplyComposer thread={thread} />}
    >
      <ReportConversation thread={thread} />
    </Screen>
  );
}
