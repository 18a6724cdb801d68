import { useMutation, useQuery } from '@tanstack/react-query';

import { usePlatform } from '../services/PlatformContext';
import { api } from './client';
import { uploadDraftPhoto } from './draftPhotos';
import { queryClient } from './queryClient';
import { queryKeys } from './queryKeys';
import { refreshState } from './state';
import type { Schemas } from './types';

export type ApplicationDetails = Omit<Schemas['ApplicationInput'], 'photoId' | 'selfieId'>;

export function useApplicationQuery(enabled: boolean) {
  return useQuery({
    queryKey: queryKeys.application,
    queryFn: ({ signal }) => api.get('/captain/application', { signal }),
    enabled,
  });
}

/** Finishes uploading the photos of the draft, then submits them with `details`. */
export function useSubmitApplicationMutation() {
  const { camera } = usePlatform();

  return useMutation({
    async mutationFn(details: ApplicationDetails) {
      const [photo, selfie] = await Promise.all([
        uploadDraftPhoto(camera, 'photo'),
        uploadDraftPhoto(camera, 'selfie'),
      ]);
      const body = { ...details, photoId: photo.id, selfieId: selfie.id };
      return api.put('/captain/application', { body });
    },
    onSuccess(application) {
      queryClient.setQueryData(queryKeys.application, application);
      void refreshState();
    },
  });
}
