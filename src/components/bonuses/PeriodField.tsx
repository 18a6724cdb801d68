import { millisecondsInDay } from 'date-fns/constants';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  formatDate,
  formatWeekday,
  getKarachiCalendar,
  getKarachiMidnight,
  getLastInstant,
  getWeekPeriod,
} from '../../utils/dates';
import { getServerNow } from '../../utils/serverClock';
import { Chip } from '../Chip';
import { IconButton } from '../IconButton';
import { Row } from '../Row';
import { Text } from '../Text';

/** Epoch milliseconds. `end` is exclusive. */
type Period = { start: number; end: number };

function listPresets() {
  const { year, monthIndex } = getKarachiCalendar(getServerNow());
  const getMonthPeriod = (offset: number) => ({
    start: getKarachiMidnight(year, monthIndex + offset, 1),
    end: getKarachiMidnight(year, monthIndex + offset + 1, 1),
  });
  return [
    { name: 'thisWeek', period: getWeekPeriod(0) },
    { name: 'nextWeek', period: getWeekPeriod(1) },
    { name: 'thisMonth', period: getMonthPeriod(0) },
    { name: 'nextMonth', period: getMonthPeriod(1) },
  ] as const;
}

type PeriodFieldProps = { value: Period; onChange: (period: Period) => void };

/** Moving one end past the other moves both, so the period is never empty. */
export function PeriodField({ value: { start, end }, onChange }: PeriodFieldProps) {
  const { t } = useTranslation();

  function moveStart(offsetMs: number) {
    const newStart = start + offsetMs;
    onChange({ start: newStart, end: newStart < end ? end : end + offsetMs });
  }

  function moveEnd(offsetMs: number) {
    const newEnd = end + offsetMs;
    onChange({ start: start < newEnd ? start : start + offsetMs, end: newEnd });
  }

  return (
    <>
      <Row role="radiogroup" aria-label={t('bonuses.form.period')} wrap>
        {listPresets().map(({ name, period }) => (
          <Chip
            key={name}
            role="radio"
            label={t(`bonuses.form.presets.${name}`)}
            selected={period.start === start && period.end === end}
            onPress={() => onChange(period)}
            style={styles.preset}
          />
        ))}
      </Row>
      <DayStepper label={t('bonuses.form.firstDay')} instant={start} onMove={moveStart} />
      <DayStepper
        label={t('bonuses.form.lastDay')}
        instant={getLastInstant(end)}
        onMove={moveEnd}
      />
    </>
  );
}

type DayStepperProps = { label: string; instant: number; onMove: (offsetMs: number) => void };

function DayStepper({ label, instant, onMove }: DayStepperProps) {
  const { t } = useTranslation();

  return (
    <Row>
      <View style={styles.texts}>
        <Text variant="secondary" color="textSecondary">
          {label}
        </Text>
        <Text variant="label" accessibilityLiveRegion="polite">
          {`${formatWeekday(instant)} ${formatDate(instant)}`}
        </Text>
      </View>
      <IconButton
        icon={Minus}
        label={t('bonuses.form.dayEarlier', { label })}
        onPress={() => onMove(-millisecondsInDay)}
      />
      <IconButton
        icon={Plus}
        label={t('bonuses.form.dayLater', { label })}
        onPress={() => onMove(millisecondsInDay)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  preset: { flexGrow: 1, flexBasis: '45%' },
  texts: { flex: 1 },
});
