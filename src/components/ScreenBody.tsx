import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useRefreshControl } from '../hooks/useRefreshControl';
import { spacing } from '../themes';

export type ScreenBodyProps = {
  children: ReactNode;
  /** False for content that scrolls and pads itself, such as a PaginatedList. */
  scroll?: boolean;
  onRefresh?: () => Promise<unknown>;
};

export function ScreenBody({ children, scroll = true, onRefresh }: ScreenBodyProps) {
  const refreshControl = useRefreshControl(onRefresh);

  if (!scroll) {
    return <View style={styles.fill}>{children}</View>;
  }
  return (
    <ScrollView
      style={styles.fill}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
    paddingBottom: spacing.screen,
  },
});
