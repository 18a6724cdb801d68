import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';

import { useLedgerQuery } from '../../api/wallet';
import { EmptyState } from '../../components/EmptyState';
import { PaginatedList } from '../../components/PaginatedList';
import { ProfileButton } from '../../components/ProfileButton';
import { TabScreen } from '../../components/TabScreen';
import { BalanceCard } from '../../components/wallet/BalanceCard';
import { LedgerRow } from '../../components/wallet/LedgerRow';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { formatDay } from '../../utils/dates';

export function WalletScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const ledgerQuery = useLedgerQuery();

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
