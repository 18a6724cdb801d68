import { useTranslation } from 'react-i18next';

import {
  DetailsCard,
  PhotosCard,
  VehicleCard,
} from '../../components/application/ApplicationCards';
import { RejectionBanner } from '../../components/application/RejectionBanner';
import { StepScreen } from '../../components/application/StepScreen';
import { UploadStatus } from '../../components/application/UploadStatus';
import {
  PHOTO_STEPS,
  useOpenNextStep,
  useProfileSchema,
  type ApplicationStep,
} from '../../components/application/useApplicationSteps';
import { useDraftPhotoSource } from '../../components/application/useDraftPhoto';
import { useSubmitDraft } from '../../components/application/useSubmitDraft';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import type { ScreenProps } from '../../navigation/routes';
import { useDraftFields } from '../../store/applicationDraftStore';
import { useServerState } from '../../store/serverStateStore';
import { vehicleSchema } from '../../utils/applicationInput';

export function SummaryStepScreen({ navigation }: ScreenProps<'ApplicationSummary'>) {
  const { t } = useTranslation();
  const captain = useServerState((state) => state.captain);
  const fields = useDraftFields();
  const details = useProfileSchema().safeParse(fields).data;
  const vehicle = vehicleSchema.safeParse(fields).data;
  const photo = useDraftPhotoSource('photo');
  const selfie = useDraftPhotoSource('selfie');
  const openNextStep = useOpenNextStep();
  const { submitDraft, isPending, errorMessage } = useSubmitDraft();

  const openStep = (step: ApplicationStep) => navigation.navigate(step, undefined, { pop: true });

  // She can leave a step incomplete by going back from it.
  const footer =
    details && vehicle && photo && selfie ? (
      <>
        <FieldError message={errorMessage} />
        <Button
          label={t('onboarding.summary.submit')}
          pending={isPending}
          onPress={() => submitDraft({ ...details, vehicle })}
        />
      </>
    ) : (
      <Button label={t('onboarding.summary.complete')} onPress={openNextStep} />
    );

  return (
    <StepScreen step="ApplicationSummary" footer={footer}>
      <RejectionBanner reason={captain?.rejectReason} />
      {captain?.status === 'approved' && <Banner message={t('onboarding.summary.newReview')} />}
      <PhotosCard photo={photo} selfie={selfie} onChange={(kind) => openStep(PHOTO_STEPS[kind])}>
        <UploadStatus kind="photo" hideWhenDone />
        <UploadStatus kind="selfie" hideWhenDone />
      </PhotosCard>
      {details && <DetailsCard details={details} onChange={() => openStep('ApplicationProfile')} />}
      {vehicle && <VehicleCard vehicle={vehicle} onChange={() => openStep('ApplicationVehicle')} />}
    </StepScreen>
  );
}
