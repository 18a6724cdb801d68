import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Config } from '../../api/types';
import { useServerState } from '../../store/serverStateStore';
import { formatMoney, formatNumber } from '../../utils/format';
import { amountSchema } from '../../utils/typedInput';
import { Button } from '../Button';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { FieldError } from '../FieldError';
import { FormTextField } from '../FormTextField';
import { OfflineBanner } from '../OfflineBanner';
import { Row } from '../Row';
import { Screen } from '../Screen';
import { SegmentedControl } from '../SegmentedControl';
import { useTopupForm } from './useTopupForm';

const PRESET_AMOUNTS = [500, 1000, 2000, 5000];

type TopupFormProps = { config: Config; onCreated: (transactionId: string) => void };

export function TopupForm({ config, onCreated }: TopupFormProps) {
  const { t } = useTranslation();
  const balance = useServerState((state) => state.captain?.balance) ?? 0;
  const { form, submit, isPending } = useTopupForm(config, onCreated);
  const { control, formState } = form;
  const { field: amountField } = useController({ control, name: 'amount' });
  const { field: providerField } = useController({ control, name: 'provider' });
  const amount = amountSchema.safeParse(amountField.value).data;
  const provider = t(`wallet.providers.${providerField.value}`);

  return (
    <Screen
      title={t('wallet.topup.title')}
      subtitle={t('wallet.topup.balance', { amount: formatMoney(balance) })}
      banner={<OfflineBanner fullWidth message={t('wallet.topup.offline')} />}
      footer={
        <>
          <FieldError message={formState.errors.root?.server?.message} />
          <Button
            label={
              amount ? t('wallet.topup.submit', { amount: formatMoney(amount) }) : t('wallet.topUp')
            }
            pending={isPending}
            onPress={submit}
          />
        </>
      }
    >
      <Card>
        <FormTextField
          control={control}
          name="amount"
          label={t('wallet.topup.amount')}
          hint={t('wallet.topup.amountHint', {
            minimum: formatMoney(config.minimumTopup),
            maximum: formatMoney(config.maximumTopup),
          })}
          prefix="Rs"
          inputMode="numeric"
          selectTextOnFocus
          figures
        />
        <Row role="radiogroup" aria-label={t('wallet.topup.presets')} wrap>
          {PRESET_AMOUNTS.map((preset) => (
            <Chip
              key={preset}
              role="radio"
              label={formatNumber(preset)}
              accessibilityLabel={formatMoney(preset)}
              selected={preset === amount}
              onPress={() => amountField.onChange(String(preset))}
              style={styles.preset}
            />
          ))}
        </Row>
      </Card>
      <Card>
        <SegmentedControl
          label={t('wallet.topup.provider')}
          options={config.walletProviders.map((value) => ({
            value,
            label: t(`wallet.providers.${value}`),
          }))}
          value={providerField.value}
          onChange={providerField.onChange}
        />
        <FieldError message={formState.errors.provider?.message} />
        <FormTextField
          control={control}
          name="phone"
          label={t('wallet.topup.phone', { provider })}
          hint={t('wallet.topup.phoneHint')}
          inputMode="tel"
          autoComplete="tel"
          figures
        />
        {providerField.value === 'jazzcash' && (
          <FormTextField
            control={control}
            name="cnicLast6"
            label={t('wallet.topup.cnic')}
            hint={t('wallet.topup.cnicHint')}
            inputMode="numeric"
            autoComplete="off"
            figures
          />
        )}
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  preset: { flexGrow: 1, paddingHorizontal: 10 },
});
