import { useTranslation } from 'react-i18next';

import { useRequestCardsQuery } from '../../api/requestCards';
import { useIsBefore } from '../../hooks/useCountdown';
import { useNewItemAlert } from '../../hooks/useNewItemAlert';
import { useIsSocketConnected } from '../../realtime/socket';
import { useIgnoredRequestsStore } from '../../store/ignoredRequestsStore';
import { useServerState } from '../../store/serverStateStore';
import { formatDistance, formatMoney } from '../../utils/format';
import { getServerNow } from '../../utils/serverClock';

/** More cards than she can read before they expire would only slow a cheap phone. */
const MAX_CARD_COUNT = 10;

export type RequestCards = ReturnType<typeof useRequestCards>;

/** The cards to show. While she has an outstanding offer, that is only its card. */
export function useRequestCards(isOnline: boolean) {
  const { t } = useTranslation();
  const query = useRequestCardsQuery(isOnline, useIsSocketConnected());
  const ignoredFares = useIgnoredRequestsStore((ignored) => ignored.faresById);
  const storedOffer = useServerState((state) => state.offers[0]);
  const offer = useIsBefore(storedOffer?.expiresAt) ? storedOffer : undefined;

  const allCards = (isOnline && query.data?.items) || [];
  const offeredCard = allCards.find((card) => card.id === offer?.requestId);
  const openCards = allCards
    .filter((card) => Date.parse(card.expiresAt) > getServerNow())
    .filter((card) => ignoredFares[card.id] !== card.offeredFare)
    .slice(0, MAX_CARD_COUNT);
  // Renders again when the first card expires.
  useIsBefore(Math.min(...openCards.map((card) => Date.parse(card.expiresAt))));
  useNewItemAlert(openCards, ({ offeredFare, pickupDistanceM }) =>
    t('captain.requests.announcement', {
      amount: formatMoney(offeredFare),
      distance: formatDistance(pickupDistanceM),
    }),
  );

  return { query, offer, cards: offeredCard ? [offeredCard] : openCards };
}
