import type { Coordinates } from '../../geo';
import type { Router } from '../roads/router';
import type { TripRequest } from '../tripPlan';
import type { FuelPump } from './fuelPumps';

/** The shortest highway can be 16% shorter than the road that a maps app picks. */
const USABLE_RANGE_SHARE = 0.8;

/** What every stage of one plan reads. */
export interface PlanContext {
  request: TripRequest;
  router: Router;
  /** All pumps with the trip's fuel. */
  pumps: FuelPump[];
  /** The longest leg on a full tank. */
  maxLegKm: number;
  /** The part of `maxLegKm` that the tank lacks at the start. */
  startUsedKm: number;
}

export function createPlanContext(
  request: TripRequest,
  router: Router,
  pumps: FuelPump[],
): PlanContext {
  // Whole, so that a leg is within the limit after it is rounded up, too.
  const maxLegKm = Math.floor(USABLE_RANGE_SHARE * request.rangeKm);
  return { request, router, pumps, maxLegKm, startUsedKm: maxLegKm * (1 - request.startTankShare) };
}

/** Where a leg starts or ends: a waypoint, or a fill-up at `pump`. */
export interface LegEndpoint {
  position: Coordinates;
  pump: FuelPump | null;
}

export function createWaypointEndpoint(position: Coordinates): LegEndpoint {
  return { position, pump: null };
}

export function createPumpEndpoint(pump: FuelPump): LegEndpoint {
  return { position: pump.station, pump };
}
