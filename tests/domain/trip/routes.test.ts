import { createPlan, createPump, createRoad, getNames, toPoint } from './support';

const DIRECT_ROAD = createRoad('NH 1', toPoint(0), toPoint(300));

describe('when the shortest road has no pump', () => {
  function planWithBend(offsetKm) {
    const bend = toPoint(150, offsetKm);
    const lines = [DIRECT_ROAD, createRoad('NH 2', toPoint(0), bend, toPoint(300))];
    return createPlan({
      lines,
      stations: [createPump('A', bend)],
      waypoints: [toPoint(0), toPoint(300)],
      hasE20Data: false,
    });
  }

  test('a road that is 20% longer is taken, and its cost is stated', () => {
    expect(planWithBend(100)).toMatchObject({
      verdict: 'allClear',
      totalKm: expect.closeTo(360.5, 0),
      detourKm: expect.closeTo(60.5, 0),
      rejectedRoad: { lengthKm: expect.closeTo(300, 0), gap: { from: null, to: null } },
    });
  });

  test('a road that is 28% longer is not offered', () => {
    expect(planWithBend(120)).toMatchObject({
      verdict: 'needsE20Data',
      totalKm: expect.closeTo(300, 0),
      rejectedRoad: null,
    });
  });
});

test("the path follows the road's bends from the start to the destination", () => {
  const lines = [createRoad('NH 1', toPoint(100), toPoint(50, 30), toPoint(0))];

  const { path } = createPlan({ lines, waypoints: [toPoint(0, -5), toPoint(100, -5)] });

  const isNear = (a, b) => Math.hypot(a.lat - b.lat, a.lng - b.lng) < 0.001;
  const corners = [toPoint(0, -5), toPoint(0), toPoint(50, 30), toPoint(100), toPoint(100, -5)];
  const cornerIndexes = path.map((point) => corners.findIndex((corner) => isNear(corner, point)));
  expect([...new Set(cornerIndexes)]).toEqual([0, 1, 2, 3, 4]);
});

test('a start takes a highway beyond the nearest when that one leads the right way', () => {
  const lines = [DIRECT_ROAD, createRoad('NH 2', toPoint(0), toPoint(0, 10), toPoint(100, 10))];

  const plan = createPlan({ lines, waypoints: [toPoint(100, 8), toPoint(200)] });

  expect(plan.totalKm).toBeCloseTo(110.4, 0);
});

test('the pumps near the route are listed in travel order', () => {
  const stations = [
    createPump('A', toPoint(40, -3)),
    createPump('B', toPoint(120, 14)),
    createPump('Far', toPoint(80, 16)),
  ];

  const { pumps } = createPlan({
    lines: [DIRECT_ROAD],
    stations,
    waypoints: [toPoint(150), toPoint(0)],
  });

  expect(pumps).toMatchObject([
    { station: { name: 'B' }, routeKm: expect.closeTo(30, 1), offsetKm: expect.closeTo(14, 1) },
    { station: { name: 'A' }, routeKm: expect.closeTo(110, 1), roadName: 'NH 1' },
  ]);
});

describe('there is no road', () => {
  const lines = [
    DIRECT_ROAD,
    createRoad('NH 3', toPoint(300), toPoint(400)),
    createRoad('NH 4', toPoint(0, 40), toPoint(50, 40)),
  ];

  test.each([
    ['to an island', [toPoint(300), toPoint(20, 40)], 1],
    ['from an island', [toPoint(20, 40), toPoint(300)], 0],
    ['to a via point far from every highway', [toPoint(0), toPoint(200, -80), toPoint(300)], 1],
  ])('%s', (_, waypoints, waypointIndex) => {
    expect(createPlan({ lines, waypoints })).toEqual({ kind: 'noRoad', waypointIndex });
  });
});

test('without road data there is no verdict', () => {
  expect(createPlan({ lines: null, waypoints: [toPoint(0), toPoint(51)] })).toEqual({
    kind: 'noRoadData',
  });
});

test('a short trip lists the pumps by the distance that each adds, and needs no road data', () => {
  const stations = [
    createPump('Behind', toPoint(-5)),
    createPump('OnTheWay', toPoint(30)),
    createPump('Far', toPoint(200)),
  ];

  const plan = createPlan({ lines: null, stations, waypoints: [toPoint(0), toPoint(49)] });

  expect(plan.kind).toBe('short');
  expect(getNames(plan.pumps)).toEqual(['OnTheWay', 'Behind']);
  expect(plan.pumps[1]).toMatchObject({ extraKm: expect.closeTo(13, 1) });
});

test('a request with fewer than two waypoints is rejected', () => {
  expect(() => createPlan({ lines: null, waypoints: [toPoint(0)] })).toThrow(
    'waypoints has 1 points, expected at least 2',
  );
});
