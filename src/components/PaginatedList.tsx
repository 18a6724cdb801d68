import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';

import { flattenPages } from '../api/pagination';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { colors, radius, spacing } from '../themes';
import { Button } from './Button';
import { Divider } from './Divider';
import { QueryPlaceholder, StaleDataBanner } from './QueryView';
import { SectionLabel } from './SectionLabel';

type PaginatedListProps<Item> = {
  query: UseInfiniteQueryResult<InfiniteData<{ items: Item[] }>>;
  renderItem: (info: { item: Item }) => ReactElement;
  emptyState: ReactNode;
  header?: ReactNode;
  skeleton?: ReactNode;
  /** Consecutive items with the same label form a section under it. */
  getSectionLabel?: (item: Item) => string;
  /** Draws each section as one card with dividers, for items that are rows and not cards. */
  grouped?: boolean;
};

/** A virtualized list that fills a screen without its own scrolling. */
export function PaginatedList<Item extends { id: string }>({
  query,
  renderItem,
  emptyState,
  header,
  skeleton,
  getSectionLabel,
  grouped,
}: PaginatedListProps<Item>) {
  const { t } = useTranslation();
  const refreshControl = useRefreshControl(query.refetch);
  const items = flattenPages(query.data);
  const labels = items.map((item) => getSectionLabel?.(item) ?? '');

  function fetchNextPageWhenIdle() {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) {
      void query.fetchNextPage();
    }
  }

  function renderRow({ item, index }: { item: Item; index: number }) {
    const label = labels[index];
    const isFirst = label !== labels[index - 1];
    const isLast = label !== labels[index + 1];
    return (
      <View style={(!grouped || isFirst) && styles.spaced}>
        {isFirst && !!label && <SectionLabel label={label} />}
        <View
          style={
            grouped && [styles.groupRow, isFirst && styles.groupStart, isLast && styles.groupEnd]
          }
        >
          {grouped && !isFirst && <Divider />}
          {renderItem({ item })}
        </View>
      </View>
    );
  }

  return (
    <FlatList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={renderRow}
      onEndReached={fetchNextPageWhenIdle}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {query.data && !query.isFetchNextPageError && <StaleDataBanner query={query} />}
        </View>
      }
      ListEmptyComponent={
        <View style={styles.placeholder}>
          {query.data ? emptyState : <QueryPlaceholder query={query} skeleton={skeleton} />}
        </View>
      }
      ListFooterComponent={
        <View style={styles.footer}>
          {query.isFetchingNextPage && <ActivityIndicator color={colors.action} />}
          {query.isFetchNextPageError && !query.isFetching && (
            <Button
              variant="secondary"
              compact
              label={t('common.retry')}
              onPress={query.fetchNextPage}
            />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.screen },
  header: { gap: spacing.md },
  spaced: { gap: spacing.md, paddingTop: spacing.md },
  placeholder: { flexGrow: 1, paddingTop: spacing.md },
  footer: { paddingVertical: spacing.md },
  groupRow: {
    paddingHorizontal: spacing.card,
    borderStartWidth: 1,
    borderEndWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  groupStart: {
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopStartRadius: radius.card,
    borderTopEndRadius: radius.card,
  },
  groupEnd: {
    paddingBottom: spacing.xs,
    borderBottomWidth: 1,
    borderBottomStartRadius: radius.card,
    borderBottomEndRadius: radius.card,
  },
});
