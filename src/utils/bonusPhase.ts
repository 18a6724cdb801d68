import { getServerNow } from './serverClock';

export function getBonusPhase(period: { periodStart: string; periodEnd: string }) {
  const now = getServerNow();
  if (now < Date.parse(period.periodStart)) {
    return 'upcoming';
  }
  return now < Date.parse(period.periodEnd) ? 'active' : 'ended';
}
