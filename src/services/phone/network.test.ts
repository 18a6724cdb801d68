import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { network } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

const configuration = jest.mocked(NetInfo.configure).mock.lastCall?.[0];

it('disables the reachability probe', () => {
  expect(configuration?.reachabilityShouldRun?.()).toBe(false);
});

it.each([
  { input: true, expected: true },
  { input: false, expected: false },
  { input: null, expected: true },
])('reports isConnected $input as $expected', ({ input, expected }) => {
  const listener = jest.fn();
  network.subscribe(listener);

  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0]({ isConnected: input } as NetInfoState);

  expect(listener).toHaveBeenCalledWith(expected);
});
