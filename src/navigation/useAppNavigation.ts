import { useNavigation } from '@react-navigation/native';

import type { RootNavigation } from './routes';

/** `useNavigation`, typed with the routes of the root stack. */
export function useAppNavigation() {
  return useNavigation<RootNavigation>();
}
