import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../api/types';
import { getServerNow } from '../../store/serverClock';
import { spacing } from '../../themes';
import { formatDateTime } from '../../utils/dates';
import { formatSignedAmount } from '../../utils/format';
import { Button } from '../Button';
import { ListCard } from '../Card';
import { Row } from '../Row';
import { SectionLabel } from '../SectionLabel';
import { Text } from '../Text';

const COLLAPSED_ENTRY_COUNT = 5;

/** The reviewer actions on a case or an account, newest first, under a section label. */
export function AuditTrail({ entries }: { entries: Schemas['AuditEntry'][] }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const shownEntries = isExpanded ? entries : entries.slice(0, COLLAPSED_ENTRY_COUNT);

  return (
    <>
      <SectionLabel label={t('review.audit.title')} />
      <ListCard>
        {entries.length === 0 && (
          <Text color="textSecondary" style={styles.entry}>
            {t('review.audit.empty')}
          </Text>
        )}
        {shownEntries.map((entry) => (
          <AuditRow key={entry.id} entry={entry} />
        ))}
        {shownEntries.length < entries.length && (
          <Button
            variant="text"
            compact
            label={t('review.audit.showAll', { total: entries.length })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ListCard>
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
