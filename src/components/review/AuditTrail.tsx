import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../api/types';
import { spacing } from '../../themes';
import { formatDateTime } from '../../utils/dates';
import { formatSignedAmount } from '../../utils/format';
import { getServerNow } from '../../utils/serverClock';
import { Card } from '../Card';
import { Row } from '../Row';
import { SectionLabel } from '../SectionLabel';
import { Text } from '../Text';
import { CollapsibleListCard } from './CollapsibleListCard';

const COLLAPSED_ENTRY_COUNT = 5;

/** The reviewer actions on a case or an account, newest first, under a section label. */
export function AuditTrail({ entries }: { entries: Schemas['AuditEntry'][] }) {
  const { t } = useTranslation();

  return (
    <>
      <SectionLabel label={t('review.audit.title')} />
      {entries.length === 0 ? (
        <Card>
          <Text color="textSecondary">{t('review.audit.empty')}</Text>
        </Card>
      ) : (
        <CollapsibleListCard collapsedRowCount={COLLAPSED_ENTRY_COUNT}>
          {entries.map((entry) => (
            <AuditRow key={entry.id} entry={entry} />
          ))}
        </CollapsibleListCard>
      )}
    </>
  );
}

function AuditRow({ entry }: { entry: Schemas['AuditEntry'] }) {
  const { t } = useTranslation();
  const deletedName = t('rides.deletedUser');

  return (
    <Row gap={spacing.md} style={styles.entry}>
      <View style={styles.texts}>
        <Text variant="label">
          {t(`review.audit.actions.${entry.action}`, { name: entry.subjectName || deletedName })}
        </Text>
        {!!entry.note && <Text variant="secondary">{entry.note}</Text>}
        <Text variant="secondary" color="textSecondary">
          {t('review.audit.byline', {
            name: entry.reviewerName || deletedName,
            time: formatDateTime(entry.createdAt, getServerNow()),
          })}
        </Text>
      </View>
      {entry.amount !== undefined && (
        <Text variant="figureSmall" color={entry.amount < 0 ? 'dangerText' : 'price'}>
          {formatSignedAmount(entry.amount)}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  entry: { paddingVertical: 11 },
  texts: { flex: 1, gap: 1 },
});
