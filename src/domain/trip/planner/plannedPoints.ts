import type { Steps } from '../../steps';
import type { IndexedRoute } from '../roads/route';
import type { DetourPump, Pump } from '../tripPlan';
import { hasPumpInRange, listFillUpAlternatives } from './fillUps';
import type { PlanContext, LegEndpoint } from './planContext';
import type { RoutePosition } from './spans';
import { toDetourPump } from './swaps';

export interface PlannedStop extends RoutePosition {
  kind: 'fillUp' | 'topUp';
  pump: Pump;
  offsetKm: number;
  roadName: string | null;
  alternatives: DetourPump[];
  hasOtherPumpWithin(rangeKm: number): boolean;
}

/** A point of the itinerary, before the fuel is counted. */
export type PlannedPoint = PlannedStop | (RoutePosition & { kind: 'waypoint'; pump: null });

/** `route` has one leg from each endpoint to the next. */
export function* createPlannedPoints(
  context: PlanContext,
  endpoints: LegEndpoint[],
  route: IndexedRoute,
): Steps<PlannedPoint[]> {
  const { router } = context;
  const points: PlannedPoint[] = [];
  for (const [index, { pump }] of endpoints.entries()) {
    const position = { routeKm: route.legStartKms[index], spurKm: 0 };
    if (!pump) {
      points.push({ ...position, kind: 'waypoint', pump });
      continue;
    }
    yield;
    const { nearestPoint } = router.getSite(pump.station);
    points.push({
      ...position,
      kind: 'fillUp',
      pump,
      offsetKm: nearestPoint?.offsetKm ?? 0,
      roadName: nearestPoint && router.network.getRoadName(nearestPoint.vertex),
      alternatives: listFillUpAlternatives(context, endpoints, index).map(toDetourPump),
      hasOtherPumpWithin: (rangeKm) => hasPumpInRange(context, pump, rangeKm),
    });
  }
  return points;
}
