import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useRequestCardsQuery } from '../../api/requestCards';
import type { RequestCard } from '../../api/types';
import { useIsBefore } from '../../hooks/useCountdown';
import { useIsSocketConnected } from '../../realtime/socket';
import { usePlatform } from '../../services/PlatformContext';
import { useIgnoredRequestsStore } from '../../store/ignoredRequestsStore';
import { useServerState } from '../../store/serverStateStore';
import { formatDistance, formatMoney } from '../../utils/format';
import { getServerNow } from '../../utils/serverClock';

/** More cards than she can read before they expire would only slow a cheap phone. */
const MAX_CARD_COUNT = 10;

export type RequestCards = ReturnType<typeof useRequestCards>;

/** The cards to show. While she has an outstanding offer, that is only its card. */
export function useRequestCards(isOnline: boolean) {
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
  useNewCardAlerts(openCards);

  return { query, offer, cards: offeredCard ? [offeredCard] : openCards };
}

function useNewCardAlerts(cards: RequestCard[]) {
  const { t } = useTranslation();
  const { device } = usePlatform();
  const announcedIds = useRef(new Set<string>());

  useEffect(() => {
    const newCard = cards.find(({ id }) => !announcedIds.current.has(id));
    announcedIds.current = new Set(cards.map(({ id }) => id));
    if (newCard) {
      device.playHaptic('success');
      AccessibilityInfo.announceForAccessibility(
        t('captain.requests.announcement', {
          amount: formatMoney(newCard.offeredFare),
          distance: formatDistance(newCard.pickupDistanceM),
        }),
      );
    }
  }, [cards, device, t]);
}
