import type { Pump } from '../tripPlan';
import type { PlanContext } from './planContext';

/** Absorbs the rounding of sums whose terms were added in different orders. */
export const TOLERANCE_KM = 1e-6;

/** A place beside a route. */
export interface RoutePosition {
  routeKm: number;
  /** One way, between the route and the place. */
  spurKm: number;
}

/** A stop at `pump`, or a waypoint. */
export interface CoursePoint extends RoutePosition {
  pump: Pump | null;
}

/** The part of a route that one tank must cover. */
export interface Span<Point extends CoursePoint = CoursePoint> {
  from: Point;
  to: Point;
  /** The part of `maxLegKm` that the tank lacks at `from`. */
  usedKm: number;
}

export function getLegKm(a: RoutePosition, b: RoutePosition): number {
  return a.spurKm + Math.abs(b.routeKm - a.routeKm) + b.spurKm;
}

export function roundUpKm(km: number): number {
  return Math.max(0, Math.ceil(km - TOLERANCE_KM));
}

/** The spans between the start, the stops and the destination of `points` that are too long. */
export function findLongSpans<Point extends CoursePoint>(
  { maxLegKm, startUsedKm }: PlanContext,
  points: Point[],
): Span<Point>[] {
  const ends = points.filter(
    ({ pump }, index) => pump || index === 0 || index === points.length - 1,
  );
  return ends
    .slice(1)
    .map((to, index) => ({ from: ends[index], to, usedKm: index === 0 ? startUsedKm : 0 }))
    .filter(({ from, to, usedKm }) => usedKm + getLegKm(from, to) > maxLegKm + TOLERANCE_KM);
}
