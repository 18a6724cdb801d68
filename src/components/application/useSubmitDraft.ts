import { useState } from 'react';

import { ApiError } from '../../api/ApiError';
import { useSubmitApplicationMutation, type ApplicationDetails } from '../../api/application';
import { getErrorMessage } from '../../api/errorMessage';
import { navigationRef } from '../../navigation/navigationRef';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { clearDraft, useApplicationDraftStore } from '../../store/applicationDraftStore';
import { showErrorToast } from '../Toast';
import { APPLICATION_STEPS, PHOTO_STEPS } from './useApplicationSteps';

/** An upload can take minutes, during which she may leave the application. */
function isApplicationOpen(): boolean {
  const routes = navigationRef.getRootState()?.routes ?? [];
  return routes.some(({ name }) => APPLICATION_STEPS.some((step) => step === name));
}

/** Submits the draft. A refusal that names a field opens the step of that field. */
export function useSubmitDraft() {
  const navigation = useAppNavigation();
  const { mutateAsync, isPending } = useSubmitApplicationMutation();
  const [errorMessage, setErrorMessage] = useState<string>();

  function showRefusal(error: unknown) {
    const field = (error instanceof ApiError && error.detail.field) || '';
    const message = getErrorMessage(error);

    if (!isApplicationOpen()) {
      showErrorToast(error);
    } else if (field === 'photoId' || field === 'selfieId') {
      // The server deletes the uploads of a draft that has waited for too long.
      const kind = field === 'photoId' ? 'photo' : 'selfie';
      useApplicationDraftStore.setState({ [kind]: undefined });
      showErrorToast(error);
      navigation.navigate(PHOTO_STEPS[kind], undefined, { pop: true });
    } else if (field.startsWith('vehicle.')) {
      const refusal = { field: field.replace('vehicle.', ''), message };
      navigation.navigate('ApplicationVehicle', { refusal }, { pop: true });
    } else if (['name', 'cnic', 'dob'].includes(field)) {
      navigation.navigate('ApplicationProfile', { refusal: { field, message } }, { pop: true });
    } else {
      setErrorMessage(message);
    }
  }

  async function submitDraft(details: ApplicationDetails) {
    setErrorMessage(undefined);
    try {
      await mutateAsync(details);
      if (isApplicationOpen()) {
        navigation.popTo('Onboarding');
      }
      clearDraft();
    } catch (error) {
      showRefusal(error);
    }
  }

  return { submitDraft, isPending, errorMessage };
}
