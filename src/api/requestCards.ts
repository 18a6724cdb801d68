import { useMutation, useQuery } from '@tanstack/react-query';

import { api } from './client';
import { invalidateQueries } from './queryClient';
import { queryKeys } from './queryKeys';
import { getPollIntervalMs, refreshState, updateState } from './state';

/** Socket events keep the cards current; polling covers a lost event. */
export function useRequestCardsQuery(enabled: boolean, isSocketConnected: boolean) {
  return useQuery({
    queryKey: queryKeys.requestCards,
    queryFn: ({ signal }) => api.get('/captain/requests', { signal }),
    enabled,
    staleTime: 0,
    refetchInterval: getPollIntervalMs(isSocketConnected),
  });
}

export function useSendOfferMutation() {
  return useMutation({
    mutationFn: ({ requestId, price }: { requestId: string; price: number }) =>
      api.post('/requests/{id}/offers', { path: { id: requestId }, body: { price } }),
    onSuccess: (offer) => updateState(({ trip }) => (trip ? {} : { offers: [offer] })),
    // The offer may have been stored, or the request may have ended.
    onError() {
      invalidateQueries(queryKeys.requestCards);
      void refreshState();
    },
  });
}
