import type { Report, Schemas } from '../../api/types';
import { i18n } from '../../translations';
import { getFirstName } from '../../utils/text';
import { getReportTitle } from '../reports/reportLabels';
import { getAddressLabel } from '../rides/tripLabels';

type ReviewReport = Schemas['ReviewReport'];

export function isUrgent({ source, status }: Report): boolean {
  return source === 'sos' && status !== 'closed';
}

/** An erased account has no name. */
export function getUserName({ name }: { name: string }): string {
  return name || i18n.t('rides.deletedUser');
}

export function getShortUserName({ name }: { name: string }): string {
  return getUserName({ name: getFirstName(name) });
}

export function getCaseTitle({ report, author }: ReviewReport): string {
  return report.source === 'sos'
    ? i18n.t('review.sosFrom', { name: getShortUserName(author) })
    : getReportTitle(report);
}

function describeSos(name: string, position: ReviewReport['position']): string {
  if (!position) {
    return i18n.t('review.events.sosWithoutPosition', { name });
  }
  return position.address
    ? i18n.t('review.events.sosNear', { name, place: getAddressLabel(position) })
    : i18n.t('review.events.sos', { name });
}

/** The author's own words, or a sentence about the event that opened the report. */
export function getCaseDescription({ report, otherParty, position }: ReviewReport): string {
  if (report.source === 'form') {
    return report.description || i18n.t('review.events.erased');
  }
  const name = getUserName(otherParty ?? { name: '' });
  if (report.source === 'sos') {
    return describeSos(name, position);
  }
  const reason = i18n.t(`trip.cancel.reasons.${report.cancelReason ?? 'other'}`);
  return i18n.t(`review.events.${report.source}`, { name, reason });
}
