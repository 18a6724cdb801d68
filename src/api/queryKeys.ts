/**
 * Socket events invalidate by these prefixes. A narrower query extends its prefix, as in
 * `[...queryKeys.wallet, 'transactions']`.
 */
export const queryKeys = {
  config: ['config'],
  state: ['state'],
  savedPlaces: ['savedPlaces'],
  requestCards: ['requestCards'],
  trips: ['trips'],
  trip: (tripId: string) => ['trips', 'detail', tripId],
  messages: (tripId: string) => ['messages', tripId],
  reports: ['reports'],
  report: (reportId: string) => ['reports', 'detail', reportId],
  application: ['application'],
  wallet: ['wallet'],
  performance: ['performance'],
  review: ['review'],
} as const;
