import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/errorMessage';
import { useCreateRequestMutation, useRequestQuery } from '../../api/requests';
import { useIsBefore } from '../../hooks/useCountdown';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { rebookRoute } from '../../store/bookingDraftStore';
import { setLastRequestId } from '../../store/lastRequestStore';
import { getRaisedFare } from '../../utils/fares';
import { formatMoney } from '../../utils/format';
import { Button } from '../Button';
import { Card } from '../Card';
import { FieldError } from '../FieldError';
import { ModalSheet } from '../ModalSheet';
import { RouteSummary } from '../RouteSummary';

/** After this long, she has probably found another way to travel. */
const REBOOKING_PERIOD_MS = 30 * 60_000;

/** Offers one-tap rebooking if the request has expired recently, and is otherwise hidden. */
export function ExpiredRequestSheet({ requestId }: { requestId: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: request } = useRequestQuery(requestId);
  const createRequest = useCreateRequestMutation();
  const isRecent = useIsBefore(request && Date.parse(request.expiresAt) + REBOOKING_PERIOD_MS);

  if (request?.status !== 'expired' || !isRecent) {
    return null;
  }
  const offeredFare = getRaisedFare(request);
  const isRaised = offeredFare > request.offeredFare;

  const dismiss = () => setLastRequestId(undefined);
  const changeRide = () => {
    dismiss();
    rebookRoute(request);
    navigation.navigate('FarePreview');
  };

  return (
    <ModalSheet
      visible
      onClose={dismiss}
      title={t('booking.expired.title')}
      subtitle={t(isRaised ? 'booking.expired.raiseMessage' : 'booking.expired.retryMessage')}
      footer={
        <>
          <Button
            label={t('booking.expired.rebook', { amount: formatMoney(offeredFare) })}
            pending={createRequest.isPending}
            onPress={() => createRequest.mutate({ ...request, offeredFare })}
          />
          <Button variant="text" label={t('booking.expired.change')} onPress={changeRide} />
        </>
      }
    >
      <Card>
        <RouteSummary pickup={request.pickup.address} dropoff={request.dropoff.address} />
      </Card>
      {createRequest.isError && <FieldError message={getErrorMessage(createRequest.error)} />}
    </ModalSheet>
  );
}
