import { onlineManager } from '@tanstack/react-query';
import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { colors } from '../themes';

/** Pull to refresh. Its spinner shows only for a pull, not for a background refetch. */
export function useRefreshControl(refresh?: () => Promise<unknown>) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!refresh) {
    return undefined;
  }

  const handleRefresh = () => {
    // An offline query stays paused until the network returns, so it gets no spinner.
    setIsRefreshing(onlineManager.isOnline());
    void refresh().finally(() => setIsRefreshing(false));
  };

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      colors={[colors.action]}
      tintColor={colors.action}
    />
  );
}
