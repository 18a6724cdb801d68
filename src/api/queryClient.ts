import { QueryClient } from '@tanstack/react-query';

import { onUserDataCleared } from '../store/createStore';
import { isRetryableError } from './ApiError';

const MAX_QUERY_RETRIES = 2;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 15_000,
      retry: (failureCount, error) => failureCount < MAX_QUERY_RETRIES && isRetryableError(error),
    },
    // By default an offline mutation is paused and runs later, when the user no longer expects it.
    mutations: { networkMode: 'always' },
  },
});

onUserDataCleared(() => queryClient.clear());

/** Refetches the mounted queries under each key prefix, and marks the others as stale. */
export function invalidateQueries(...queryKeys: (readonly unknown[])[]) {
  queryKeys.forEach((queryKey) => void queryClient.invalidateQueries({ queryKey }));
}
