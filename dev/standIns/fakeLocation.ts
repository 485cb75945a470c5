import type { LocationResult, LocationService } from '../../src/services/services';

export interface FakeLocation extends LocationService {
  /** Sets what `requestPosition` resolves to. */
  set(result: LocationResult): void;
  /** As on a device, false until a `requestPosition` has found a position. */
  isPermitted: boolean;
}

const CENTRAL_BENGALURU: LocationResult = {
  status: 'found',
  position: { lat: 12.97531, lng: 77.60573, isApproximate: false },
};

export function createFakeLocation(
  initialResult: LocationResult = CENTRAL_BENGALURU,
): FakeLocation {
  let currentResult = initialResult;
  const location: FakeLocation = {
    isPermitted: false,
    set(result) {
      currentResult = result;
    },
    async requestPosition() {
      location.isPermitted = currentResult.status === 'found';
      return currentResult;
    },
    async getPermittedPosition() {
      return location.isPermitted && currentResult.status === 'found'
        ? currentResult.position
        : null;
    },
  };
  return location;
}
