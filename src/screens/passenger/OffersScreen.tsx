import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { RideRequest } from '../../api/types';
import { OfferList } from '../../components/booking/OfferList';
import { RequestActions } from '../../components/booking/RequestActions';
import { RequestTimer } from '../../components/booking/RequestTimer';
import { SearchingMarker } from '../../components/booking/SearchingMarker';
import { useOfferAlerts } from '../../components/booking/useOfferAlerts';
import { useOutstandingOffers } from '../../components/booking/useOutstandingOffers';
import { HelpButton } from '../../components/help/HelpButton';
import { MapScreen } from '../../components/map/MapScreen';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Row } from '../../components/Row';
import { SheetHeader } from '../../components/SheetHeader';
import { useBlockTapsOnChange } from '../../components/TapShield';
import { resetBookingDraft } from '../../store/bookingDraftStore';
import { setLastRequestId } from '../../store/lastRequestStore';
import { useServerState } from '../../store/serverStateStore';
import { formatMoney } from '../../utils/format';

export function OffersScreen() {
  const request = useServerState((state) => state.request);

  return request ? <Offers request={request} /> : null;
}

function Offers({ request }: { request: RideRequest }) {
  const { t } = useTranslation();
  const offers = useOutstandingOffers(request.id);
  useOfferAlerts(offers);
  // An offer that arrives or leaves moves another Accept button under her thumb.
  useBlockTapsOnChange([request.offeredFare, ...offers.map(({ id }) => id)].join());

  // This also runs when the booking's response was lost and the state revealed the request.
  useEffect(() => {
    resetBookingDraft();
    setLastRequestId(request.id);
  }, [request.id]);

  return (
    <MapScreen
      maxHeightRatio={0.74}
      focus={[request.pickup]}
      header={
        <Row style={styles.header}>
          <HelpButton floating />
        </Row>
      }
      markers={<SearchingMarker position={request.pickup} />}
    >
      <SheetHeader
        title={
          offers.length > 0
            ? t('booking.offers.title', { count: offers.length })
            : t('booking.offers.waitingTitle')
        }
        subtitle={t('booking.offers.summary', {
          dropoff: request.dropoff.address,
          amount: formatMoney(request.offeredFare),
        })}
        trailing={<RequestTimer expiresAt={request.expiresAt} />}
      />
      <OfflineBanner message={t('booking.offers.offline')} />
      <OfferList offers={offers} offeredFare={request.offeredFare} />
      <RequestActions request={request} />
    </MapScreen>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'flex-end', pointerEvents: 'box-none' },
});
