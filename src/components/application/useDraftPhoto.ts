import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { uploadDraftPhoto } from '../../api/draftPhotos';
import { usePhotoSource } from '../../api/photos';
import type { Schemas } from '../../api/types';
import type { Photo } from '../../services/adapters';
import { usePlatform } from '../../services/PlatformContext';
import { useApplicationDraftStore } from '../../store/applicationDraftStore';
import { showToast } from '../Toast';

type UploadKind = Schemas['UploadKind'];

/** Returns the image of a draft photo: the file on the phone if there is one, else the server's. */
export function useDraftPhotoSource(kind: UploadKind) {
  const photo = useApplicationDraftStore((draft) => draft[kind]);
  const uploadedSource = usePhotoSource(photo?.upload?.url);
  return photo?.uri ? { uri: photo.uri } : uploadedSource;
}

/** Returns a function that uploads a draft photo. `UploadStatus` shows a failure. */
export function useStartUpload(kind: UploadKind) {
  const { camera } = usePlatform();
  return useCallback(
    () => void uploadDraftPhoto(camera, kind).catch(() => undefined),
    [camera, kind],
  );
}

/**
 * Returns a function that opens the front camera for a selfie, or else the photo library, and
 * uploads the result. On mount it recovers a photo that was taken while Android killed the app.
 */
export function useChoosePhoto(kind: UploadKind) {
  const { t } = useTranslation();
  const { camera } = usePlatform();
  const startUpload = useStartUpload(kind);
  const [wasInterrupted] = useState(useApplicationDraftStore.getState().pickingKind === kind);

  const receivePhoto = useCallback(
    async (getPhoto: () => Promise<Photo | null>) => {
      try {
        // The write has to finish before another app comes to the front.
        await useApplicationDraftStore.setState({ pickingKind: kind });
        const photo = await getPhoto();
        if (photo) {
          useApplicationDraftStore.setState({ [kind]: photo });
          startUpload();
        }
      } catch {
        showToast(t(`onboarding.photos.failed.${kind}`), 'error');
      } finally {
        useApplicationDraftStore.setState({ pickingKind: undefined });
      }
    },
    [kind, startUpload, t],
  );

  useEffect(() => {
    if (wasInterrupted) {
      void receivePhoto(camera.getPendingPhoto);
    }
  }, [wasInterrupted, camera, receivePhoto]);

  return () => receivePhoto(kind === 'selfie' ? camera.takeSelfie : camera.pickPhoto);
}
