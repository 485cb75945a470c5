import type { Steps } from '../../steps';
import { sliceRoute, type Route, type RoutePoint } from '../roads/route';
import type { ItineraryItem, TripLeg } from '../tripPlan';
import type { PlanContext } from './planContext';
import { exceedsLimit, type PlannedPoint } from './plannedPoints';
import { Tank } from './tank';

const MAX_ROAD_NAME_COUNT = 3;
/** A road that carries less of a leg is not worth naming. */
const MIN_NAMED_SHARE = 0.1;

/** Drives along `points`, which are in travel order, and counts the fuel. */
export function* buildItinerary(
  { request, maxLegKm, startUsedKm }: PlanContext,
  points: PlannedPoint[],
  route: Route,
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
    const [previous, point] = points.slice(index - 1);
    const routeKm = tripKms[index];
    const lengthKm = routeKm - tripKms[index - 1];
    const legPoints = sliceRoute(route, previous.routeKm, point.routeKm);
    tank.drive(lengthKm);
    const leg: TripLeg = {
      lengthKm: roundUpKm(lengthKm),
      rangeLeftKm: Math.floor(tank.rangeLeftKm + 1e-6),
      roadNames: listMainRoads(legPoints),
      offHighwayKm:
        previous.spurKm + sumKm(legPoints, ({ isOffHighway }) => isOffHighway) + point.spurKm,
      exceedsRange: exceedsLimit(routeKm - refuelKm, maxLegKm),
    };
    if (!point.stop) {
      items.push({ kind: 'waypoint', waypointIndex: ++waypointIndex, routeKm, leg });
      continue;
    }

    refuelKm = routeKm;
    const {
      kind,
      pump: { station, product },
      offsetKm,
      roadName,
      alternatives,
    } = point.stop;
    const shouldCallFirst = !point.stop.hasOtherPumpWithin(tank.rangeLeftKm);
    const stop = {
      station,
      product,
      routeKm,
      offsetKm,
      roadName,
      leg,
      alternatives,
      shouldCallFirst,
      stopNumber: ++stopNumber,
    };
    const getKmToNext = (isEnd: (next: PlannedPoint) => boolean): number =>
      (tripKms.find((_, other) => other > index && isEnd(points[other])) ?? tripKms.at(-1)!) -
      routeKm;
    if (kind === 'fillUp') {
      tank.fill(product.grade, Infinity);
      const nextKm = getKmToNext((next) => next.stop?.kind === 'fillUp');
      items.push({
        ...stop,
        kind,
        dryStretchKm: exceedsLimit(nextKm, maxLegKm) ? roundUpKm(nextKm) : null,
      });
    } else {
      const addedKm = tank.fill(
        product.grade,
        getKmToNext((next) => next.stop !== null) + reserveKm,
      );
      const ethanolPercent = Math.round(tank.ethanolPercent);
      items.push({
        ...stop,
        kind,
        litres: tank.getLitres(addedKm),
        addedRangeKm: roundUpKm(addedKm),
        ethanolPercent,
      });
    }
  }
  return items;
}

export function roundUpKm(km: number): number {
  return Math.max(0, Math.ceil(km - 1e-6));
}

/** The distance driven up to each point, with the spurs to the top-ups. */
function listTripKms(points: PlannedPoint[]): number[] {
  let spursKm = 0;
  return points.map(({ routeKm, spurKm }) => {
    spursKm += 2 * spurKm;
    return routeKm + spursKm - spurKm;
  });
}

function sumKm(points: RoutePoint[], isCounted: (segmentEnd: RoutePoint) => boolean): number {
  return points.reduce(
    (km, point, index) =>
      index > 0 && isCounted(point) ? km + point.km - points[index - 1].km : km,
    0,
  );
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
