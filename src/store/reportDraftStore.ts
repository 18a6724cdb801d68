import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import type { Schemas } from '../api/types';
import { createPersistedStore, matchShape } from './createStore';

type ReportDraft = Partial<Omit<Schemas['ReportInput'], 'id'>>;

/** Text for support that has not been submitted yet. */
export const useReportDraftStore = createPersistedStore({
  name: 'reportDrafts',
  version: 1,
  schema: z.object({
    report: matchShape<ReportDraft>({ description: z.string().optional() }),
    /** By report id. */
    replies: z.record(z.string(), z.object({ id: z.string(), body: z.string() })),
  }),
  initialState: { report: {}, replies: {} },
});

export function saveReportDraft(report: ReportDraft) {
  useReportDraftStore.setState({ report });
}

/** Makes a refused report the draft again, ahead of any text written since. */
export function restoreReportDraft(refused: ReportDraft) {
  const { description } = useReportDraftStore.getState().report;
  saveReportDraft({
    ...refused,
    description: [refused.description, description].filter(Boolean).join('\n\n'),
  });
}

/** An edit gets a new id, so a retry of the same text is applied once and a changed text anew. */
export function saveReplyDraft(reportId: string, body: string) {
  const { [reportId]: _previous, ...others } = useReportDraftStore.getState().replies;
  useReportDraftStore.setState({
    replies: body ? { ...others, [reportId]: { id: randomUUID(), body } } : others,
  });
}

/** Keeps a draft that was edited while reply `replyId` was being sent. */
export function clearSentReplyDraft(reportId: string, replyId: string) {
  if (useReportDraftStore.getState().replies[reportId]?.id === replyId) {
    saveReplyDraft(reportId, '');
  }
}
