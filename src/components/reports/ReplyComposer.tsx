import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/errorMessage';
import { MAX_REPORT_TEXT_LENGTH, useReplyMutation } from '../../api/reports';
import type { Schemas } from '../../api/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import {
  restoreReportDraft,
  saveReplyDraft,
  useReportDraftStore,
} from '../../store/reportDraftStore';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { MessageComposer } from '../MessageComposer';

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
      <MessageComposer
        label={t('reports.thread.reply')}
        value={draft?.body ?? ''}
        onChangeText={(body) => saveReplyDraft(report.id, body)}
        onSend={(body) => draft && reply.mutate({ id: draft.id, body })}
        maxCodePoints={MAX_REPORT_TEXT_LENGTH}
        pending={reply.isPending}
        error={reply.error ? getErrorMessage(reply.error) : undefined}
      />
    </>
  );
}
