import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { StepScreen } from '../../components/application/StepScreen';
import { useDraftForm, useOpenNextStep } from '../../components/application/useApplicationSteps';
import { VehicleTypeField } from '../../components/application/VehicleTypeField';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { Row } from '../../components/Row';
import type { ScreenProps } from '../../navigation/routes';
import { getDraftFields } from '../../store/applicationDraftStore';
import { spacing } from '../../themes';
import { vehicleSchema } from '../../utils/applicationInput';

const EXAMPLES = {
  car: { make: 'Suzuki', model: 'Alto' },
  rickshaw: { make: 'Sazgar', model: 'Royal' },
};

export function VehicleStepScreen({ route }: ScreenProps<'ApplicationVehicle'>) {
  const { t } = useTranslation();
  const { type, make, model, colour, year, plate } = getDraftFields();
  const form = useDraftForm(
    vehicleSchema,
    { type, make, model, colour, year, plate },
    route.params,
  );
  const { field: typeField } = useController({ control: form.control, name: 'type' });
  const submit = form.handleSubmit(useOpenNextStep());

  function getFieldProps(
    name: 'make' | 'model' | 'colour' | 'year',
    nextName: 'model' | 'colour' | 'year' | 'plate',
  ) {
    return {
      control: form.control,
      name,
      label: t(`onboarding.vehicle.${name}`),
      autoCapitalize: 'words',
      autoCorrect: false,
      returnKeyType: 'next',
      onSubmitEditing: () => form.setFocus(nextName),
      style: styles.half,
    } as const;
  }

  const formatExample = (value: string) => t('onboarding.vehicle.example', { value });
  const example = EXAMPLES[typeField.value];
  return (
    <StepScreen
      step="ApplicationVehicle"
      footer={<Button label={t('common.continue')} onPress={submit} />}
    >
      <VehicleTypeField value={typeField.value} onChange={typeField.onChange} />
      <Row gap={spacing.md} style={styles.pair}>
        <FormTextField
          {...getFieldProps('make', 'model')}
          placeholder={formatExample(example.make)}
        />
        <FormTextField
          {...getFieldProps('model', 'colour')}
          placeholder={formatExample(example.model)}
        />
      </Row>
      <Row gap={spacing.md} style={styles.pair}>
        <FormTextField
          {...getFieldProps('colour', 'year')}
          placeholder={formatExample(t('onboarding.vehicle.colourExample'))}
        />
        <FormTextField
          {...getFieldProps('year', 'plate')}
          placeholder={formatExample('2018')}
          figures
          inputMode="numeric"
        />
      </Row>
      <FormTextField
        control={form.control}
        name="plate"
        label={t('onboarding.vehicle.plate')}
        hint={t('onboarding.vehicle.plateHint')}
        placeholder={formatExample('ABC-482')}
        figures
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={submit}
      />
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
  half: { flex: 1 },
});
