import * as Haptics from 'expo-haptics';

import { hapticsService } from '../../src/services/device/haptics';
import { setPlatform } from './platform';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  selectionAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
  performAndroidHapticsAsync: jest.fn(async () => {}),
}));

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.restoreAllMocks());

test("selection on Android uses the system's touch feedback", () => {
  setPlatform('android');
  hapticsService.signalSelection();
  expect(Haptics.performAndroidHapticsAsync).toHaveBeenCalledWith('clock-tick');
});

test('selection on iOS uses the selection feedback', () => {
  setPlatform('ios');
  hapticsService.signalSelection();
  expect(Haptics.selectionAsync).toHaveBeenCalledTimes(1);
});

test('success uses the success notification', () => {
  hapticsService.signalSuccess();
  expect(Haptics.notificationAsync).toHaveBeenCalledWith('success');
});
