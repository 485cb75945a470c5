import * as Location from 'expo-location';

import { locationService } from '../../src/services/device/location';
import { setPlatform } from './platform';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3, High: 4 },
  requestForegroundPermissionsAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  enableNetworkProviderAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const native = jest.mocked(Location);
const FIX = { coords: { latitude: 12.97, longitude: 77.59, accuracy: 40 } };
const POSITION = { lat: 12.97, lng: 77.59, isApproximate: false };
const FOUND = { status: 'found', position: POSITION };
const PENDING = new Promise(() => {});

function setPermission(permission) {
  native.requestForegroundPermissionsAsync.mockResolvedValue(permission);
  native.getForegroundPermissionsAsync.mockResolvedValue(permission);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  setPlatform('android');
  setPermission({ granted: true });
  native.hasServicesEnabledAsync.mockResolvedValue(true);
  native.getLastKnownPositionAsync.mockResolvedValue(null);
  native.getCurrentPositionAsync.mockResolvedValue(FIX);
});
afterEach(() => jest.restoreAllMocks());

describe('requestPosition', () => {
  test('uses a fix from the last minute without asking for a new one', async () => {
    native.getLastKnownPositionAsync.mockResolvedValue(FIX);
    expect(await locationService.requestPosition()).toEqual(FOUND);
    expect(native.getLastKnownPositionAsync).toHaveBeenCalledWith({ maxAge: 60_000 });
    expect(native.getCurrentPositionAsync).not.toHaveBeenCalled();
  });

  test('does not ask a rider who granted approximate access again', async () => {
    setPermission({ granted: true, android: { accuracy: 'coarse' } });
    await locationService.requestPosition();
    expect(native.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  test('asks for a permission that is not granted yet', async () => {
    native.getForegroundPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
    expect(await locationService.requestPosition()).toEqual(FOUND);
  });

  test('uses GPS when the network provider fails', async () => {
    native.getCurrentPositionAsync.mockImplementation(async ({ accuracy }) => {
      if (accuracy === Location.Accuracy.High) return FIX;
      throw new Error('Current location is unavailable');
    });
    expect(await locationService.requestPosition()).toEqual(FOUND);
  });

  test('times out after ten seconds without a fix', async () => {
    native.getCurrentPositionAsync.mockReturnValue(PENDING);
    const onResult = jest.fn();
    locationService.requestPosition().then(onResult);
    await jest.advanceTimersByTimeAsync(9999);
    expect(onResult).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onResult).toHaveBeenCalledWith({ status: 'timeout' });
  });

  test('resolves when every provider fails', async () => {
    native.getCurrentPositionAsync.mockRejectedValue(new Error('Current location is unavailable'));
    expect(await locationService.requestPosition()).toEqual({ status: 'timeout' });
  });

  test.each([
    [true, 'denied'],
    [false, 'blocked'],
  ])('a refusal with canAskAgain %s is %s', async (canAskAgain, status) => {
    setPermission({ granted: false, canAskAgain });
    expect(await locationService.requestPosition()).toEqual({ status });
  });

  test('continues once the user turns services on in the Android dialog', async () => {
    native.hasServicesEnabledAsync.mockResolvedValue(false);
    native.enableNetworkProviderAsync.mockResolvedValue();
    expect(await locationService.requestPosition()).toEqual(FOUND);
  });

  test('reports servicesOff when the user declines the Android dialog', async () => {
    native.hasServicesEnabledAsync.mockResolvedValue(false);
    native.enableNetworkProviderAsync.mockRejectedValue(new Error('Settings unsatisfied'));
    expect(await locationService.requestPosition()).toEqual({ status: 'servicesOff' });
  });

  test('reports servicesOff on iOS, where that also denies the permission', async () => {
    setPlatform('ios');
    setPermission({ granted: false, canAskAgain: false });
    native.hasServicesEnabledAsync.mockResolvedValue(false);
    expect(await locationService.requestPosition()).toEqual({ status: 'servicesOff' });
  });

  test.each([
    ['coarse access on Android', { android: { accuracy: 'coarse' } }, 40],
    ['reduced access on iOS', { ios: { accuracy: 'reduced' } }, 40],
    ['a fix with a 2 km radius', {}, 2000],
  ])('%s is approximate', async (_name, permissionDetails, accuracy) => {
    setPermission({ granted: true, ...permissionDetails });
    native.getCurrentPositionAsync.mockResolvedValue({ coords: { ...FIX.coords, accuracy } });
    expect(await locationService.requestPosition()).toMatchObject({
      position: { isApproximate: true },
    });
  });
});

describe('getPermittedPosition', () => {
  test('reads a position without a dialog or GPS', async () => {
    expect(await locationService.getPermittedPosition()).toEqual(POSITION);
    expect(native.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
    expect(native.getCurrentPositionAsync.mock.calls).toEqual([
      [{ accuracy: 3, mayShowUserSettingsDialog: false }],
    ]);
  });

  test('is null without an earlier permission', async () => {
    setPermission({ granted: false, canAskAgain: true });
    expect(await locationService.getPermittedPosition()).toBeNull();
  });

  test('is null, with no dialog, while services are off', async () => {
    native.hasServicesEnabledAsync.mockResolvedValue(false);
    expect(await locationService.getPermittedPosition()).toBeNull();
    expect(native.enableNetworkProviderAsync).not.toHaveBeenCalled();
  });

  test('is null when the provider fails', async () => {
    native.getLastKnownPositionAsync.mockRejectedValue(new Error('Not authorized'));
    expect(await locationService.getPermittedPosition()).toBeNull();
  });
});
