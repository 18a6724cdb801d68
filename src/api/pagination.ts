import { useInfiniteQuery, type InfiniteData, type QueryKey } from '@tanstack/react-query';

type Page = { items: unknown[]; nextCursor?: string };

type PaginatedQueryOptions<P extends Page> = {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined, signal: AbortSignal) => Promise<P>;
  enabled?: boolean;
  staleTime?: number;
  gcTime?: number;
  refetchInterval?: number | false;
};

/** Queries a list that the API returns as `{items, nextCursor}`. */
export function usePaginatedQuery<P extends Page>({
  fetchPage,
  ...options
}: PaginatedQueryOptions<P>) {
  return useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam, signal),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page: P) => page.nextCursor,
  });
}

export function flattenPages<Item>(data: InfiniteData<{ items: Item[] }> | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}
