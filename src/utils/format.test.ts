import { useSettingsStore } from '../store/settingsStore';
import {
  formatCountdown,
  formatDistance,
  formatDuration,
  formatMoney,
  formatPhone,
  formatSignedAmount,
} from './format';

it.each([
  { input: 0, expected: 'Rs 0' },
  { input: 1450, expected: 'Rs 1,450' },
  { input: -125000, expected: '-Rs 125,000' },
])('formats $input rupees as $expected', ({ input, expected }) => {
  expect(formatMoney(input)).toBe(expected);
});

it.each([
  { input: 1000, expected: '+1,000' },
  { input: -500, expected: '-500' },
])('formats the ledger amount $input as $expected', ({ input, expected }) => {
  expect(formatSignedAmount(input)).toBe(expected);
});

it.each([
  { input: 344, expected: '340 m' },
  { input: 996, expected: '1 km' },
  { input: 1840, expected: '1.8 km' },
  { input: 10_000, expected: '10 km' },
  { input: 1_142_400, expected: '1,142 km' },
])('formats $input m as $expected', ({ input, expected }) => {
  expect(formatDistance(input)).toBe(expected);
});

it.each([
  { input: 5, expected: '1 min' },
  { input: 1200, expected: '20 min' },
  { input: 3590, expected: '1 h' },
  { input: 4500, expected: '1 h 15 min' },
])('formats $input s as $expected', ({ input, expected }) => {
  expect(formatDuration(input)).toBe(expected);
});

it.each([
  { input: 134, expected: '2:14' },
  { input: 59.2, expected: '1:00' },
  { input: -3, expected: '0:00' },
])('formats a countdown of $input s as $expected', ({ input, expected }) => {
  expect(formatCountdown(input)).toBe(expected);
});

it('formats a mobile number as it is dialled locally', () => {
  expect(formatPhone('+923001234567')).toBe('0300 1234567');
});

it('uses Urdu units with Western digits', () => {
  useSettingsStore.setState({ language: 'ur' });

  expect(formatDistance(1840)).toBe('1.8 کلومیٹر');
});
