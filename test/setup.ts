import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

import { useSettingsStore } from '../src/store/settingsStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// The test renderer has no native view tags, and a sheet warns when its scroll view lacks one.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

/** Noon on a Wednesday in Karachi. Every test starts at this time, on a fake clock. */
const START_TIME = new Date('2027-01-06T12:00:00+05:00');

// These apply outside the fake clock: to timestamps built at import, and to React's scheduler, which
// would otherwise split its work according to the speed of the machine.
jest.spyOn(Date, 'now').mockReturnValue(START_TIME.getTime());
jest.spyOn(performance, 'now').mockReturnValue(0);

setUpTests();
configure({ asyncUtilTimeout: 15_000 });

beforeEach(async () => {
  jest.useFakeTimers({ now: START_TIME });
  useSettingsStore.setState({ language: 'en' });
  await AsyncStorage.clear();
});

// A warning or an error fails the test. A test that expects one clears the mock after it.
beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

afterEach(() => {
  expect(console.error).not.toHaveBeenCalled();
  expect(console.warn).not.toHaveBeenCalled();
});
