import { getRouteLengthKm, sliceRoute, type IndexedRoute, type Route } from '../roads/route';
import type { RejectedRoad, Stretch } from '../tripPlan';
import type { PumpPass } from './routePumps';
import { getLegKm, roundUpKm, type CoursePoint, type Span } from './spans';

/** A pump this near an end of a dry span can be passed without a stop. One further in is out of reach. */
const END_ZONE_KM = 40;
/** A plan that passes this close to each sampled point of a gap has not left that road. */
const SAME_ROAD_KM = 5;
const SAMPLE_SHARES = [0.1, 0.3, 0.5, 0.7, 0.9];

export function createStretch(route: Route, from: CoursePoint, to: CoursePoint): Stretch {
  return {
    startKm: from.routeKm,
    endKm: to.routeKm,
    lengthKm: roundUpKm(getLegKm(from, to)),
    from: from.pump?.station ?? null,
    to: to.pump?.station ?? null,
    path: sliceRoute(route, from.routeKm, to.routeKm),
  };
}

/** The part of `span` from the last pump that the route passes to the first, stops or not. */
export function findPumpGap(route: Route, { from, to }: Span, passes: PumpPass[]): Stretch {
  const passedPumps = passes
    .filter(({ km }) => km > from.routeKm && km < to.routeKm)
    .filter(({ km }) => Math.min(km - from.routeKm, to.routeKm - km) <= END_ZONE_KM)
    .map(({ km, pump }) => ({ routeKm: km, spurKm: 0, pump }));
  const points = [from, ...passedPumps, to];
  const gapKms = points.slice(1).map((point, index) => getLegKm(points[index], point));
  const longest = gapKms.indexOf(Math.max(...gapKms));
  return createStretch(route, points[longest], points[longest + 1]);
}

/** Null unless `route` goes round one of the `gaps` of `shortestRoad`. */
export function describeRejectedRoad(
  shortestRoad: Route,
  gaps: Stretch[],
  route: IndexedRoute,
): RejectedRoad | null {
  const isAvoided = ({ startKm, endKm }: Stretch): boolean =>
    SAMPLE_SHARES.map((share) => startKm + share * (endKm - startKm))
      .map((km) => sliceRoute(shortestRoad, km, km)[0])
      .some((point) => route.index.findNearestPoints(point, SAME_ROAD_KM).length === 0);
  const [gap] = gaps.filter(isAvoided).sort((a, b) => b.lengthKm - a.lengthKm);
  return gap ? { lengthKm: getRouteLengthKm(shortestRoad), path: shortestRoad, gap } : null;
}
