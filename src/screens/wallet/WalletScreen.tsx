import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';

import { useLedgerQuery } from '../../api/wallet';
import { EmptyState } from '../../components/EmptyState';
import { PaginatedList } from '../../components/PaginatedList';
import { ProfileButton } from '../../components/ProfileButton';
import { TabScreen } from '../../components/TabScreen';
import { BalanceCard } from '../../components/wallet/BalanceCard';
import { LedgerRow } from '../../components/wallet/LedgerRow';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useServerState } from '../../store/serverStateStore';
import { formatDay } from '../../utils/dates';

export function WalletScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const ledgerQuery = useLedgerQuery();
  const hasApplied = useServerState((state) => state.captain !== undefined);

  // Without an application the state has no balance, so a top-up would not show in it.
  if (!hasApplied) {
    return (
      <TabScreen title={t('wallet.title')} trailing={<ProfileButton />}>
        <EmptyState
          icon={Wallet}
          title={t('wallet.noApplication.title')}
          message={t('wallet.noApplication.message')}
          action={{
            label: t('captain.blockers.noApplication.action'),
            onPress: () => navigation.navigate('Onboarding'),
          }}
        />
      </TabScreen>
    );
  }

  return (
    <TabScreen title={t('wallet.title')} trailing={<ProfileButton />} scroll={false}>
      <PaginatedList
        query={ledgerQuery}
        grouped
        header={<BalanceCard onTopUp={() => navigation.navigate('Topup')} />}
        getSectionLabel={({ createdAt }) => formatDay(createdAt)}
        renderItem={({ item }) => <LedgerRow transaction={item} />}
        emptyState={
          <EmptyState
            icon={ReceiptText}
            title={t('wallet.empty.title')}
            message={t('wallet.empty.message')}
          />
        }
      />
    </TabScreen>
  );
}
