import Inbox from 'lucide-react-native/icons/inbox';
import SearchX from 'lucide-react-native/icons/search-x';
import Siren from 'lucide-react-native/icons/siren';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useReportQueueQuery, type QueueFilter } from '../../api/reviewReports';
import type { Schemas } from '../../api/types';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { PaginatedList } from '../../components/PaginatedList';
import { ProfileButton } from '../../components/ProfileButton';
import { QueueCard } from '../../components/review/QueueCard';
import { QueueFilters } from '../../components/review/QueueFilters';
import { TabScreen } from '../../components/TabScreen';
import { showToast } from '../../components/Toast';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useServerEvent } from '../../realtime/serverEvents';
import { usePlatform } from '../../services/PlatformContext';

const SEARCH_DELAY_MS = 300;
const OPEN_QUEUE: QueueFilter = { status: 'open', searchText: '' };

function canListOpenAlerts({ status, category = 'safety', searchText }: QueueFilter): boolean {
  return status === 'open' && category === 'safety' && !searchText;
}

/** The first reviewer tab, so it stays mounted and announces an SOS on every reviewer screen. */
export function ReportsScreen() {
  const { t } = useTranslation();
  const [typedFilter, setFilter] = useState(OPEN_QUEUE);
  const searchText = useDebouncedValue(typedFilter.searchText.trim(), SEARCH_DELAY_MS);
  const filter = { ...typedFilter, searchText };
  const queueQuery = useReportQueueQuery(filter);
  const counts = useLatestCounts(queueQuery.data?.pages[0]?.counts);
  const resetFilter = () => setFilter(OPEN_QUEUE);
  useSosAnnouncements();

  const header = (
    <>
      <QueueFilters filter={typedFilter} counts={counts} onChange={setFilter} />
      {!!counts?.urgent && !canListOpenAlerts(filter) && (
        <Banner
          tone="urgent"
          icon={Siren}
          message={t('review.queue.waitingAlerts', { count: counts.urgent })}
          action={{ label: t('review.queue.showAlerts'), onPress: resetFilter }}
        />
      )}
    </>
  );

  return (
    <TabScreen title={t('shell.tabs.Reports')} trailing={<ProfileButton />} scroll={false}>
      <PaginatedList
        query={queueQuery}
        header={header}
        renderItem={({ item }) => <QueueCard summary={item} showStatus={!!searchText} />}
        emptyState={<EmptyQueue filter={filter} onReset={resetFilter} />}
      />
    </TabScreen>
  );
}

/** Keeps the previous counts on the segments while another list loads. */
function useLatestCounts(counts: Schemas['ReportCounts'] | undefined) {
  const [latestCounts, setLatestCounts] = useState(counts);
  if (counts && counts !== latestCounts) {
    setLatestCounts(counts);
  }
  return counts ?? latestCounts;
}

function useSosAnnouncements() {
  const { t } = useTranslation();
  const { device } = usePlatform();

  useServerEvent('notification', ({ kind }) => {
    if (kind === 'sos') {
      device.playHaptic('warning');
      showToast(t('review.queue.newAlert'), 'error');
    }
  });
}

function EmptyQueue({ filter, onReset }: { filter: QueueFilter; onReset: () => void }) {
  const { t } = useTranslation();

  if (filter.searchText || filter.category) {
    return (
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title={t('review.empty.filteredTitle')}
        message={t(filter.searchText ? 'review.empty.search' : 'review.empty.category')}
        action={{ label: t('review.empty.reset'), onPress: onReset }}
      />
    );
  }
  return (
    <EmptyState
      icon={Inbox}
      title={t(`review.empty.${filter.status}.title`)}
      message={t(`review.empty.${filter.status}.message`)}
    />
  );
}
