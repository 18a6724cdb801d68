import { z } from 'zod';

import { createPersistedStore } from './createStore';

/** The latest request that she waited on. The home screen offers to rebook it if it expired. */
export const useLastRequestStore = createPersistedStore({
  name: 'lastRequest',
  version: 1,
  schema: z.object({ requestId: z.string().optional() }),
  initialState: {},
});

export function setLastRequestId(requestId: string | undefined) {
  useLastRequestStore.setState({ requestId });
}
