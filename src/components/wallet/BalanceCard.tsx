import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useConfig } from '../../api/config';
import { useServerState } from '../../store/serverStateStore';
import { spacing } from '../../themes';
import { formatMoney } from '../../utils/format';
import { Button } from '../Button';
import { Card } from '../Card';
import { Money } from '../Money';
import { SectionLabel } from '../SectionLabel';
import { Text } from '../Text';

export function BalanceCard({ onTopUp }: { onTopUp: () => void }) {
  const { t } = useTranslation();
  const balance = useServerState((state) => state.captain?.balance) ?? 0;
  const config = useConfig();

  return (
    <Card tone="dark" style={styles.card}>
      <View style={styles.texts}>
        <SectionLabel label={t('wallet.balance')} color="textSecondaryOnDark" />
        <Money amount={balance} variant="figureHero" color="textOnDark" />
        {config && <MinimumNote balance={balance} minimumBalance={config.minimumBalance} />}
      </View>
      <Button variant="onDark" icon={Plus} label={t('wallet.topUp')} onPress={onTopUp} />
    </Card>
  );
}

function MinimumNote({ balance, minimumBalance }: { balance: number; minimumBalance: number }) {
  const { t } = useTranslation();

  return balance < minimumBalance ? (
    <Text variant="secondaryBold" color="star">
      {t('wallet.belowMinimum', { amount: formatMoney(minimumBalance - balance) })}
    </Text>
  ) : (
    <Text variant="secondary" color="textSecondaryOnDark">
      {t('wallet.keepMinimum', { amount: formatMoney(minimumBalance) })}
    </Text>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.md, padding: spacing.screen, gap: spacing.card },
  texts: { gap: spacing.xs },
});
