import type { Coordinates } from '../geo';
import type { IsoDate } from '../station';
import type { StationIndex } from '../stationIndex/stationIndex';
import type { Steps } from '../steps';
import type { EvidenceLookup } from '../submission/answers';
import { planCourse } from './planner/course';
import { listFillUpAlternatives } from './planner/fillUps';
import { listFuelPumps, selectFuel } from './planner/fuelPumps';
import {
  createPlanContext,
  createWaypointEndpoint,
  type PlanContext,
  type LegEndpoint,
} from './planner/planContext';
import { chooseRoadsideStops, listRoadsideEndpoints } from './planner/roadsideStops';
import { findPumpPasses } from './planner/routePumps';
import { getStraightKm, rankByExtraKm } from './planner/shortTrip';
import { findLongSpans } from './planner/spans';
import { searchStops } from './planner/stopSearch';
import { describeRejectedRoad, findPumpGap } from './planner/stretches';
import { applySwaps } from './planner/swaps';
import type { RoadNetwork } from './roadNetwork';
import {
  getRoadNameAt,
  getRouteLengthKm,
  indexRoute,
  type IndexedRoute,
  type Route,
} from './roads/route';
import { Router } from './roads/router';
import type { RoutePlan, Stretch, TripPlan, TripRequest } from './tripPlan';

const MAX_SHORT_TRIP_KM = 50;
/** Of the shortest road. */
const MAX_DETOUR_SHARE = 0.25;

export interface TripSources {
  roads: RoadNetwork | null;
  stations: StationIndex;
  /** Whether `stations` holds the E20 download. */
  hasE20Data: boolean;
  today: IsoDate;
  /** Defaults to the feed's evidence, which lacks the rider's own latest answers. */
  getEvidence?: EvidenceLookup;
}

/** docs/roads.md states the rules. */
export function* planTrip(request: TripRequest, sources: TripSources): Steps<TripPlan> {
  const { waypoints } = request;
  if (waypoints.length < 2) {
    throw new RangeError(`waypoints has ${waypoints.length} points, expected at least 2`);
  }
  const { roads, stations, today } = sources;
  const pumps = yield* listFuelPumps(
    selectFuel(stations, request.fuel, today),
    today,
    sources.getEvidence,
  );
  const straightKm = getStraightKm(waypoints);
  if (straightKm < MAX_SHORT_TRIP_KM) {
    return { kind: 'short', straightKm, pumps: rankByExtraKm(pumps, waypoints) };
  }
  if (!roads) return { kind: 'noRoadData' };

  const router = new Router(roads);
  for (let index = 1; index < waypoints.length; index++) {
    yield;
    const [from, to] = waypoints.slice(index - 1);
    if (router.getKm(from, to) < Infinity) continue;
    const isFromCutOff = countReachedJunctions(router, from) < countReachedJunctions(router, to);
    return { kind: 'noRoad', waypointIndex: isFromCutOff ? index - 1 : index };
  }
  return yield* planRoute(createPlanContext(request, router, pumps), sources);
}

function countReachedJunctions(router: Router, from: Coordinates): number {
  return router.getSearch(from).getJunctionKms(Infinity).filter(Number.isFinite).length;
}

function* planRoute(
  context: PlanContext,
  { stations, hasE20Data, today }: TripSources,
): Steps<RoutePlan> {
  const { request } = context;
  const shortestRoad = yield* traceRoute(context, request.waypoints.map(createWaypointEndpoint));
  const { endpoints, avoidedGaps } = yield* chooseEndpoints(context, shortestRoad);
  applySwaps(endpoints, request.swaps, (index) =>
    listFillUpAlternatives(context, endpoints, index),
  );

  const route = yield* traceRoute(context, endpoints);
  const passes = yield* findPumpPasses(route, context.pumps);
  const petrolPumps = hasE20Data ? selectFuel(stations, 'regular', today) : null;
  const course = yield* planCourse(context, endpoints, { route, passes }, petrolPumps);
  const totalKm = course.itinerary[course.itinerary.length - 1].routeKm;
  return {
    ...course,
    kind: 'route',
    totalKm,
    detourKm: Math.max(0, totalKm - getRouteLengthKm(shortestRoad.points)),
    rejectedRoad: describeRejectedRoad(shortestRoad.points, avoidedGaps, route),
    stops: course.itinerary.filter((item) => item.kind !== 'waypoint'),
    pumps: passes.map(({ pump: { station, product }, line, vertex, km, offsetKm }) => ({
      station,
      product,
      routeKm: km,
      offsetKm,
      roadName: getRoadNameAt(route, line, vertex),
    })),
    path: route.points,
  };
}

/** `avoidedGaps` are the dry stretches of the shortest road, when the endpoints leave none. */
function* chooseEndpoints(
  context: PlanContext,
  shortestRoad: IndexedRoute,
): Steps<{ endpoints: LegEndpoint[]; avoidedGaps: Stretch[] }> {
  const { points, legStartKms } = shortestRoad;
  const shortestKm = getRouteLengthKm(points);
  if (context.startUsedKm + shortestKm <= context.maxLegKm) {
    return { endpoints: context.request.waypoints.map(createWaypointEndpoint), avoidedGaps: [] };
  }
  const sectionKms = legStartKms.slice(1).map((km, index) => km - legStartKms[index]);
  const endpoints = yield* searchStops(context, sectionKms, MAX_DETOUR_SHARE * shortestKm);
  const passes = yield* findPumpPasses(shortestRoad, context.pumps);
  const roadsideStops = yield* chooseRoadsideStops(context, shortestRoad, passes);
  if (!endpoints)
    return { endpoints: listRoadsideEndpoints(context, roadsideStops), avoidedGaps: [] };
  const drySpans = findLongSpans(context, roadsideStops);
  return { endpoints, avoidedGaps: drySpans.map((span) => findPumpGap(points, span, passes)) };
}

function* traceRoute({ router }: PlanContext, endpoints: LegEndpoint[]): Steps<IndexedRoute> {
  const legs: Route[] = [];
  for (let index = 1; index < endpoints.length; index++) {
    legs.push(router.getRoute(endpoints[index - 1].position, endpoints[index].position));
    yield;
  }
  return indexRoute(legs);
}
