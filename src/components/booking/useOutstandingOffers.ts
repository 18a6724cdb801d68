import type { Offer } from '../../api/types';
import { useIsBefore } from '../../hooks/useCountdown';
import { useServerState } from '../../store/serverStateStore';
import { getServerNow } from '../../utils/serverClock';

/** Returns the offers on a request, oldest first. Each leaves on time, with or without an event. */
export function useOutstandingOffers(requestId: string): Offer[] {
  const offers = (useServerState((state) => state.offers) ?? [])
    .filter((offer) => offer.requestId === requestId)
    .filter((offer) => Date.parse(offer.expiresAt) > getServerNow())
    .sort((first, second) => Date.parse(first.expiresAt) - Date.parse(second.expiresAt));
  // Renders again when the oldest offer expires.
  useIsBefore(offers[0]?.expiresAt);
  return offers;
}
