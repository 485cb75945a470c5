import type { Coordinates } from '../geo';
import type { FuelCategory, Product, Station } from '../station';

/** `flex` stops at E85 and E100 pumps, so only a flex-fuel vehicle may request it. */
export type TripFuel = Exclude<FuelCategory, 'regular'>;

/** The rider's replacement of a stop by one of its `alternatives`. */
export interface StopSwap {
  stationId: string;
  replacementId: string;
}

export interface TripRequest {
  /** The start, the via points and the destination. */
  waypoints: Coordinates[];
  fuel: TripFuel;
  /** On a full tank. */
  rangeKm: number;
  /** Null when only the range is known. */
  tankLitres: number | null;
  /** The share of the tank that is full at the start, above 0 and at most 1. */
  startTankShare: number;
  /** Applied in order, so append each new one. A swap that no longer fits is ignored. */
  swaps: StopSwap[];
}

export interface Pump {
  station: Station;
  /** The product that the trip buys there. */
  product: Product;
}

export interface RoutePump extends Pump {
  /** Along the route, from the start to the point that is nearest to the pump. */
  routeKm: number;
  /** In a straight line from the highway. */
  offsetKm: number;
  /** That highway, such as "NH 48". */
  roadName: string | null;
}

export interface DetourPump extends Pump {
  /** The distance that the pump adds to the trip. Negative when it shortens a planned route. */
  extraKm: number;
}

/** The way from one point of the itinerary to the next. */
export interface TripLeg {
  /** Rounded up. */
  lengthKm: number;
  /** On arrival, before any filling. Rounded down; 0 when the fuel does not last. */
  rangeLeftKm: number;
  /** The leg's main roads, at most three, in travel order. */
  roadNames: string[];
  /** The part of `lengthKm` that is estimated from a straight line to or from the highway. */
  offHighwayKm: number;
  /** Whether the leg uses the reserve or more: no planned stop makes it safe. */
  exceedsRange: boolean;
}

interface ItineraryPoint {
  /** From the start. */
  routeKm: number;
  /** The leg that ends here. Null at the start. */
  leg: TripLeg | null;
}

export interface ItineraryWaypoint extends ItineraryPoint {
  kind: 'waypoint';
  /** Into `TripRequest.waypoints`. */
  waypointIndex: number;
}

interface Stop extends ItineraryPoint, RoutePump {
  /** Counts fill-ups and top-ups together, from 1. */
  stopNumber: number;
  /** Nearby pumps that can replace this one without a leg exceeding the range, best first. */
  alternatives: DetourPump[];
  /** No other pump with this fuel is within the range that is left on arrival. */
  shouldCallFirst: boolean;
}

/** A full tank of the trip's fuel. */
export interface FillUpStop extends Stop {
  kind: 'fillUp';
  /** The length of the dry stretch that this tank must enter, if there is one. */
  dryStretchKm: number | null;
}

/** The least ordinary petrol that reaches the next stop with the reserve. */
export interface TopUpStop extends Stop {
  kind: 'topUp';
  /** Rounded up to half a litre. Null without `TripRequest.tankLitres`. */
  litres: number | null;
  addedRangeKm: number;
  /** Of the tank after the top-up, rounded: 15 is "about E15". */
  ethanolPercent: number;
}

export type TripStop = FillUpStop | TopUpStop;

export type ItineraryItem = ItineraryWaypoint | TripStop;

/** A part of a route that is longer than a leg may be. */
export interface Stretch {
  startKm: number;
  endKm: number;
  /** Rounded up. */
  lengthKm: number;
  /** The last pump before it. Null when it begins at the start. */
  from: Station | null;
  /** The first pump after it. Null when it ends at the destination. */
  to: Station | null;
  path: Coordinates[];
}

/** A stretch without the trip's fuel, between pumps that the route passes, which need not be stops. */
export interface DryStretch extends Stretch {
  /** Empty without the E20 download, and where no pump is in range. */
  topUps: TopUpStop[];
}

/** The shortest road, when the plan leaves it because it lacks pumps. */
export interface RejectedRoad {
  lengthKm: number;
  path: Coordinates[];
  /** Its longest stretch without the trip's fuel. The kilometres are along this road. */
  gap: Stretch;
}

/**
 * - `allClear`: every leg fits, on the trip's fuel alone.
 * - `needsTopUp`: ordinary petrol crosses every dry stretch.
 * - `needsE20Data`: there are dry stretches, and top-ups cannot be planned without the download.
 * - `noPumpInRange`: `pumplessStretches` have no pump of any kind.
 */
export type TripVerdict = 'allClear' | 'needsTopUp' | 'needsE20Data' | 'noPumpInRange';

export interface RoutePlan {
  kind: 'route';
  verdict: TripVerdict;
  /** Including the way to and from each stop. */
  totalKm: number;
  /** What the plan adds to the shortest road through the waypoints. */
  detourKm: number;
  rejectedRoad: RejectedRoad | null;
  /** Waypoints and stops in travel order, from the start to the destination. */
  itinerary: ItineraryItem[];
  /** The stops of `itinerary`. */
  stops: TripStop[];
  dryStretches: DryStretch[];
  /** Known only with the E20 download. */
  pumplessStretches: Stretch[];
  /** The pumps with the trip's fuel near the route, in travel order; twice if passed twice. */
  pumps: RoutePump[];
  path: Coordinates[];
}

/** Under 50 km in straight lines, where highways say little. It has no verdict. */
export interface ShortTripPlan {
  kind: 'short';
  straightKm: number;
  /** By ascending `extraKm`. */
  pumps: DetourPump[];
}

export interface NoRoadPlan {
  kind: 'noRoad';
  /** The first waypoint that no highway connects to the others. */
  waypointIndex: number;
}

export type TripPlan = RoutePlan | ShortTripPlan | NoRoadPlan | { kind: 'noRoadData' };
