import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Offer } from '../../api/types';
import { useCountdown } from '../../hooks/useCountdown';
import { formatCountdown } from '../../utils/format';
import { OfferTimer } from '../OfferTimer';
import { Row } from '../Row';
import { Text } from '../Text';

export function SentOffer({ offer }: { offer: Offer }) {
  const { t } = useTranslation();
  const remainingS = useCountdown(offer.expiresAt);

  return (
    <>
      <OfferTimer offer={offer} />
      <Row>
        <Text variant="label" style={styles.status}>
          {t('captain.offer.waiting')}
        </Text>
        <Text variant="figureSmall" color="textSecondary">
          {formatCountdown(remainingS)}
        </Text>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  status: { flex: 1 },
});
