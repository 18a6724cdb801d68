import { i18n } from '../translations';

/** 1450 becomes "1,450" in both languages. */
export function formatNumber(value: number) {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function formatMoney(rupees: number) {
  return `${rupees < 0 ? '-' : ''}Rs ${formatNumber(Math.abs(rupees))}`;
}

/** A ledger amount: "+1,000" or "-50". */
export function formatSignedAmount(rupees: number) {
  return `${rupees > 0 ? '+' : ''}${formatNumber(rupees)}`;
}

export function formatDistance(distanceM: number) {
  const roundedM = Math.round(distanceM / 10) * 10;
  if (roundedM < 1000) {
    return i18n.t('common.units.meters', { value: roundedM });
  }
  const kilometers =
    distanceM < 100_000 ? Math.round(distanceM / 100) / 10 : Math.round(distanceM / 1000);
  return i18n.t('common.units.kilometers', { value: formatNumber(kilometers) });
}

/** Whole minutes, and never fewer than one. */
export function roundToMinutes(durationS: number) {
  return Math.max(1, Math.round(durationS / 60));
}

export function formatDuration(durationS: number) {
  const totalMinutes = roundToMinutes(durationS);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return i18n.t('common.units.minutes', { minutes });
  }
  return minutes === 0
    ? i18n.t('common.units.hours', { hours })
    : i18n.t('common.units.hoursMinutes', { hours, minutes });
}

/** 134 becomes "2:14". A past deadline is "0:00". */
export function formatCountdown(remainingS: number) {
  const seconds = Math.max(0, Math.ceil(remainingS));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** "+923001234567" becomes "0300 1234567". A number that is not a mobile one is unchanged. */
export function formatPhone(phone: string) {
  return phone.replace(/^\+92(3\d{2})(\d{7})$/, '0$1 $2');
}

/** The short form of a trip id that a user can quote to support, such as "T-3F2A9C1B". */
export function formatTripReference(tripId: string) {
  return `T-${tripId.slice(0, 8).toUpperCase()}`;
}
