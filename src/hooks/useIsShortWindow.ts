import { useWindowDimensions } from 'react-native';

const MIN_TALL_WINDOW_HEIGHT = 720;

/** True on a small phone, where a screen uses its compact layout. */
export function useIsShortWindow() {
  return useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT;
}
