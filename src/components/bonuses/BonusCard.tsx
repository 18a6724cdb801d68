import Gift from 'lucide-react-native/icons/gift';
import { useTranslation } from 'react-i18next';

import type { Bonus } from '../../api/bonuses';
import { getBonusPhase } from '../../utils/bonusPhase';
import { formatPeriod } from '../../utils/dates';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { ListRow } from '../ListRow';
import { Money } from '../Money';
import { Pill } from '../Pill';
import { Row } from '../Row';
import { Text } from '../Text';

const PHASE_TONES = { upcoming: 'pending', active: 'success', ended: 'neutral' } as const;

export function BonusCard({ bonus, onPress }: { bonus: Bonus; onPress: () => void }) {
  const { t } = useTranslation();
  const { rule, paidCount } = bonus;
  const phase = getBonusPhase(rule);

  return (
    <Card onPress={onPress}>
      <ListRow
        flush
        icon={Gift}
        tone={phase === 'ended' ? 'neutral' : 'accent'}
        title={rule.title}
        subtitle={t('bonuses.target', {
          count: rule.targetTrips,
          period: formatPeriod(rule.periodStart, rule.periodEnd),
        })}
        trailing={<Pill tone={PHASE_TONES[phase]} label={t(`bonuses.phases.${phase}`)} />}
      />
      <Divider />
      <Row spread wrap>
        <Money amount={rule.reward} />
        <Text variant="secondary" color="textSecondary">
          {paidCount === 0 ? t('bonuses.notPaid') : t('bonuses.paidCount', { count: paidCount })}
        </Text>
      </Row>
    </Card>
  );
}
