import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import type { Offer } from '../../api/types';
import { usePlatform } from '../../services/PlatformContext';
import { requestPermissionOnce } from '../../services/requestPermissionOnce';
import { formatDuration, formatMoney } from '../../utils/format';

/** Vibrates and tells the screen reader once for each new offer. */
export function useOfferAlerts(offers: Offer[]) {
  const { t } = useTranslation();
  const { device, notifications } = usePlatform();
  const announcedIds = useRef(new Set<string>());

  // Waiting for offers is when she first has a reason to allow notifications.
  useEffect(() => {
    void requestPermissionOnce(notifications);
  }, [notifications]);

  useEffect(() => {
    for (const { id, captain, price, etaS } of offers) {
      if (!announcedIds.current.has(id)) {
        announcedIds.current.add(id);
        device.playHaptic('success');
        AccessibilityInfo.announceForAccessibility(
          t('booking.offers.announcement', {
            name: captain.name,
            amount: formatMoney(price),
            eta: formatDuration(etaS),
          }),
        );
      }
    }
  }, [offers, device, t]);
}
