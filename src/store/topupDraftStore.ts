import type { Schemas } from '../api/types';
import { createUserStore } from './createStore';

type TopupDraft = {
  amount: string;
  provider: Schemas['WalletProvider'];
  phone: string;
  cnicLast6: string;
};

/** The last submitted top-up form, for a retry. It has CNIC digits, so it stays in memory. */
export const useTopupDraftStore = createUserStore<{ draft?: TopupDraft }>({});
