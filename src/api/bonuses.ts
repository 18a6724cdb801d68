import { useRef } from 'react';

import { api } from './client';
import { usePaginatedQuery } from './pagination';
import { queryKeys } from './queryKeys';
import { useReviewMutation } from './reviewUsers';
import type { Schemas } from './types';
import { useSubmissionId } from './useSubmissionId';

export type Bonus = Schemas['Bonus'];

type BonusRule = Schemas['BonusRule'];

export function useBonusesQuery() {
  return usePaginatedQuery({
    queryKey: [...queryKeys.review, 'bonuses'],
    fetchPage: (cursor, signal) => api.get('/review/bonuses', { query: { cursor }, signal }),
  });
}

function updateBonus(id: string, rule: BonusRule) {
  return api.put('/review/bonuses/{id}', { path: { id }, body: rule });
}

/** After a lost response the server returns the first attempt's rule, which she may have changed. */
async function createBonus(id: string, rule: BonusRule, isRetry: boolean) {
  const bonus = await api.post('/review/bonuses', { body: { id, rule } });
  return isRetry ? updateBonus(id, rule) : bonus;
}

/** Edits the bonus `bonusId`, or else creates one. Retries never create a second bonus. */
export function useSaveBonusMutation(bonusId: string | undefined) {
  const { getSubmissionId } = useSubmissionId();
  const attemptCount = useRef(0);

  return useReviewMutation((rule: BonusRule) =>
    bonusId
      ? updateBonus(bonusId, rule)
      : createBonus(getSubmissionId(), rule, attemptCount.current++ > 0),
  );
}
