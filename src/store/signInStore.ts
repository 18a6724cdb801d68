import { z } from 'zod';

import { getServerNow } from '../utils/serverClock';
import { createPersistedStore } from './createStore';

const codeEntrySchema = z.object({
  phone: z.string(),
  channel: z.enum(['sms', 'whatsapp']),
  isSent: z.boolean(),
  // Deadlines are milliseconds since the epoch.
  resendAt: z.number(),
  expiresAt: z.number(),
  lockedUntil: z.number().optional(),
});

export type CodeEntry = z.infer<typeof codeEntrySchema>;

/** The code that the user is waiting for. It exists only while nobody is signed in. */
export const useSignInStore = createPersistedStore({
  name: 'signIn',
  version: 1,
  keepOnSignOut: true,
  schema: z.object({ codeEntry: codeEntrySchema.optional() }),
  initialState: {},
});

export function clearCodeEntry() {
  useSignInStore.setState({ codeEntry: undefined });
}

/** Reports whether a stored entry still has a usable code or a deadline that has not passed. */
export function hasLiveCodeEntry() {
  const entry = useSignInStore.getState().codeEntry;
  return (
    !!entry && Math.max(entry.expiresAt, entry.resendAt, entry.lockedUntil ?? 0) > getServerNow()
  );
}
