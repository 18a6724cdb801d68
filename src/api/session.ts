import { getServerState, setServerState } from '../store/serverStateStore';
import { clearSession, useSessionStore } from '../store/sessionStore';
import { getServerNow } from '../utils/serverClock';
import { api } from './client';
import type { Schemas } from './types';

const SIGN_OUT_TIMEOUT_MS = 5000;

/** Signs in. The root navigator then shows the screen for `user`. */
export function startSession({ token, user }: Schemas['Session']) {
  const serverTime = new Date(getServerNow()).toISOString();
  setServerState({ serverTime, user, offers: [], unreadReportCount: 0 });
  useSessionStore.setState({ token });
}

/**
 * Takes a captain offline and revokes the session if the server is reachable, and signs out on
 * this phone in any case.
 */
export async function endSession() {
  const timeout = SIGN_OUT_TIMEOUT_MS;
  if (getServerState()?.captain?.online) {
    await api
      .put('/captain/availability', { body: { online: false }, timeout })
      .catch(() => undefined);
  }
  await api.delete('/auth/sessions/current', { timeout }).catch(() => undefined);
  clearSession();
}
