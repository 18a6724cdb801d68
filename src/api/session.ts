import { setServerState } from '../store/serverStateStore';
import { clearSession, useSessionStore } from '../store/sessionStore';
import { getServerNow } from '../utils/serverClock';
import { api } from './client';
import type { Schemas } from './types';

const REVOKE_TIMEOUT_MS = 5000;

/** Signs in. The root navigator then shows the screen for `user`. */
export function startSession({ token, user }: Schemas['Session']) {
  const serverTime = new Date(getServerNow()).toISOString();
  setServerState({ serverTime, user, offers: [], unreadReportCount: 0 });
  useSessionStore.setState({ token });
}

/** Revokes the session if the server is reachable, and signs out on this phone in any case. */
export async function endSession() {
  await api.delete('/auth/sessions/current', { timeout: REVOKE_TIMEOUT_MS }).catch(() => undefined);
  clearSession();
}
