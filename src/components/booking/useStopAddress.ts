import { useTranslation } from 'react-i18next';

import { usePointNames } from '../../api/places';
import type { Stop } from '../../store/bookingDraftStore';
import { getPlaceLabel } from '../../utils/placeNames';

/** Returns the address of `stop`, from reverse geocoding if it has none of its own. */
export function useStopAddress(stop: Stop | undefined) {
  const { t } = useTranslation();
  const { names, isLoading } = usePointNames(stop?.address ? undefined : stop);
  const address = stop?.address || (isLoading ? t('places.findingAddress') : getPlaceLabel(names));
  return { address, isLoading };
}
