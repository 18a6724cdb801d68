import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { MAX_REPORT_TEXT_LENGTH } from '../../api/reports';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { FormTextField } from '../../components/FormTextField';
import { EmergencyCard } from '../../components/help/EmergencyCard';
import { OfflineBanner } from '../../components/OfflineBanner';
import { CategoryPicker } from '../../components/reports/CategoryPicker';
import { REPORT_CATEGORIES } from '../../components/reports/reportLabels';
import { TripPicker } from '../../components/reports/TripPicker';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import type { RootParamList, ScreenProps } from '../../navigation/routes';
import { enqueueOutboxItem } from '../../realtime/outbox';
import { saveReportDraft, useReportDraftStore } from '../../store/reportDraftStore';
import type { TranslationKey } from '../../translations';
import { createTextSchema } from '../../utils/typedInput';

const formSchema = z.object({
  category: z.enum(REPORT_CATEGORIES, 'reports.form.categoryRequired' satisfies TranslationKey),
  tripId: z.string().nullish(),
  description: createTextSchema(MAX_REPORT_TEXT_LENGTH, 'reports.form.descriptionRequired'),
});

/** `params` take precedence over the draft, except that no typed description is lost. */
function getInitialValues(params: RootParamList['ReportForm']) {
  const draft = useReportDraftStore.getState().report;
  const typed = draft.description ?? '';
  const prefilled = params?.description ?? '';
  const description = typed.includes(prefilled) ? typed : `${prefilled}\n\n${typed}`.trim();

  return { ...draft, ...params, description };
}

export function ReportFormScreen({ navigation, route }: ScreenProps<'ReportForm'>) {
  const { t } = useTranslation();
  const form = useForm<z.input<typeof formSchema>, unknown, z.output<typeof formSchema>>({
    resolver: zodResolver(formSchema),
    defaultValues: getInitialValues(route.params),
  });
  const { control, formState, subscribe } = form;
  const isAboutSafety = useWatch({ control, name: 'category' }) === 'safety';

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) =>
          saveReportDraft({ ...values, tripId: values.tripId ?? undefined }),
      }),
    [subscribe],
  );

  const submit = form.handleSubmit(({ tripId, ...fields }) => {
    const reportId = enqueueOutboxItem({
      kind: 'report',
      input: { ...fields, tripId: tripId ?? undefined },
    });
    saveReportDraft({});
    navigation.replace('ReportSent', { reportId });
  });

  return (
    <Screen
      title={t('reports.reportProblem')}
      banner={<OfflineBanner fullWidth message={t('reports.form.offline')} />}
      footer={
        <>
          {/* The categories may have scrolled out of view by the time she submits. */}
          <FieldError message={formState.errors.category?.message} />
          <Button
            label={t('reports.form.submit')}
            pending={formState.isSubmitting || formState.isSubmitSuccessful}
            onPress={submit}
          />
        </>
      }
    >
      <Text variant="label">{t('reports.form.category')}</Text>
      <Controller
        control={control}
        name="category"
        render={({ field }) => <CategoryPicker value={field.value} onChange={field.onChange} />}
      />
      {isAboutSafety && <EmergencyCard />}
      <Text variant="label">{t('reports.form.trip')}</Text>
      <Controller
        control={control}
        name="tripId"
        render={({ field }) => (
          <TripPicker tripId={field.value ?? null} onChange={field.onChange} />
        )}
      />
      <FormTextField
        control={control}
        name="description"
        label={t('reports.form.description')}
        placeholder={t('reports.form.placeholder')}
        hint={t('reports.form.privacy')}
        multiline
        maxCodePoints={MAX_REPORT_TEXT_LENGTH}
      />
    </Screen>
  );
}
