import type { Coordinates } from '../geo';
import type { IsoDate } from '../station';
import type { StationIndex, StationSelection } from '../stationIndex/stationIndex';
import type { Steps } from '../steps';
import { listFillUpAlternatives } from './planner/fillUps';
import { listFuelPumps, selectFuel } from './planner/fuelPumps';
import { buildItinerary } from './planner/itinerary';
import {
  createPlanContext,
  createWaypointVisit,
  type PlanContext,
  type Visit,
} from './planner/planContext';
import { findDrySpans, placeTopUp, placeVisits } from './planner/plannedPoints';
import { chooseRoadsideStops, listRoadsideVisits } from './planner/roadsideStops';
import { findPumpPasses } from './planner/routePumps';
import { getStraightKm, rankByExtraKm } from './planner/shortTrip';
import { searchStops } from './planner/stopSearch';
import {
  describeRejectedRoad,
  findDryStretches,
  findPumplessStretches,
  type Course,
} from './planner/stretches';
import { applySwaps } from './planner/swaps';
import { TopUpPlanner } from './planner/topUps';
import type { RoadNetwork } from './roadNetwork';
import {
  getRoadNameAt,
  getRouteLengthKm,
  indexRoute,
  type IndexedRoute,
  type Route,
} from './roads/route';
import { Router } from './roads/router';
import type { RoutePlan, TripPlan, TripRequest, TripVerdict } from './tripPlan';

const MAX_SHORT_TRIP_KM = 50;
/** Of the shortest road. */
const MAX_DETOUR_SHARE = 0.25;

export interface TripSources {
  roads: RoadNetwork | null;
  stations: StationIndex;
  /** Whether `stations` holds the E20 download. */
  hasE20Data: boolean;
  today: IsoDate;
}

/** docs/roads.md states the rules. */
export function* planTrip(request: TripRequest, sources: TripSources): Steps<TripPlan> {
  const { waypoints } = request;
  if (waypoints.length < 2) {
    throw new RangeError(`waypoints has ${waypoints.length} points, expected at least 2`);
  }
  const { roads, stations, today } = sources;
  const pumps = yield* listFuelPumps(selectFuel(stations, request.fuel, today), today);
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
  const waypointVisits = request.waypoints.map(createWaypointVisit);
  const sections = yield* traceLegs(context, waypointVisits);
  const shortestRoad = indexRoute(sections);
  const shortestKm = getRouteLengthKm(shortestRoad.points);
  const needsStop = context.startUsedKm + shortestKm > context.maxLegKm;
  const roadsideStops = needsStop ? yield* chooseRoadsideStops(context, shortestRoad) : [];
  const foundVisits = needsStop
    ? yield* searchStops(context, sections.map(getRouteLengthKm), MAX_DETOUR_SHARE * shortestKm)
    : waypointVisits;
  const visits = foundVisits ?? listRoadsideVisits(context, roadsideStops);
  applySwaps(visits, request.swaps, (index) => listFillUpAlternatives(context, visits, index));

  const route = indexRoute(yield* traceLegs(context, visits));
  const course = yield* planCourse(
    context,
    visits,
    route,
    hasE20Data ? selectFuel(stations, 'regular', today) : null,
  );
  const { itinerary } = course;
  const dryStretches = findDryStretches(context, course);
  const pumplessStretches = hasE20Data ? findPumplessStretches(context, course) : [];
  const totalKm = itinerary[itinerary.length - 1].routeKm;
  const passes = yield* findPumpPasses(route, context.pumps);

  let verdict: TripVerdict = 'allClear';
  if (pumplessStretches.length > 0) verdict = 'noPumpInRange';
  else if (dryStretches.length > 0) verdict = hasE20Data ? 'needsTopUp' : 'needsE20Data';
  return {
    kind: 'route',
    verdict,
    totalKm,
    detourKm: Math.max(0, totalKm - shortestKm),
    rejectedRoad: foundVisits && describeRejectedRoad(shortestRoad.points, roadsideStops, route),
    itinerary,
    stops: itinerary.filter((item) => item.kind !== 'waypoint'),
    dryStretches,
    pumplessStretches,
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

function* traceLegs({ router }: PlanContext, visits: Visit[]): Steps<Route[]> {
  const legs: Route[] = [];
  for (let index = 1; index < visits.length; index++) {
    legs.push(router.getRoute(visits[index - 1].position, visits[index].position));
    yield;
  }
  return legs;
}

/** Adds the top-ups to `visits`, unless `petrolPumps` is null. */
function* planCourse(
  context: PlanContext,
  visits: Visit[],
  route: IndexedRoute,
  petrolPumps: StationSelection | null,
): Steps<Course> {
  const points = yield* placeVisits(context, visits, route);
  if (petrolPumps) {
    const planner = new TopUpPlanner(route, petrolPumps, context.maxLegKm);
    for (const span of findDrySpans(context, points)) {
      points.push(...(yield* planner.planTopUps(span, context.request.swaps)).map(placeTopUp));
    }
    points.sort((a, b) => a.routeKm - b.routeKm);
  }
  return {
    points,
    itinerary: yield* buildItinerary(context, points, route.points),
    route: route.points,
  };
}
