import type { RoutePump } from './tripPlan';

/** A town that the route reaches again after this distance, as on a return trip, is a new group. */
const MAX_GAP_WITHIN_TOWN_KM = 100;

export interface TownPumps {
  city: string;
  /** Not empty, in travel order. */
  pumps: RoutePump[];
}

/** `pumps` and the result are in travel order. Neighbouring towns' pumps can alternate in `pumps`. */
export function groupPumpsByTown(pumps: RoutePump[]): TownPumps[] {
  const groups: TownPumps[] = [];
  const latestGroups = new Map<string, TownPumps>();
  for (const pump of pumps) {
    const { city, state } = pump.station;
    const key = `${state}:${city}`;
    let group = latestGroups.get(key);
    if (!group || pump.routeKm - group.pumps.at(-1)!.routeKm > MAX_GAP_WITHIN_TOWN_KM) {
      group = { city: city || state, pumps: [] };
      groups.push(group);
      latestGroups.set(key, group);
    }
    group.pumps.push(pump);
  }
  return groups;
}
