import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { ListCard } from '../Card';
import { FigureCards } from '../FigureCards';
import { ListRow } from '../ListRow';
import { SectionLabel } from '../SectionLabel';

const FIGURE_NAMES = ['earnings', 'rating', 'acceptance', 'completion'] as const;

function formatRate(rate: number | undefined) {
  return rate === undefined ? undefined : `${Math.round(rate * 100)}%`;
}

export function WeekFigures({ performance }: { performance: Schemas['Performance'] }) {
  const { t } = useTranslation();
  const { ratingAvg, acceptanceRate, completionRate } = performance;

  return (
    <FigureCards
      figures={[
        { label: t('performance.figures.rating.label'), value: ratingAvg?.toFixed(1) },
        { label: t('performance.figures.acceptance.label'), value: formatRate(acceptanceRate) },
        { label: t('performance.figures.completion.label'), value: formatRate(completionRate) },
      ]}
    />
  );
}

export function FigureExplanations() {
  const { t } = useTranslation();

  return (
    <>
      <SectionLabel label={t('performance.explanations')} />
      <ListCard>
        {FIGURE_NAMES.map((name) => (
          <ListRow
            key={name}
            title={t(`performance.figures.${name}.label`)}
            subtitle={t(`performance.figures.${name}.explanation`)}
          />
        ))}
      </ListCard>
    </>
  );
}
