import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCancelRequestMutation, useRaiseFareMutation } from '../../api/requests';
import type { RideRequest } from '../../api/types';
import { getServerState } from '../../store/serverStateStore';
import { getRaisedFare } from '../../utils/fares';
import { formatMoney } from '../../utils/format';
import { Button } from '../Button';
import { confirmAction } from '../ConfirmDialog';
import { showErrorToast, showToast } from '../Toast';

export function RequestActions({ request }: { request: RideRequest }) {
  const { t } = useTranslation();
  const raiseFare = useRaiseFareMutation(request);
  const cancelRequest = useCancelRequestMutation(request);
  const raisedFare = getRaisedFare(request);
  const amount = formatMoney(raisedFare);

  function raiseOffer() {
    raiseFare.mutate(raisedFare, {
      onSuccess: () => showToast(t('booking.offers.raised', { amount })),
      onError: showErrorToast,
    });
  }

  async function confirmCancellation() {
    const isConfirmed = await confirmAction({
      title: t('booking.offers.cancelTitle'),
      message: t('booking.offers.cancelMessage'),
      confirmLabel: t('booking.offers.cancelConfirm'),
      cancelLabel: t('booking.offers.keepWaiting'),
      destructive: true,
    });
    // The request can expire while the dialog is open.
    if (isConfirmed && getServerState()?.request?.id === request.id) {
      cancelRequest.mutate(undefined, { onError: showErrorToast });
    }
  }

  return (
    <View>
      {raisedFare > request.offeredFare && (
        <Button
          variant="secondary"
          compact
          icon={TrendingUp}
          label={t('booking.offers.raise', { amount })}
          pending={raiseFare.isPending}
          onPress={raiseOffer}
        />
      )}
      <Button
        variant="dangerText"
        label={t('booking.offers.cancel')}
        pending={cancelRequest.isPending}
        onPress={confirmCancellation}
      />
    </View>
  );
}
