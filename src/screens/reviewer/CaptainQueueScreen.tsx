import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useCaptainQueueQuery } from '../../api/reviewCaptains';
import type { Schemas } from '../../api/types';
import { Chip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { PaginatedList } from '../../components/PaginatedList';
import { ProfileButton } from '../../components/ProfileButton';
import { CaptainQueueCard } from '../../components/review/CaptainQueueCard';
import { TabScreen } from '../../components/TabScreen';
import { spacing } from '../../themes';

type Queue = Schemas['CaptainQueue'];

const QUEUES = ['pending', 'flagged', 'approved', 'suspended'] as const;

export function CaptainQueueScreen() {
  const { t } = useTranslation();
  const [queue, setQueue] = useState<Queue>('pending');
  const query = useCaptainQueueQuery(queue);

  return (
    <TabScreen title={t('shell.tabs.Captains')} trailing={<ProfileButton />} scroll={false}>
      <PaginatedList
        query={query}
        header={<QueueFilter value={queue} onChange={setQueue} />}
        renderItem={({ item }) => <CaptainQueueCard item={item} />}
        emptyState={
          <EmptyState
            icon={UserRoundCheck}
            title={t(`reviewCaptains.empty.${queue}.title`)}
            message={t(`reviewCaptains.empty.${queue}.message`)}
          />
        }
      />
    </TabScreen>
  );
}

function QueueFilter({ value, onChange }: { value: Queue; onChange: (queue: Queue) => void }) {
  const { t } = useTranslation();
  // The counts come from one queue, so that they stay in view while another one loads.
  const counts: Partial<Record<Queue, number>> =
    useCaptainQueueQuery('pending').data?.pages[0]?.counts ?? {};

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('reviewCaptains.filter')}
      showsHorizontalScrollIndicator={false}
      style={styles.filter}
      contentContainerStyle={styles.chips}
    >
      {QUEUES.map((queue) => (
        <Chip
          key={queue}
          role="radio"
          label={[t(`reviewCaptains.queues.${queue}`), counts[queue]].filter(Boolean).join(' · ')}
          selected={queue === value}
          onPress={() => onChange(queue)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  filter: { marginTop: spacing.md, marginHorizontal: -spacing.screen },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.screen },
});
