import { useQuery } from '@tanstack/react-query';

import { api } from './client';
import { queryKeys } from './queryKeys';

export function usePerformanceQuery(weeksAgo: number) {
  return useQuery({
    queryKey: [...queryKeys.performance, weeksAgo],
    queryFn: ({ signal }) => api.get('/captain/performance', { query: { weeksAgo }, signal }),
  });
}
