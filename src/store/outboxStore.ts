import { z } from 'zod';

import type { ApiErrorCode } from '../api/ApiError';
import type { Schemas } from '../api/types';
import { createPersistedStore, matchShape } from './createStore';

const commonFields = {
  /** For a message or a report, also its id on the server. */
  id: z.string(),
  queuedAt: z.iso.datetime(),
  /** Set when the server has refused the item, which is then not sent again. */
  errorCode: z.custom<ApiErrorCode>((value) => typeof value === 'string').optional(),
};

const itemSchema = z.discriminatedUnion('kind', [
  z.object({ ...commonFields, kind: z.literal('message'), tripId: z.string(), body: z.string() }),
  z.object({
    ...commonFields,
    kind: z.literal('stage'),
    tripId: z.string(),
    input: matchShape<Schemas['StageInput']>({ status: z.string() }),
  }),
  z.object({
    ...commonFields,
    kind: z.literal('report'),
    input: matchShape<Omit<Schemas['ReportInput'], 'id'>>({
      category: z.string(),
      description: z.string(),
    }),
  }),
  z.object({
    ...commonFields,
    kind: z.literal('sos'),
    tripId: z.string(),
    input: matchShape<Schemas['SosInput']>({}),
  }),
]);

export type OutboxItem = z.infer<typeof itemSchema>;

export type OutboxItemOf<Kind extends OutboxItem['kind']> = Extract<OutboxItem, { kind: Kind }>;

export const useOutboxStore = createPersistedStore({
  name: 'outbox',
  version: 1,
  schema: z.object({
    /** Oldest first. An item is removed when the server acknowledges it. */
    items: z.array(itemSchema),
    /** The report of each acknowledged SOS alert, by trip id. */
    sosReportIds: z.record(z.string(), z.string()),
  }),
  initialState: { items: [], sosReportIds: {} },
});
