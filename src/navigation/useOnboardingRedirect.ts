import { useEffect } from 'react';

import { PHOTO_STEPS } from '../components/application/useApplicationSteps';
import { useApplicationDraftStore } from '../store/applicationDraftStore';
import { createUserStore } from '../store/createStore';
import { useAppNavigation } from './useAppNavigation';

const useRedirectStore = createUserStore({ isRequested: false });

/** Sets whether onboarding opens when the tabs next appear, which follows role choice. */
export function setOnboardingRequested(isRequested: boolean) {
  useRedirectStore.setState({ isRequested });
}

/** Opens onboarding for a new captain, and the photo step that Android interrupted. */
export function useOnboardingRedirect() {
  const navigation = useAppNavigation();

  useEffect(() => {
    const { pickingKind } = useApplicationDraftStore.getState();
    if (pickingKind || useRedirectStore.getState().isRequested) {
      setOnboardingRequested(false);
      navigation.navigate('Onboarding');
    }
    if (pickingKind) {
      navigation.navigate(PHOTO_STEPS[pickingKind]);
    }
  }, [navigation]);
}
