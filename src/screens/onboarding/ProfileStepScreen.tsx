import { useTranslation } from 'react-i18next';

import { ProfilePhotoField } from '../../components/application/ProfilePhotoField';
import { StepScreen } from '../../components/application/StepScreen';
import {
  useDraftForm,
  useOpenNextStep,
  useProfileSchema,
} from '../../components/application/useApplicationSteps';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { showToast } from '../../components/Toast';
import type { ScreenProps } from '../../navigation/routes';
import { getDraftFields, useApplicationDraftStore } from '../../store/applicationDraftStore';

export function ProfileStepScreen({ route }: ScreenProps<'ApplicationProfile'>) {
  const { t } = useTranslation();
  const { name, cnic, dob } = getDraftFields();
  const form = useDraftForm(useProfileSchema(), { name, cnic, dob }, route.params);
  const hasPhoto = useApplicationDraftStore((draft) => !!draft.photo);
  const openNextStep = useOpenNextStep();
  const photoRequired = t('onboarding.profile.photoRequired');

  // The photo's own error can be scrolled out of view.
  const submit = form.handleSubmit(() =>
    hasPhoto ? openNextStep() : showToast(photoRequired, 'error'),
  );

  return (
    <StepScreen
      step="ApplicationProfile"
      footer={<Button label={t('common.continue')} onPress={submit} />}
    >
      <ProfilePhotoField missingMessage={form.formState.isSubmitted ? photoRequired : undefined} />
      <FormTextField
        control={form.control}
        name="name"
        label={t('onboarding.profile.name')}
        hint={t('onboarding.profile.nameHint')}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('cnic')}
      />
      <FormTextField
        control={form.control}
        name="cnic"
        label={t('onboarding.profile.cnic')}
        hint={t('onboarding.profile.cnicHint')}
        placeholder="XXXXX-XXXXXXX-X"
        figures
        inputMode="numeric"
        autoComplete="off"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('dob')}
      />
      <FormTextField
        control={form.control}
        name="dob"
        label={t('onboarding.profile.dob')}
        hint={t('onboarding.profile.dobHint')}
        placeholder="DD.MM.YYYY"
        figures
        inputMode="decimal"
        onSubmitEditing={submit}
      />
    </StepScreen>
  );
}
