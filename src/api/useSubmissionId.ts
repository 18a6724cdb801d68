import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

/** The client id of a create. A retry repeats it, so a lost response creates nothing twice. */
export function useSubmissionId() {
  const latest = useRef<{ serializedInput: string; id: string }>(undefined);

  return {
    /** Returns the same id until it is reset or, if `input` is given, until that changes. */
    getSubmissionId(input: object = {}) {
      const serializedInput = JSON.stringify(input);
      if (latest.current?.serializedInput !== serializedInput) {
        latest.current = { serializedInput, id: randomUUID() };
      }
      return latest.current.id;
    },
    resetSubmissionId() {
      latest.current = undefined;
    },
  };
}
