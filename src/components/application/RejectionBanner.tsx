import { useTranslation } from 'react-i18next';

import { Banner } from '../Banner';

/** Renders nothing without a `reason`. */
export function RejectionBanner({ reason }: { reason: string | undefined }) {
  const { t } = useTranslation();

  return reason ? (
    <Banner tone="failed" title={t('onboarding.rejectReason')} message={reason} />
  ) : null;
}
