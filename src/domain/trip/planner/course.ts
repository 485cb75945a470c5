import type { StationSelection } from '../../stationIndex/stationSelection';
import type { Steps } from '../../steps';
import type { IndexedRoute } from '../roads/route';
import type { RoutePlan } from '../tripPlan';
import { buildItinerary } from './itinerary';
import type { PlanContext, LegEndpoint } from './planContext';
import { createPlannedPoints } from './plannedPoints';
import type { PumpPass } from './routePumps';
import { findLongSpans } from './spans';
import { createStretch, findPumpGap } from './stretches';
import { TopUpPlanner } from './topUps';

type Course = Pick<RoutePlan, 'verdict' | 'itinerary' | 'dryStretches' | 'pumplessStretches'>;

/** Follows `route` through `endpoints`, with top-ups where they are needed unless `petrolPumps` is null. */
export function* planCourse(
  context: PlanContext,
  endpoints: LegEndpoint[],
  { route, passes }: { route: IndexedRoute; passes: PumpPass[] },
  petrolPumps: StationSelection | null,
): Steps<Course> {
  const points = yield* createPlannedPoints(context, endpoints, route);
  const drySpans = findLongSpans(context, points);
  const gapsByStart = new Map(
    drySpans.map((span) => [span.from, findPumpGap(route.points, span, passes)]),
  );
  if (petrolPumps) {
    const planner = new TopUpPlanner(route, petrolPumps, context.maxLegKm);
    for (const span of drySpans)
      points.push(...(yield* planner.planTopUps(span, context.request.swaps)));
    points.sort((a, b) => a.routeKm - b.routeKm);
  }

  // Has one item for each of `points`.
  const itinerary = yield* buildItinerary(context, points, route.points, gapsByStart);
  const dryStretches = drySpans.map(({ from, to }) => ({
    ...gapsByStart.get(from)!,
    topUps: itinerary
      .slice(points.indexOf(from), points.indexOf(to))
      .filter((item) => item.kind === 'topUp'),
  }));
  const pumplessSpans = petrolPumps ? findLongSpans(context, points) : [];
  const pumplessStretches = pumplessSpans.map(({ from, to }) =>
    createStretch(route.points, from, to),
  );

  let verdict: Course['verdict'] = 'allClear';
  if (pumplessStretches.length > 0) verdict = 'noPumpInRange';
  else if (dryStretches.length > 0) verdict = petrolPumps ? 'needsTopUp' : 'needsE20Data';
  return { verdict, itinerary, dryStretches, pumplessStretches };
}
