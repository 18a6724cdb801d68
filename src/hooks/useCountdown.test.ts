import { act, renderHook } from '@testing-library/react-native';

import { syncServerClock } from '../store/serverClockStore';
import { useCountdown } from './useCountdown';

const SERVER_TIME = '2027-01-10T10:00:00Z';
const DEADLINE = '2027-01-10T10:00:30Z';

it.each([-2, 0, 2])('lasts 30 s when the phone clock is off by %d hours', (offsetHours) => {
  jest.setSystemTime(Date.parse(SERVER_TIME) + offsetHours * 3_600_000);
  syncServerClock(SERVER_TIME, Date.now());
  const { result } = renderHook(() => useCountdown(DEADLINE));
  expect(result.current).toBe(30);

  act(() => jest.advanceTimersByTime(29_000));
  expect(result.current).toBe(1);

  act(() => jest.advanceTimersByTime(5000));
  expect(result.current).toBe(0);
});

it('is 0 without a deadline', () => {
  expect(renderHook(() => useCountdown(undefined)).result.current).toBe(0);
});
