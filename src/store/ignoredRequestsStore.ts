import type { RequestCard } from '../api/types';
import { createUserStore } from './createStore';

/** The fare at which each request was ignored, so that a raised fare brings its card back. */
export const useIgnoredRequestsStore = createUserStore<{ faresById: Record<string, number> }>({
  faresById: {},
});

export function ignoreRequest({ id, offeredFare }: RequestCard) {
  useIgnoredRequestsStore.setState(({ faresById }) => ({
    faresById: { ...faresById, [id]: offeredFare },
  }));
}
