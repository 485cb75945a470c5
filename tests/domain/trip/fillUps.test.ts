import { E85, TODAY, XP100 } from '../support/fixtures';
import { createPlan, createPump, createRoad, getNames, toPoint } from './support';

const LINES = [
  createRoad('NH 1', toPoint(0), toPoint(100)),
  createRoad('NH 2', toPoint(100), toPoint(500)),
];

/** A trip of 350.5 km, which needs one stop between km 151 and km 200. */
function planWithStations(stations, request = {}) {
  return createPlan({
    lines: LINES,
    waypoints: [toPoint(0), toPoint(350.5)],
    stations,
    ...request,
  });
}

test('a trip within the range has no stop', () => {
  const plan = planWithStations([createPump('A', toPoint(90))], {
    waypoints: [toPoint(0), toPoint(199)],
  });

  expect(plan).toMatchObject({ verdict: 'allClear', stops: [], rejectedRoad: null });
});

test('a trip that would use the reserve has a stop', () => {
  const plan = planWithStations([createPump('A', toPoint(90))], {
    waypoints: [toPoint(0), toPoint(201)],
  });

  expect(getNames(plan.stops)).toEqual(['A']);
});

test('a leg counts the way to the pump, rounds up, and names its roads', () => {
  const plan = planWithStations([createPump('A', toPoint(170, 4))]);

  expect(plan.itinerary).toMatchObject([
    { kind: 'waypoint', waypointIndex: 0, leg: null },
    {
      kind: 'fillUp',
      stopNumber: 1,
      offsetKm: expect.closeTo(4, 1),
      roadName: 'NH 2',
      leg: { lengthKm: 176, rangeLeftKm: 74, roadNames: ['NH 1', 'NH 2'], exceedsRange: false },
    },
    {
      kind: 'waypoint',
      waypointIndex: 1,
      leg: { lengthKm: 186, rangeLeftKm: 64, roadNames: ['NH 2'] },
    },
  ]);
  expect(plan.detourKm).toBeCloseTo(10.4, 1);
});

test('a pump whose access road exceeds the leg is no all-clear', () => {
  expect(planWithStations([createPump('A', toPoint(195, 6))]).verdict).not.toBe('allClear');
});

test('a tank that starts half full halves the first leg', () => {
  const plan = planWithStations([createPump('A', toPoint(90)), createPump('B', toPoint(170))], {
    startTankShare: 0.5,
  });

  expect(getNames(plan.stops)).toEqual(['A', 'B']);
  expect(plan.stops[0].leg.rangeLeftKm).toBeCloseTo(35, -0.5);
});

test('a pump in the town of the start is reached without the highway', () => {
  const plan = planWithStations([createPump('A', toPoint(2, 30))], {
    waypoints: [toPoint(0, 30), toPoint(120)],
    startTankShare: 0.1,
  });

  expect(plan.stops).toMatchObject([{ leg: { lengthKm: 3, roadNames: [] } }]);
});

test.each([
  [5, ['Off']],
  [7, ['A', 'B']],
])(
  'a stop is worth 15 km: with a pump %d km off the road the stops are %j',
  (offsetKm, expected) => {
    const plan = planWithStations([
      createPump('A', toPoint(120)),
      createPump('B', toPoint(230)),
      createPump('Off', toPoint(175, offsetKm)),
    ]);

    expect(getNames(plan.stops)).toEqual(expected);
  },
);

describe('of two pumps', () => {
  const planWithFirst = (product) =>
    planWithStations([
      createPump('A', toPoint(160), [product]),
      createPump('B', toPoint(180, 0.5)),
    ]);

  test('the nearer to the road is the stop', () => {
    expect(getNames(planWithFirst(XP100).stops)).toEqual(['A']);
  });

  test('one that is reported out is avoided', () => {
    expect(getNames(planWithFirst({ ...XP100, riderUnavailableAt: TODAY }).stops)).toEqual(['B']);
  });

  test('one that is listed area-wide is avoided', () => {
    expect(getNames(planWithFirst({ ...XP100, areaWide: true }).stops)).toEqual(['B']);
  });

  test('one that a rider confirmed is preferred', () => {
    const confirmed = createPump('B', toPoint(180, 0.5), [{ ...XP100, riderConfirmedAt: TODAY }]);

    expect(getNames(planWithStations([createPump('A', toPoint(160)), confirmed]).stops)).toEqual([
      'B',
    ]);
  });

  test('one with another near it is preferred', () => {
    const plan = planWithStations([
      createPump('A', toPoint(160)),
      createPump('B', toPoint(195, 0.3)),
      createPump('C', toPoint(205)),
    ]);

    expect(getNames(plan.stops)).toEqual(['B']);
  });
});

test('a pump that is reported out is the stop when no other will do', () => {
  const plan = planWithStations([
    createPump('A', toPoint(170), [{ ...XP100, riderUnavailableAt: TODAY }]),
  ]);

  expect(plan.stops).toMatchObject([{ kind: 'fillUp', shouldCallFirst: true }]);
});

test.each([
  [245, false],
  [255, true],
])('with 80 km left and the next pump at km %d, "call first" is %s', (otherKm, expected) => {
  const plan = planWithStations([createPump('A', toPoint(170)), createPump('B', toPoint(otherKm))]);

  expect(plan.stops).toMatchObject([{ shouldCallFirst: expected }]);
});

test('the flex fuel stops only at flex pumps', () => {
  const plan = planWithStations(
    [createPump('A', toPoint(170)), createPump('B', toPoint(180, 3), [E85])],
    {
      fuel: 'flex',
    },
  );

  expect(getNames(plan.stops)).toEqual(['B']);
  expect(getNames(plan.pumps)).toEqual(['B']);
});

describe('swaps', () => {
  const stations = [
    createPump('A', toPoint(195)),
    createPump('B', toPoint(190, 2)),
    createPump('TooFar', toPoint(203)),
  ];
  const swap = (from, to) => ({ stationId: `iocl-${from}`, replacementId: `iocl-${to}` });

  test('offer the nearby pumps that keep both legs in range', () => {
    expect(planWithStations(stations).stops[0].alternatives).toMatchObject([
      { station: { name: 'B' }, extraKm: expect.closeTo(5.2, 1) },
    ]);
  });

  test.each([
    ['replace the stop', [swap('A', 'B')], 'B'],
    ['can be reversed', [swap('A', 'B'), swap('B', 'A')], 'A'],
    ['are ignored when a leg would not fit', [swap('A', 'TooFar')], 'A'],
  ])('%s', (_, swaps, expected) => {
    expect(getNames(planWithStations(stations, { swaps }).stops)).toEqual([expected]);
  });
});

describe('a return trip', () => {
  const plan = planWithStations([createPump('A', toPoint(90))], {
    waypoints: [toPoint(0), toPoint(180), toPoint(0)],
  });

  test('carries the tank through its via point, and stops at one pump twice', () => {
    expect(plan.itinerary.map(({ kind, routeKm }) => [kind, Math.round(routeKm)])).toEqual([
      ['waypoint', 0],
      ['fillUp', 90],
      ['waypoint', 180],
      ['fillUp', 270],
      ['waypoint', 360],
    ]);
  });

  test('lists each pass of a pump once', () => {
    expect(plan.pumps.map(({ routeKm }) => Math.round(routeKm))).toEqual([90, 270]);
  });
});
