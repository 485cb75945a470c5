import type { Coordinates } from '../geo';
import { getRangeKm, type Vehicle } from '../vehicle/vehicle';
import type { StopSwap, TripRequest } from './tripPlan';
import type { Waypoint } from './waypoint';

export const MAX_VIA_COUNT = 5;

/** A trip as the rider has entered it so far. It holds no position of the rider's. */
export interface TripDraft {
  start: Waypoint | null;
  vias: Waypoint[];
  destination: Waypoint | null;
  startTankShare: number;
  swaps: StopSwap[];
}

export interface SavedTrip {
  /** The start, the via points and the destination. */
  waypoints: Waypoint[];
  swaps: StopSwap[];
}

export const EMPTY_DRAFT: TripDraft = {
  start: null,
  vias: [],
  destination: null,
  startTankShare: 1,
  swaps: [],
};

/** In travel order. Null until `draft` has a start and a destination. */
export function listWaypoints({ start, vias, destination }: TripDraft): Waypoint[] | null {
  return start && destination ? [start, ...vias, destination] : null;
}

export function createDraft({ waypoints, swaps }: SavedTrip): TripDraft {
  return {
    ...EMPTY_DRAFT,
    start: waypoints[0],
    vias: waypoints.slice(1, -1),
    destination: waypoints[waypoints.length - 1],
    swaps,
  };
}

/** Equal for trips through the same places in the same order. */
export function getTripKey(waypoints: Waypoint[]): string {
  return waypoints
    .map((waypoint) => (waypoint.kind === 'userPosition' ? waypoint.kind : waypoint.id))
    .join('|');
}

/** E85 shortens the range on E20. The few percent that E0 adds to it are left as a margin. */
export function getTripFuelRange(vehicle: Vehicle): Pick<TripRequest, 'fuel' | 'rangeKm'> {
  return vehicle.fuelType === 'flex'
    ? { fuel: 'flex', rangeKm: getRangeKm(vehicle, 'E85') }
    : { fuel: 'ethanolFree', rangeKm: getRangeKm(vehicle) };
}

/** Null while `draft` is incomplete, or needs a `userPosition` and there is none. */
export function createTripRequest(
  draft: TripDraft,
  vehicle: Vehicle,
  userPosition: Coordinates | null,
): TripRequest | null {
  const waypoints = listWaypoints(draft)?.map((waypoint) =>
    waypoint.kind === 'userPosition' ? userPosition : waypoint,
  );
  if (!waypoints?.every((waypoint) => waypoint !== null)) return null;
  return {
    waypoints,
    ...getTripFuelRange(vehicle),
    tankLitres: vehicle.isSizeKnown ? vehicle.tankLitres : null,
    startTankShare: draft.startTankShare,
    swaps: draft.swaps,
  };
}
