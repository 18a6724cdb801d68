/** The accounts that the development server seeds. 0380 is an unallocated prefix. */
export const TEST_LOGINS = {
  passenger: '+923800000001',
  captain: '+923800000011',
  secondCaptain: '+923800000012',
  lowBalanceCaptain: '+923800000013',
  pendingCaptain: '+923800000014',
  rejectedCaptain: '+923800000015',
  reviewer: '+923800000021',
} as const;

/** The secure-storage key under which the app keeps its session token. */
export const SESSION_TOKEN_KEY = 'sessionToken';
