import { act, renderHook } from '@testing-library/react-native';

import { GLIDE_DURATION_MS, useGlide } from './useGlide';

const START = { lat: 30, lng: 70, heading: 350 };
const END = { lat: 32, lng: 74, heading: 30 };

function glideHalfway() {
  const hook = renderHook(useGlide, { initialProps: START });
  hook.rerender(END);
  act(() => jest.advanceTimersByTime(GLIDE_DURATION_MS / 2));
  return hook;
}

it('moves and turns gradually', () => {
  expect(glideHalfway().result.current).toEqual({ lat: 31, lng: 72, heading: 10 });
});

it('stops on the new pose', () => {
  const { result } = glideHalfway();

  act(() => jest.advanceTimersByTime(2 * GLIDE_DURATION_MS));

  expect(result.current).toEqual(END);
});

it('continues from its current pose when a ping interrupts it', () => {
  const { result, rerender } = glideHalfway();

  rerender({ lat: 33, lng: 72, heading: 10 });
  act(() => jest.advanceTimersByTime(GLIDE_DURATION_MS / 2));

  expect(result.current).toEqual({ lat: 32, lng: 72, heading: 10 });
});
