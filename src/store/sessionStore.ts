import { create } from 'zustand';

import type { SecureStorageAdapter, Unsubscribe } from '../services/adapters';
import { clearUserData } from './createStore';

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

/** Loads the stored token. A read can throw after a reinstall, which counts as signed out. */
export async function restoreSession(secureStorage: SecureStorageAdapter) {
  const token = await secureStorage.getItem(TOKEN_KEY).catch(() => null);
  if (token) {
    useSessionStore.setState({ token });
  } else {
    clearSession();
  }
}

/** Stores each change of the token. After a failed write, the session lasts until a restart. */
export function persistSession(secureStorage: SecureStorageAdapter): Unsubscribe {
  return useSessionStore.subscribe(({ token }) => {
    const write = token
      ? secureStorage.setItem(TOKEN_KEY, token)
      : secureStorage.removeItem(TOKEN_KEY);
    write.catch(console.warn);
  });
}
