import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';

import type { Schemas } from '../../api/types';
import { colors, spacing } from '../../themes';
import { i18n } from '../../translations';
import { getBonusPhase } from '../../utils/bonusPhase';
import { formatDate, formatPeriod } from '../../utils/dates';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Money } from '../Money';
import { Row } from '../Row';
import { Text } from '../Text';

const RING_SIZE = 84;
const RING_WIDTH = 9;

type BonusProgress = Schemas['BonusProgress'];

function describeProgress(bonus: BonusProgress) {
  if (bonus.paid) {
    return i18n.t('performance.bonus.paid');
  }
  switch (getBonusPhase(bonus)) {
    case 'upcoming':
      return i18n.t('performance.bonus.starts', { date: formatDate(bonus.periodStart) });
    case 'active':
      return i18n.t('performance.bonus.remaining', {
        count: bonus.targetTrips - bonus.completedTrips,
      });
    case 'ended':
      return i18n.t('performance.bonus.missed');
  }
}

export function BonusProgressCard({ bonus }: { bonus: BonusProgress }) {
  const { t } = useTranslation();
  const { title, targetTrips, reward, paid, periodStart, periodEnd } = bonus;
  const tripCount = paid ? targetTrips : bonus.completedTrips;
  const isMissed = !paid && getBonusPhase(bonus) === 'ended';

  return (
    <Card>
      <Row gap={spacing.screen}>
        <View
          accessible
          role="progressbar"
          aria-label={title}
          aria-valuemin={0}
          aria-valuemax={targetTrips}
          aria-valuenow={tripCount}
        >
          <CircularProgress
            size={RING_SIZE}
            width={RING_WIDTH}
            fill={(100 * tripCount) / targetTrips}
            rotation={0}
            lineCap="round"
            tintColor={isMissed ? colors.textSecondaryOnDark : colors.accent}
            backgroundColor={colors.inset}
          >
            {() =>
              paid ? (
                <Icon icon={Check} size={30} color="accent" />
              ) : (
                <Text variant="figureSmall" numberOfLines={1} adjustsFontSizeToFit>
                  {`${tripCount}/${targetTrips}`}
                </Text>
              )
            }
          </CircularProgress>
        </View>
        <View style={styles.texts}>
          <Text variant="cardTitle">{describeProgress(bonus)}</Text>
          <Text variant="secondaryBold" color="textSecondary">
            {title}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {t('bonuses.target', {
              count: targetTrips,
              period: formatPeriod(periodStart, periodEnd),
            })}
          </Text>
          <Money amount={reward} color={isMissed ? 'textSecondary' : 'price'} />
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, gap: 2 },
});
