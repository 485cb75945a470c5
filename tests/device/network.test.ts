import NetInfo from '@react-native-community/netinfo';

import { createNetworkMonitor } from '../../src/services/device/network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

const native = jest.mocked(NetInfo);

function collectValues(states) {
  const values: boolean[] = [];
  createNetworkMonitor().subscribe((isConnected) => values.push(isConnected));
  for (const state of states) native.addEventListener.mock.lastCall[0](state);
  return values;
}

test("NetInfo's probe of a third party is disabled", () => {
  createNetworkMonitor();
  expect(native.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test('only a link that is known to be down counts as offline', () => {
  const states = [
    { isConnected: null },
    { isConnected: false },
    { isConnected: true, isInternetReachable: false },
  ];
  expect(collectValues(states)).toEqual([true, false, true]);
});

test('a change of signal strength is not a reconnection', () => {
  const states = [80, 40].map((strength) => ({ isConnected: true, details: { strength } }));
  expect(collectValues(states)).toEqual([true]);
});

test('unsubscribing removes the native listener', () => {
  const removeListener = jest.fn();
  native.addEventListener.mockReturnValue(removeListener);
  createNetworkMonitor().subscribe(jest.fn())();
  expect(removeListener).toHaveBeenCalledTimes(1);
});
