import { useTranslation } from 'react-i18next';

import { ApiError } from '../../api/ApiError';
import { getErrorMessage } from '../../api/errorMessage';
import { removeOutboxItem } from '../../realtime/outbox';
import type { OutboxItemOf } from '../../store/outboxStore';
import { restoreReportDraft } from '../../store/reportDraftStore';
import { formatDateTime } from '../../utils/dates';
import { Button } from '../Button';
import { Card } from '../Card';
import { FieldError } from '../FieldError';
import { ListRow } from '../ListRow';
import { Pill } from '../Pill';
import { Text } from '../Text';
import { CATEGORY_APPEARANCES } from './reportLabels';

type QueuedReportCardProps = {
  item: OutboxItemOf<'report'>;
  /** Called once a refused report is the draft again. */
  onEdit: () => void;
};

/** A report that is still on the phone: waiting in the outbox, or refused by the server. */
export function QueuedReportCard({ item, onEdit }: QueuedReportCardProps) {
  const { t } = useTranslation();
  const { input, errorCode } = item;

  function editReport() {
    restoreReportDraft(input);
    onEdit();
    removeOutboxItem(item.id);
  }

  return (
    <Card>
      <ListRow
        flush
        {...CATEGORY_APPEARANCES[input.category]}
        title={t(`reports.categories.${input.category}`)}
        subtitle={formatDateTime(item.queuedAt)}
        trailing={
          errorCode ? (
            <Pill tone="failed" label={t('reports.list.failed')} />
          ) : (
            <Pill tone="pending" label={t('reports.list.queued')} />
          )
        }
      />
      <Text variant="secondary" color="textSecondary" numberOfLines={2}>
        {input.description}
      </Text>
      {errorCode && (
        <>
          <FieldError
            message={getErrorMessage(new ApiError({ code: errorCode, message: 'report refused' }))}
          />
          <Button variant="secondary" compact label={t('reports.list.edit')} onPress={editReport} />
        </>
      )}
    </Card>
  );
}
