import { useMutation, type InfiniteData } from '@tanstack/react-query';

import { api } from './client';
import { flattenPages, usePaginatedQuery } from './pagination';
import { invalidateQueries, queryClient } from './queryClient';
import { queryKeys } from './queryKeys';
import { updateActiveTrip } from './state';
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

/** The chat of a trip, newest first. */
export function useMessagesQuery(tripId: string, refetchInterval: number | false) {
  return usePaginatedQuery({
    queryKey: queryKeys.messages(tripId),
    fetchPage: (cursor, signal) =>
      api.get('/trips/{id}/messages', { path: { id: tripId }, query: { cursor }, signal }),
    staleTime: 0,
    refetchInterval,
  });
}

export function useMarkMessagesReadMutation(tripId: string) {
  return useMutation({
    mutationFn: () => api.post('/trips/{id}/messages/read', { path: { id: tripId } }),
    retry: 2,
    onSuccess: () => {
      updateActiveTrip(tripId, { unreadMessageCount: 0 });
      invalidateQueries(queryKeys.messages(tripId));
    },
  });
}
