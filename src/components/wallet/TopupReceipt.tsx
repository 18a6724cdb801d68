import Check from 'lucide-react-native/icons/check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { WalletTransaction } from '../../api/wallet';
import { useServerState } from '../../store/serverStateStore';
import { colors, spacing } from '../../themes';
import { i18n } from '../../translations';
import { formatDateTime } from '../../utils/dates';
import { formatMoney } from '../../utils/format';
import { Card } from '../Card';
import { DetailRow } from '../DetailRow';
import { Money } from '../Money';
import { Outcome } from '../Outcome';

const STATUS_ICONS = { pending: Smartphone, success: Check, failed: X };

function describeOutcome(
  { status, failure = 'provider_error' }: WalletTransaction,
  provider: string,
) {
  const key =
    status === 'failed'
      ? (`wallet.failures.${failure}` as const)
      : (`wallet.receipt.${status}` as const);
  return { title: i18n.t(`${key}.title`), message: i18n.t(`${key}.message`, { provider }) };
}

export function TopupReceipt({ topup }: { topup: WalletTransaction }) {
  const { t } = useTranslation();
  const balance = useServerState((state) => state.captain?.balance) ?? 0;
  const { status, amount, providerRef, createdAt } = topup;
  const provider = topup.provider ? t(`wallet.providers.${topup.provider}`) : '';

  return (
    <>
      <View style={styles.outcome}>
        <Outcome icon={STATUS_ICONS[status]} tone={status} {...describeOutcome(topup, provider)} />
        <Money
          amount={amount}
          variant="figureHero"
          color={status === 'success' ? 'price' : 'text'}
        />
        {status === 'pending' && (
          <ActivityIndicator aria-label={t('wallet.statuses.pending')} color={colors.action} />
        )}
      </View>
      <Card>
        <DetailRow label={t('wallet.topup.provider')} value={provider} />
        <DetailRow label={t('wallet.receipt.time')} value={formatDateTime(createdAt)} />
        {!!providerRef && <DetailRow label={t('wallet.receipt.reference')} value={providerRef} />}
        <DetailRow label={t('wallet.receipt.balance')} value={formatMoney(balance)} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  outcome: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
  },
});
