import { useMutation, useQuery } from '@tanstack/react-query';

import { clearSentReplyDraft } from '../store/reportDraftStore';
import { api } from './client';
import { usePaginatedQuery } from './pagination';
import { invalidateQueries, queryClient } from './queryClient';
import { queryKeys } from './queryKeys';
import { refreshState } from './state';
import type { Schemas } from './types';

/** The limit of a description and of a reply, in code points. */
export const MAX_REPORT_TEXT_LENGTH = 2000;

export function useReportsQuery() {
  return usePaginatedQuery({
    queryKey: [...queryKeys.reports, 'list'],
    fetchPage: (cursor, signal) => api.get('/reports', { query: { cursor }, signal }),
  });
}

export function useReportThreadQuery(reportId: string) {
  return useQuery({
    queryKey: queryKeys.report(reportId),
    queryFn: ({ signal }) => api.get('/reports/{id}', { path: { id: reportId }, signal }),
  });
}

export function useReplyMutation(reportId: string) {
  return useMutation({
    mutationFn: (body: Schemas['ReplyInput']) =>
      api.post('/reports/{id}/replies', { path: { id: reportId }, body }),
    onSuccess: (thread, reply) => {
      clearSentReplyDraft(reportId, reply.id);
      queryClient.setQueryData(queryKeys.report(reportId), thread);
      invalidateQueries(queryKeys.reports);
    },
  });
}

export function useMarkReportReadMutation(reportId: string) {
  return useMutation({
    mutationFn: () => api.post('/reports/{id}/read', { path: { id: reportId } }),
    onSuccess: () => {
      invalidateQueries(queryKeys.reports);
      void refreshState();
    },
  });
}
