import { useMutation, useQuery } from '@tanstack/react-query';

import { api } from './client';
import { usePaginatedQuery } from './pagination';
import { invalidateQueries, queryClient } from './queryClient';
import { queryKeys } from './queryKeys';
import { refreshState } from './state';
import type { Schemas } from './types';

export type WalletTransaction = Schemas['WalletTransaction'];

/** The socket announces a top-up's outcome. Polling covers a lost event. */
const PENDING_POLL_INTERVAL_MS = 5_000;

const ledgerKey = [...queryKeys.wallet, 'ledger'];
const getTransactionKey = (id: string) => [...queryKeys.wallet, 'transaction', id];

/** Loading the first page also refreshes the balance, so that the two agree. */
export function useLedgerQuery() {
  return usePaginatedQuery({
    queryKey: ledgerKey,
    fetchPage: (cursor, signal) => {
      if (!cursor) {
        void refreshState();
      }
      return api.get('/wallet/transactions', { query: { cursor }, signal });
    },
  });
}

export function useTransactionQuery(id: string) {
  return useQuery({
    queryKey: getTransactionKey(id),
    queryFn: ({ signal }) => api.get('/wallet/transactions/{id}', { path: { id }, signal }),
    refetchInterval: ({ state }) => state.data?.status === 'pending' && PENDING_POLL_INTERVAL_MS,
  });
}

export function refreshWallet() {
  invalidateQueries(ledgerKey);
  void refreshState();
}

export function useCreateTopupMutation() {
  return useMutation({
    mutationFn: (body: Schemas['TopupInput']) => api.post('/wallet/topups', { body }),
    onSuccess: (topup) => {
      // The provider can answer before this response arrives, so the cached row starts stale.
      queryClient.setQueryData(getTransactionKey(topup.id), topup);
      invalidateQueries(queryKeys.wallet);
    },
  });
}
