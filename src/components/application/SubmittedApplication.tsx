import { useFocusEffect } from '@react-navigation/native';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { usePhotoSource } from '../../api/photos';
import type { Schemas } from '../../api/types';
import { useSwitchRole } from '../../hooks/useSwitchRole';
import { openTab } from '../../navigation/navigationRef';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import {
  clearUnchangedDraft,
  startDraft,
  useApplicationDraftStore,
} from '../../store/applicationDraftStore';
import { useUser } from '../../store/serverStateStore';
import { formatApplicationFields } from '../../utils/applicationInput';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Outcome } from '../Outcome';
import { DetailsCard, PhotosCard, VehicleCard } from './ApplicationCards';
import { RejectionBanner } from './RejectionBanner';
import { CAPTAIN_STATUS_APPEARANCES } from './statusAppearances';
import { PHOTO_STEPS, useOpenNextStep, type ApplicationStep } from './useApplicationSteps';

type ApplicationProps = { application: Schemas['Application'] };

/** Returns a function that fills a draft with `application` and opens a step, or else the next. */
function useEditApplication(application: Schemas['Application']) {
  const navigation = useAppNavigation();
  const openNextStep = useOpenNextStep();

  return (step?: ApplicationStep) => {
    startDraft(formatApplicationFields(application), {
      photo: { upload: application.photo },
      selfie: { upload: application.selfie },
    });
    return step ? navigation.navigate(step) : openNextStep();
  };
}

export function SubmittedApplication({ application }: ApplicationProps) {
  const { t } = useTranslation();
  const { status } = application;
  const photo = usePhotoSource(application.photo.url);
  const selfie = usePhotoSource(application.selfie.url);
  const hasDraft = useApplicationDraftStore((draft) => draft.isStarted);
  const editApplication = useEditApplication(application);
  useFocusEffect(useCallback(() => clearUnchangedDraft(application), [application]));

  return (
    <>
      <Outcome
        {...CAPTAIN_STATUS_APPEARANCES[status]}
        title={t(`onboarding.outcomes.${status}.title`)}
        message={t(`onboarding.outcomes.${status}.message`)}
      />
      <RejectionBanner reason={application.rejectReason} />
      {hasDraft && status !== 'rejected' && (
        <Banner
          icon={PencilLine}
          message={t('onboarding.unsentChanges')}
          action={{ label: t('common.continue'), onPress: editApplication }}
        />
      )}
      <VehicleCard
        vehicle={application.vehicle}
        onChange={() => editApplication('ApplicationVehicle')}
      />
      <PhotosCard
        photo={photo}
        selfie={selfie}
        onChange={(kind) => editApplication(PHOTO_STEPS[kind])}
      />
      <DetailsCard details={application} onChange={() => editApplication('ApplicationProfile')} />
    </>
  );
}

/** The next action for the status of `application`. */
export function ApplicationAction({ application }: ApplicationProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { activeRole } = useUser();
  const { switchRole, pendingRole } = useSwitchRole();
  const editApplication = useEditApplication(application);

  if (application.status === 'rejected') {
    return <Button label={t('onboarding.resubmit')} onPress={editApplication} />;
  }
  if (application.status !== 'approved') {
    return (
      <Button variant="secondary" label={t('common.done')} onPress={() => navigation.goBack()} />
    );
  }
  return (
    <Button
      label={t('onboarding.startDriving')}
      pending={!!pendingRole}
      onPress={() => (activeRole === 'captain' ? openTab('Home') : switchRole('captain'))}
    />
  );
}
