import { useState } from 'react';

import { ApiError } from '../../api/ApiError';
import { useSubmitApplicationMutation, type ApplicationDetails } from '../../api/application';
import { getErrorMessage } from '../../api/errorMessage';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { clearDraft, useApplicationDraftStore } from '../../store/applicationDraftStore';
import { showErrorToast } from '../Toast';
import { PHOTO_STEPS } from './useApplicationSteps';

/** Submits the draft. A refusal that names a field opens the step of that field. */
export function useSubmitDraft() {
  const navigation = useAppNavigation();
  const { mutateAsync, isPending } = useSubmitApplicationMutation();
  const [errorMessage, setErrorMessage] = useState<string>();

  function showRefusal(error: unknown) {
    const field = (error instanceof ApiError && error.detail.field) || '';
    const message = getErrorMessage(error);

    if (field === 'photoId' || field === 'selfieId') {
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
      navigation.popTo('Onboarding');
      clearDraft();
    } catch (error) {
      showRefusal(error);
    }
  }

  return { submitDraft, isPending, errorMessage };
}
