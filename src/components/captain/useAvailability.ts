import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAvailabilityMutation } from '../../api/availability';
import { useConfig } from '../../api/config';
import { useIsBefore } from '../../hooks/useCountdown';
import { useLocationAccess } from '../../hooks/useLocationAccess';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { locatePhone } from '../../services/locate';
import { usePlatform } from '../../services/PlatformContext';
import { requestPermissionOnce } from '../../services/requestPermissionOnce';
import { useServerState } from '../../store/serverStateStore';
import { formatMoney } from '../../utils/format';
import { confirmAction } from '../ConfirmDialog';
import { showErrorToast, showToast } from '../Toast';
import { findOnlineBlocker } from './onlineBlocker';

export type Availability = ReturnType<typeof useAvailability>;

/** The state of the online toggle, and the actions behind it. */
export function useAvailability() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { location, notifications } = usePlatform();
  const mutation = useAvailabilityMutation();
  const [isLocating, setIsLocating] = useState(false);
  const captain = useServerState((state) => state.captain);
  // Until /config has loaded, only the server checks the balance.
  const minimumBalance = useConfig()?.minimumBalance ?? -Infinity;
  const isLocked = useIsBefore(captain?.lockedUntil);
  const locationAccess = useLocationAccess();
  const blocker = findOnlineBlocker({ captain, isLocked, locationAccess, minimumBalance });

  async function promptTopup() {
    const isConfirmed = await confirmAction({
      icon: Wallet,
      title: t('captain.topupPrompt.title'),
      message: t('captain.topupPrompt.message', {
        balance: formatMoney(captain?.balance ?? 0),
        minimum: formatMoney(minimumBalance),
      }),
      confirmLabel: t('captain.blockers.lowBalance.action'),
      cancelLabel: t('captain.topupPrompt.later'),
    });
    if (isConfirmed) {
      navigation.navigate('Topup');
    }
  }

  async function goOnline() {
    if (blocker === 'lowBalance') {
      return promptTopup();
    }
    setIsLocating(true);
    await requestPermissionOnce(location);
    const result = await locatePhone(location);
    setIsLocating(false);
    if (result.status !== 'found') {
      return showToast(t(`captain.locationFailures.${result.status}`), 'error');
    }
    mutation.mutate(
      { online: true, lat: result.fix.lat, lng: result.fix.lng },
      { onSuccess: () => void requestPermissionOnce(notifications), onError: showErrorToast },
    );
  }

  return {
    captain,
    blocker,
    minimumBalance,
    isOnline: captain?.online === true,
    isPending: isLocating || mutation.isPending,
    goOnline,
    goOffline: () => mutation.mutate({ online: false }, { onError: showErrorToast }),
  };
}
