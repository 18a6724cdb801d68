import { useMutation } from '@tanstack/react-query';

import { clearSession } from '../store/sessionStore';
import { api } from './client';
import { refreshState, updateState } from './state';
import type { Schemas } from './types';

/** Completes registration, renames the user or switches her role. */
export function useUpdateMeMutation() {
  return useMutation({
    mutationFn: (body: Schemas['UserInput']) => api.patch('/me', { body }),
    onSuccess: (user) => {
      updateState(() => ({ user }));
      void refreshState();
    },
  });
}

/** Deletes the account, then signs out on this phone and calls `onDeleted`. */
export function useDeleteMeMutation(onDeleted: () => void) {
  return useMutation({
    mutationFn: () => api.delete('/me'),
    onSuccess() {
      clearSession();
      onDeleted();
    },
  });
}
