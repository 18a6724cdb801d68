import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, useWatch, type DefaultValues, type Path } from 'react-hook-form';
import type { z } from 'zod';

import { useConfig } from '../../api/config';
import type { ApplicationStepParams } from '../../navigation/routes';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import {
  getDraftFields,
  saveDraftFields,
  useApplicationDraftStore,
  type DraftFields,
} from '../../store/applicationDraftStore';
import { createProfileSchema, vehicleSchema } from '../../utils/applicationInput';

export const APPLICATION_STEPS = [
  'ApplicationProfile',
  'ApplicationVehicle',
  'ApplicationSelfie',
  'ApplicationSummary',
] as const;

export type ApplicationStep = (typeof APPLICATION_STEPS)[number];

export const PHOTO_STEPS = { photo: 'ApplicationProfile', selfie: 'ApplicationSelfie' } as const;

export function useProfileSchema() {
  return createProfileSchema(useConfig()?.minimumCaptainAge);
}

/** Returns a function that opens the first incomplete step of the draft, or else its summary. */
export function useOpenNextStep() {
  const navigation = useAppNavigation();
  const profileSchema = useProfileSchema();

  function getNextStep(): ApplicationStep {
    const { photo, selfie } = useApplicationDraftStore.getState();
    const fields = getDraftFields();
    if (!photo || !profileSchema.safeParse(fields).success) return 'ApplicationProfile';
    if (!vehicleSchema.safeParse(fields).success) return 'ApplicationVehicle';
    return selfie ? 'ApplicationSummary' : 'ApplicationSelfie';
  }

  return () => navigation.navigate(getNextStep(), undefined, { pop: true });
}

/** A form over some fields of the draft. It saves each change, and shows the server's refusal. */
export function useDraftForm<Values extends Partial<DraftFields>, Output extends object>(
  schema: z.ZodType<Output, Values>,
  defaultValues: Values,
  params: ApplicationStepParams,
) {
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: defaultValues as DefaultValues<Values>,
  });
  const values = useWatch({ control: form.control });
  const refusal = params?.refusal;
  const { setError } = form;

  useEffect(() => saveDraftFields(values as Values), [values]);
  useEffect(() => {
    if (refusal) {
      const error = { type: 'server', message: refusal.message };
      setError(refusal.field as Path<Values>, error, { shouldFocus: true });
    }
  }, [refusal, setError]);

  return form;
}
