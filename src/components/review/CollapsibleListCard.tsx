import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../Button';
import { ListCard } from '../Card';

type CollapsibleListCardProps = { collapsedRowCount: number; children: ReactElement[] };

/** Shows its first rows, and the rest on request. */
export function CollapsibleListCard({ collapsedRowCount, children }: CollapsibleListCardProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const rows = isExpanded ? children : children.slice(0, collapsedRowCount);

  return (
    <ListCard>
      {rows}
      {rows.length < children.length && (
        <Button
          variant="text"
          compact
          label={t('review.showAll', { total: children.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ListCard>
  );
}
