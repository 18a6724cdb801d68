import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** Reports whether the phone has a network connection. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
