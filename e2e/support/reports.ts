import { randomUUID } from 'node:crypto';

import type { ApiClient, Schemas } from './apiClient';

export function createReport(author: ApiClient, overrides: Partial<Schemas['ReportInput']> = {}) {
  return author.post<Schemas['Report']>('/reports', {
    id: randomUUID(),
    category: 'lost_item',
    description: 'I think I left a brown wallet on the back seat.',
    ...overrides,
  });
}

/** Takes the report and replies to it. */
export async function answerReport(
  reviewer: ApiClient,
  reportId: string,
  answer: Omit<Schemas['AnswerInput'], 'id'>,
) {
  await reviewer.post(`/review/reports/${reportId}/take`, {});
  await reviewer.post(`/review/reports/${reportId}/replies`, { id: randomUUID(), ...answer });
}
