import { useSettingsStore } from '../store/settingsStore';
import { formatDateTime, formatPeriod, formatTimeAgo, formatWeek, getWeekPeriod } from './dates';

const SATURDAY_NOON = '2027-01-09T12:00:00+05:00';

it.each([
  { input: '2027-01-08T19:00:00Z', expected: 'Today, 12:00 am' },
  { input: '2027-01-08T18:59:00Z', expected: 'Yesterday, 11:59 pm' },
  { input: '2027-01-07T17:10:00+05:00', expected: 'Thursday, 5:10 pm' },
  { input: '2027-01-02T12:25:00+05:00', expected: '2 January, 12:25 pm' },
  { input: '2026-12-31T09:05:00+05:00', expected: '31 December 2026, 9:05 am' },
])('formats $input in Karachi time as $expected', ({ input, expected }) => {
  expect(formatDateTime(input, SATURDAY_NOON)).toBe(expected);
});

it.each([
  { input: '2027-01-04T00:00:00+05:00', expected: 'This week' },
  { input: '2027-01-03T23:59:00+05:00', expected: 'Last week' },
  { input: '2026-12-27T12:00:00+05:00', expected: 'December 2026' },
])('puts $input in the Monday-start week "$expected"', ({ input, expected }) => {
  expect(formatWeek(input, SATURDAY_NOON)).toBe(expected);
});

it.each([
  { input: '2027-01-09T12:00:05+05:00', expected: 'Just now' },
  { input: '2027-01-09T11:59:20+05:00', expected: '40 seconds ago' },
  { input: '2027-01-09T11:59:00+05:00', expected: '1 minute ago' },
  { input: '2027-01-09T09:00:00+05:00', expected: '3 hours ago' },
  { input: '2027-01-08T09:00:00+05:00', expected: 'Yesterday, 9:00 am' },
])('describes $input as $expected', ({ input, expected }) => {
  expect(formatTimeAgo(input, SATURDAY_NOON)).toBe(expected);
});

it('names the part of the day in Urdu', () => {
  useSettingsStore.setState({ language: 'ur' });

  expect(formatDateTime('2027-01-02T13:25:00+05:00', SATURDAY_NOON)).toBe('2 جنوری، دوپہر 1:25');
});

it.each(['2027-01-04T00:00:00+05:00', '2027-01-10T23:59:00+05:00'])(
  'finds the Karachi week before the one of %s',
  (input) => {
    expect(getWeekPeriod(-1, input)).toEqual({
      start: Date.parse('2026-12-28T00:00:00+05:00'),
      end: Date.parse('2027-01-04T00:00:00+05:00'),
    });
  },
);

it.each([
  { input: ['01-04', '01-11'], expected: '4 – 10 January' },
  { input: ['01-25', '02-02'], expected: '25 January – 1 February' },
  { input: ['01-04', '01-05'], expected: '4 January' },
])('formats the period $input without its exclusive end', ({ input: [start, end], expected }) => {
  const getMidnight = (date?: string) => `2027-${date}T00:00:00+05:00`;

  expect(formatPeriod(getMidnight(start), getMidnight(end), SATURDAY_NOON)).toBe(expected);
});
