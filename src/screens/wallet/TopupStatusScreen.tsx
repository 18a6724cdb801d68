import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { refreshWallet, useTransactionQuery, type WalletTransaction } from '../../api/wallet';
import { Button } from '../../components/Button';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { TopupReceipt } from '../../components/wallet/TopupReceipt';
import type { ScreenProps } from '../../navigation/routes';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { usePlatform } from '../../services/PlatformContext';
import { formatMoney } from '../../utils/format';

type TopupStatus = WalletTransaction['status'];

export function TopupStatusScreen({ route }: ScreenProps<'TopupStatus'>) {
  const { t } = useTranslation();
  const topupQuery = useTransactionQuery(route.params.transactionId);
  const status = topupQuery.data?.status;
  useOutcomeFeedback(status);

  return (
    <Screen
      title={t('wallet.types.topup')}
      footer={topupQuery.data && <TopupActions topup={topupQuery.data} />}
      onRefresh={topupQuery.refetch}
    >
      <QueryView query={topupQuery}>{(topup) => <TopupReceipt topup={topup} />}</QueryView>
    </Screen>
  );
}

/** Plays a haptic and refreshes the balance when the status changes while she watches. */
function useOutcomeFeedback(status: TopupStatus | undefined) {
  const { device } = usePlatform();
  const previousStatus = useRef(status);

  useEffect(() => {
    if (previousStatus.current && previousStatus.current !== status) {
      device.playHaptic(status === 'success' ? 'success' : 'warning');
      refreshWallet();
    }
    previousStatus.current = status;
  }, [device, status]);
}

function TopupActions({ topup: { status, amount, providerRef } }: { topup: WalletTransaction }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  if (status === 'failed') {
    const description = t('wallet.receipt.reportDraft', {
      amount: formatMoney(amount),
      reference: providerRef,
    });
    return (
      <>
        <Button label={t('common.retry')} onPress={() => navigation.replace('Topup')} />
        <Button
          variant="text"
          label={t('wallet.receipt.report')}
          onPress={() => navigation.navigate('ReportForm', { category: 'wallet', description })}
        />
      </>
    );
  }
  return status === 'success' ? (
    <Button label={t('common.done')} onPress={navigation.goBack} />
  ) : (
    <Button variant="secondary" label={t('wallet.receipt.leave')} onPress={navigation.goBack} />
  );
}
