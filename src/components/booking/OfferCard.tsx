import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDeclineOfferMutation } from '../../api/offerReplies';
import { usePhotoSource } from '../../api/photos';
import type { Offer } from '../../api/types';
import { spacing } from '../../themes';
import { formatDuration, formatMoney } from '../../utils/format';
import { Avatar } from '../Avatar';
import { Button } from '../Button';
import { Card } from '../Card';
import { Money } from '../Money';
import { Pill } from '../Pill';
import { Row } from '../Row';
import { AverageRating } from '../Stars';
import { Text } from '../Text';
import { showErrorToast } from '../Toast';
import { OfferTimer } from '../OfferTimer';

type OfferCardProps = {
  offer: Offer;
  offeredFare: number;
  /** The offer that is being accepted, if any. */
  acceptingId: string | undefined;
  onAccept: () => void;
};

export function OfferCard({ offer, offeredFare, acceptingId, onAccept }: OfferCardProps) {
  const { t } = useTranslation();
  const decline = useDeclineOfferMutation();
  const labelValues = { name: offer.captain.name, amount: formatMoney(offer.price) };

  return (
    <Card style={styles.card}>
      <Row gap={10}>
        <CaptainDetails offer={offer} />
        <View style={styles.price}>
          <Money amount={offer.price} />
          <PriceDifference difference={offer.price - offeredFare} />
        </View>
      </Row>
      <OfferTimer offer={offer} />
      <Row>
        <Button
          variant="secondary"
          compact
          grow
          label={t('booking.offers.decline')}
          accessibilityLabel={t('booking.offers.declineFrom', labelValues)}
          pending={decline.isPending}
          disabled={acceptingId !== undefined}
          onPress={() =>
            decline.mutate(offer.id, {
              onError: showErrorToast,
            })
          }
        />
        <Button
          compact
          grow
          label={t('booking.offers.accept')}
          accessibilityLabel={t('booking.offers.acceptFrom', labelValues)}
          pending={acceptingId === offer.id}
          disabled={decline.isPending || (acceptingId !== undefined && acceptingId !== offer.id)}
          onPress={onAccept}
        />
      </Row>
    </Card>
  );
}

function CaptainDetails({ offer: { captain, etaS } }: { offer: Offer }) {
  const { t } = useTranslation();
  const photo = usePhotoSource(captain.photoUrl);
  const { colour, make, model } = captain.vehicle;

  return (
    <>
      <Avatar name={captain.name} photo={photo} size={46} />
      <View style={styles.texts}>
        <Row gap={6}>
          <Text variant="cardTitle" numberOfLines={2} style={styles.name}>
            {captain.name}
          </Text>
          {captain.ratingAvg === undefined ? (
            <Pill tone="accent" label={t('booking.offers.newCaptain')} />
          ) : (
            <AverageRating value={captain.ratingAvg} />
          )}
        </Row>
        <Text variant="secondary" color="textSecondary">
          {t('booking.offers.vehicleAndEta', {
            vehicle: t('trip.vehicle', { colour, make, model }),
            eta: formatDuration(etaS),
          })}
        </Text>
      </View>
    </>
  );
}

function PriceDifference({ difference }: { difference: number }) {
  const { t } = useTranslation();

  if (difference === 0) {
    return <Pill tone="success" label={t('booking.offers.yourFare')} />;
  }
  const amount = formatMoney(Math.abs(difference));
  return difference > 0 ? (
    <Pill tone="pending" label={`+ ${amount}`} />
  ) : (
    <Pill tone="success" label={`− ${amount}`} />
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  texts: { flex: 1, gap: 1 },
  name: { flexShrink: 1 },
  price: { alignItems: 'flex-end', gap: spacing.xs },
});
