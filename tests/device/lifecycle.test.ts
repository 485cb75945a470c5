import { AppState } from 'react-native';

import { appLifecycle } from '../../src/services/device/lifecycle';

const addEventListener = jest.mocked(AppState.addEventListener);

function collectValues(states) {
  const values: boolean[] = [];
  appLifecycle.subscribe((isForeground) => values.push(isForeground));
  for (const state of states) addEventListener.mock.lastCall[1](state);
  return values;
}

test('leaving the app and returning are each reported once', () => {
  expect(collectValues(['inactive', 'background', 'active'])).toEqual([false, true]);
});

test('an iOS system dialog is not a move to the background', () => {
  expect(collectValues(['inactive', 'active'])).toEqual([]);
});

test('unsubscribing removes the native listener', () => {
  const remove = jest.fn();
  addEventListener.mockReturnValueOnce({ remove });
  appLifecycle.subscribe(jest.fn())();
  expect(remove).toHaveBeenCalledTimes(1);
});
