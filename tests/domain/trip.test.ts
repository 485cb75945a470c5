import * as fc from 'fast-check';

import { findPumpsByBruteForce } from '../../benchmarks/baseline/trip';
import type { Coordinates } from '../../src/domain/geo';
import type { Station } from '../../src/domain/station';
import { planTrip } from '../../src/domain/trip/trip';
import { positionArbitrary, PROPERTY_OPTIONS, stationsArbitrary } from './support/arbitraries';
import {
  createE20Station,
  createStation,
  getIds,
  PETROL,
  selectStations,
  XP100,
} from './support/fixtures';

// On the equator, one degree in either direction is 111.19 km.
const START = { lat: 0, lng: 70 };
const END = { lat: 0, lng: 75 };

function createPump(id: string, lat: number, lng: number) {
  return createStation(id, { lat, lng });
}

function planRoute(stations: Station[], waypoints: Coordinates[] = [START, END]) {
  return planTrip(selectStations(stations), waypoints, 250);
}

function getRoundedGaps({ pumps, finalGapKm }: ReturnType<typeof planTrip>) {
  return [...pumps.map(({ gapKm }) => gapKm), finalGapKm].map(Math.round);
}

test('lists pumps of both payloads in travel order, with their matching products', () => {
  const plan = planRoute([
    createPump('iocl-1', 0, 74),
    createE20Station('iocl-2', { lat: 0.1, lng: 71 }),
  ]);
  expect(plan.pumps).toMatchObject([
    {
      station: { id: 'iocl-2' },
      product: PETROL,
      routeKm: expect.closeTo(111.19, 2),
      offsetKm: expect.closeTo(11.12, 2),
    },
    {
      station: { id: 'iocl-1' },
      product: XP100,
      routeKm: expect.closeTo(444.78, 2),
      offsetKm: expect.closeTo(0, 2),
    },
  ]);
});

test('the corridor reaches 25 km to the side and beyond each end', () => {
  const inside = [
    createPump('iocl-1', 0, 69.78),
    createPump('iocl-2', 0.22, 72),
    createPump('iocl-3', 0, 75.22),
  ];
  const outside = [
    createPump('hpcl-1', 0, 69.77),
    createPump('hpcl-2', -0.23, 72),
    createPump('hpcl-3', 0.2, 75.2),
  ];
  const plan = planRoute([...inside, ...outside]);
  expect(getIds(plan.pumps)).toEqual(['iocl-1', 'iocl-2', 'iocl-3']);
  expect(getIds(plan.selection.listStations(null, 10))).toEqual(['iocl-1', 'iocl-2', 'iocl-3']);
});

test('flags the gaps that exceed the range', () => {
  expect(planRoute([createPump('iocl-1', 0, 71), createPump('iocl-2', 0, 74)])).toMatchObject({
    totalKm: expect.closeTo(555.97, 2),
    pumps: [{ exceedsRange: false }, { exceedsRange: true }],
    finalGapExceedsRange: false,
    longestGapKm: expect.closeTo(333.58, 2),
    longGapCount: 1,
  });
});

test('a trip without pumps is one gap', () => {
  expect(planRoute([])).toMatchObject({
    pumpCount: 0,
    finalGapKm: expect.closeTo(555.97, 2),
    finalGapExceedsRange: true,
    longGapCount: 1,
  });
});

test('the gap between pumps on opposite sides of the route is the distance between them', () => {
  const plan = planRoute([createPump('iocl-1', 0.2, 72), createPump('iocl-2', -0.2, 72)]);
  expect(getRoundedGaps(plan)).toEqual([223, 44, 334]);
});

test('a gap that spans a stop runs through it', () => {
  const plan = planRoute(
    [createPump('iocl-1', 0, 74), createPump('iocl-2', 1, 75)],
    [START, END, { lat: 2, lng: 75 }],
  );
  expect(getRoundedGaps(plan)).toEqual([445, 222, 111]);
});

test('a pump beside a stop appears once, on the nearer leg', () => {
  const plan = planRoute([createPump('iocl-1', 0.1, 74.95)], [START, END, { lat: 2, lng: 75 }]);
  expect(plan.pumps).toMatchObject([
    { routeKm: expect.closeTo(567.09, 1), offsetKm: expect.closeTo(5.56, 2) },
  ]);
});

test('a return trip passes a pump twice and counts it once', () => {
  const plan = planRoute([createPump('iocl-1', 0, 74)], [START, END, START]);
  expect(getRoundedGaps(plan)).toEqual([445, 222, 445]);
  expect(plan.pumpCount).toBe(1);
});

test('a trip that ends where it starts lists the pumps around that point', () => {
  const plan = planRoute(
    [createPump('iocl-1', 0.1, 70), createPump('iocl-2', 0, 71)],
    [START, START],
  );
  expect(getIds(plan.pumps)).toEqual(['iocl-1']);
});

test('rejects fewer than two waypoints', () => {
  expect(() => planRoute([], [START])).toThrow('waypoints has 1 points, expected at least 2');
});

test('a trip has the pumps and distances that brute force finds', () => {
  const listById = (pumps: { station: Station; routeKm: number; offsetKm: number }[]) =>
    new Map(pumps.map(({ station, routeKm, offsetKm }) => [station.id, [routeKm, offsetKm]]));

  fc.assert(
    fc.property(stationsArbitrary, positionArbitrary, positionArbitrary, (stations, start, end) => {
      const actual = listById(planRoute(stations, [start, end]).pumps);
      const expected = listById(findPumpsByBruteForce(stations, start, end));
      expect([...actual.keys()].sort()).toEqual([...expected.keys()].sort());
      const errorsKm = [...expected].flatMap(([id, distances]) =>
        distances.map((km, index) => Math.abs(km - actual.get(id)![index])),
      );
      expect(Math.max(...errorsKm)).toBeLessThan(0.001);
    }),
    PROPERTY_OPTIONS,
  );
});
