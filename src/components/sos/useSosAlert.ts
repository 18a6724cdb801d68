import type { ApiErrorCode } from '../../api/ApiError';
import { enqueueOutboxItem, useOutboxItems } from '../../realtime/outbox';
import type { LocationAdapter } from '../../services/adapters';
import { locatePhone } from '../../services/locate';
import { useOutboxStore } from '../../store/outboxStore';
import { useSessionStore } from '../../store/sessionStore';

/** A cold GPS can take minutes, and a late position still helps the reviewers. */
const FIX_TIMEOUT_MS = 3 * 60_000;

type SosAlert =
  | { status: 'idle' | 'queued' }
  | { status: 'sent'; reportId: string }
  | { status: 'refused'; errorCode: ApiErrorCode };

/** Forgets the result of an earlier alert, so that "sent" always describes the latest one. */
function clearEarlierResult(tripId: string) {
  useOutboxStore.setState(({ items, sosReportIds }) => ({
    items: items.filter((item) => item.kind !== 'sos' || !item.errorCode),
    sosReportIds: Object.fromEntries(Object.entries(sosReportIds).filter(([id]) => id !== tripId)),
  }));
}

/** Queues the alert without waiting for GPS, then queues the position as soon as there is a fix. */
export async function sendSosAlert(tripId: string, location: LocationAdapter) {
  const { token } = useSessionStore.getState();
  clearEarlierResult(tripId);
  enqueueOutboxItem({ kind: 'sos', tripId, input: {} });
  const result = await locatePhone(location, FIX_TIMEOUT_MS);
  // After a sign-out, her position must not enter the outbox of the next user.
  if (result.status === 'found' && token === useSessionStore.getState().token) {
    const { lat, lng } = result.fix;
    enqueueOutboxItem({ kind: 'sos', tripId, input: { lat, lng } });
  }
}

/** The status is `sent` only after the server has acknowledged the alert. */
export function useSosAlert(tripId: string): SosAlert {
  const reportId = useOutboxStore((outbox) => outbox.sosReportIds[tripId]);
  const item = useOutboxItems('sos').find((queued) => queued.tripId === tripId);

  if (reportId) {
    return { status: 'sent', reportId };
  }
  if (item?.errorCode) {
    return { status: 'refused', errorCode: item.errorCode };
  }
  return { status: item ? 'queued' : 'idle' };
}
