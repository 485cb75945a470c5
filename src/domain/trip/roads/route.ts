import type { Coordinates } from '../../geo';
import { PolylineIndex } from './polylineIndex';

/** The name and the flag describe the segment that ends at the point. */
export interface RoutePoint extends Coordinates {
  /** From the route's start. */
  km: number;
  roadName: string | null;
  isOffHighway: boolean;
}

/** At least two points, the first at km 0. */
export type Route = RoutePoint[];

export function getRouteLengthKm(route: Route): number {
  return route[route.length - 1].km;
}

/** The point at `km` on the segment from `a` to `b`. */
export function interpolatePoint(a: RoutePoint, b: RoutePoint, km: number): RoutePoint {
  const share = b.km > a.km ? (km - a.km) / (b.km - a.km) : 0;
  return { ...b, lat: a.lat + share * (b.lat - a.lat), lng: a.lng + share * (b.lng - a.lng), km };
}

/** Each of `routes` starts where the one before it ends. */
export function joinRoutes(routes: Route[]): Route {
  const joined = [routes[0][0]];
  for (const route of routes) {
    const startKm = getRouteLengthKm(joined);
    for (let index = 1; index < route.length; index++) {
      const { lat, lng, km, roadName, isOffHighway } = route[index];
      joined.push({ lat, lng, km: startKm + km, roadName, isOffHighway });
    }
  }
  return joined;
}

/** The points from `startKm` to `endKm`, which keep their distances. */
export function sliceRoute(route: Route, startKm: number, endKm: number): RoutePoint[] {
  let first = 1;
  while (first < route.length - 1 && route[first].km <= startKm) first++;
  let last = first;
  while (last < route.length - 1 && route[last].km < endKm) last++;
  return [
    interpolatePoint(route[first - 1], route[first], startKm),
    ...route.slice(first, last),
    interpolatePoint(route[last - 1], route[last], endKm),
  ];
}

/** Consecutive legs, joined and indexed. */
export interface IndexedRoute {
  points: Route;
  /** Has one line for each leg, so it finds both passes of a return trip. Its `km` is the route's. */
  index: PolylineIndex;
  /** Where each leg starts, then the route's length. */
  legStartKms: number[];
}

export function indexRoute(legs: Route[]): IndexedRoute {
  const lats: number[] = [];
  const lngs: number[] = [];
  const kms: number[] = [];
  const lineStarts = [0];
  const legStartKms = [0];
  legs.forEach((leg, legIndex) => {
    for (const { lat, lng, km } of leg) {
      lats.push(lat);
      lngs.push(lng);
      kms.push(legStartKms[legIndex] + km);
    }
    lineStarts.push(kms.length);
    legStartKms.push(kms[kms.length - 1]);
  });
  const index = new PolylineIndex({ lats, lngs, kms, lineStarts });
  return { points: joinRoutes(legs), index, legStartKms };
}

/** The name of the segment that ends at `vertex` of `route.index`, which repeats each leg's first point. */
export function getRoadNameAt(
  { points }: IndexedRoute,
  line: number,
  vertex: number,
): string | null {
  return points[vertex - line].roadName;
}
