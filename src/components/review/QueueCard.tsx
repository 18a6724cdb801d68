import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Schemas } from '../../api/types';
import { useServerTime } from '../../hooks/useCountdown';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useUser } from '../../store/serverStateStore';
import { colors, spacing } from '../../themes';
import { formatTimeAgo } from '../../utils/dates';
import { Button } from '../Button';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { CATEGORY_APPEARANCES } from '../reports/reportLabels';
import { Row } from '../Row';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { CallButton } from './CallButton';
import { CaseStatusPill } from './CaseStatusPill';
import {
  getCaseDescription,
  getCaseTitle,
  getShortUserName,
  getUserName,
  isUrgent,
} from './reviewLabels';
import { useTakeReport } from './useTakeReport';

const AGE_STEP_MS = 5000;

type QueueCardProps = {
  summary: Schemas['ReviewReport'];
  /** For a list that mixes statuses. */
  showStatus: boolean;
};

export function QueueCard({ summary, showStatus }: QueueCardProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { report, author } = summary;
  const { takeReport, isPending } = useTakeReport(report.id);
  const openCase = () => navigation.navigate('ReviewCase', { reportId: report.id });

  async function takeAndOpenCase() {
    if (await takeReport()) {
      openCase();
    }
  }

  if (!isUrgent(report)) {
    return (
      <Card onPress={openCase} style={styles.stack}>
        <QueueCardText summary={summary} showStatus={showStatus} />
      </Card>
    );
  }
  return (
    <Card style={[styles.stack, styles.urgent]}>
      <Touchable onPress={openCase} style={styles.stack}>
        <QueueCardText summary={summary} showStatus />
      </Touchable>
      <Row>
        <CallButton reportId={report.id} user={author} />
        {report.status === 'open' && (
          <Button
            compact
            grow
            label={t('review.take.action')}
            pending={isPending}
            onPress={takeAndOpenCase}
          />
        )}
      </Row>
    </Card>
  );
}

function QueueCardText({ summary, showStatus }: QueueCardProps) {
  const { t } = useTranslation();
  const user = useUser();
  const { report, author, assignee } = summary;
  const age = formatTimeAgo(report.closedAt ?? report.createdAt, useServerTime(AGE_STEP_MS));
  const details = { reference: report.reference, name: getShortUserName(author), age };

  return (
    <>
      <ListRow
        flush
        {...CATEGORY_APPEARANCES[report.category]}
        title={getCaseTitle(summary)}
        subtitle={t(`review.queue.${report.source === 'sos' ? 'sosDetails' : 'details'}`, details)}
        trailing={
          showStatus ? (
            <CaseStatusPill report={report} />
          ) : (
            <Icon icon={ChevronRight} size={18} color="placeholder" />
          )
        }
      />
      <Text variant="secondary" color="textSecondary" numberOfLines={2}>
        {getCaseDescription(summary)}
      </Text>
      {report.status === 'in_review' && assignee && (
        <Text variant="secondaryBold" color={assignee.id === user.id ? 'action' : 'pendingText'}>
          {assignee.id === user.id
            ? t('review.take.byYou')
            : t('review.take.byOther', { name: getUserName(assignee) })}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.sm },
  urgent: { borderWidth: 1.5, borderColor: colors.danger },
});
