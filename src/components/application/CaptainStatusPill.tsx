import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { Pill } from '../Pill';
import { CAPTAIN_STATUS_APPEARANCES } from './statusAppearances';

export function CaptainStatusPill({ status }: { status: Schemas['CaptainStatus'] }) {
  const { t } = useTranslation();

  return (
    <Pill
      tone={CAPTAIN_STATUS_APPEARANCES[status].tone}
      label={t(`onboarding.statuses.${status}`)}
    />
  );
}
