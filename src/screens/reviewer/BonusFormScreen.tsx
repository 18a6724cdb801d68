import { zodResolver } from '@hookform/resolvers/zod';
import Gift from 'lucide-react-native/icons/gift';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSaveBonusMutation } from '../../api/bonuses';
import { setServerError } from '../../api/errorMessage';
import { Banner } from '../../components/Banner';
import {
  bonusFormSchema,
  buildBonusFormValues,
  MAX_TITLE_LENGTH,
} from '../../components/bonuses/bonusForm';
import { PeriodField } from '../../components/bonuses/PeriodField';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FieldError } from '../../components/FieldError';
import { FormTextField } from '../../components/FormTextField';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { ScreenProps } from '../../navigation/routes';

export function BonusFormScreen({ route }: ScreenProps<'BonusForm'>) {
  const { t } = useTranslation();
  const bonus = route.params?.bonus;
  const mutation = useSaveBonusMutation(bonus?.id);
  const form = useForm({
    resolver: zodResolver(bonusFormSchema),
    defaultValues: buildBonusFormValues(bonus?.rule),
  });
  const { control, formState } = form;
  const closeScreen = useDiscardGuard(formState.isDirty);

  const submit = form.handleSubmit((rule) =>
    mutation.mutate(rule, {
      onSuccess: () => closeScreen(),
      onError: (error) => setServerError(form, error),
    }),
  );

  return (
    <Screen
      title={bonus ? t('bonuses.edit') : t('bonuses.create')}
      banner={<OfflineBanner fullWidth />}
      footer={
        <>
          <FieldError message={formState.errors.root?.server?.message} />
          <Button label={t('bonuses.form.save')} pending={mutation.isPending} onPress={submit} />
        </>
      }
    >
      <Banner tone="accent" icon={Gift} message={t('bonuses.form.payoutNote')} />
      <Card>
        <FormTextField
          control={control}
          name="title"
          label={t('bonuses.form.title')}
          placeholder={t('bonuses.form.titlePlaceholder')}
          maxCodePoints={MAX_TITLE_LENGTH}
        />
        <FormTextField
          control={control}
          name="targetTrips"
          label={t('bonuses.form.target')}
          inputMode="numeric"
          figures
        />
        <FormTextField
          control={control}
          name="reward"
          label={t('bonuses.form.reward')}
          prefix="Rs"
          inputMode="numeric"
          figures
        />
      </Card>
      <SectionLabel label={t('bonuses.form.period')} />
      <Card>
        <Controller
          control={control}
          name="period"
          render={({ field }) => <PeriodField value={field.value} onChange={field.onChange} />}
        />
      </Card>
    </Screen>
  );
}
