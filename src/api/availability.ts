import { useMutation } from '@tanstack/react-query';

import { api } from './client';
import { queryClient } from './queryClient';
import { queryKeys } from './queryKeys';
import { refreshStateAfterError, updateState } from './state';
import type { Schemas } from './types';

export function useAvailabilityMutation() {
  return useMutation({
    mutationFn: (body: Schemas['AvailabilityInput']) => api.put('/captain/availability', { body }),
    onSuccess(captain) {
      updateState(() => ({ captain }));
      // No event has closed the cards from before she went offline.
      void queryClient.resetQueries({ queryKey: queryKeys.requestCards });
    },
    // A refusal means that her balance, lock or approval has changed.
    onError: refreshStateAfterError,
  });
}
