import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';

import { useReplyMutation } from '../../api/reports';
import type { Schemas } from '../../api/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import {
  restoreReportDraft,
  saveReplyDraft,
  useReportDraftStore,
} from '../../store/reportDraftStore';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { ReplyField } from './ReplyField';

export function ReplyComposer({
  thread: { report, canReply },
}: {
  thread: Schemas['ReportThread'];
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const draft = useReportDraftStore((drafts) => drafts.replies[report.id]);
  const reply = useReplyMutation(report.id);

  function continueInNewReport() {
    restoreReportDraft({
      category: report.category,
      tripId: report.tripId,
      description: draft?.body,
    });
    saveReplyDraft(report.id, '');
    navigation.navigate('ReportForm');
  }

  if (!canReply) {
    return (
      <>
        <Banner tone="neutral" icon={Info} message={t('reports.thread.expired')} />
        <Button label={t('reports.list.create')} onPress={continueInNewReport} />
      </>
    );
  }
  return (
    <>
      {report.status === 'closed' && (
        <Banner tone="neutral" icon={Info} message={t('reports.thread.reopenHint')} />
      )}
      <ReplyField
        reportId={report.id}
        label={t('reports.thread.reply')}
        mutation={reply}
        onSend={reply.mutate}
      />
    </>
  );
}
