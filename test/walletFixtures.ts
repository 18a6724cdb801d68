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
