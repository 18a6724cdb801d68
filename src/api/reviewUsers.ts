import { useMutation } from '@tanstack/react-query';

import { api } from './client';
import { queryClient } from './queryClient';
import { queryKeys } from './queryKeys';
import type { Schemas } from './types';

/** A reviewer action that stays pending until the open queues and cases show its result. */
export function useReviewMutation<Input, Result>(mutationFn: (input: Input) => Promise<Result>) {
  return useMutation({
    mutationFn,
    // A refusal usually means that another reviewer has changed the case.
    onError: () => void queryClient.invalidateQueries({ queryKey: queryKeys.review }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.review }),
  });
}

export function useSuspensionMutation(userId: string, action: 'suspend' | 'reinstate') {
  return useReviewMutation((body: Schemas['AccountActionInput']) =>
    api.post(`/review/users/{id}/${action}`, { path: { id: userId }, body }),
  );
}

export function useAdjustWalletMutation(userId: string) {
  return useReviewMutation((body: Schemas['AdjustmentInput']) =>
    api.post('/review/users/{id}/wallet-adjustments', { path: { id: userId }, body }),
  );
}
