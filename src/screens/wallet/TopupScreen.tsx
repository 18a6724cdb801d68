import { useTranslation } from 'react-i18next';

import { useConfigQuery } from '../../api/config';
import { QueryPlaceholder } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { TopupForm } from '../../components/wallet/TopupForm';
import type { ScreenProps } from '../../navigation/routes';

export function TopupScreen({ navigation }: ScreenProps<'Topup'>) {
  const { t } = useTranslation();
  const configQuery = useConfigQuery();

  if (!configQuery.data) {
    return (
      <Screen title={t('wallet.topup.title')}>
        <QueryPlaceholder query={configQuery} />
      </Screen>
    );
  }
  return (
    <TopupForm
      config={configQuery.data}
      onCreated={(transactionId) => navigation.replace('TopupStatus', { transactionId })}
    />
  );
}
