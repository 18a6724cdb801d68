import { getErrorMessage } from '../../api/errorMessage';
import { MAX_REPORT_TEXT_LENGTH } from '../../api/reports';
import type { Schemas } from '../../api/types';
import { saveReplyDraft, useReportDraftStore } from '../../store/reportDraftStore';
import { MessageComposer } from '../MessageComposer';

type ReplyFieldProps = {
  reportId: string;
  label: string;
  /** The mutation that `onSend` starts. */
  mutation: { isPending: boolean; error: Error | null };
  onSend: (reply: Schemas['ReplyInput']) => void;
};

/** Edits and sends the stored draft of a reply, for the author of a report and for a reviewer. */
export function ReplyField({ reportId, label, mutation, onSend }: ReplyFieldProps) {
  const draft = useReportDraftStore((drafts) => drafts.replies[reportId]);

  return (
    <MessageComposer
      label={label}
      value={draft?.body ?? ''}
      onChangeText={(body) => saveReplyDraft(reportId, body)}
      onSend={(body) => draft && onSend({ id: draft.id, body })}
      maxCodePoints={MAX_REPORT_TEXT_LENGTH}
      pending={mutation.isPending}
      error={mutation.error ? getErrorMessage(mutation.error) : undefined}
    />
  );
}
