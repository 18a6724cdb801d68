import { Image, type ImageSource } from 'expo-image';
import { useMemo } from 'react';

import { onUserDataCleared } from '../store/createStore';
import { useSessionStore } from '../store/sessionStore';
import { buildAuthorizationHeader, getAbsoluteUrl } from './client';

onUserDataCleared(() => void Image.clearDiskCache());

/** Returns the image source of a photo path from the API, which requires the session token. */
export function usePhotoSource(photoUrl: string | undefined): ImageSource | undefined {
  const token = useSessionStore((session) => session.token);
  return useMemo(
    () =>
      photoUrl
        ? { uri: getAbsoluteUrl(photoUrl), headers: buildAuthorizationHeader(token) }
        : undefined,
    [photoUrl, token],
  );
}
