import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

/**
 * Returns a function that gives the client id for a form's input. The same input keeps its id, so
 * a retry after a lost response creates nothing new. Changed input gets a new one.
 */
export function useSubmissionId() {
  const latest = useRef<{ serializedInput: string; id: string }>(undefined);

  return (input: object) => {
    const serializedInput = JSON.stringify(input);
    if (latest.current?.serializedInput !== serializedInput) {
      latest.current = { serializedInput, id: randomUUID() };
    }
    return latest.current.id;
  };
}
