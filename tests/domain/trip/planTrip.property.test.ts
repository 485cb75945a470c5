import * as fc from 'fast-check';

import { getDistanceKm } from '../../../src/domain/geo';
import { E85, XP100 } from '../support/fixtures';
import { createPetrolPump, createPlan, createPump, toPoint } from './support';

const OPTIONS = { seed: 20261003, numRuns: 300 };
const STOP_COST_KM = 15;
/** The payload rounds positions to about 100 m. */
const TOLERANCE_KM = 1.5;

/** Junctions lie on a grid of this many columns and rows, 60 km apart. */
const COLUMN_COUNT = 5;
const ROW_COUNT = 3;
const JUNCTIONS = Array.from({ length: COLUMN_COUNT * ROW_COUNT }, (_, index) =>
  toPoint(60 * (index % COLUMN_COUNT), 60 * Math.floor(index / COLUMN_COUNT)),
);
const GRID_EDGES = JUNCTIONS.flatMap((_, index) => [
  ...(index % COLUMN_COUNT < COLUMN_COUNT - 1 ? [[index, index + 1]] : []),
  ...(index + COLUMN_COUNT < JUNCTIONS.length ? [[index, index + COLUMN_COUNT]] : []),
]);

/**
 * A site lies beside an edge, at one of two points, so that it has one access and no other site
 * within 15 km. Its distances are then plain sums, which need none of the planner's code.
 */
const siteArbitrary = fc.record({
  edge: fc.nat(GRID_EDGES.length - 1),
  share: fc.constantFrom(0.3, 0.7),
  offsetKm: fc.nat(4),
});

const tripArbitrary = fc
  .record({
    lengthFactors: fc.array(fc.double({ min: 1, max: 1.8, noNaN: true }), {
      minLength: GRID_EDGES.length,
      maxLength: GRID_EDGES.length,
    }),
    sites: fc.uniqueArray(siteArbitrary, {
      minLength: 12,
      maxLength: 20,
      selector: ({ edge, share }) => edge + share,
    }),
    waypointCount: fc.integer({ min: 2, max: 3 }),
    rangeKm: fc.integer({ min: 150, max: 300 }),
    startTankShare: fc.constantFrom(0.7, 1),
  })
  .map(({ sites, waypointCount, ...trip }) => ({
    ...trip,
    waypoints: sites.slice(0, waypointCount),
    pumps: sites.slice(waypointCount, waypointCount + 6),
    otherPumps: sites.slice(waypointCount + 6),
  }))
  .filter(
    ({ waypoints }) => getDistanceKm(getPosition(waypoints[0]), getPosition(waypoints[1])) > 50,
  );

function getPosition({ edge, share, offsetKm }) {
  const [from, to] = GRID_EDGES[edge];
  const [x, y] = [60 * (from % COLUMN_COUNT), 60 * Math.floor(from / COLUMN_COUNT)];
  return to === from + 1
    ? toPoint(x + 60 * share, y + offsetKm)
    : toPoint(x + offsetKm, y + 60 * share);
}

function planOnGrid(
  { lengthFactors, waypoints, pumps, otherPumps, rangeKm, startTankShare },
  request = {},
) {
  return createPlan({
    lines: GRID_EDGES.map((ends, edge) => ({
      name: '',
      points: ends.map((end) => JUNCTIONS[end]),
      lengthFactor: lengthFactors[edge],
    })),
    stations: [
      ...pumps.map((site, index) => createPump(`E0-${index}`, getPosition(site), [XP100])),
      ...otherPumps.map((site, index) =>
        index % 2 === 0
          ? createPump(`Flex-${index}`, getPosition(site), [E85])
          : createPetrolPump(`E20-${index}`, getPosition(site)),
      ),
    ],
    waypoints: waypoints.map(getPosition),
    rangeKm,
    startTankShare,
    ...request,
  });
}

/** The shortest road between two sites, by the Floyd-Warshall algorithm. */
function createDistanceFunction({ lengthFactors }) {
  const kms = JUNCTIONS.map((_, a) => JUNCTIONS.map((_, b) => (a === b ? 0 : Infinity)));
  GRID_EDGES.forEach(([a, b], edge) => (kms[a][b] = kms[b][a] = 60 * lengthFactors[edge]));
  for (const via of kms.keys()) {
    for (const row of kms)
      row.forEach((km, to) => (row[to] = Math.min(km, row[via] + kms[via][to])));
  }
  const listExits = ({ edge, share }) =>
    GRID_EDGES[edge].map((junction, end) => ({
      junction,
      km: 60 * lengthFactors[edge] * Math.abs(end - share),
    }));
  return (a, b) => {
    const roadKms = listExits(a).flatMap((from) =>
      listExits(b).map((to) => from.km + kms[from.junction][to.junction] + to.km),
    );
    if (a.edge === b.edge) roadKms.push(60 * lengthFactors[a.edge] * Math.abs(a.share - b.share));
    return 1.3 * (a.offsetKm + b.offsetKm) + Math.min(...roadKms);
  };
}

/** Tries every order of pumps between each pair of waypoints, with legs `marginKm` inside the limit. */
function searchExhaustively(trip, marginKm) {
  const getKm = createDistanceFunction(trip);
  const maxLegKm = Math.floor(0.8 * trip.rangeKm);
  let best = { costKm: Infinity, lengthKm: Infinity };
  function visit(site, waypoints, pumps, usedKm, lengthKm, stopCount) {
    const costKm = lengthKm + STOP_COST_KM * stopCount;
    if (costKm >= best.costKm) return;
    if (waypoints.length === 0) return void (best = { costKm, lengthKm });
    for (const next of [waypoints[0], ...pumps]) {
      const km = getKm(site, next);
      if (usedKm + km > maxLegKm - marginKm) continue;
      if (next === waypoints[0])
        visit(next, waypoints.slice(1), trip.pumps, usedKm + km, lengthKm + km, stopCount);
      else
        visit(
          next,
          waypoints,
          pumps.filter((pump) => pump !== next),
          0,
          lengthKm + km,
          stopCount + 1,
        );
    }
  }
  const [start, ...others] = trip.waypoints;
  visit(start, others, trip.pumps, maxLegKm * (1 - trip.startTankShare), 0, 0);
  const shortestKm = others.reduce((km, site, index) => km + getKm(trip.waypoints[index], site), 0);
  return { ...best, shortestKm };
}

test('no leg of an all-clear plan exceeds 80% of the range', () => {
  let stopCount = 0;
  fc.assert(
    fc.property(tripArbitrary, (trip) => {
      const plan = planOnGrid(trip);
      if (plan.verdict !== 'allClear') return;
      stopCount += plan.stops.length;

      const getKm = createDistanceFunction(trip);
      let previous = trip.waypoints[0];
      let leftKm = 0.8 * trip.rangeKm * trip.startTankShare;
      for (const item of plan.itinerary.slice(1)) {
        const site =
          item.kind === 'waypoint'
            ? trip.waypoints[item.waypointIndex]
            : trip.pumps[item.station.name.split('-')[1]];
        leftKm -= getKm(previous, site);
        expect(leftKm).toBeGreaterThan(-TOLERANCE_KM);
        expect(item.leg.lengthKm).toBeLessThanOrEqual(0.8 * trip.rangeKm);
        if (item.kind === 'fillUp') leftKm = 0.8 * trip.rangeKm;
        previous = site;
      }
    }),
    OPTIONS,
  );
  expect(stopCount).toBeGreaterThan(100);
});

test('a petrol vehicle never stops at a flex-only pump, nor is offered one', () => {
  fc.assert(
    fc.property(tripArbitrary, (trip) => {
      const { stops, pumps } = planOnGrid(trip);

      const offered = [...stops, ...stops.flatMap(({ alternatives }) => alternatives), ...pumps];
      expect(offered.filter(({ station }) => station.name.startsWith('Flex'))).toEqual([]);
    }),
    OPTIONS,
  );
});

test('the plan is as short as an exhaustive search finds', () => {
  let comparisonCount = 0;
  fc.assert(
    fc.property(tripArbitrary, (trip) => {
      const plan = planOnGrid(trip);
      const costKm =
        plan.verdict === 'allClear' ? plan.totalKm + STOP_COST_KM * plan.stops.length : Infinity;

      expect(costKm).toBeGreaterThanOrEqual(
        searchExhaustively(trip, -TOLERANCE_KM).costKm - TOLERANCE_KM,
      );
      const best = searchExhaustively(trip, TOLERANCE_KM);
      if (best.lengthKm > 1.25 * best.shortestKm - TOLERANCE_KM) return;
      comparisonCount += 1;
      expect(costKm).toBeLessThanOrEqual(best.costKm + TOLERANCE_KM);
    }),
    OPTIONS,
  );
  expect(comparisonCount).toBeGreaterThan(80);
});

test('a plan with top-ups keeps the reserve on every leg', () => {
  let topUpCount = 0;
  fc.assert(
    fc.property(tripArbitrary, (trip) => {
      const plan = planOnGrid({ ...trip, startTankShare: 1 });
      if (plan.verdict !== 'needsTopUp') return;
      topUpCount += 1;

      for (const { leg } of plan.itinerary.slice(1)) {
        expect(leg.rangeLeftKm).toBeGreaterThanOrEqual(Math.floor(0.2 * trip.rangeKm));
      }
    }),
    OPTIONS,
  );
  expect(topUpCount).toBeGreaterThan(5);
});
