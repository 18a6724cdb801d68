import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { Offer } from '../../api/types';
import { useNewItemAlert } from '../../hooks/useNewItemAlert';
import { usePlatform } from '../../services/PlatformContext';
import { requestPermissionOnce } from '../../services/requestPermissionOnce';
import { formatDuration, formatMoney } from '../../utils/format';

/** Vibrates and tells the screen reader once for each new offer. */
export function useOfferAlerts(offers: Offer[]) {
  const { t } = useTranslation();
  const { notifications } = usePlatform();

  // Waiting for offers is when she first has a reason to allow notifications.
  useEffect(() => {
    void requestPermissionOnce(notifications);
  }, [notifications]);

  useNewItemAlert(offers, ({ captain, price, etaS }) =>
    t('booking.offers.announcement', {
      name: captain.name,
      amount: formatMoney(price),
      eta: formatDuration(etaS),
    }),
  );
}
