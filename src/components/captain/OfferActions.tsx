import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { RequestCard } from '../../api/types';
import { ignoreRequest } from '../../store/ignoredRequestsStore';
import { formatMoney, formatNumber } from '../../utils/format';
import { AmountSheet } from '../AmountSheet';
import { Button } from '../Button';
import { Row } from '../Row';

const COUNTER_OFFER_PERCENTS = [110, 120];

type OfferActionsProps = {
  card: RequestCard;
  /** The offer that is being sent, on this card or another. */
  pendingOffer: { requestId: string; price: number } | undefined;
  onOffer: (price: number) => void;
};

/** Returns the one-tap prices above the fare, in tens of rupees and within her limit. */
function getCounterPrices({ offeredFare, maximumPrice }: RequestCard): number[] {
  return COUNTER_OFFER_PERCENTS.map(
    (percent) => Math.ceil((offeredFare * percent) / 1000) * 10,
  ).filter((price) => price <= maximumPrice);
}

export function OfferActions({ card, pendingOffer, onOffer }: OfferActionsProps) {
  const { t } = useTranslation();
  const [isTyping, setIsTyping] = useState(false);
  const isSending = pendingOffer !== undefined;
  const counterPrices = getCounterPrices(card);
  const pendingPrice = pendingOffer?.requestId === card.id ? pendingOffer.price : undefined;
  const range = {
    minimum: formatMoney(card.minimumPrice),
    maximum: formatMoney(card.maximumPrice),
  };

  return (
    <>
      <Button
        label={t('captain.offer.accept', { amount: formatMoney(card.offeredFare) })}
        pending={pendingPrice !== undefined}
        disabled={isSending && pendingPrice === undefined}
        onPress={() => onOffer(card.offeredFare)}
      />
      <Row>
        {counterPrices.map((price) => (
          <Button
            key={price}
            variant="secondary"
            compact
            grow
            label={formatNumber(price)}
            accessibilityLabel={t('captain.offer.counter', { amount: formatMoney(price) })}
            disabled={isSending}
            onPress={() => onOffer(price)}
          />
        ))}
        <Button
          variant="secondary"
          compact
          grow
          label={t('captain.offer.other')}
          accessibilityLabel={t('captain.offer.otherTitle')}
          disabled={isSending}
          onPress={() => setIsTyping(true)}
        />
        <Button
          variant="mutedText"
          compact
          grow
          label={t('captain.offer.ignore')}
          disabled={isSending}
          onPress={() => ignoreRequest(card)}
        />
      </Row>
      {isTyping && (
        <AmountSheet
          title={t('captain.offer.otherTitle')}
          subtitle={t('captain.offer.range', range)}
          submitLabel={t('captain.offer.send')}
          initialAmount={card.offeredFare}
          minimum={card.minimumPrice}
          maximum={card.maximumPrice}
          onSubmit={onOffer}
          onClose={() => setIsTyping(false)}
        />
      )}
    </>
  );
}
