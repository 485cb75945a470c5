import type { Coordinates } from '../../geo';
import type { Station } from '../../station';
import { getRouteLengthKm, sliceRoute, type IndexedRoute, type Route } from '../roads/route';
import type { DryStretch, ItineraryItem, RejectedRoad, Stretch } from '../tripPlan';
import { roundUpKm } from './itinerary';
import type { PlanContext } from './planContext';
import { exceedsLimit, type PlannedPoint } from './plannedPoints';
import type { RoadsidePoint } from './roadsideStops';

/** A plan that passes this close to each sampled point of a gap has not left that road. */
const SAME_ROAD_KM = 5;
const SAMPLE_SHARES = [0.1, 0.3, 0.5, 0.7, 0.9];

/** A plan's points before and after the fuel is counted, which correspond by index. */
export interface Course {
  points: PlannedPoint[];
  itinerary: ItineraryItem[];
  route: Route;
}

export function findDryStretches(context: PlanContext, course: Course): DryStretch[] {
  return findStretches(context, course, ['fillUp']).map((stretch) => ({
    ...stretch,
    topUps: course.itinerary
      .filter((item) => item.kind === 'topUp')
      .filter(({ routeKm }) => routeKm >= stretch.startKm && routeKm < stretch.endKm),
  }));
}

export function findPumplessStretches(context: PlanContext, course: Course): Stretch[] {
  return findStretches(context, course, ['fillUp', 'topUp']);
}

/** The stretches that are too long between the start, the stops of `stopKinds` and the destination. */
function findStretches(
  { maxLegKm, startUsedKm }: PlanContext,
  { points, itinerary, route }: Course,
  stopKinds: ItineraryItem['kind'][],
): Stretch[] {
  const getStation = (item: ItineraryItem): Station | null =>
    item.kind === 'waypoint' ? null : item.station;
  const stretches: Stretch[] = [];
  let start = 0;
  for (let end = 1; end < itinerary.length; end++) {
    if (!stopKinds.includes(itinerary[end].kind) && end < itinerary.length - 1) continue;
    const [from, to] = [itinerary[start], itinerary[end]];
    if (exceedsLimit(to.routeKm - from.routeKm + (start === 0 ? startUsedKm : 0), maxLegKm)) {
      const path = sliceRoute(route, points[start].routeKm, points[end].routeKm);
      stretches.push(
        createStretch(from.routeKm, to.routeKm, getStation(from), getStation(to), path),
      );
    }
    start = end;
  }
  return stretches;
}

/** Null unless `shortestRoad`, with its best `stops`, has a dry stretch that `route` goes round. */
export function describeRejectedRoad(
  shortestRoad: Route,
  stops: RoadsidePoint[],
  route: IndexedRoute,
): RejectedRoad | null {
  const [gap] = stops
    .flatMap((to, index) => {
      if (!to.isAfterDryLeg) return [];
      const from = stops[index - 1];
      const path = sliceRoute(shortestRoad, from.routeKm, to.routeKm);
      const stretch = createStretch(
        from.routeKm,
        to.routeKm,
        from.pump?.station ?? null,
        to.pump?.station ?? null,
        path,
      );
      return {
        ...stretch,
        lengthKm: roundUpKm(from.spurKm + to.routeKm - from.routeKm + to.spurKm),
      };
    })
    .filter(({ startKm, endKm }) =>
      SAMPLE_SHARES.map((share) => startKm + share * (endKm - startKm))
        .map((km) => sliceRoute(shortestRoad, km, km)[0])
        .some((point) => route.index.findNearestPoints(point, SAME_ROAD_KM).length === 0),
    )
    .sort((a, b) => b.lengthKm - a.lengthKm);
  return gap ? { lengthKm: getRouteLengthKm(shortestRoad), path: shortestRoad, gap } : null;
}

function createStretch(
  startKm: number,
  endKm: number,
  from: Station | null,
  to: Station | null,
  path: Coordinates[],
): Stretch {
  return { startKm, endKm, lengthKm: roundUpKm(endKm - startKm), from, to, path };
}
