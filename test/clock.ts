import { act } from '@testing-library/react-native';

/** Advances the fake clock, and runs every timer that falls due. */
export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Like `advanceTime`, but runs the timers of the last second only, to skip animation frames. */
export function skipTime(durationMs: number) {
  jest.setSystemTime(Date.now() + durationMs - 1000);
  return advanceTime(1000);
}
