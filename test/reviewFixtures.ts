import type { Report, Schemas } from '../src/api/types';
import { buildReport, buildTrip, PICKUP } from './fixtures';

export const REVIEWER = { id: 'reviewer-1', name: 'Nadia Farooq' };
export const OTHER_REVIEWER = { id: 'reviewer-2', name: 'Hina Raza' };
const AUTHOR = { id: 'passenger-1', name: 'Ayesha Khan' };
const CAPTAIN = { id: 'captain-1', name: 'Sana Malik' };

export function buildReviewReport(
  report: Partial<Report> = {},
  overrides: Partial<Schemas['ReviewReport']> = {},
): Schemas['ReviewReport'] {
  return { report: buildReport(report), author: AUTHOR, otherParty: CAPTAIN, ...overrides };
}

export function buildSosReport(): Schemas['ReviewReport'] {
  return buildReviewReport(
    { id: 'sos-1', reference: 'R-1051', source: 'sos', category: 'safety', description: '' },
    { position: PICKUP },
  );
}

/** A passenger's report about a trip that is still active. */
export function buildReviewCase(
  overrides: Partial<Schemas['ReviewCase']> = {},
): Schemas['ReviewCase'] {
  const party = { isDeleted: false, lateCancellationCount: 0, earlierReports: [] };
  return {
    summary: buildReviewReport(),
    replies: [],
    parties: [
      { ...party, ...AUTHOR, role: 'passenger' },
      { ...party, ...CAPTAIN, role: 'captain', balance: 1500 },
    ],
    trip: buildTrip({ status: 'on_trip' }),
    pings: [],
    auditEntries: [],
    ...overrides,
  };
}
