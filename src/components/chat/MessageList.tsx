import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import type { Trip } from '../../api/types';
import { spacing } from '../../themes';
import { isTripEnded } from '../../utils/tripStatus';
import { EmptyState } from '../EmptyState';
import { MessageBubble } from '../MessageBubble';
import { QueryPlaceholder, StaleDataBanner } from '../QueryView';
import { ScreenBody } from '../ScreenBody';
import { useChat } from './useChat';

export function MessageList({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const { query, entries } = useChat(trip);

  if (entries.length === 0) {
    return (
      <ScreenBody>
        {query.data ? (
          <EmptyState
            icon={MessageCircle}
            title={t('chat.empty.title')}
            message={t(isTripEnded(trip.status) ? 'chat.empty.ended' : 'chat.empty.active')}
          />
        ) : (
          <QueryPlaceholder query={query} />
        )}
      </ScreenBody>
    );
  }
  return (
    <FlatList
      inverted
      data={entries}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <MessageBubble {...item} />}
      onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
      ListFooterComponent={query.isPaused ? null : <StaleDataBanner query={query} />}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
});
