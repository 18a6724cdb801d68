import CircleCheck from 'lucide-react-native/icons/circle-check';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAnswerReportMutation } from '../../api/reviewReports';
import type { Schemas } from '../../api/types';
import { useUser } from '../../store/serverStateStore';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Checkbox } from '../Checkbox';
import { confirmAction } from '../ConfirmDialog';
import { ReplyField } from '../reports/ReplyField';
import { getUserName } from './reviewLabels';
import { useTakeReport } from './useTakeReport';

type CaseFooterProps = { summary: Schemas['ReviewReport'] };

/** The next step on a case: take it, take it over, or reply. */
export function CaseFooter({ summary }: CaseFooterProps) {
  const { t } = useTranslation();
  const user = useUser();
  const { report, assignee } = summary;
  const { takeReport, isPending } = useTakeReport(report.id);

  async function confirmTakeOver(name: string) {
    const isConfirmed = await confirmAction({
      icon: UserRound,
      title: t('review.takeOver.title', { name }),
      message: t('review.takeOver.message'),
      confirmLabel: t('review.takeOver.confirm'),
    });
    if (isConfirmed) {
      await takeReport({ takeOver: true });
    }
  }

  if (report.status === 'closed') {
    return <Banner tone="success" icon={CircleCheck} message={t('review.answer.closedNotice')} />;
  }
  if (!assignee) {
    return <Button label={t('review.take.action')} pending={isPending} onPress={takeReport} />;
  }
  if (assignee.id !== user.id) {
    const name = getUserName(assignee);
    return (
      <>
        <Banner icon={UserRound} message={t('review.take.byOther', { name })} />
        <Button
          variant="secondary"
          label={t('review.takeOver.action')}
          pending={isPending}
          onPress={() => confirmTakeOver(name)}
        />
      </>
    );
  }
  return <AnswerComposer summary={summary} />;
}

function AnswerComposer({ summary: { report } }: CaseFooterProps) {
  const { t } = useTranslation();
  const answer = useAnswerReportMutation(report.id);
  const [shouldClose, setShouldClose] = useState(false);

  return (
    <View>
      <Checkbox label={t('review.answer.close')} checked={shouldClose} onChange={setShouldClose} />
      <ReplyField
        reportId={report.id}
        label={t('review.answer.label')}
        mutation={answer}
        onSend={(reply) => answer.mutate({ ...reply, close: shouldClose })}
      />
    </View>
  );
}
