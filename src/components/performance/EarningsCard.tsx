import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../api/types';
import { radius, spacing } from '../../themes';
import { formatPeriod, formatWeek, formatWeekday, getWeekPeriod } from '../../utils/dates';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { Money } from '../Money';
import { Row } from '../Row';
import { SectionLabel } from '../SectionLabel';
import { Skeleton } from '../Skeleton';
import { Text } from '../Text';
import { EarningsChart } from './EarningsChart';

type EarningsCardProps = {
  weeksAgo: number;
  /** Undefined until the week has loaded. An earlier week keeps its buttons without it. */
  performance: Schemas['Performance'] | undefined;
  isLoading: boolean;
  onChangeWeek: (weeksAgo: number) => void;
};

function getWeekLabel(weeksAgo: number) {
  const { start, end } = getWeekPeriod(-weeksAgo);
  return weeksAgo <= 1 ? formatWeek(start) : formatPeriod(start, end);
}

/** Shows the week's earnings, or those of the day whose bar she has selected. */
export function EarningsCard({
  weeksAgo,
  performance,
  isLoading,
  onChangeWeek,
}: EarningsCardProps) {
  const { t } = useTranslation();
  const [selectedDate, setSelectedDate] = useState<string>();
  const selectedDay = performance?.days.find(({ date }) => date === selectedDate);
  const totals = selectedDay ?? performance;

  if (!performance && !isLoading && weeksAgo === 0) {
    return null;
  }
  return (
    <Card>
      <Row style={styles.header}>
        <View style={styles.texts}>
          <SectionLabel
            label={selectedDay ? formatWeekday(selectedDay.date) : getWeekLabel(weeksAgo)}
          />
          {totals && (
            <>
              <Money amount={totals.earnings} variant="figureLarge" color="text" />
              <Text variant="secondary" color="textSecondary">
                {totals.tripCount === 0
                  ? t('performance.noTrips')
                  : t('performance.tripCount', { count: totals.tripCount })}
              </Text>
            </>
          )}
          {isLoading && <Skeleton width="70%" height={55} />}
        </View>
        <IconButton
          icon={ChevronLeft}
          label={t('performance.earlierWeek')}
          disabled={!performance?.hasEarlierWeeks}
          onPress={() => onChangeWeek(weeksAgo + 1)}
        />
        <IconButton
          icon={ChevronRight}
          label={t('performance.laterWeek')}
          disabled={weeksAgo === 0}
          onPress={() => onChangeWeek(weeksAgo - 1)}
        />
      </Row>
      {performance && (
        <EarningsChart
          days={performance.days}
          selectedDate={selectedDay?.date}
          onSelect={setSelectedDate}
        />
      )}
      {isLoading && <Skeleton height={126} borderRadius={radius.chip} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'flex-start' },
  texts: { flex: 1, gap: spacing.xs / 2 },
});
