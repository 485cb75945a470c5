import { getBounds, KM_PER_DEGREE } from '../../geo';
import type { StationLocation, StationSelection } from '../../stationIndex/stationSelection';
import type { Steps } from '../../steps';
import { getRoadNameAt, getRouteLengthKm, sliceRoute, type IndexedRoute } from '../roads/route';
import { OFF_HIGHWAY_FACTOR } from '../roads/site';
import type { Pump, StopSwap } from '../tripPlan';
import { NEARBY_KM } from './fuelPumps';
import type { PlannedStop } from './plannedPoints';
import { getLegKm, type RoutePosition, type Span } from './spans';
import { applySwaps, toDetourPump, type Alternative } from './swaps';

/** Ordinary pumps line the highways, and one that is further off may be in another valley. */
const CORRIDOR_KM = 5;
/** The route is searched in pieces of this length, because few of its thousands of pumps matter. */
const WINDOW_KM = 20;
/** A top-up moves this far back along the route to be a kilometre closer to it. */
const SPUR_WEIGHT = 20;
const MAX_ALTERNATIVE_COUNT = 10;

interface TopUp extends RoutePosition {
  pump: Pump;
  offsetKm: number;
  roadName: string | null;
}

interface Candidate extends Omit<TopUp, 'pump'> {
  location: StationLocation;
}

/** Finds ordinary petrol along one route. */
export class TopUpPlanner {
  private readonly windows = new Map<number, Candidate[]>();

  constructor(
    private readonly route: IndexedRoute,
    private readonly petrolPumps: StationSelection,
    private readonly maxLegKm: number,
  ) {}

  /** The fewest top-ups that cross `span`. A leg remains too long only where no pump lies on it. */
  *planTopUps(span: Span, swaps: StopSwap[]): Steps<PlannedStop[]> {
    // The fuel that the tank lacks counts like a spur that has been driven already.
    const start = { routeKm: span.from.routeKm, spurKm: span.usedKm };
    const end = span.to;
    const topUps: TopUp[] = [];
    for (let last: RoutePosition = start; !this.fitsLeg(last, end);) {
      const candidate = yield* this.findNextPump(last, end.routeKm);
      if (!candidate) break;
      if (topUps.length > 0 && this.fitsLeg(topUps.at(-2) ?? start, candidate)) topUps.pop();
      topUps.push(this.toTopUp(candidate));
      last = candidate;
    }

    const listAlternatives = (index: number): Alternative<TopUp>[] =>
      this.listAlternatives(topUps[index - 1] ?? start, topUps[index], topUps[index + 1] ?? end);
    applySwaps(topUps, swaps, listAlternatives);
    const planned: PlannedStop[] = [];
    for (const [index, topUp] of topUps.entries()) {
      yield;
      planned.push({
        ...topUp,
        kind: 'topUp',
        alternatives: listAlternatives(index).map(toDetourPump),
        hasOtherPumpWithin: (rangeKm) => this.hasOtherPumpWithin(topUp, rangeKm),
      });
    }
    return planned;
  }

  private toTopUp({ location, ...candidate }: Candidate): TopUp {
    const { station, product } = this.petrolPumps.getMatch(location, null);
    return { ...candidate, pump: { station, product } };
  }

  private fitsLeg(from: RoutePosition, to: RoutePosition): boolean {
    return getLegKm(from, to) <= this.maxLegKm;
  }

  /** The furthest pump in range that is close to the route, or else the first one out of range. */
  private *findNextPump(from: RoutePosition, endKm: number): Steps<Candidate | null> {
    const getScore = ({ routeKm, spurKm }: RoutePosition): number => routeKm - SPUR_WEIGHT * spurKm;
    // A pump must leave the rider with less to go than `from` does.
    const isAhead = ({ routeKm, spurKm }: RoutePosition): boolean =>
      routeKm >= from.routeKm && routeKm < endKm && routeKm - spurKm > from.routeKm - from.spurKm;
    const firstWindow = Math.floor(from.routeKm / WINDOW_KM);
    const reachWindow = Math.floor((from.routeKm - from.spurKm + this.maxLegKm) / WINDOW_KM);

    let best: Candidate | null = null;
    for (let window = reachWindow; window >= firstWindow; window--) {
      if (best && getScore(best) >= (window + 1) * WINDOW_KM) break;
      yield;
      for (const candidate of this.getWindow(window)) {
        const isBetter = !best || getScore(candidate) > getScore(best);
        if (isBetter && isAhead(candidate) && this.fitsLeg(from, candidate)) best = candidate;
      }
    }
    for (let window = reachWindow; !best && window * WINDOW_KM < endKm; window++) {
      yield;
      best = this.getWindow(window).find(isAhead) ?? null;
    }
    return best;
  }

  private listAlternatives(
    previous: RoutePosition,
    topUp: TopUp,
    next: RoutePosition,
  ): Alternative<TopUp>[] {
    const keepsRange = (other: RoutePosition, neighbour: RoutePosition): boolean =>
      getLegKm(other, neighbour) <= Math.max(this.maxLegKm, getLegKm(topUp, neighbour));
    return this.listOthers(topUp, NEARBY_KM)
      .filter((other) => other.routeKm >= previous.routeKm && other.routeKm < next.routeKm)
      .filter((other) => keepsRange(other, previous) && keepsRange(other, next))
      .sort((a, b) => a.spurKm - b.spurKm)
      .slice(0, MAX_ALTERNATIVE_COUNT)
      .map((other) => this.toTopUp(other))
      .map((stop) => ({ ...stop.pump, extraKm: 2 * (stop.spurKm - topUp.spurKm), stop }));
  }

  private hasOtherPumpWithin(topUp: TopUp, rangeKm: number): boolean {
    return [NEARBY_KM, rangeKm].some((radiusKm) =>
      this.listOthers(topUp, radiusKm).some((other) => getLegKm(topUp, other) <= rangeKm),
    );
  }

  /** The other pumps within `radiusKm` of `topUp` along the route. */
  private listOthers({ routeKm, pump: { station } }: TopUp, radiusKm: number): Candidate[] {
    const others: Candidate[] = [];
    const firstWindow = Math.max(0, Math.floor((routeKm - radiusKm) / WINDOW_KM));
    for (let window = firstWindow; window * WINDOW_KM <= routeKm + radiusKm; window++) {
      others.push(...this.getWindow(window));
    }
    return others.filter(
      ({ location, routeKm: otherKm }) =>
        Math.abs(otherKm - routeKm) <= radiusKm &&
        (location.lat !== station.lat || location.lng !== station.lng),
    );
  }

  /** The pumps beside one piece of the route, in travel order. */
  private getWindow(window: number): Candidate[] {
    const candidates = this.windows.get(window) ?? this.findCandidates(window * WINDOW_KM);
    this.windows.set(window, candidates);
    return candidates;
  }

  private findCandidates(startKm: number): Candidate[] {
    const { route } = this;
    const routeLengthKm = getRouteLengthKm(route.points);
    if (startKm >= routeLengthKm) return [];
    const endKm = Math.min(startKm + WINDOW_KM, routeLengthKm);
    const { south, west, north, east } = getBounds(sliceRoute(route.points, startKm, endKm));
    // A degree of longitude is at least 0.79 of a degree of latitude in India.
    const margin = CORRIDOR_KM / KM_PER_DEGREE / 0.79;
    const bounds = {
      south: south - margin,
      west: west - margin,
      north: north + margin,
      east: east + margin,
    };

    const candidates: Candidate[] = [];
    for (const location of this.petrolPumps.listLocations(bounds)) {
      for (const { line, vertex, km, offsetKm } of route.index.findNearestPoints(
        location,
        CORRIDOR_KM,
      )) {
        if (km < startKm || km >= endKm) continue;
        const roadName = getRoadNameAt(route, line, vertex);
        candidates.push({
          location,
          routeKm: km,
          offsetKm,
          spurKm: OFF_HIGHWAY_FACTOR * offsetKm,
          roadName,
        });
      }
    }
    return candidates.sort((a, b) => a.routeKm - b.routeKm);
  }
}
