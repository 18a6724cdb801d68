import { addHours } from 'date-fns/addHours';
import { millisecondsInDay } from 'date-fns/constants';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';

import { i18n } from '../translations';
import { getServerNow } from './serverClock';

/** An ISO 8601 string, epoch milliseconds or a Date. */
type Instant = string | number | Date;

/** Asia/Karachi has no daylight saving time. */
const KARACHI_UTC_OFFSET_HOURS = 5;

/** The calendar fields of `instant` in Asia/Karachi, whatever the phone's time zone. */
export function getKarachiCalendar(instant: Instant) {
  const shifted = addHours(instant, KARACHI_UTC_OFFSET_HOURS);
  const epochDay = Math.floor(shifted.getTime() / millisecondsInDay);
  return {
    year: shifted.getUTCFullYear(),
    monthIndex: shifted.getUTCMonth(),
    day: shifted.getUTCDate(),
    /** 0 is Sunday. */
    weekday: shifted.getUTCDay(),
    hour: shifted.getUTCHours(),
    minute: shifted.getUTCMinutes(),
    epochDay,
    /** Weeks start on Monday, and epoch day 0 was a Thursday. */
    epochWeek: Math.floor((epochDay + 3) / 7),
  };
}

/** Epoch milliseconds of midnight in Karachi. A `day` or `monthIndex` out of range carries over. */
export function getKarachiMidnight(year: number, monthIndex: number, day: number) {
  return Date.UTC(year, monthIndex, day, -KARACHI_UTC_OFFSET_HOURS);
}

/** The Monday-start week that is `weekOffset` weeks after the week of `now`. `end` is exclusive. */
export function getWeekPeriod(weekOffset: number, now: Instant = getServerNow()) {
  const { year, monthIndex, day, weekday } = getKarachiCalendar(now);
  const monday = day - ((weekday + 6) % 7) + 7 * weekOffset;
  return {
    start: getKarachiMidnight(year, monthIndex, monday),
    end: getKarachiMidnight(year, monthIndex, monday + 7),
  };
}

/** The last instant of a period whose `end` is exclusive. */
export function getLastInstant(end: Instant) {
  return new Date(end).getTime() - 1;
}

function getName(list: 'months' | 'weekdays' | 'shortWeekdays', index: number) {
  return i18n.t(`common.${list}`, { returnObjects: true })[index] ?? '';
}

function getDayPeriod(hour: number) {
  if (hour < 4) return 'night';
  if (hour < 12) return 'morning';
  if (hour < 16) return 'afternoon';
  return hour < 20 ? 'evening' : 'lateEvening';
}

/** "9:44 am" */
export function formatTime(instant: Instant) {
  const { hour, minute } = getKarachiCalendar(instant);
  const time = `${hour % 12 || 12}:${String(minute).padStart(2, '0')}`;
  return i18n.t(`common.time.${getDayPeriod(hour)}`, { time });
}

/** "2 January", with the year unless it is the year of `now`. */
export function formatDate(instant: Instant, now: Instant = getServerNow()) {
  const { year, monthIndex, day } = getKarachiCalendar(instant);
  const date = `${day} ${getName('months', monthIndex)}`;
  return year === getKarachiCalendar(now).year ? date : `${date} ${year}`;
}

/** "4 – 10 January", "28 June – 4 July" or one date, for a period whose `end` is exclusive. */
export function formatPeriod(start: Instant, end: Instant, now: Instant = getServerNow()) {
  const first = getKarachiCalendar(start);
  const last = getKarachiCalendar(getLastInstant(end));
  const lastDate = formatDate(getLastInstant(end), now);
  if (first.epochDay === last.epochDay) return lastDate;
  const isSameMonth = first.year === last.year && first.monthIndex === last.monthIndex;
  return i18n.t('common.time.period', {
    first: isSameMonth ? first.day : formatDate(start, now),
    last: lastDate,
  });
}

export function formatWeekday(instant: Instant, length: 'long' | 'short' = 'long') {
  return getName(
    length === 'long' ? 'weekdays' : 'shortWeekdays',
    getKarachiCalendar(instant).weekday,
  );
}

/** "Today", "Yesterday", the weekday earlier in the same week, or else the date. */
export function formatDay(instant: Instant, now: Instant = getServerNow()) {
  const calendar = getKarachiCalendar(instant);
  const today = getKarachiCalendar(now);
  const daysAgo = today.epochDay - calendar.epochDay;
  if (daysAgo === 0) return i18n.t('common.time.today');
  if (daysAgo === 1) return i18n.t('common.time.yesterday');
  return daysAgo > 0 && calendar.epochWeek === today.epochWeek
    ? formatWeekday(instant)
    : formatDate(instant, now);
}

/** "Today, 9:44 am" */
export function formatDateTime(instant: Instant, now: Instant = getServerNow()) {
  return i18n.t('common.time.dayAndTime', {
    day: formatDay(instant, now),
    time: formatTime(instant),
  });
}

/** "This week", "Last week", or else the month and year. */
export function formatWeek(instant: Instant, now: Instant = getServerNow()) {
  const { epochWeek, monthIndex, year } = getKarachiCalendar(instant);
  const weeksAgo = getKarachiCalendar(now).epochWeek - epochWeek;
  if (weeksAgo <= 0) return i18n.t('common.time.thisWeek');
  return weeksAgo === 1
    ? i18n.t('common.time.lastWeek')
    : `${getName('months', monthIndex)} ${year}`;
}

/** "18 minutes ago", and the day and time after 24 hours. */
export function formatTimeAgo(instant: Instant, now: Instant = getServerNow()) {
  const seconds = differenceInSeconds(now, instant);
  if (seconds < 10) return i18n.t('common.time.justNow');
  if (seconds < 60) return i18n.t('common.time.secondsAgo', { seconds });
  if (seconds < 3600) return i18n.t('common.time.minutesAgo', { count: Math.floor(seconds / 60) });
  if (seconds < 86_400)
    return i18n.t('common.time.hoursAgo', { count: Math.floor(seconds / 3600) });
  return formatDateTime(instant, now);
}

/** The time alone on the day of `now`, or else the day and time. */
export function formatTimestamp(instant: Instant, now: Instant = getServerNow()) {
  const isToday = getKarachiCalendar(instant).epochDay === getKarachiCalendar(now).epochDay;
  return isToday ? formatTime(instant) : formatDateTime(instant, now);
}
