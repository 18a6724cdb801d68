import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../api/types';
import { colors, spacing } from '../../themes';
import { formatWeekday, getKarachiCalendar } from '../../utils/dates';
import { formatMoney } from '../../utils/format';
import { getServerNow } from '../../utils/serverClock';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const MAX_BAR_HEIGHT = 104;
const MIN_BAR_HEIGHT = 4;

type EarningsChartProps = {
  days: Schemas['DayEarnings'][];
  selectedDate: string | undefined;
  /** Receives undefined when the selected bar is pressed again. */
  onSelect: (date: string | undefined) => void;
};

/** Highlights the selected day, or else today. */
export function EarningsChart({ days, selectedDate, onSelect }: EarningsChartProps) {
  const { t } = useTranslation();
  const maxEarnings = Math.max(1, ...days.map((day) => day.earnings));
  const highlightedDay = getKarachiCalendar(selectedDate ?? getServerNow()).epochDay;

  return (
    <View style={styles.chart}>
      {days.map(({ date, earnings }) => {
        const isHighlighted = getKarachiCalendar(date).epochDay === highlightedDay;
        const height = Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * earnings) / maxEarnings);
        return (
          <Touchable
            key={date}
            aria-label={t('performance.dayEarnings', {
              day: formatWeekday(date),
              amount: formatMoney(earnings),
            })}
            aria-selected={date === selectedDate}
            onPress={() => onSelect(date === selectedDate ? undefined : date)}
            style={styles.column}
          >
            <View style={[styles.bar, isHighlighted && styles.highlightedBar, { height }]} />
            <Text
              variant="caption"
              color={isHighlighted ? 'text' : 'textSecondary'}
              numberOfLines={1}
              adjustsFontSizeToFit
              centered
            >
              {formatWeekday(date, 'short')}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', minHeight: 56, marginHorizontal: -spacing.xs },
  column: { flex: 1, justifyContent: 'flex-end', gap: 6 },
  bar: { marginHorizontal: spacing.xs, borderRadius: 9, backgroundColor: colors.actionSoft },
  highlightedBar: { backgroundColor: colors.action },
});
