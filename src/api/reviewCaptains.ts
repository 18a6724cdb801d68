import { useQuery } from '@tanstack/react-query';

import { api } from './client';
import { usePaginatedQuery } from './pagination';
import { queryKeys } from './queryKeys';
import { useReviewMutation } from './reviewUsers';
import type { Schemas } from './types';

export function useCaptainQueueQuery(queue: Schemas['CaptainQueue']) {
  return usePaginatedQuery({
    queryKey: [...queryKeys.review, 'captains', queue],
    async fetchPage(cursor, signal) {
      const page = await api.get('/review/captains', { query: { queue, cursor }, signal });
      return { ...page, items: page.items.map((item) => ({ ...item, id: item.captain.id })) };
    },
  });
}

/**
 * Is fetched once per visit and not on review events: each fetch is audited as a view of the
 * CNIC, and a decision must apply to the version that the reviewer examined.
 */
export function useReviewApplicationQuery(captainId: string) {
  return useQuery({
    queryKey: ['reviewApplication', captainId],
    queryFn: ({ signal }) => api.get('/review/captains/{id}', { path: { id: captainId }, signal }),
    staleTime: 'static',
    gcTime: 0,
  });
}

export function useApproveMutation(captainId: string) {
  return useReviewMutation((body: Schemas['ApprovalInput']) =>
    api.post('/review/captains/{id}/approve', { path: { id: captainId }, body }),
  );
}

export function useRejectMutation(captainId: string) {
  return useReviewMutation((body: Schemas['RejectionInput']) =>
    api.post('/review/captains/{id}/reject', { path: { id: captainId }, body }),
  );
}
