import type { InfiniteData } from '@tanstack/react-query';

import { flattenPages } from './pagination';
import { invalidateQueries, queryClient } from './queryClient';
import { queryKeys } from './queryKeys';
import type { Message, Schemas } from './types';

type MessagePages = InfiniteData<Schemas['MessagePage']>;

/** Adds `message` to the cached chat of its trip, unless the chat already has it. */
export function storeMessage(message: Message) {
  const queryKey = queryKeys.messages(message.tripId);
  const cached = queryClient.getQueryData<MessagePages>(queryKey);
  if (flattenPages(cached).some(({ id }) => id === message.id)) {
    return;
  }
  const [newestPage, ...olderPages] = cached?.pages ?? [];
  queryClient.setQueryData<MessagePages>(queryKey, {
    pageParams: cached?.pageParams ?? [undefined],
    pages: [{ ...newestPage, items: [message, ...(newestPage?.items ?? [])] }, ...olderPages],
  });
  // Earlier messages may be missing from the cache, and a response in flight may lack this one.
  invalidateQueries(queryKey);
}
