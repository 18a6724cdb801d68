import { useMutation } from '@tanstack/react-query';

import { api } from './client';
import { refreshState, updateState } from './state';
import type { Schemas } from './types';

export const MAX_NAME_LENGTH = 60;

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
