import { storeMessage } from '../api/messages';
import { invalidateQueries, queryClient } from '../api/queryClient';
import { queryKeys } from '../api/queryKeys';
import { refreshState, removeOffer, updateState } from '../api/state';
import type { RequestCard, Schemas } from '../api/types';
import { storeCaptainPosition } from '../store/captainPositionStore';
import { getServerState } from '../store/serverStateStore';
import { isLaterStatus, isTripEnded } from '../utils/tripStatus';
import { flushOutbox } from './outbox';
import type { ServerEvents, ServerEventType, ServerFrame } from './serverEvents';

function upsertById<Item extends { id: string }>(items: Item[], item: Item): Item[] {
  return items.some(({ id }) => id === item.id)
    ? items.map((existing) => (existing.id === item.id ? item : existing))
    : [...items, item];
}

function updateRequestCards(update: (cards: RequestCard[]) => RequestCard[]) {
  queryClient.setQueryData<Schemas['RequestCardPage']>(queryKeys.requestCards, (page) => ({
    items: update(page?.items ?? []),
  }));
  if (queryClient.isFetching({ queryKey: queryKeys.requestCards })) {
    invalidateQueries(queryKeys.requestCards);
  }
}

function refetchAll() {
  void queryClient.invalidateQueries({
    predicate: ({ queryKey }) => queryKey[0] !== queryKeys.state[0],
  });
  void refreshState();
  flushOutbox();
}

function refreshStateAnd(...keys: (readonly unknown[])[]) {
  invalidateQueries(...keys);
  void refreshState();
}

const handlers: { [Type in ServerEventType]?: (data: ServerEvents[Type]) => void } = {
  'auth.ok': refetchAll,
  'state.stale': refetchAll,
  ping: storeCaptainPosition,

  'request.new': (card) => updateRequestCards((cards) => upsertById(cards, card)),
  'request.closed': ({ requestId }) => {
    updateRequestCards((cards) => cards.filter(({ id }) => id !== requestId));
    const state = getServerState();
    if (state?.request?.id === requestId || state?.offers[0]?.requestId === requestId) {
      void refreshState();
    }
  },

  'offer.sent': (offer) => updateState(({ offers }) => ({ offers: upsertById(offers, offer) })),
  'offer.expired': ({ offerId }) => removeOffer(offerId),
  'offer.declined': ({ offerId }) => removeOffer(offerId),
  'offer.accepted': () => refreshStateAnd(queryKeys.trips),

  'trip.stage': ({ tripId, status }) => {
    if (isTripEnded(status)) {
      invalidateQueries(queryKeys.performance, queryKeys.reports);
    } else {
      updateState(({ trip }) =>
        trip?.id === tripId && isLaterStatus(status, trip.status)
          ? { trip: { ...trip, status } }
          : {},
      );
    }
    refreshStateAnd(queryKeys.trips);
  },

  'message.new': (message) => {
    storeMessage(message);
    if (message.senderId !== getServerState()?.user.id) {
      void refreshState();
    }
  },
  'message.read': ({ tripId }) => invalidateQueries(queryKeys.messages(tripId)),

  'report.updated': () => refreshStateAnd(queryKeys.reports),
  'wallet.updated': () => refreshStateAnd(queryKeys.wallet, queryKeys.performance),
  'account.updated': () => refreshStateAnd(queryKeys.application),
  'review.updated': () => invalidateQueries(queryKeys.review),
};

/** Updates or invalidates the cached data that an event concerns. Unknown types are ignored. */
export function applyServerEvent<Type extends ServerEventType>({ type, data }: ServerFrame<Type>) {
  handlers[type]?.(data);
}
