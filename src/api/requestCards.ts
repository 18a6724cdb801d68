import { useMutation, useQuery } from '@tanstack/react-query';

import { api } from './client';
import { invalidateQueries } from './queryClient';
import { queryKeys } from './queryKeys';
import { refreshState, updateState } from './state';

const POLL_INTERVAL_MS = 30_000;
const POLL_INTERVAL_WITHOUT_SOCKET_MS = 5000;

/** Socket events keep the cards current; polling covers a lost event. */
export function useRequestCardsQuery(enabled: boolean, isSocketConnected: boolean) {
  return useQuery({
    queryKey: queryKeys.requestCards,
    queryFn: ({ signal }) => api.get('/captain/requests', { signal }),
    enabled,
    staleTime: 0,
    refetchInterval: isSocketConnected ? POLL_INTERVAL_MS : POLL_INTERVAL_WITHOUT_SOCKET_MS,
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
