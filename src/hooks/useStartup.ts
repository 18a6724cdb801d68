import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { setApiUrl } from '../api/client';
import type { PlatformAdapters } from '../services/adapters';
import {
  deleteReplacedPhotos,
  persistDraftCnic,
  restoreDraftCnic,
} from '../store/applicationDraftStore';
import { hydrateStores } from '../store/createStore';
import { persistSession, restoreSession } from '../store/sessionStore';

function subscribeToForeground(listener: (isForeground: boolean) => void) {
  const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
  return () => subscription.remove();
}

/** Connects the data layer to the phone and loads stored data. Returns true once it is loaded. */
export function useStartup(
  { camera, network, secureStorage }: PlatformAdapters,
  apiUrl: string,
): boolean {
  const [isStarted, setIsStarted] = useState(false);

  useEffect(() => {
    setApiUrl(apiUrl);
    onlineManager.setEventListener(network.subscribe);
    focusManager.setEventListener(subscribeToForeground);
    void hydrateStores()
      .then(() => restoreSession(secureStorage))
      .then(() => restoreDraftCnic(secureStorage))
      .then(() => setIsStarted(true));
  }, [network, secureStorage, apiUrl]);

  useEffect(
    () => (isStarted ? persistSession(secureStorage) : undefined),
    [isStarted, secureStorage],
  );

  useEffect(
    () => (isStarted ? persistDraftCnic(secureStorage) : undefined),
    [isStarted, secureStorage],
  );

  useEffect(() => deleteReplacedPhotos(camera), [camera]);

  return isStarted;
}
