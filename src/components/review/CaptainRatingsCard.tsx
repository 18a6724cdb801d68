import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { formatNumber } from '../../utils/format';
import { FigureCards } from '../FigureCards';

/** Renders nothing for a captain who has never been rated. */
export function CaptainRatingsCard({ summary }: { summary: Schemas['ReviewCaptain'] }) {
  const { t } = useTranslation();
  const { ratingAvg, ratingCount } = summary.captain;
  if (ratingAvg === undefined) {
    return null;
  }

  return (
    <FigureCards
      figures={[
        { label: t('reviewCaptains.ratings.recent'), value: summary.recentRatingAvg?.toFixed(2) },
        { label: t('reviewCaptains.ratings.overall'), value: ratingAvg.toFixed(2) },
        { label: t('reviewCaptains.ratings.count'), value: formatNumber(ratingCount) },
      ]}
    />
  );
}
