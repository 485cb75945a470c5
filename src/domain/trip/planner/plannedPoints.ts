import type { Steps } from '../../steps';
import type { IndexedRoute } from '../roads/route';
import type { DetourPump, Pump } from '../tripPlan';
import { hasPumpInRange, listFillUpAlternatives } from './fillUps';
import type { PlanContext, Visit } from './planContext';
import { toDetourPump } from './swaps';
import type { DrySpan, FuelPoint, PlannedTopUp } from './topUps';

export interface PlannedStop {
  kind: 'fillUp' | 'topUp';
  pump: Pump;
  offsetKm: number;
  roadName: string | null;
  alternatives: DetourPump[];
  hasOtherPumpWithin(rangeKm: number): boolean;
}

/** A point of the itinerary, before the fuel is counted. `stop` is null at a waypoint. */
export interface PlannedPoint extends FuelPoint {
  stop: PlannedStop | null;
}

/** `route` has one leg from each visit to the next. */
export function* placeVisits(
  context: PlanContext,
  visits: Visit[],
  route: IndexedRoute,
): Steps<PlannedPoint[]> {
  const { router } = context;
  const points: PlannedPoint[] = [];
  for (const [index, { pump }] of visits.entries()) {
    yield;
    const nearestPoint = pump && router.getSite(pump.station).nearestPoint;
    const stop: PlannedStop | null = pump && {
      kind: 'fillUp',
      pump,
      offsetKm: nearestPoint?.offsetKm ?? 0,
      roadName: nearestPoint && router.network.getRoadName(nearestPoint.vertex),
      alternatives: listFillUpAlternatives(context, visits, index).map(toDetourPump),
      hasOtherPumpWithin: (rangeKm) => hasPumpInRange(context, pump, rangeKm),
    };
    points.push({ routeKm: route.legStartKms[index], spurKm: 0, stop });
  }
  return points;
}

export function placeTopUp({
  routeKm,
  spurKm,
  nearestOtherKm,
  alternatives,
  ...topUp
}: PlannedTopUp): PlannedPoint {
  const stop: PlannedStop = {
    ...topUp,
    kind: 'topUp',
    alternatives: alternatives.map(toDetourPump),
    hasOtherPumpWithin: (rangeKm) => nearestOtherKm <= rangeKm,
  };
  return { routeKm, spurKm, stop };
}

/** The spans between the start, the fill-ups and the destination that one tank does not cover. */
export function findDrySpans(
  { maxLegKm, startUsedKm }: PlanContext,
  points: PlannedPoint[],
): DrySpan[] {
  const ends = points.filter(
    ({ stop }, index) => stop || index === 0 || index === points.length - 1,
  );
  return ends
    .slice(1)
    .map((end, index) => ({
      startKm: ends[index].routeKm,
      endKm: end.routeKm,
      usedKm: index === 0 ? startUsedKm : 0,
    }))
    .filter(({ startKm, endKm, usedKm }) => exceedsLimit(usedKm + endKm - startKm, maxLegKm));
}

/** Tolerates the rounding of sums that the search added in another order. */
export function exceedsLimit(km: number, limitKm: number): boolean {
  return km > limitKm + 1e-6;
}
