import type { Steps } from '../../steps';
import type { IndexedRoute } from '../roads/route';
import type { LinePoint } from '../roads/polylineIndex';
import type { FuelPump } from './fuelPumps';

/** 95% of the ethanol-free pumps are this close to a highway. */
const CORRIDOR_KM = 15;

/** One pass of a route by a pump. `line` is the leg. */
export interface PumpPass extends LinePoint {
  pump: FuelPump;
}

/** In travel order. A pump that the route passes again later, as on a return trip, appears again. */
export function* findPumpPasses(route: IndexedRoute, pumps: FuelPump[]): Steps<PumpPass[]> {
  const passes: PumpPass[] = [];
  for (let index = 0; index < pumps.length; index++) {
    if (index % 128 === 0) yield;
    const pump = pumps[index];
    let previous: PumpPass | undefined;
    const points = route.index.findNearestPoints(pump.station, CORRIDOR_KM);
    for (const { line, vertex, km, offsetKm } of points.sort((a, b) => a.km - b.km)) {
      // A pump near the end of one leg is near the start of the next, which is one pass.
      if (previous && km - previous.km <= 2 * CORRIDOR_KM) {
        if (offsetKm >= previous.offsetKm) continue;
        passes.pop();
      }
      previous = { line, vertex, km, offsetKm, pump };
      passes.push(previous);
    }
  }
  // Every pump behind the start is passed at km 0, so the offset decides their order.
  return passes.sort((a, b) => a.km - b.km || a.offsetKm - b.offsetKm);
}
