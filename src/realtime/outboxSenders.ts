import { api } from '../api/client';
import { storeMessage } from '../api/messages';
import { invalidateQueries, queryClient } from '../api/queryClient';
import { queryKeys } from '../api/queryKeys';
import { refreshState, storeTrip } from '../api/state';
import type { Report, Schemas } from '../api/types';
import { useOutboxStore, type OutboxItem } from '../store/outboxStore';
import { getServerNow } from '../utils/serverClock';

function storeReport(report: Report) {
  queryClient.setQueryData<Schemas['ReportThread']>(queryKeys.report(report.id), (thread) => ({
    replies: [],
    canReply: true,
    ...thread,
    report,
  }));
  invalidateQueries(queryKeys.reports);
}

/** Sends `item` and stores the response. The server applies a repeated item only once. */
export async function sendOutboxItem(item: OutboxItem, signal: AbortSignal): Promise<void> {
  if (item.kind === 'report') {
    storeReport(await api.post('/reports', { body: { ...item.input, id: item.id }, signal }));
    return;
  }
  const options = { path: { id: item.tripId }, signal };
  switch (item.kind) {
    case 'message': {
      const body = { id: item.id, body: item.body };
      storeMessage(await api.post('/trips/{id}/messages', { ...options, body }));
      return;
    }
    case 'stage': {
      storeTrip(await api.post('/trips/{id}/stage', { ...options, body: item.input }));
      void refreshState();
      return;
    }
    case 'sos': {
      const ageS = Math.max(0, Math.round((getServerNow() - Date.parse(item.queuedAt)) / 1000));
      const body = { ...item.input, ageS };
      const report = await api.post('/trips/{id}/sos', { ...options, body });
      storeReport(report);
      useOutboxStore.setState(({ sosReportIds }) => ({
        sosReportIds: { ...sosReportIds, [item.tripId]: report.id },
      }));
    }
  }
}
