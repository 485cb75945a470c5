import type { Steps } from '../../steps';
import { sliceRoute, type Route, type RoutePoint } from '../roads/route';
import type { ItineraryItem, Stretch, TripLeg } from '../tripPlan';
import type { PlanContext } from './planContext';
import type { PlannedPoint } from './plannedPoints';
import { roundUpKm, TOLERANCE_KM, type RoutePosition } from './spans';
import { Tank } from './tank';

const MAX_ROAD_NAME_COUNT = 3;
/** A road that carries less of a leg is not worth naming. */
const MIN_NAMED_SHARE = 0.1;

/** Drives along `points`, which are in travel order, and counts the fuel. */
export function* buildItinerary(
  { request, maxLegKm, startUsedKm }: PlanContext,
  points: PlannedPoint[],
  route: Route,
  gapsByStart: Map<PlannedPoint, Stretch>,
): Steps<ItineraryItem[]> {
  const tripKms = listTripKms(points);
  const reserveKm = request.rangeKm - maxLegKm;
  const tank = new Tank(request);
  const items: ItineraryItem[] = [{ kind: 'waypoint', waypointIndex: 0, routeKm: 0, leg: null }];
  let waypointIndex = 0;
  let stopNumber = 0;
  // Where the last fuel was added. A tank that starts part-empty counts as filled before the start.
  let refuelKm = -startUsedKm;
  for (let index = 1; index < points.length; index++) {
    yield;
    const point = points[index];
    const routeKm = tripKms[index];
    const lengthKm = routeKm - tripKms[index - 1];
    tank.drive(lengthKm);
    const leg: TripLeg = {
      ...describeRoads(route, points[index - 1], point),
      lengthKm: roundUpKm(lengthKm),
      rangeLeftKm: Math.floor(tank.rangeLeftKm + TOLERANCE_KM),
      exceedsRange: routeKm - refuelKm > maxLegKm + TOLERANCE_KM,
    };
    if (point.kind === 'waypoint') {
      items.push({ kind: 'waypoint', waypointIndex: ++waypointIndex, routeKm, leg });
      continue;
    }

    refuelKm = routeKm;
    const { kind, pump, offsetKm, roadName, alternatives } = point;
    const stop = {
      station: pump.station,
      product: pump.product,
      routeKm,
      offsetKm,
      roadName,
      leg,
      alternatives,
      shouldCallFirst: !point.hasOtherPumpWithin(tank.rangeLeftKm),
      stopNumber: ++stopNumber,
    };
    if (kind === 'fillUp') {
      tank.fill(pump.product.grade, Infinity);
      items.push({ ...stop, kind, dryStretchKm: gapsByStart.get(point)?.lengthKm ?? null });
    } else {
      const nextStopKm =
        tripKms.find((_, next) => next > index && points[next].pump) ?? tripKms.at(-1)!;
      const addedKm = tank.fill(pump.product.grade, nextStopKm - routeKm + reserveKm);
      items.push({
        ...stop,
        kind,
        litres: tank.getLitres(addedKm),
        addedRangeKm: roundUpKm(addedKm),
        ethanolPercent: Math.round(tank.ethanolPercent),
      });
    }
  }
  return items;
}

/** The distance driven up to each point, with the spurs to the top-ups. */
function listTripKms(points: PlannedPoint[]): number[] {
  let spursKm = 0;
  return points.map(({ routeKm, spurKm }) => {
    spursKm += 2 * spurKm;
    return routeKm + spursKm - spurKm;
  });
}

function describeRoads(
  route: Route,
  from: RoutePosition,
  to: RoutePosition,
): Pick<TripLeg, 'roadNames' | 'offHighwayKm'> {
  const points = sliceRoute(route, from.routeKm, to.routeKm);
  let offHighwayKm = from.spurKm + to.spurKm;
  for (let index = 1; index < points.length; index++) {
    if (points[index].isOffHighway) offHighwayKm += points[index].km - points[index - 1].km;
  }
  return { roadNames: listMainRoads(points), offHighwayKm };
}

function listMainRoads(points: RoutePoint[]): string[] {
  const kmsByName = new Map<string, number>();
  points.forEach(({ roadName, km }, index) => {
    if (index > 0 && roadName)
      kmsByName.set(roadName, (kmsByName.get(roadName) ?? 0) + km - points[index - 1].km);
  });
  const minKm = MIN_NAMED_SHARE * (points[points.length - 1].km - points[0].km);
  const mainNames = [...kmsByName]
    .filter(([, km]) => km > minKm)
    .sort(([, a], [, b]) => b - a)
    .slice(0, MAX_ROAD_NAME_COUNT)
    .map(([name]) => name);
  return [...kmsByName.keys()].filter((name) => mainNames.includes(name));
}
