import type { Steps } from '../../steps';
import { getRouteLengthKm, type IndexedRoute } from '../roads/route';
import { OFF_HIGHWAY_FACTOR } from '../roads/site';
import type { FuelPump } from './fuelPumps';
import {
  createPumpEndpoint,
  createWaypointEndpoint,
  type PlanContext,
  type LegEndpoint,
} from './planContext';
import type { PumpPass } from './routePumps';
import type { RoutePosition } from './spans';

/** A pump that is further by road lies across a river or a ridge. */
const MAX_SPUR_KM = 25;
/** Above the cost of a stop and its spur, so that no leg is dry when it need not be. */
const DRY_LEG_COST_KM = 150;

/** The start, a fill-up or the destination, along the shortest road. */
interface RoadsidePoint extends RoutePosition {
  pump: FuelPump | null;
  /** The index of the waypoint before it. */
  section: number;
}

/**
 * The fill-ups that leave the least of `road` dry, between its start and its destination. `road` has
 * one leg from each waypoint to the next.
 */
export function* chooseRoadsideStops(
  context: PlanContext,
  road: IndexedRoute,
  passes: PumpPass[],
): Steps<RoadsidePoint[]> {
  const points = yield* listRoadsidePoints(context, road, passes);
  // Above 1 by enough that skipping the pump between two dry legs, to make them one, never pays.
  const excessFactor = 1 + DRY_LEG_COST_KM / context.maxLegKm;
  const costKms = [0];
  const previousIndexes = [-1];
  // Where the fuel of each point runs down to the reserve, less the spur of the next stop.
  const reachKms = points.map(({ routeKm, spurKm }) => routeKm - spurKm + context.maxLegKm);
  reachKms[0] -= context.startUsedKm;
  for (let to = 1; to < points.length; to++) {
    if (to % 32 === 0) yield;
    const { pump, routeKm, spurKm } = points[to];
    let bestKm = Infinity;
    for (let from = 0; from < to; from++) {
      const excessKm = routeKm + spurKm - reachKms[from];
      const costKm = costKms[from] + (excessKm > 0 ? DRY_LEG_COST_KM + excessFactor * excessKm : 0);
      if (costKm < bestKm) {
        bestKm = costKm;
        previousIndexes[to] = from;
      }
    }
    costKms[to] = bestKm + 2 * spurKm + (pump?.stopCostKm ?? 0);
  }

  const chosen: RoadsidePoint[] = [];
  for (let index = points.length - 1; index >= 0; index = previousIndexes[index]) {
    chosen.unshift(points[index]);
  }
  return chosen;
}

/** The waypoints, with the fill-ups of `points` between them. */
export function listRoadsideEndpoints(
  { request }: PlanContext,
  points: RoadsidePoint[],
): LegEndpoint[] {
  return request.waypoints.flatMap((waypoint, index) => [
    createWaypointEndpoint(waypoint),
    ...points.flatMap(({ pump, section }) =>
      pump && section === index ? createPumpEndpoint(pump) : [],
    ),
  ]);
}

function* listRoadsidePoints(
  { request, router }: PlanContext,
  road: IndexedRoute,
  passes: PumpPass[],
): Steps<RoadsidePoint[]> {
  const { legStartKms } = road;
  const start = { pump: null, section: 0, routeKm: 0, spurKm: 0 };
  const points: RoadsidePoint[] = [start];
  for (const [index, { pump, line, km, offsetKm }] of passes.entries()) {
    if (index % 64 === 0) yield;
    const [from, to] = request.waypoints.slice(line);
    const viaPumpKm = router.getKm(from, pump.station) + router.getKm(to, pump.station);
    const extraKm = viaPumpKm - (legStartKms[line + 1] - legStartKms[line]);
    const spurKm = Math.max(extraKm / 2, OFF_HIGHWAY_FACTOR * offsetKm);
    if (spurKm <= MAX_SPUR_KM) points.push({ pump, section: line, routeKm: km, spurKm });
  }
  return [...points, { ...start, routeKm: getRouteLengthKm(road.points) }];
}
