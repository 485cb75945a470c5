import * as Location from 'expo-location';
import { Platform } from 'react-native';

import type { LocationResult, LocationService, UserPosition } from '../services';

const FIX_TIMEOUT_MS = 10_000;
/** A rider on a highway covers over a kilometre in this time. */
const MAX_FIX_AGE_MS = 60_000;
const APPROXIMATE_RADIUS_METRES = 1000;

type Permission = Location.LocationPermissionResponse;

export const locationService: LocationService = {
  // To the user, a failing provider is the same as one that never answers.
  requestPosition: () => requestPosition().catch(() => ({ status: 'timeout' })),
  getPermittedPosition: () => getPermittedPosition().catch(() => null),
};

async function requestPosition(): Promise<LocationResult> {
  const permission = await requestPermission();
  if (!permission.granted) {
    // iOS reports every app's permission as denied while location services are off.
    if (Platform.OS === 'ios' && !(await Location.hasServicesEnabledAsync())) {
      return { status: 'servicesOff' };
    }
    return { status: permission.canAskAgain ? 'denied' : 'blocked' };
  }
  if (!(await requestServices())) return { status: 'servicesOff' };

  // Balanced accuracy answers quickly from Wi-Fi and cell towers, but needs a network. High
  // accuracy adds GPS, which works without one.
  const fix = await getFix([Location.Accuracy.Balanced, Location.Accuracy.High]);
  return fix ? { status: 'found', position: toPosition(fix, permission) } : { status: 'timeout' };
}

async function getPermittedPosition(): Promise<UserPosition | null> {
  const permission = await Location.getForegroundPermissionsAsync();
  if (!permission.granted || !(await Location.hasServicesEnabledAsync())) return null;
  const fix = await getFix([Location.Accuracy.Balanced]);
  return fix && toPosition(fix, permission);
}

/** On Android 12 and later, a request after an approximate grant asks for precise access again. */
async function requestPermission(): Promise<Permission> {
  const permission = await Location.getForegroundPermissionsAsync();
  return permission.granted ? permission : Location.requestForegroundPermissionsAsync();
}

/** Resolves to whether location services are on, after Android's dialog that turns them on. */
async function requestServices(): Promise<boolean> {
  if (await Location.hasServicesEnabledAsync()) return true;
  if (Platform.OS !== 'android') return false;
  return Location.enableNetworkProviderAsync().then(
    () => true,
    () => false,
  );
}

/** A recent fix, or the first new one at any of `accuracies`; null after `FIX_TIMEOUT_MS`. */
async function getFix(accuracies: Location.Accuracy[]): Promise<Location.LocationObject | null> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  // expo-location has no timeout of its own, and a request can stay pending indefinitely.
  const timeout = new Promise<null>((resolve) => {
    timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
  });
  try {
    return await Promise.race([readProviders(accuracies), timeout]);
  } finally {
    clearTimeout(timer);
  }
}

async function readProviders(accuracies: Location.Accuracy[]): Promise<Location.LocationObject> {
  return (
    (await Location.getLastKnownPositionAsync({ maxAge: MAX_FIX_AGE_MS })) ??
    Promise.any(
      accuracies.map((accuracy) =>
        Location.getCurrentPositionAsync({ accuracy, mayShowUserSettingsDialog: false }),
      ),
    )
  );
}

function toPosition({ coords }: Location.LocationObject, permission: Permission): UserPosition {
  const isApproximate =
    permission.android?.accuracy === 'coarse' ||
    permission.ios?.accuracy === 'reduced' ||
    (coords.accuracy ?? 0) > APPROXIMATE_RADIUS_METRES;
  return { lat: coords.latitude, lng: coords.longitude, isApproximate };
}
