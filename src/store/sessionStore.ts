import { create } from 'zustand';

import type { SecureStorageAdapter, Unsubscribe } from '../services/adapters';
import { clearUserData } from './createStore';
import { readSecureItem, writeSecureItem } from './secureItems';

const TOKEN_KEY = 'sessionToken';

export const useSessionStore = create<{ token: string | null }>()(() => ({ token: null }));

export function useIsSignedIn(): boolean {
  return useSessionStore((session) => session.token !== null);
}

/** Signs out on this phone, without a request to the server. */
export function clearSession() {
  useSessionStore.setState({ token: null });
  clearUserData();
}

/** Loads the stored token. Without one, it also removes the data of an earlier session. */
export async function restoreSession(secureStorage: SecureStorageAdapter) {
  const token = await readSecureItem(secureStorage, TOKEN_KEY);
  if (token) {
    useSessionStore.setState({ token });
  } else {
    clearSession();
  }
}

/** Stores each change of the token. */
export function persistSession(secureStorage: SecureStorageAdapter): Unsubscribe {
  return useSessionStore.subscribe(({ token }) => writeSecureItem(secureStorage, TOKEN_KEY, token));
}
