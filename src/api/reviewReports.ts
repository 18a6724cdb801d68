import { useMutation, useQuery } from '@tanstack/react-query';

import { clearSentReplyDraft } from '../store/reportDraftStore';
import { api } from './client';
import { usePaginatedQuery } from './pagination';
import { queryKeys } from './queryKeys';
import { useReviewMutation } from './reviewUsers';
import type { Schemas } from './types';

/** Events keep the queue current. Polling bounds how long a lost event can hide an SOS. */
const QUEUE_POLL_INTERVAL_MS = 20_000;
/** No event announces the pings of an active trip to reviewers. */
const ACTIVE_TRIP_POLL_INTERVAL_MS = 5000;

export type QueueFilter = {
  status: Schemas['ReportStatus'];
  category?: Schemas['ReportCategory'];
  /** A search covers every status and category. */
  searchText: string;
};

export function useReportQueueQuery({ status, category, searchText }: QueueFilter) {
  const query = searchText ? { query: searchText } : { status, category };

  return usePaginatedQuery({
    queryKey: [...queryKeys.review, 'reports', query],
    refetchInterval: QUEUE_POLL_INTERVAL_MS,
    async fetchPage(cursor, signal) {
      const page = await api.get('/review/reports', { query: { ...query, cursor }, signal });
      return { ...page, items: page.items.map((item) => ({ ...item, id: item.report.id })) };
    },
  });
}

export function useReviewCaseQuery(reportId: string) {
  return useQuery({
    queryKey: [...queryKeys.review, 'case', reportId],
    queryFn: ({ signal }) => api.get('/review/reports/{id}', { path: { id: reportId }, signal }),
    refetchInterval: ({ state: { data } }) =>
      data?.trip && !data.trip.endedAt ? ACTIVE_TRIP_POLL_INTERVAL_MS : false,
  });
}

/** Each request is audited, so the key is outside `queryKeys.review`, which events refetch. */
export function useReviewChatQuery(reportId: string) {
  return usePaginatedQuery({
    queryKey: ['reviewChat', reportId],
    gcTime: 0,
    fetchPage: (cursor, signal) =>
      api.get('/review/reports/{id}/messages', {
        path: { id: reportId },
        query: { cursor },
        signal,
      }),
  });
}

export function useTakeReportMutation(reportId: string) {
  return useReviewMutation((body: Schemas['TakeInput']) =>
    api.post('/review/reports/{id}/take', { path: { id: reportId }, body }),
  );
}

export function useAnswerReportMutation(reportId: string) {
  return useReviewMutation(async (body: Schemas['AnswerInput']) => {
    await api.post('/review/reports/{id}/replies', { path: { id: reportId }, body });
    clearSentReplyDraft(reportId, body.id);
  });
}

export function useEndTripMutation(reportId: string) {
  return useReviewMutation((reason: string) =>
    api.post('/review/reports/{id}/end-trip', { path: { id: reportId }, body: { reason } }),
  );
}

/** Resolves to the party's phone number, without waiting for any refetch. */
export function useStartCallMutation(reportId: string) {
  return useMutation({
    mutationFn: (userId: string) =>
      api.post('/review/reports/{id}/calls', { path: { id: reportId }, body: { userId } }),
  });
}
