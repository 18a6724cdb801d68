import type { Bonus } from '../src/api/bonuses';
import type { Schemas } from '../src/api/types';
import type { WalletTransaction } from '../src/api/wallet';
import { buildTimestamp } from './fixtures';

/** A pending JazzCash top-up of Rs 1,000. */
export function buildTopup(overrides: Partial<WalletTransaction> = {}): WalletTransaction {
  return {
    id: 'topup-1',
    type: 'topup',
    amount: 1000,
    status: 'pending',
    provider: 'jazzcash',
    providerRef: 'TQ4ZK7M2XW5BHN3RD6FA',
    createdAt: buildTimestamp(),
    ...overrides,
  };
}

export function buildPerformance(
  overrides: Partial<Schemas['Performance']> = {},
): Schemas['Performance'] {
  return {
    weekStart: '2027-01-04',
    hasEarlierWeeks: true,
    earnings: 2250,
    tripCount: 5,
    days: [2, 3, 0, 0, 0, 0, 0].map((tripCount, index) => ({
      date: `2027-01-${String(4 + index).padStart(2, '0')}`,
      earnings: 450 * tripCount,
      tripCount,
    })),
    bonuses: [],
    ...overrides,
  };
}

export const ENDED_BONUS: Bonus = {
  id: 'bonus-1',
  paidCount: 12,
  rule: {
    title: 'Eid bonus',
    targetTrips: 30,
    reward: 1000,
    periodStart: '2020-05-23T19:00:00.000Z',
    periodEnd: '2020-05-24T19:00:00.000Z',
  },
};
