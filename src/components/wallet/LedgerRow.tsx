import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import Clock from 'lucide-react-native/icons/clock';
import Gift from 'lucide-react-native/icons/gift';
import Percent from 'lucide-react-native/icons/percent';
import Scale from 'lucide-react-native/icons/scale';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import type { WalletTransaction } from '../../api/wallet';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { formatTime } from '../../utils/dates';
import { formatMoney, formatSignedAmount, formatTripReference } from '../../utils/format';
import { ListRow } from '../ListRow';
import { Pill } from '../Pill';
import { Text } from '../Text';

const SETTLED_APPEARANCES = {
  topup: { icon: ArrowDownLeft, tone: 'success' },
  commission: { icon: Percent, tone: 'neutral' },
  bonus: { icon: Gift, tone: 'accent' },
  adjustment: { icon: Scale, tone: 'neutral' },
} as const;

export function LedgerRow({ transaction }: { transaction: WalletTransaction }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id, type, amount, status, provider, failure, tripId, note, createdAt } = transaction;
  const title = provider
    ? t('wallet.providerTopup', { provider: t(`wallet.providers.${provider}`) })
    : t(`wallet.types.${type}`);
  const openTopup = () => navigation.navigate('TopupStatus', { transactionId: id });
  const openTrip = tripId ? () => navigation.navigate('TripDetail', { tripId }) : undefined;

  if (status !== 'success') {
    return (
      <ListRow
        icon={status === 'pending' ? Clock : X}
        tone={status}
        title={title}
        subtitle={t('wallet.unpaidDetail', {
          amount: formatMoney(amount),
          reason: failure ? t(`wallet.failures.${failure}.title`) : t('wallet.approveOnPhone'),
        })}
        trailing={<Pill tone={status} label={t(`wallet.statuses.${status}`)} />}
        onPress={openTopup}
      />
    );
  }

  const detail = tripId ? t('wallet.trip', { reference: formatTripReference(tripId) }) : note;
  return (
    <ListRow
      {...SETTLED_APPEARANCES[type]}
      title={title}
      subtitle={[detail, formatTime(createdAt)].filter(Boolean).join(' · ')}
      trailing={
        <Text variant="figureSmall" color={amount > 0 ? 'price' : 'text'}>
          {formatSignedAmount(amount)}
        </Text>
      }
      onPress={type === 'topup' ? openTopup : openTrip}
    />
  );
}
