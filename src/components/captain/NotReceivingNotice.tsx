import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import { useTranslation } from 'react-i18next';

import { useStateQuery } from '../../api/state';
import { useIsBefore } from '../../hooks/useCountdown';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useTrackingStore } from '../../store/trackingStore';
import { Banner } from '../Banner';
import { BlockerButton } from './OfflineStatus';
import type { OnlineBlocker } from './onlineBlocker';

/** Tells an online captain why the server has no recent position from her. */
export function NotReceivingNotice({ blocker }: { blocker: OnlineBlocker | undefined }) {
  const { t } = useTranslation();
  const hasNetwork = useIsOnline();
  const hasRecentFix = useIsBefore(useTrackingStore((tracking) => tracking.fixValidUntilMs));
  const isLocationOff = blocker === 'locationDenied' || blocker === 'locationDisabled';

  // Only `/me/state` says that a ping has arrived again, so it is polled at the short interval.
  useStateQuery(false);

  function getCause() {
    if (!hasNetwork) {
      return 'noNetwork';
    }
    if (isLocationOff) {
      return 'locationOff';
    }
    return hasRecentFix ? 'weakNetwork' : 'weakGps';
  }

  return (
    <>
      <Banner
        tone="failed"
        icon={SatelliteDish}
        title={t('captain.notReceiving.title')}
        message={t(`captain.notReceiving.${getCause()}`)}
      />
      {isLocationOff && <BlockerButton blocker={blocker} />}
    </>
  );
}
